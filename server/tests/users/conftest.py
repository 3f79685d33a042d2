import re

import pytest


@pytest.fixture
def read_code(mailoutbox):
    return lambda: re.search(r"\d{6}", mailoutbox[-1].body)[0]


@pytest.fixture
def request_code(anonymous_client, read_code):
    def request(email="new@example.com"):
        assert anonymous_client.post("/auth/code", {"email": email}).status_code == 204
        return read_code()

    return request
