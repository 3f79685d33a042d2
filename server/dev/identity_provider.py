"""Stands in for Apple and Google: signs ID tokens and serves the key set that verifies them."""

import json
from datetime import timedelta

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST
from jwt.algorithms import RSAAlgorithm

from plainstake.users.identity_tokens import get_provider_config
from plainstake.users.models import IdentityProvider

KEY_ID = "development"
TOKEN_LIFETIME = timedelta(minutes=10)
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def get_key_set(request: HttpRequest) -> JsonResponse:
    public_key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    return JsonResponse({"keys": [{**public_key, "kid": KEY_ID, "use": "sig", "alg": "RS256"}]})


@csrf_exempt
@require_POST
def create_identity_token(request: HttpRequest) -> JsonResponse:
    body = json.loads(request.body)
    config = get_provider_config(IdentityProvider(body["provider"]))
    claims = {
        "iss": config.issuers[0],
        "aud": config.client_ids[0],
        "exp": timezone.now() + TOKEN_LIFETIME,
        "sub": body["email"],
        "email": body["email"],
        "email_verified": True,
        "hd": body["email"].rpartition("@")[2],
        "nonce": body["nonce"],
    }
    id_token = jwt.encode(claims, jwt.Key.load(SIGNING_KEY, "RS256"), "RS256", headers={"kid": KEY_ID})
    return JsonResponse({"id_token": id_token})


urlpatterns = [path("dev/identity-keys", get_key_set), path("dev/identity-tokens", create_identity_token)]
