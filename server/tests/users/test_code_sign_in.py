import re
import secrets
import socket
from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from django.utils import timezone

from dev.failures import Failure, set_failure
from plainstake.users.models import EmailCode, User
from plainstake.users.tasks import delete_expired_credentials
from tests.responses import get_error

EMAIL = "new@example.com"


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture
def smtp_port(settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", port
    return port


@pytest.fixture
def smtp_messages(smtp_port):
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=smtp_port)
    controller.start()
    yield controller.handler.messages
    controller.stop()


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, email=EMAIL: anonymous_client.post("/auth/verify", {"email": email, "code": code})


def get_incorrect_code(code):
    return "000000" if code != "000000" else "111111"


def test_code_delivered_over_smtp_signs_in(anonymous_client, smtp_messages, verify_code):
    anonymous_client.post("/auth/code", {"email": EMAIL})

    [message] = smtp_messages
    assert message["To"] == EMAIL
    assert verify_code(re.search(r"\d{6}", message.get_payload())[0]).status_code == 200


def test_unreachable_smtp_server_is_reported(anonymous_client, smtp_port):
    assert get_error(anonymous_client.post("/auth/code", {"email": EMAIL})) == (503, "email_unavailable")


def test_refused_address_is_not_logged(anonymous_client, settings, caplog):
    settings.EMAIL_BACKEND = "dev.fakes.email_backend.FakeEmailBackend"
    set_failure(Failure.EMAIL_RATE_LIMIT)

    anonymous_client.post("/auth/code", {"email": EMAIL})

    assert "SMTPRecipientsRefused" in caplog.text
    assert EMAIL not in caplog.text


def test_first_sign_in_creates_user_without_accepted_disclaimer(request_code, verify_code):
    verify_code(request_code())

    assert User.objects.get(email=EMAIL).disclaimer_accepted_at is None


def test_address_is_trimmed_and_compared_without_case(user, request_code, verify_code):
    code = request_code(f"  {user.email.upper()} ")

    assert verify_code(code, email=user.email.title()).status_code == 200
    assert User.objects.count() == 1


def test_pasted_code_may_contain_separators(request_code, verify_code):
    code = request_code()

    assert verify_code(f" {code[:3]}-{code[3:]} ").status_code == 200


def test_code_is_not_stored_in_plain_text(request_code):
    code = request_code()

    assert code not in EmailCode.objects.values_list("email", "code_hash").get()


def test_incorrect_code_creates_no_user(request_code, verify_code):
    response = verify_code(get_incorrect_code(request_code()))

    assert get_error(response) == (400, "code_incorrect")
    assert not User.objects.exists()


def test_code_is_single_use(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_code_expires_after_ten_minutes(request_code, verify_code):
    code = request_code()

    with time_machine.travel(timezone.now() + timedelta(minutes=10)):
        assert get_error(verify_code(code)) == (400, "code_expired")


def test_correct_code_is_refused_after_five_failed_attempts(request_code, verify_code):
    code = request_code()
    for _ in range(5):
        verify_code(get_incorrect_code(code))

    assert get_error(verify_code(code)) == (400, "code_attempts_exceeded")


def test_code_is_bound_to_its_address(request_code, verify_code):
    assert verify_code(request_code("other@example.com")).status_code == 400


def test_new_code_replaces_previous_code(request_code, verify_code, monkeypatch):
    monkeypatch.setattr(secrets, "randbelow", Mock(side_effect=[111111, 222222]))
    previous_code = request_code()
    request_code()

    assert get_error(verify_code(previous_code)) == (400, "code_incorrect")


def test_code_requests_are_limited_per_address(anonymous_client):
    statuses = [
        anonymous_client.post("/auth/code", {"email": EMAIL}, REMOTE_ADDR=f"127.0.0.{index + 1}").status_code
        for index in range(11)
    ]

    assert statuses == [204] * 10 + [429]


def test_code_requests_are_limited_per_ip_address(anonymous_client):
    statuses = [anonymous_client.post("/auth/code", {"email": f"{index}{EMAIL}"}).status_code for index in range(61)]

    assert statuses == [204] * 60 + [429]


@pytest.mark.parametrize("email", ["", "no-at-sign", "a@example.com\nBcc: b@example.com"])
def test_malformed_address_is_refused(anonymous_client, mailoutbox, email):
    assert anonymous_client.post("/auth/code", {"email": email}).status_code == 400
    assert mailoutbox == []


def test_expired_codes_are_deleted(request_code):
    request_code()

    with time_machine.travel(timezone.now() + timedelta(hours=1)):
        delete_expired_credentials()

    assert not EmailCode.objects.exists()
