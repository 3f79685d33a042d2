from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plainstake.common.serializers import validate_input
from plainstake.goals.selectors import get_goal, get_goal_progress, list_goal_progress
from plainstake.goals.serializers import GoalList, GoalListSerializer, GoalProgressSerializer, GoalSerializer
from plainstake.goals.services import create_goal, save_goal
from plainstake.users.authentication import get_request_user


class GoalListView(APIView):
    @extend_schema(operation_id="listGoals", responses=GoalListSerializer)
    def get(self, request: Request) -> Response:
        return Response(GoalListSerializer(GoalList(list_goal_progress(get_request_user(request)))).data)

    @extend_schema(operation_id="createGoal", request=GoalSerializer, responses={201: GoalProgressSerializer})
    def post(self, request: Request) -> Response:
        goal = create_goal(user=get_request_user(request), **validate_input(GoalSerializer, request.data))
        return Response(GoalProgressSerializer(get_goal_progress(goal)).data, status=status.HTTP_201_CREATED)


class GoalView(APIView):
    @extend_schema(operation_id="updateGoal", request=GoalSerializer, responses=GoalProgressSerializer)
    def put(self, request: Request, goal_id: UUID) -> Response:
        goal = get_goal(user=get_request_user(request), goal_id=goal_id)
        save_goal(goal, **validate_input(GoalSerializer, request.data))
        return Response(GoalProgressSerializer(get_goal_progress(goal)).data)

    @extend_schema(operation_id="deleteGoal", responses={204: None})
    def delete(self, request: Request, goal_id: UUID) -> Response:
        get_goal(user=get_request_user(request), goal_id=goal_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
