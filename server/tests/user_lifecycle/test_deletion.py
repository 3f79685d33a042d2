from django.apps import apps
from django.db.models import CASCADE

from plainstake.brokers.models import PendingRevocation
from plainstake.user_lifecycle.services import delete_user
from plainstake.users.models import AppleToken, User
from tests.goals.factories import GoalFactory
from tests.notifications.factories import PushTokenFactory


def list_personal_models():
    """Every model except shared market data, and the tokens that wait for revocation."""
    return [
        model
        for model in apps.get_models(include_auto_created=True)
        if model._meta.app_config.name.startswith("plainstake.")
        and model._meta.app_label != "market_data"
        and model not in (PendingRevocation, AppleToken)
    ]


def is_deleted_with_user(model):
    parents = [
        field.related_model
        for field in model._meta.concrete_fields
        if field.is_relation and field.remote_field.on_delete is CASCADE and field.related_model is not model
    ]
    return model is User or any(is_deleted_with_user(parent) for parent in parents)


def test_every_personal_model_cascades_from_user():
    assert [model for model in list_personal_models() if not is_deleted_with_user(model)] == []


def test_deletion_leaves_no_personal_row(api_client, user, linked_account):
    GoalFactory(user=user).accounts.add(linked_account)
    PushTokenFactory(user=user)
    items = [{"symbol": symbol, "target_weight": "0.5"} for symbol in ("AAA", "BBB")]
    requests = [
        ("/auth/code", {"email": user.email}),
        ("/conversations", {}),
        ("/alerts", {"kind": "price_below", "symbol": "AAA", "threshold": "50"}),
        ("/baskets", {"name": "Pair", "account_id": linked_account.id, "include_owned_shares": False, "items": items}),
        ("/orders", {"account_id": linked_account.id, "symbol": "AAA", "side": "sell", "quantity": "1"}),
    ]
    assert all(api_client.post(path, body).status_code < 300 for path, body in requests)

    assert api_client.delete("/me").status_code == 204

    assert [model for model in list_personal_models() if model.objects.exists()] == []


def test_deletion_queues_revocation_of_broker_token(api_client, linked_account):
    api_client.delete("/me")

    assert PendingRevocation.objects.get().encrypted_token == linked_account.connection.encrypted_token


def test_deletion_that_waited_for_another_queues_no_second_revocation(api_client, linked_account):
    outdated_user = User.objects.get()
    api_client.delete("/me")

    delete_user(outdated_user)

    assert PendingRevocation.objects.count() == 1


def test_deleted_user_is_signed_out(api_client):
    api_client.delete("/me")

    assert api_client.get("/portfolio").status_code == 401


def test_signing_in_after_deletion_gives_a_new_user(api_client, anonymous_client, user, linked_account, read_code):
    api_client.delete("/me")

    anonymous_client.post("/auth/code", {"email": user.email})
    anonymous_client.post("/auth/verify", {"email": user.email, "code": read_code()})

    new_user = User.objects.get()
    assert (new_user.disclaimer_accepted_at, new_user.connections.count()) == (None, 0)
