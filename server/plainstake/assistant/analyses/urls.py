from django.urls import path

from plainstake.assistant.analyses import views

urlpatterns = [
    path("suggestions", views.SuggestionListView.as_view()),
    path("instruments/<str:symbol>/research", views.ResearchNotesView.as_view()),
]
