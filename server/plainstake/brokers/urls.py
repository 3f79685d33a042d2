from django.urls import path

from plainstake.brokers import views

urlpatterns = [
    path("brokers", views.BrokerListView.as_view()),
    path("broker-logins", views.BrokerLoginView.as_view()),
    path("accounts", views.AccountListView.as_view()),
    path("connections", views.ConnectionListView.as_view()),
]
