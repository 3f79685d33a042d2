import pytest


@pytest.fixture
def request_fields(api_client, linked_account):
    """Valid values for every path, query and body field, referring to one object of each kind that the user owns."""
    fields = {
        "account_id": linked_account.id,
        "account_ids": [linked_account.id],
        "connection_id": linked_account.connection_id,
        "broker_id": "alder",
        "mode": "read_only",
        "name": "Name",
        "text": "How much cash do I have?",
        "symbol": "AAA",
        "period": "1W",
        "kind": "price_below",
        "threshold": "50",
        "side": "sell",
        "amount": "100",
        "frequency": "weekly",
        "day": 1,
        "status": "paused",
        "target_amount": "100",
        "target_date": "2099-01-01",
        "include_owned_shares": False,
        "items": [{"symbol": symbol, "target_weight": "0.5"} for symbol in ("AAA", "BBB")],
    }
    for name in ("alert", "basket", "conversation", "goal"):
        fields[f"{name}_id"] = api_client.post(f"/{name}s", fields).json()["id"]
    order = api_client.post("/orders", fields).json()
    message = api_client.post(f"/conversations/{fields['conversation_id']}/messages", fields).json()
    assert api_client.put(f"/baskets/{fields['basket_id']}/plan", fields).status_code == 200
    return fields | {
        "order_id": order["id"],
        "order_ids": [order["id"]],
        "batch_id": order["batch_id"],
        "message_id": message["id"],
    }
