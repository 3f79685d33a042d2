"""A loopback stand-in for Apple's and Google's key sets, and for Apple's token and revocation endpoints."""

import hashlib
import json
import time
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jwt.algorithms import RSAAlgorithm

ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
CLIENT_ID = "client"
PROVIDER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
UNKNOWN_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)

APPLE_TEAM_ID = "TEAM123456"
APPLE_KEY_ID = "KEY1234567"
APPLE_PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
APPLE_PRIVATE_KEY_PEM = APPLE_PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
EXPIRED_CODE = "expired"


def build_credential(provider, *, raw_nonce="nonce", key=PROVIDER_KEY, **claim_overrides):
    claims = {
        "iss": ISSUERS[provider],
        "aud": CLIENT_ID,
        "exp": time.time() + 600,
        "sub": "subject",
        "email": "new@example.com",
        "email_verified": True,
        "hd": "example.com",
        "nonce": hashlib.sha256(raw_nonce.encode()).hexdigest(),
        **claim_overrides,
    }
    return {"id_token": jwt.encode(claims, key, "RS256", headers={"kid": "test"}), "nonce": raw_nonce}


class IdentityServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), IdentityRequestHandler)
        self.failing_paths = set()
        self.last_form_by_path = {}


class IdentityRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        key = RSAAlgorithm.to_jwk(PROVIDER_KEY.public_key(), as_dict=True)
        self.send_json(200, {"keys": [{**key, "kid": "test", "use": "sig"}]})

    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        self.server.last_form_by_path[self.path] = form
        if self.path == "/auth/revoke":
            self.send_json(200, None)
        elif form["code"] == EXPIRED_CODE:
            self.send_json(400, {"error": "invalid_grant"})
        else:
            self.send_json(200, {"refresh_token": f"token-for-{form['code']}"})

    def send_json(self, status, body):
        self.send_response(500 if self.path in self.server.failing_paths else status)
        self.end_headers()
        if body is not None:
            self.wfile.write(json.dumps(body).encode())
