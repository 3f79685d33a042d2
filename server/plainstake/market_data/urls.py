from django.urls import path

from plainstake.market_data import views

urlpatterns = [
    path("currencies", views.CurrencyListView.as_view()),
    path("instruments", views.InstrumentSearchView.as_view()),
    path("instruments/<str:symbol>", views.InstrumentDetailView.as_view()),
    path("instruments/<str:symbol>/chart", views.PriceChartView.as_view()),
]
