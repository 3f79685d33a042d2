"""A portfolio of 10,000 whose prices are flat for 14 weeks and then move on the last day."""

from datetime import date, timedelta

from plainstake.assistant.analyses.requests import RequestedPeriod

TODAY = date(2026, 3, 3)
TRADING_DAYS = [day for offset in range(98, -1, -1) if (day := TODAY - timedelta(days=offset)).weekday() < 5]
ANALYST_VIEW = {
    "target_low": 80,
    "target_mean": 120,
    "target_high": 150,
    "rating": "Buy",
    "source": "Example Research",
    "as_of_date": "2026-03-01",
}


def build_closes(previous_close, price):
    return {day.isoformat(): price if day == TODAY else previous_close for day in TRADING_DAYS}


def build_instrument(symbol, name, previous_close=100, **fields):
    return {"symbol": symbol, "name": name, "closes": build_closes(previous_close, 100), **fields}


def build_holding(symbol, quantity, cost_basis=None):
    return {"symbol": symbol, "quantity": quantity, "cost_basis": cost_basis}


def build_account(holdings, cash_balance=0, **fields):
    return {
        "broker_id": "alder",
        "name": "Individual",
        "activity_start_date": TRADING_DAYS[0],
        "cash_balance": cash_balance,
        "holdings": holdings,
        **fields,
    }


INSTRUMENTS = [
    build_instrument(
        "AAA",
        "Alpha",
        previous_close=96,
        sector="Technology",
        description="Designs chips. It also sells software.",
        analyst_view=ANALYST_VIEW,
        earnings_dates=["2025-12-10", "2026-03-10"],
        news=[{"date": "2026-03-03", "title": "Alpha wins a large order", "publisher": "Example Wire"}],
    ),
    build_instrument("BBB", "Bravo", previous_close=102, sector="Energy", analyst_view={"target_mean": 130}),
    build_instrument("CCC", "Charlie", sector="Health Care", dividends={"2026-01-15": 2, "2026-04-15": 2.5}),
    build_instrument("DDD", "Costello", sector="Utilities", description="Runs water networks."),
    build_instrument(
        "FFF", "Broad Fund", asset_type="etf", expense_ratio=0.001, constituents={"AAA": 0.1, "DDD": 0.05}
    ),
]
DEFAULT_ACCOUNT = build_account(
    [
        build_holding("AAA", 35, 2000),
        build_holding("FFF", 20, 1800),
        build_holding("BBB", 10, 1500),
        build_holding("CCC", 3, 300),
    ],
    cash_balance=3200,
)


def build_scenario(accounts):
    return {
        "benchmark": build_closes(1000, 1010),
        "fx_rates": {"EUR": {TODAY.isoformat(): 0.92}},
        "instruments": INSTRUMENTS,
        "accounts": accounts,
    }


def build_day(label, day):
    return RequestedPeriod(f"{day}/{day}", label, day, day)


def get_step(result, title):
    (detail,) = [step.detail for step in result.steps if step.title == title]
    return detail
