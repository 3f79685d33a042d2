from typing import TYPE_CHECKING

from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle

from plainstake.common.serializers import validate_input
from plainstake.users.serializers import EmailSerializer

if TYPE_CHECKING:
    from rest_framework.views import APIView


class CodeByIpThrottle(SimpleRateThrottle):
    scope = "code_by_ip"

    def get_cache_key(self, request: Request, view: "APIView") -> str:
        return f"throttle:{self.scope}:{self.get_ident(request)}"


class CodeByEmailThrottle(SimpleRateThrottle):
    scope = "code_by_email"

    def get_cache_key(self, request: Request, view: "APIView") -> str:
        email = validate_input(EmailSerializer, request.data)["email"]
        return f"throttle:{self.scope}:{salted_hmac(self.scope, email, algorithm='sha256').hexdigest()}"
