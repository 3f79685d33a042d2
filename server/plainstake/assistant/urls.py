from django.urls import include, path

from plainstake.assistant import views

urlpatterns = [
    path("conversations", views.ConversationListView.as_view()),
    path("conversations/<uuid:conversation_id>", views.ConversationDetailView.as_view()),
    path("conversations/<uuid:conversation_id>/messages", views.MessageListView.as_view()),
    path("conversations/<uuid:conversation_id>/messages/<uuid:message_id>", views.MessageDetailView.as_view()),
    path("conversations/<uuid:conversation_id>/messages/<uuid:message_id>/retry", views.MessageRetryView.as_view()),
    path("", include("plainstake.assistant.analyses.urls")),
]
