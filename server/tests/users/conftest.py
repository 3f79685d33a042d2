from threading import Thread

import pytest

from plainstake.users import identity_tokens
from tests.users.identity_server import APPLE_KEY_ID, APPLE_PRIVATE_KEY_PEM, APPLE_TEAM_ID, CLIENT_ID, IdentityServer

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.01


@pytest.fixture
def request_code(anonymous_client, read_code):
    def _request_code(email="new@example.com"):
        assert anonymous_client.post("/auth/code", {"email": email}).status_code == 204
        return read_code()

    return _request_code


@pytest.fixture
def identity_server(settings):
    identity_tokens._get_key_set_client.cache_clear()
    with IdentityServer() as server:
        url = f"http://127.0.0.1:{server.server_port}"
        settings.APPLE_KEY_SET_URL = settings.GOOGLE_KEY_SET_URL = f"{url}/auth/keys"
        settings.APPLE_CLIENT_IDS = settings.GOOGLE_CLIENT_IDS = [CLIENT_ID]
        settings.APPLE_TOKEN_URL = f"{url}/auth/token"
        settings.APPLE_REVOCATION_URL = f"{url}/auth/revoke"
        settings.APPLE_TEAM_ID = APPLE_TEAM_ID
        settings.APPLE_KEY_ID = APPLE_KEY_ID
        settings.APPLE_PRIVATE_KEY = APPLE_PRIVATE_KEY_PEM
        Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_SECONDS]).start()
        yield server
        server.shutdown()
