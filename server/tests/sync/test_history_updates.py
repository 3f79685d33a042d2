"""History as days pass, with and without syncs."""

from dev.failures import Failure, set_failure
from dev.jobs import run_job
from plainstake.brokers.models import Activity
from plainstake.portfolio.models import Valuation
from tests.portfolio.scenarios import DAYS, build_account, build_activity, select_fields

BUY_ON_DAY_2 = build_activity(2, "buy", -1000, "AAA", 10)


def list_stored_values():
    return list(Valuation.objects.order_by("date").values_list("value", flat=True))


def test_missed_days_are_filled_in(link_portfolio, sync_portfolio):
    account = build_account({"AAA": 10}, activity_start_date=None)
    link_portfolio({"AAA": [100, 100]}, account)

    sync_portfolio({"AAA": [100, 100, 110, 120, 130]}, account)

    assert list_stored_values() == [1000, 1100, 1200]


def test_trade_on_a_missed_day_counts_from_that_day(link_portfolio, sync_portfolio, get_return):
    link_portfolio({"AAA": [100, 100]}, build_account({"AAA": 10}, cash=1000))

    sync_portfolio({"AAA": [100, 100, 100, 110, 110]}, build_account({"AAA": 20}, [BUY_ON_DAY_2]))

    assert get_return() == 0.1


def test_figures_are_current_before_the_next_sync(link_portfolio, update_providers, get_portfolio, get_return):
    link_portfolio({"AAA": [100, 100]}, build_account({"AAA": 10}))

    update_providers({"AAA": [100, 100, 110, 60, 65]}, instruments={"AAA": {"splits": {DAYS[3]: 2}}})

    assert select_fields([get_portfolio()], "total_value", "day_change") == [("1300", "100")]
    assert get_return() == 0.3


def test_intraday_value_is_replaced_by_the_official_close(link_portfolio, sync_portfolio):
    link_portfolio({"AAA": [100, 104]}, build_account({"AAA": 10}))

    sync_portfolio({"AAA": [100, 107, 107]}, build_account({"AAA": 10}))

    assert list_stored_values() == [1000, 1070]


def test_shares_that_no_activity_explains_add_nothing(link_portfolio, sync_portfolio, get_portfolio):
    link_portfolio({"AAA": [100, 100]}, build_account({"AAA": 10}, cash=1000))

    sync_portfolio({"AAA": [100, 100, 105]}, build_account({"AAA": 20}))

    assert get_portfolio()["day_change"] == "50"


def test_unexplained_shares_add_nothing_on_the_day_of_linking(link_portfolio, sync_portfolio, get_portfolio):
    link_portfolio({"AAA": [100, 105]}, build_account({"AAA": 10}, cash=1040))

    sync_portfolio({"AAA": [100, 105]}, build_account({"AAA": 20}))

    assert get_portfolio()["day_change"] == "50"


def test_trade_after_linking_leaves_earlier_days_unchanged(link_portfolio, sync_portfolio):
    link_portfolio({"AAA": [90, 95, 105]}, build_account({"AAA": 10}, cash=1000))

    sync_portfolio({"AAA": [90, 95, 105]}, build_account({"AAA": 20}, [BUY_ON_DAY_2]))

    assert list_stored_values() == [1900, 1950]


def test_trade_after_the_last_sync_of_a_day_is_held_overnight(link_portfolio, sync_portfolio, get_portfolio):
    link_portfolio({"AAA": [100, 100]}, build_account({"AAA": 10}, cash=1000))
    sync_portfolio({"AAA": [100, 100, 100]}, build_account({"AAA": 10}, cash=1000))

    sync_portfolio({"AAA": [100, 100, 100, 110]}, build_account({"AAA": 20}, [BUY_ON_DAY_2]))

    assert get_portfolio()["day_change"] == "200"


def test_trade_after_the_only_sync_of_the_first_day_keeps_the_history(link_portfolio, sync_portfolio):
    link_portfolio({"AAA": [90, 95, 100]}, build_account({"AAA": 10}, cash=1000))

    sync_portfolio({"AAA": [90, 95, 100, 110]}, build_account({"AAA": 20}, [BUY_ON_DAY_2]))

    assert list_stored_values() == [1900, 1950, 2000]


def test_trade_posted_before_its_shares_on_the_first_day_keeps_the_history(link_portfolio, sync_portfolio):
    buy = build_activity(20, "buy", -1000, "AAA", 10)
    link_portfolio({"AAA": [90] * 20 + [100]}, build_account({"AAA": 10}, [buy], cash=1000))

    sync_portfolio({"AAA": [90] * 20 + [100, 110]}, build_account({"AAA": 20}, [buy]))

    assert list_stored_values() == [1900] * 20 + [2000]


