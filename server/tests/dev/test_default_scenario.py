from datetime import date, datetime
from decimal import Decimal

import pytest

from dev.fakes.broker_accounts import BROKERS
from dev.scenarios.calendar import get_latest_trading_day
from dev.scenarios.default import generate_default_scenario
from plainstake.market_data.selectors import EXCHANGE_TIME_ZONE

ANCHOR_DATE = date(2026, 3, 6)


@pytest.fixture(scope="module")
def scenario():
    return generate_default_scenario(ANCHOR_DATE, ANCHOR_DATE)


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2026-03-08 12:00", date(2026, 3, 6)),
        ("2026-03-09 09:29", date(2026, 3, 6)),
        ("2026-03-09 09:30", date(2026, 3, 9)),
        ("2026-12-25 12:00", date(2026, 12, 24)),
    ],
    ids=["Sunday", "before the open", "at the open", "holiday"],
)
def test_latest_trading_day(time_machine, now, expected):
    time_machine.move_to(datetime.fromisoformat(now).replace(tzinfo=EXCHANGE_TIME_ZONE).timestamp(), tick=False)

    assert get_latest_trading_day() == expected


def test_anchor_date_has_documented_values(scenario):
    assert scenario.instruments["ABC"].closes[ANCHOR_DATE] == 155
    assert scenario.fx_rates["EUR"][ANCHOR_DATE] == Decimal("0.92")


def test_every_broker_has_account(scenario):
    assert {account.broker_id for account in scenario.accounts} == set(BROKERS)


def test_constituents_are_listed_instruments(scenario):
    funds = [instrument.constituents for instrument in scenario.instruments.values() if instrument.constituents]

    assert {symbol for fund in funds for symbol in fund.weights} <= set(scenario.instruments)


def test_cash_is_never_negative_at_end_of_day(scenario):
    balances = [
        account.details.cash_balance - sum(later.amount for later in account.activities if later.date > activity.date)
        for account in scenario.accounts
        for activity in account.activities
    ]

    assert min(balances) >= 0


def test_later_day_extends_same_history(scenario):
    later_scenario = generate_default_scenario(ANCHOR_DATE, date(2026, 4, 6))

    assert later_scenario.trading_day == date(2026, 4, 6)
    assert scenario.instruments["NVDA"].closes.items() < later_scenario.instruments["NVDA"].closes.items()


def test_alder_portfolio_has_nvda_at_35_percent_and_three_years_of_history(
    load_scenario, link_broker, user, api_client
):
    load_scenario({})
    link_broker(user)

    largest_holding = api_client.get("/portfolio").json()["holdings"][0]
    start_date = date.fromisoformat(api_client.get("/portfolio/performance?period=ALL").json()["start_date"])

    assert (largest_holding["symbol"], round(float(largest_holding["weight"]), 3)) == ("NVDA", 0.35)
    assert (get_latest_trading_day() - start_date).days >= 3 * 365
