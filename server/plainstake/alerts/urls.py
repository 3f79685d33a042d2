from django.urls import path

from plainstake.alerts import views

urlpatterns = [
    path("alerts", views.AlertListView.as_view()),
    path("alerts/parse", views.ParseAlertView.as_view()),
    path("alerts/from-text", views.AlertFromTextView.as_view()),
    path("alerts/<uuid:alert_id>", views.AlertView.as_view()),
    path("alerts/<uuid:alert_id>/pause", views.PauseAlertView.as_view()),
    path("alerts/<uuid:alert_id>/activate", views.ActivateAlertView.as_view()),
]
