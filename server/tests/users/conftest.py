import pytest


@pytest.fixture
def request_code(anonymous_client, read_code):
    def _request_code(email="new@example.com"):
        assert anonymous_client.post("/auth/code", {"email": email}).status_code == 204
        return read_code()

    return _request_code
