from urllib.parse import urlencode

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plainstake.common.serializers import validate_input
from plainstake.users import services
from plainstake.users.authentication import SessionTokenAuthentication
from plainstake.users.serializers import (
    AppConfig,
    AppConfigSerializer,
    AppleCredentialSerializer,
    EmailCodeSerializer,
    EmailSerializer,
    IdentityTokenSerializer,
    RefreshTokenSerializer,
    SessionTokensSerializer,
)
from plainstake.users.sessions import rotate_session
from plainstake.users.throttles import CodeByEmailThrottle, CodeByIpThrottle

APPLE_CALLBACK_FIELDS = ("code", "id_token", "state", "error")


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = ()

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header, DRF turns AuthenticationFailed into 403.
        return SessionTokenAuthentication.keyword


class AppConfigView(PublicView):
    @extend_schema(operation_id="getAppConfig", responses=AppConfigSerializer)
    def get(self, request: Request) -> Response:
        config = AppConfig(
            minimum_app_version=settings.MINIMUM_APP_VERSION,
            is_apple_enabled=bool(settings.APPLE_CLIENT_IDS),
            is_google_enabled=bool(settings.GOOGLE_CLIENT_IDS),
        )
        return Response(AppConfigSerializer(config).data)


class SignInCodeView(PublicView):
    throttle_classes = (CodeByIpThrottle, CodeByEmailThrottle)

    @extend_schema(operation_id="requestSignInCode", request=EmailSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        services.request_sign_in_code(**validate_input(EmailSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CodeVerificationView(PublicView):
    throttle_scope = "sign_in"

    @extend_schema(operation_id="verifySignInCode", request=EmailCodeSerializer, responses=SessionTokensSerializer)
    def post(self, request: Request) -> Response:
        tokens = services.sign_in_with_code(**validate_input(EmailCodeSerializer, request.data))
        return Response(SessionTokensSerializer(tokens).data)


class AppleSignInView(PublicView):
    throttle_scope = "sign_in"

    @extend_schema(operation_id="signInWithApple", request=AppleCredentialSerializer, responses=SessionTokensSerializer)
    def post(self, request: Request) -> Response:
        tokens = services.sign_in_with_apple(**validate_input(AppleCredentialSerializer, request.data))
        return Response(SessionTokensSerializer(tokens).data)


class GoogleSignInView(PublicView):
    throttle_scope = "sign_in"

    @extend_schema(operation_id="signInWithGoogle", request=IdentityTokenSerializer, responses=SessionTokensSerializer)
    def post(self, request: Request) -> Response:
        tokens = services.sign_in_with_google(**validate_input(IdentityTokenSerializer, request.data))
        return Response(SessionTokensSerializer(tokens).data)


class SessionRefreshView(PublicView):
    @extend_schema(operation_id="refreshSession", request=RefreshTokenSerializer, responses=SessionTokensSerializer)
    def post(self, request: Request) -> Response:
        tokens = rotate_session(validate_input(RefreshTokenSerializer, request.data)["refresh"])
        return Response(SessionTokensSerializer(tokens).data)


@csrf_exempt
@require_POST
def redirect_apple_callback(request: HttpRequest) -> HttpResponse:
    """Apple posts its result to an HTTPS address only; this passes it to the app, which checks state."""
    query = urlencode({name: request.POST[name] for name in APPLE_CALLBACK_FIELDS if name in request.POST})
    location = f"{settings.APP_SCHEME}://auth/apple?{query}"
    return HttpResponse(status=status.HTTP_303_SEE_OTHER, headers={"Location": location})
