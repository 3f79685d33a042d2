from uuid import uuid4

import pytest

from dev.market_controls import update_market
from plainstake.alerts.models import Alert
from plainstake.alerts.price_check import fire_price_alerts
from plainstake.alerts.selectors import RECENT_TRIGGER_COUNT
from plainstake.alerts.services import MAX_ACTIVE_ALERT_COUNT, MAX_STORED_ALERT_COUNT
from plainstake.alerts.text_services import create_alert_from_text
from plainstake.alerts.wording import describe_result
from tests.alerts.factories import AlertFactory
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("market")

PRICE_BELOW_150 = {"kind": "price_below", "symbol": "AAA", "threshold": "150"}


def test_new_alert_is_active_with_its_distance(api_client):
    alert = api_client.post("/alerts", {**PRICE_BELOW_150, "symbol": "$aaa", "threshold": "124"}).json()

    assert (alert["status"], alert["symbol"], alert["price"], alert["distance"]) == ("active", "AAA", "155", "0.2")


def test_alert_names_the_trading_day_of_its_price(api_client):
    alert = api_client.post("/alerts", PRICE_BELOW_150).json()

    assert alert["trading_day"] == "2026-03-03"


def test_distance_of_percent_move_is_what_remains_after_todays_move(api_client):
    update_market(prices={"AAA": "151.9"})

    alert = api_client.post("/alerts", {"kind": "pct_move", "symbol": "AAA", "threshold": "5"}).json()

    assert (alert["day_change"], alert["distance"]) == ("-0.02", "0.03")


def test_creation_reports_a_condition_that_already_holds(api_client):
    alert = api_client.post("/alerts", {**PRICE_BELOW_150, "threshold": "160"}).json()

    assert alert["is_condition_met"] is True


@pytest.mark.parametrize(
    ("body", "field_name", "code"),
    [
        ({**PRICE_BELOW_150, "symbol": "ZZZZ"}, "symbol", "symbol_not_found"),
        ({**PRICE_BELOW_150, "symbol": "$"}, "symbol", "symbol_not_found"),
        ({**PRICE_BELOW_150, "symbol": None}, "symbol", "required"),
        ({**PRICE_BELOW_150, "threshold": "0"}, "threshold", "min_value"),
        ({**PRICE_BELOW_150, "threshold": "NaN"}, "threshold", "invalid"),
        ({**PRICE_BELOW_150, "threshold": "99999999"}, "threshold", "max_value"),
        ({"kind": "recap"}, "schedule", "required"),
        ({"kind": "recap", "schedule": "MON 24:00"}, "schedule", "invalid"),
    ],
)
def test_invalid_alert_names_its_field(api_client, body, field_name, code):
    [error] = api_client.post("/alerts", body).json()["errors"]

    assert (error["attr"], error["code"]) == (field_name, code)


def test_active_limit_refuses_a_new_alert(api_client, user):
    AlertFactory.create_batch(MAX_ACTIVE_ALERT_COUNT, user=user)

    assert get_error(api_client.post("/alerts", PRICE_BELOW_150)) == (409, "alert_limit_reached")


def test_paused_alerts_do_not_count_towards_the_active_limit(api_client, user):
    AlertFactory.create_batch(MAX_ACTIVE_ALERT_COUNT, user=user, status="paused")

    assert api_client.post("/alerts", PRICE_BELOW_150).status_code == 201


def test_storage_limit_refuses_a_new_alert(api_client, user):
    Alert.objects.bulk_create(AlertFactory.build_batch(MAX_STORED_ALERT_COUNT, user=user, status="paused"))

    assert get_error(api_client.post("/alerts", PRICE_BELOW_150)) == (409, "alert_storage_full")


@pytest.mark.parametrize("status", ["paused", "triggered"])
def test_active_limit_refuses_activation(api_client, user, status):
    AlertFactory.create_batch(MAX_ACTIVE_ALERT_COUNT, user=user)
    alert = AlertFactory(user=user, status=status)

    assert get_error(api_client.post(f"/alerts/{alert.id}/activate")) == (409, "alert_limit_reached")


def test_active_limit_refuses_rearming_by_edit(api_client, user):
    AlertFactory.create_batch(MAX_ACTIVE_ALERT_COUNT, user=user)
    alert = AlertFactory(user=user, status="triggered")

    assert api_client.put(f"/alerts/{alert.id}", PRICE_BELOW_150).status_code == 409


