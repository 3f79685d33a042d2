from django.urls import include, path

handler404 = "plainstake.common.exception_handling.render_not_found"

urlpatterns = [
    path("", include("plainstake.users.urls")),
    path("", include("plainstake.market_data.urls")),
    path("", include("plainstake.notifications.urls")),
    path("", include("plainstake.brokers.urls")),
    path("", include("plainstake.portfolio.urls")),
    path("", include("plainstake.sync.urls")),
    path("", include("plainstake.goals.urls")),
    path("", include("plainstake.orders.urls")),
    path("", include("plainstake.alerts.urls")),
    path("", include("plainstake.baskets.urls")),
    path("", include("plainstake.assistant.urls")),
    path("", include("plainstake.user_lifecycle.urls")),
]
