from django.urls import path

from plainstake.sync import views

urlpatterns = [
    path("broker-logins/complete", views.BrokerLoginCompletionView.as_view()),
    path("sync", views.SyncView.as_view()),
]
