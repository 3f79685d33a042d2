import numpy as np
import pytest

from tests.portfolio.scenarios import DAYS, build_account, select_fields

FLAT_CLOSES = {symbol: [10, 10] for symbol in ("AAA", "BBB", "CCC")}
ENERGY_STOCKS = {symbol: {"sector": "Energy"} for symbol in FLAT_CLOSES}
BENCHMARK_RETURNS = np.array([0, *[0.01, -0.01] * 35])


@pytest.fixture
def get_warnings(get_portfolio):
    return lambda: select_fields(get_portfolio()["concentration"]["warnings"], "kind", "name", "weight")


@pytest.fixture
def look_through(link_portfolio, get_portfolio):
    fund = {"asset_type": "etf", "constituents": {"AAA": 0.5, "BBB": 0.3}}
    instruments = {"AAA": {"sector": "Energy"}, "BBB": {"sector": "Utilities"}, "CCC": fund}
    link_portfolio(FLAT_CLOSES, build_account({"AAA": 10, "CCC": 50}, cash=400), instruments=instruments)
    return get_portfolio("/concentration")["look_through"]


@pytest.fixture
def risk(link_portfolio, get_portfolio):
    """Of 10,000, a quarter moves twice as much as the benchmark and a tenth has almost no price history."""
    growth = np.cumprod(1 + 2 * BENCHMARK_RETURNS)
    link_portfolio(
        {"AAA": (100 * growth / growth[-1]).tolist(), "BBB": [None] * 69 + [10, 10]},
        build_account({"AAA": 25, "BBB": 100}, cash=6500),
        benchmark=(1000 * np.cumprod(1 + BENCHMARK_RETURNS)).tolist(),
    )
    return get_portfolio("/concentration")["risk"]


def test_one_symbol_in_two_accounts_is_one_position(link_portfolio, get_warnings):
    link_portfolio({"AAA": [50, 50]}, build_account({"AAA": 4}, cash=650), build_account({"AAA": 3}, name="IRA"))

    assert get_warnings() == [("position", "AAA", "0.35")]


def test_weights_exactly_at_the_limits_do_not_warn(link_portfolio, get_warnings):
    link_portfolio(FLAT_CLOSES, build_account({"AAA": 20, "BBB": 20}, cash=600), instruments=ENERGY_STOCKS)

    assert get_warnings() == []


def test_currency_conversion_does_not_push_a_weight_over_its_limit(link_portfolio, get_warnings):
    link_portfolio(
        FLAT_CLOSES,
        build_account({"AAA": 20, "BBB": 20}, cash=600, currency="EUR"),
        instruments={symbol: {"sector": "Energy", "currency": "EUR"} for symbol in FLAT_CLOSES},
        fx_rates={"EUR": [0.93, 0.93]},
    )

    assert get_warnings() == []


def test_sector_above_its_limit_warns(link_portfolio, get_warnings):
    link_portfolio(FLAT_CLOSES, build_account(dict.fromkeys(FLAT_CLOSES, 15), cash=550), instruments=ENERGY_STOCKS)

    assert get_warnings() == [("sector", "Energy", "0.45")]


def test_position_warnings_come_before_sector_warnings(link_portfolio, get_warnings):
    link_portfolio(FLAT_CLOSES, build_account({"AAA": 25, "BBB": 30}, cash=450), instruments=ENERGY_STOCKS)

    assert [name for _, name, _ in get_warnings()] == ["BBB", "AAA", "Energy"]


def test_fund_warns_as_a_fund_and_not_as_a_sector(link_portfolio, get_portfolio):
    fund = {"asset_type": "etf", "sector": "Energy"}
    link_portfolio(FLAT_CLOSES, build_account({"AAA": 90}, cash=100), instruments={"AAA": fund})

    warnings = get_portfolio()["concentration"]["warnings"]

    assert select_fields(warnings, "kind", "weight", "is_fund") == [("position", "0.9", True)]


def test_unknown_sector_does_not_warn(link_portfolio, get_warnings):
    link_portfolio(FLAT_CLOSES, build_account(dict.fromkeys(FLAT_CLOSES, 15), cash=550))

    assert get_warnings() == []


def test_look_through_adds_the_weight_held_through_funds(look_through):
    assert select_fields(look_through["companies"], "symbol", "direct_weight", "weight") == [
        ("AAA", "0.1", "0.35"),
        ("BBB", "0", "0.15"),
    ]


def test_look_through_groups_constituents_by_sector(look_through):
    assert select_fields(look_through["slices"], "kind", "sector", "weight") == [
        ("cash", None, "0.4"),
        ("sector", "Energy", "0.35"),
        ("sector", "Utilities", "0.15"),
        ("funds", None, "0.1"),
    ]


def test_look_through_states_its_date_and_what_it_does_not_cover(look_through):
    assert (look_through["as_of"], look_through["uncovered_weight"]) == (DAYS[1], "0.1")


def test_beta_of_the_portfolio_is_weighted_with_cash(risk):
    assert risk["statistics"]["beta"] == pytest.approx(0.5)


def test_market_fall_is_stated_in_money(risk):
    assert risk["market_fall_loss"] == "1000"


def test_holding_with_a_short_price_history_is_not_measured(risk):
    assert (risk["positions"][1]["statistics"]["beta"], risk["unmeasured_weight"]) == (None, "0.1")
