from django.urls import path

from plainstake.users import apple_tokens, views

urlpatterns = [
    path("config", views.AppConfigView.as_view()),
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.CodeVerificationView.as_view()),
    path("auth/apple", views.AppleSignInView.as_view()),
    path(apple_tokens.CALLBACK_PATH, views.redirect_apple_callback),
    path("auth/google", views.GoogleSignInView.as_view()),
    path("auth/refresh", views.SessionRefreshView.as_view()),
]
