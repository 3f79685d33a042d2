from decimal import Decimal
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from plainstake.analytics.holding_options import (
    OptionAccount,
    OptionInputs,
    build_purchase,
    build_sale,
    calculate_options,
    is_broad_fund,
)


def create_account(quantity, cost_basis=None, cash=0, is_taxable=True, is_fractional=False):
    cost_basis = None if cost_basis is None else Decimal(cost_basis)
    return OptionAccount(uuid4(), Decimal(quantity), cost_basis, Decimal(cash), is_taxable, is_fractional)


def create_inputs(*accounts, total_value=10000, unit_value=100, is_broad=False):
    return OptionInputs("AAA", Decimal(unit_value), Decimal(total_value), is_broad, accounts)


def list_trades(inputs, requested_option=None):
    return [(option.action, option.quantity) for option in calculate_options(inputs, requested_option)]


@pytest.mark.parametrize(
    ("account", "expected"),
    [
        (create_account(35), [("keep", 35), ("trim", 15), ("exit", 35)]),
        (create_account(20), [("keep", 20), ("trim", 5), ("exit", 20)]),
        (create_account(4, cash=1000), [("keep", 4), ("add", 1), ("exit", 4)]),
        (create_account(4, cash=50), [("keep", 4), ("trim", 1), ("exit", 4)]),
        (create_account(1), [("keep", 1), ("exit", 1)]),
        (create_account(-10), [("keep", 10), ("exit", 10)]),
        (create_account(0, cash=400), [("keep", 0), ("add", 2)]),
    ],
    ids=["above_limit", "at_limit", "small", "small_without_cash", "one_share", "short", "not_held"],
)
def test_options_follow_the_situation(account, expected):
    assert list_trades(create_inputs(account)) == expected


def test_broad_fund_above_the_limit_is_not_trimmed_to_it():
    inputs = create_inputs(create_account(60, cash=1000), is_broad=True)

    assert list_trades(inputs) == [("keep", 60), ("add", 5), ("trim", 6)]


@pytest.mark.parametrize(("is_fractional", "expected"), [(False, 15), (True, Decimal("14.8"))])
def test_trim_is_the_fewest_tradable_shares_that_reach_the_limit(is_fractional, expected):
    inputs = create_inputs(create_account(35, is_fractional=is_fractional), total_value=10100)

    assert list_trades(inputs)[1] == ("trim", expected)


@pytest.mark.parametrize("fx_rate", ["0.93", "0.87", "1.37", "7.3", "149"])
@pytest.mark.parametrize(("quantity", "expected_trim"), [(35, 15), (20, 5)], ids=["above_limit", "at_limit"])
def test_currency_conversion_does_not_change_the_trim(fx_rate, quantity, expected_trim):
    rate = Decimal(fx_rate)
    inputs = create_inputs(create_account(quantity), total_value=11300 / rate, unit_value=113 / rate)

    assert list_trades(inputs)[1] == ("trim", expected_trim)


def test_sale_takes_tax_advantaged_shares_first():
    inputs = create_inputs(create_account(30, 1500), create_account(5, 400, is_taxable=False))

    sale = build_sale(inputs, Decimal(15))

    assert [(leg.quantity_change, leg.realized_gain) for leg in sale.legs] == [(-5, 100), (-10, 500)]


def test_gain_is_unknown_where_one_account_has_no_cost_basis():
    inputs = create_inputs(create_account(30, 1500), create_account(5))

    assert build_sale(inputs, Decimal(35)).realized_gain is None


def test_purchase_does_not_pool_the_cash_of_two_accounts():
    inputs = create_inputs(create_account(1, cash=600), create_account(0, cash=600))

    assert build_purchase(inputs, Decimal(10)) is None


def test_requested_sale_replaces_the_default_trim():
    inputs = create_inputs(create_account(35))

    assert list_trades(inputs, build_sale(inputs, Decimal(5))) == [("keep", 35), ("trim", 5), ("exit", 35)]


@pytest.mark.parametrize(
    ("company_weights", "sector_weights", "expected"),
    [(["0.08"], ["0.3"], True), (["0.25"], ["0.3"], False), (["0.08"], ["0.9"], False), ([], [], False)],
)
def test_broad_fund_has_known_constituents_and_no_dominant_one(company_weights, sector_weights, expected):
    assert is_broad_fund(map(Decimal, company_weights), map(Decimal, sector_weights)) is expected


accounts = st.builds(
    create_account,
    quantity=st.decimals("0.01", 500, places=2),
    cash=st.integers(0, 5000),
    is_taxable=st.booleans(),
    is_fractional=st.booleans(),
)


@given(st.lists(accounts, min_size=1, max_size=3), st.integers(1, 900), st.integers(0, 10**6), st.booleans())
def test_two_or_three_options_stay_within_shares_and_cash(accounts, unit_value, other_value, is_broad):
    total_value = other_value + sum(item.quantity * unit_value + item.available_cash for item in accounts)

    options = calculate_options(
        create_inputs(*accounts, total_value=total_value, unit_value=unit_value, is_broad=is_broad)
    )

    assert len(options) in (2, 3)
    for leg in (leg for option in options for leg in option.legs):
        assert -leg.account.quantity <= leg.quantity_change <= leg.account.available_cash / unit_value
