from django.urls import path

from plainstake.orders import views

urlpatterns = [
    path("orders", views.OrderListView.as_view()),
    path("orders/context", views.OrderContextView.as_view()),
    path("orders/confirm", views.OrderConfirmationView.as_view()),
    path("orders/<uuid:order_id>", views.OrderView.as_view()),
    path("orders/<uuid:order_id>/cancel", views.OrderCancellationView.as_view()),
    path("order-batches", views.OrderBatchListView.as_view()),
    path("order-batches/<uuid:batch_id>", views.OrderBatchView.as_view()),
    path("order-batches/<uuid:batch_id>/discard", views.OrderBatchDiscardView.as_view()),
]
