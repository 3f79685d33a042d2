from django.urls import path

from plainstake.baskets import views

urlpatterns = [
    path("themes", views.ThemeListView.as_view()),
    path("themes/match", views.ThemeMatchView.as_view()),
    path("themes/<slug:theme_id>", views.ThemeView.as_view()),
    path("baskets", views.BasketListView.as_view()),
    path("baskets/preview", views.BasketPreviewView.as_view()),
    path("baskets/assignable-shares", views.AssignableSharesView.as_view()),
    path("baskets/<uuid:basket_id>", views.BasketView.as_view()),
    path("baskets/<uuid:basket_id>/performance", views.BasketPerformanceView.as_view()),
    path("baskets/<uuid:basket_id>/rebalance", views.RebalanceView.as_view()),
    path("baskets/<uuid:basket_id>/investment", views.InvestmentView.as_view()),
    path("baskets/<uuid:basket_id>/plan", views.RecurringPlanView.as_view()),
    path("baskets/<uuid:basket_id>/plan/status", views.RecurringPlanStatusView.as_view()),
    path("baskets/<uuid:basket_id>/plan/preview", views.RecurringPlanPreviewView.as_view()),
]