@pytest.mark.parametrize(("status", "expected_status"), [("paused", "paused"), ("triggered", "active")])
def test_edit_rearms_but_does_not_resume(api_client, user, status, expected_status):
    alert = AlertFactory(user=user, status=status)

    assert api_client.put(f"/alerts/{alert.id}", PRICE_BELOW_150).json()["status"] == expected_status


def test_edit_to_another_kind_clears_the_old_fields(api_client, user):
    alert = AlertFactory(user=user)

    edited = api_client.put(f"/alerts/{alert.id}", {**PRICE_BELOW_150, "kind": "recap", "schedule": "MON 08:00"}).json()

    assert (edited["symbol"], edited["threshold"], edited["schedule"]) == (None, None, "MON 08:00")


def test_pause_changes_the_status(api_client, user):
    alert = AlertFactory(user=user)

    assert api_client.post(f"/alerts/{alert.id}/pause").json()["status"] == "paused"


def test_deleted_alert_leaves_the_list(api_client, user):
    api_client.delete(f"/alerts/{AlertFactory(user=user).id}")

    assert api_client.get("/alerts").json()["alerts"] == []


@pytest.mark.parametrize(("method", "suffix"), [("put", ""), ("delete", ""), ("post", "/pause"), ("post", "/activate")])
def test_alert_of_another_user_is_not_found(api_client, method, suffix):
    response = getattr(api_client, method)(f"/alerts/{AlertFactory().id}{suffix}", PRICE_BELOW_150)

    assert response.status_code == 404


def test_overview_omits_other_users(api_client):
    AlertFactory(threshold=160)
    fire_price_alerts()

    assert api_client.get("/alerts").json() == {"alerts": [], "triggers": [], "active_limit": MAX_ACTIVE_ALERT_COUNT}


def test_overview_lists_every_trigger_that_can_be_rearmed(api_client, user):
    AlertFactory.create_batch(RECENT_TRIGGER_COUNT + 2, user=user, threshold=160)
    fire_price_alerts()

    triggers = api_client.get("/alerts").json()["triggers"]

    assert [trigger["can_rearm"] for trigger in triggers] == [True] * (RECENT_TRIGGER_COUNT + 2)


def test_trigger_keeps_its_threshold_after_an_edit(api_client, user):
    alert = AlertFactory(user=user, threshold=160)
    fire_price_alerts()

    api_client.put(f"/alerts/{alert.id}", PRICE_BELOW_150)

    [trigger] = api_client.get("/alerts").json()["triggers"]
    assert (trigger["threshold"], trigger["price"], trigger["can_rearm"]) == ("160", "155", False)


def test_overview_query_count_is_independent_of_alert_count(api_client, user, django_assert_max_num_queries):
    AlertFactory.create_batch(20, user=user, threshold=160)
    for _ in range(20):
        api_client.post("/alerts", {"kind": "recap", "schedule": "DAILY 08:00"})
    fire_price_alerts()

    with django_assert_max_num_queries(9):
        api_client.get("/alerts")


def test_parse_saves_nothing(api_client):
    draft = api_client.post("/alerts/parse", {"text": "tell me if Acme drops below 150"}).json()

    assert (draft["needs_confirmation"], draft["symbol"], Alert.objects.count()) == (False, "AAA", 0)


def test_clear_text_is_saved_with_its_source(api_client):
    result = api_client.post("/alerts/from-text", {"text": "AAA under 150"}).json()

    assert (result["outcome"], result["alert"]["source_text"]) == ("created", "AAA under 150")


def test_ambiguous_text_is_not_saved(api_client):
    result = api_client.post("/alerts/from-text", {"text": "AAA hits 150"}).json()

    assert (result["outcome"], Alert.objects.count()) == ("needs_confirmation", 0)


def test_text_at_the_active_limit_reports_the_limit(api_client, user):
    AlertFactory.create_batch(MAX_ACTIVE_ALERT_COUNT, user=user)

    assert api_client.post("/alerts/from-text", {"text": "AAA under 150"}).json()["outcome"] == "limit_reached"


def test_repeated_request_id_returns_the_same_alert(user):
    request_id = uuid4()

    results = [create_alert_from_text(user=user, text="AAA under 150", request_id=request_id) for _ in range(2)]

    assert results[0].alert.id == results[1].alert.id


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("AAA above 1250.5", "I’ll let you know if Acme rises above $1,250.50."),
        ("AAA moves 2.5%", "I’ll let you know if Acme moves 2.5% or more in a day."),
        ("recap mondays 8am", "I’ll send you a recap every Monday at 8:00 AM."),
    ],
)
def test_answer_restates_the_saved_alert(user, text, expected):
    assert describe_result(create_alert_from_text(user=user, text=text)) == expected