def test_late_dividend_corrects_the_return(link_portfolio, sync_portfolio, get_return):
    link_portfolio({"AAA": [100] * 2}, build_account({"AAA": 10}))
    sync_portfolio({"AAA": [100] * 31}, build_account({"AAA": 10}, cash=20))
    sync_portfolio({"AAA": [100] * 41}, build_account({"AAA": 10}, cash=20))
    assert get_return() == 0

    sync_portfolio({"AAA": [100] * 41}, build_account({"AAA": 10}, [build_activity(30, "dividend", 20)], cash=20))

    assert get_return() == 0.02


def test_late_activity_before_the_first_sync_rebuilds_the_history(link_portfolio, sync_portfolio):
    link_portfolio({"AAA": [100] * 3}, build_account({}, cash=500))

    sync_portfolio({"AAA": [100] * 4}, build_account({}, [build_activity(1, "deposit", 200)], cash=500))

    assert list_stored_values() == [300, 500, 500]


def test_activities_whose_ids_change_are_not_duplicated(link_portfolio, sync_portfolio):
    account = build_account({}, [build_activity(1, "deposit", 100)] * 2, cash=200)
    link_portfolio({"AAA": [100] * 2}, account)

    sync_portfolio({"AAA": [100] * 3}, account)

    assert Activity.objects.count() == 2


def test_activity_that_the_broker_corrects_is_replaced(link_portfolio, sync_portfolio):
    link_portfolio({"AAA": [100] * 2}, build_account({}, [build_activity(1, "interest", 50)], cash=200))

    sync_portfolio({"AAA": [100] * 2}, build_account({}, [build_activity(1, "interest", 5)], cash=200))

    assert [activity.amount for activity in Activity.objects.all()] == [5]


def test_activities_older_than_the_broker_offers_are_kept(link_portfolio, sync_portfolio):
    old_deposit, new_deposit = build_activity(1, "deposit", 100), build_activity(3, "deposit", 50)
    link_portfolio({"AAA": [100] * 2}, build_account({}, [old_deposit], cash=200))

    sync_portfolio({"AAA": [100] * 4}, build_account({}, [new_deposit], cash=250, activity_start_date=DAYS[2]))

    assert list_stored_values() == [100, 200, 200]


def test_every_page_of_activities_is_read(link_portfolio):
    deposits = [build_activity(1, "deposit", amount) for amount in range(1, 251)]

    link_portfolio({"AAA": [100] * 2}, build_account({}, deposits, cash=40_000))

    assert Activity.objects.count() == 250


def test_history_that_the_broker_delivers_later_is_rebuilt(link_portfolio, sync_portfolio, get_return):
    link_portfolio({"AAA": [100, 110]}, build_account({"AAA": 10}, activity_start_date=None))

    sync_portfolio({"AAA": [100, 110]}, build_account({"AAA": 10}))

    assert get_return() == 0.1


def test_closes_that_arrive_later_extend_the_history(link_portfolio, sync_portfolio, get_portfolio):
    closes = {"AAA": [100] * 40}
    link_portfolio({"BBB": [1] * 2}, build_account({"AAA": {"quantity": 10, "last_price": 100}}))
    sync_portfolio({"BBB": [1] * 40}, build_account({"AAA": {"quantity": 10, "last_price": 100}}))

    sync_portfolio(closes, build_account({"AAA": 10}))

    assert get_portfolio("/performance", period="ALL")["start_date"] == DAYS[0]


def test_scheduled_job_extends_the_history_of_a_refused_connection(link_portfolio, update_providers):
    link_portfolio({"AAA": [100, 110]}, build_account({"AAA": 10}))
    update_providers({"AAA": [100, 110, 120, 130]})
    set_failure(Failure.BROKER_REFUSAL)

    run_job("sync_connections")

    assert list_stored_values() == [1000, 1100, 1200]


def test_repeated_updates_store_the_true_value_of_every_day(link_portfolio, sync_portfolio):
    closes = [100 + index for index in range(30)]
    buys = [build_activity(day, "buy", -closes[day], "AAA", 1) for day in range(1, 30, 4)]

    def build_account_on(day):
        past_buys = [buy for buy in buys if buy["date"] <= DAYS[day]]
        cash = 1000 + sum(buy["amount"] for buy in past_buys)
        return build_account({"AAA": 10 + len(past_buys)}, past_buys, cash=cash)

    link_portfolio({"AAA": closes[:1]}, build_account_on(0))
    for day in range(2, 30, 3):
        sync_portfolio({"AAA": closes[: day + 1]}, build_account_on(day))

    accounts = [build_account_on(day) for day in range(29)]
    assert list_stored_values() == [
        account["cash_balance"] + account["holdings"][0]["quantity"] * close
        for account, close in zip(accounts, closes, strict=False)
    ]
