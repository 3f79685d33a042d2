from django.urls import path

from plainstake.goals import views

urlpatterns = [
    path("goals", views.GoalListView.as_view()),
    path("goals/<uuid:goal_id>", views.GoalView.as_view()),
]
