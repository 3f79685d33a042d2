from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from plainstake.users.authentication import get_request_user

if TYPE_CHECKING:
    from rest_framework.views import APIView


class HasAcceptedDisclaimer(BasePermission):
    code = "disclaimer_required"
    message = "disclaimer_accepted_at is not set; call POST /me/disclaimer first."

    def has_permission(self, request: Request, view: "APIView") -> bool:
        return get_request_user(request).disclaimer_accepted_at is not None
