from django.urls import include, path

from config.health import check_liveness, check_readiness

handler404 = "plainstake.common.exception_handling.render_not_found"

urlpatterns = [
    path("health", check_liveness),
    path("ready", check_readiness),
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
