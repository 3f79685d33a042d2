from django.urls import path

from plainstake.portfolio import views

urlpatterns = [
    path("portfolio", views.PortfolioView.as_view()),
    path("portfolio/performance", views.PerformanceView.as_view()),
    path("portfolio/performance/detail", views.PerformanceDetailView.as_view()),
    path("portfolio/concentration", views.ConcentrationDetailView.as_view()),
    path("portfolio/movers", views.DailyMoversView.as_view()),
    path("portfolio/week", views.WeekSummaryView.as_view()),
    # A holding without a ticker is listed under its name, which can contain a slash.
    path("portfolio/holdings/<path:symbol>/performance", views.HoldingPerformanceView.as_view()),
    path("portfolio/holdings/<path:symbol>", views.HoldingView.as_view()),
]
