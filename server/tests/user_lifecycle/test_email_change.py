import pytest

from tests.responses import get_error
from tests.users.factories import UserFactory

NEW_EMAIL = "changed@example.com"


@pytest.fixture
def code(api_client, read_code):
    api_client.post("/me/email", {"email": NEW_EMAIL})
    return read_code()


def confirm_change(api_client, code):
    return api_client.post("/me/email/confirm", {"email": NEW_EMAIL, "code": code})


def test_code_is_sent_to_the_new_address(code, mailoutbox):
    assert [message.to for message in mailoutbox] == [[NEW_EMAIL]]


def test_confirmation_changes_the_address(api_client, code):
    confirm_change(api_client, code)

    assert api_client.get("/me").json()["email"] == NEW_EMAIL


def test_previous_address_is_notified(api_client, user, code, mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        confirm_change(api_client, code)

    assert mailoutbox[-1].to == [user.email]


def test_incorrect_code_changes_nothing(api_client, user, code):
    assert get_error(confirm_change(api_client, "1")) == (400, "code_incorrect")
    assert api_client.get("/me").json()["email"] == user.email


def test_request_does_not_reveal_an_address_in_use(api_client):
    assert api_client.post("/me/email", {"email": UserFactory().email}).status_code == 204


def test_address_in_use_changes_nothing(api_client, user, code):
    UserFactory(email=NEW_EMAIL)

    assert get_error(confirm_change(api_client, code)) == (400, "email_in_use")
    assert api_client.get("/me").json()["email"] == user.email


def test_current_address_is_refused(api_client, user):
    assert get_error(api_client.post("/me/email", {"email": user.email.upper()})) == (400, "email_unchanged")


def test_change_code_does_not_sign_in(anonymous_client, code):
    assert anonymous_client.post("/auth/verify", {"email": NEW_EMAIL, "code": code}).status_code == 400


def test_code_of_another_user_is_refused(create_api_client, code):
    assert confirm_change(create_api_client(UserFactory()), code).status_code == 400
