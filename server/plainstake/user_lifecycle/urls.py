from django.urls import path

from plainstake.user_lifecycle import views

urlpatterns = [
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.CurrentUserView.as_view()),
    path("me/disclaimer", views.DisclaimerView.as_view()),
    path("me/email", views.EmailChangeView.as_view()),
    path("me/email/confirm", views.EmailChangeConfirmationView.as_view()),
    path("connections/<uuid:connection_id>", views.ConnectionView.as_view()),
    path("connections/<uuid:connection_id>/dependents", views.ConnectionDependentsView.as_view()),
]
