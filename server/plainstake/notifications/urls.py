from django.urls import path

from plainstake.notifications.views import PushTokenView

urlpatterns = [path("push-tokens", PushTokenView.as_view())]
