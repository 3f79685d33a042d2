"""Answers for a portfolio with negative quantities, whose values, weights and cost bases are negative."""

from decimal import Decimal

import pytest

from tests.assistant.analyses.scenarios import build_account, build_holding, build_instrument

SHORT_ALPHA = build_holding("AAA", -30, -2500)


@pytest.fixture
def short_portfolio(link_accounts):
    """The total is 8,000."""
    link_accounts(build_account([SHORT_ALPHA, build_holding("CCC", -10, -1200)], cash_balance=12000))


@pytest.fixture
def mixed_portfolio(link_accounts):
    """The total is 10,000, and no long position is above the limit."""
    holdings = [SHORT_ALPHA, build_holding("FFF", 20, 1500), build_holding("DDD", 15, 1400)]
    link_accounts(build_account(holdings, cash_balance=9500))


def test_concentration_of_only_short_positions_names_the_largest(short_portfolio, analyze):
    assert analyze("concentration", "am I diversified").sentences == [
        "Every position that I can value is a short one: Alpha and Charlie.",
        "You’re short $3,000 of Alpha, the size of 37.5% of your portfolio, and a short position’s possible loss has "
        "no limit.",
        "A 20% rise in it would cost you $600.",
    ]


def test_largest_of_only_short_positions_is_the_most_negative(short_portfolio, analyze):
    assert analyze("portfolio_summary", "my largest holding").sentences[0] == (
        "Your largest position is a short one: you’re short $3,000 of Alpha, the size of 37.5% of your portfolio."
    )


def test_options_without_a_symbol_are_for_the_largest_short_position(short_portfolio, analyze):
    assert analyze("holding_options", "what should I do").title == "Options for Alpha"


def test_shorted_company_that_pays_a_dividend_is_not_listed_as_paying_none(link_instruments, analyze):
    holdings = [build_holding("AAA", 10), build_holding("CCC", -10), build_holding("GGG", 10)]
    payer = build_instrument("GGG", "Golf", dividends={"2026-01-15": 1})
    link_instruments([payer], build_account(holdings, cash_balance=5000))

    assert analyze("dividends", "which don't pay").sentences[0] == "Alpha paid no dividend in the past twelve months."


@pytest.mark.parametrize(
    ("intent", "text", "symbols", "expected_start"),
    [
        ("concentration", "am I diversified", [], "You’re short $3,000 of Alpha, the size of 30% of your portfolio"),
        ("concentration", "too much?", ["AAA"], "You’re short $3,000 of Alpha, the size of 30% of your portfolio."),
        ("concentration", "how much is in tech", [], "On balance you’re short $3,000 of technology stocks"),
        ("concentration", "my top 3", [], "Your two largest holdings make up 35% of the total"),
        ("portfolio_summary", "my smallest holding", [], "Your smallest holding is Costello"),
        ("portfolio_summary", "my total gain", [], "Your holdings are up $100 since you opened them."),
        ("portfolio_summary", "which are losing money", [], "Alpha is at a loss."),
        ("holding_position", "which account", ["AAA"], "You hold 30 shares short in Individual."),
        ("risk", "could I lose everything", [], "With borrowed money or a short position, you can lose everything"),
    ],
)
def test_first_sentence_accounts_for_the_short_position(
    mixed_portfolio, analyze, intent, text, symbols, expected_start
):
    assert analyze(intent, text, *symbols).sentences[0].startswith(expected_start)


@pytest.mark.parametrize(
    ("intent", "text", "symbols", "expected"),
    [
        ("holding_position", "", ["AAA"], "You also own $200 of Alpha through FFF, which moves against your short"),
        ("earnings", "when", ["AAA"], "Prices often jump or drop on a report, and you’re short $3,000 of Alpha"),
        ("risk", "my riskiest", [], "It’s a short position the size of 30% of your portfolio"),
        ("definition", "what is a stock", [], "You own one stock, worth $1,500: Costello."),
    ],
)
def test_short_position_is_not_described_as_owned(mixed_portfolio, analyze, intent, text, symbols, expected):
    assert expected in " ".join(analyze(intent, text, *symbols).sentences)


def test_card_shows_the_proceeds_of_the_short_sale(mixed_portfolio, analyze):
    rows = analyze("holding_position", "", "AAA").card.list.rows

    assert [(row.label, row.value) for row in rows[:2]] == [("Cost to buy back", "$3,000"), ("You received", "$2,500")]


def test_purchase_that_reduces_a_short_position_is_a_buy_back(mixed_portfolio, analyze):
    option = analyze("holding_options", "what if I buy 5 shares", "AAA", side="buy", quantity=Decimal(5)).options[1]

    assert (option.title, option.argument_for) == ("Buy back 5 shares", "It cuts a risk that has no limit.")
