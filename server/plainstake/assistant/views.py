from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from plainstake.assistant import selectors, services
from plainstake.assistant.models import Conversation, Message, MessageStatus
from plainstake.assistant.serializers import (
    AskQuestionSerializer,
    ConversationSerializer,
    CreateConversationSerializer,
    MessageSerializer,
)
from plainstake.assistant.tasks import answer_question
from plainstake.common.pagination import CreatedAtCursorPagination
from plainstake.common.serializers import validate_input
from plainstake.users.authentication import get_request_user


class ConversationPagination(CreatedAtCursorPagination):
    ordering = "-last_message_at"


@extend_schema_view(get=extend_schema(operation_id="listConversations"))
class ConversationListView(ListAPIView[Conversation]):
    queryset = Conversation.objects.none()
    serializer_class = ConversationSerializer
    pagination_class = ConversationPagination

    def get_queryset(self) -> QuerySet[Conversation]:
        return selectors.list_conversations(get_request_user(self.request))

    @extend_schema(
        operation_id="createConversation", request=CreateConversationSerializer, responses={201: ConversationSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(CreateConversationSerializer, request.data)
        conversation = services.create_conversation(user=get_request_user(request), conversation_id=fields.get("id"))
        return Response(ConversationSerializer(conversation).data, status.HTTP_201_CREATED)


class ConversationDetailView(APIView):
    @extend_schema(operation_id="getConversation", responses=ConversationSerializer)
    def get(self, request: Request, conversation_id: UUID) -> Response:
        conversation = selectors.get_conversation(get_request_user(request), conversation_id)
        return Response(ConversationSerializer(conversation).data)

    @extend_schema(operation_id="deleteConversation", responses={204: None})
    def delete(self, request: Request, conversation_id: UUID) -> Response:
        services.delete_conversation(user=get_request_user(request), conversation_id=conversation_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


@extend_schema_view(get=extend_schema(operation_id="listMessages"))
class MessageListView(ListAPIView[Message]):
    queryset = Message.objects.none()
    serializer_class = MessageSerializer
    throttle_scope = "question"

    def get_throttles(self) -> list[BaseThrottle]:
        return super().get_throttles() if self.request.method == "POST" else []

    def get_queryset(self) -> QuerySet[Message]:
        return selectors.get_conversation(get_request_user(self.request), self.kwargs["conversation_id"]).messages.all()

    @extend_schema(operation_id="askQuestion", request=AskQuestionSerializer, responses={202: MessageSerializer})
    def post(self, request: Request, conversation_id: UUID) -> Response:
        fields = validate_input(AskQuestionSerializer, request.data)
        answer = services.store_question(
            user=get_request_user(request),
            conversation_id=conversation_id,
            text=fields["text"],
            question_id=fields.get("id"),
        )
        return queue_answer(answer)


class MessageDetailView(APIView):
    @extend_schema(operation_id="getMessage", responses=MessageSerializer)
    def get(self, request: Request, conversation_id: UUID, message_id: UUID) -> Response:
        message = selectors.get_message(get_request_user(request), conversation_id, message_id)
        return Response(MessageSerializer(message).data)


class MessageRetryView(APIView):
    throttle_scope = "question"

    @extend_schema(operation_id="retryAnswer", request=None, responses={202: MessageSerializer})
    def post(self, request: Request, conversation_id: UUID, message_id: UUID) -> Response:
        answer = selectors.get_message(get_request_user(request), conversation_id, message_id)
        return queue_answer(services.reset_failed_answer(answer))


def queue_answer(answer: Message) -> Response:
    """Queue a pending answer, which is already committed, and return it as accepted."""
    if answer.status == MessageStatus.PENDING:
        answer_question.delay(str(answer.id))
    return Response(MessageSerializer(answer).data, status.HTTP_202_ACCEPTED)
