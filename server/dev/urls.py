from django.urls import include, path

from config.urls import handler404
from dev import views
from dev.fakes.hosted_login import show_login_page

__all__ = ["handler404", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("", include("dev.identity_provider")),
    path("dev", views.show_control_page),
    path("dev/reset", views.ResetView.as_view()),
    path("dev/sessions", views.SessionView.as_view()),
    path("dev/market", views.MarketView.as_view()),
    path("dev/failures", views.FailureView.as_view()),
    path("dev/jobs/<job_name>", views.JobView.as_view()),
    path("dev/outbox", views.OutboxView.as_view()),
    path("dev/broker-login/<uuid:login_id>", show_login_page),
]
