from decimal import Decimal

import pytest

from plainstake.assistant.analyses.requests import HoldingReference
from tests.assistant.analyses.scenarios import DEFAULT_ACCOUNT, build_account, build_holding, get_step


def list_trades(result):
    return [(option.action, option.quantity) for option in result.options]


def join_option_text(result):
    return " ".join(f"{option.summary} {option.reasoning}" for option in result.options)


@pytest.mark.parametrize(
    ("symbol", "expected"),
    [
        ("AAA", [("keep", 35), ("trim", 15), ("exit", 35)]),
        ("FFF", [("keep", 20), ("add", 5), ("trim", 2)]),
        ("BBB", [("keep", 10), ("trim", 2), ("exit", 10)]),
        ("CCC", [("keep", 3), ("add", 1), ("exit", 3)]),
        ("DDD", [("keep", 0), ("add", 5)]),
    ],
)
def test_options_fit_the_situation(portfolio, analyze, symbol, expected):
    assert list_trades(analyze("holding_options", "", symbol)) == expected


def test_largest_position_resolves_to_its_symbol(portfolio, analyze):
    result = analyze("holding_options", "Should I trim it?", holding_reference=HoldingReference.LARGEST)

    assert (result.symbols, result.title) == (["AAA"], "Trimming Alpha")
    assert result.sentences[0].startswith("Alpha is 35% of your portfolio")


def test_trim_states_cash_gain_and_weight(portfolio, analyze):
    trim = analyze("holding_options", "", "AAA").options[1]

    assert (trim.title, trim.badge) == ("Trim 15 shares", "To 20%")
    assert trim.summary == "Frees $1,500 and realizes about $643 of gain, which may be taxed."


def test_analyst_target_is_cited(portfolio, analyze):
    result = analyze("holding_options", "", "AAA")

    assert result.sentences[2] == (
        "Analysts’ average price target, their estimate for a year ahead, is $120, 20% above the latest price of "
        "$100.[1]"
    )
    assert result.sources[0].publisher == "Example Research"


def test_analyst_target_without_a_source_is_left_out(portfolio, analyze):
    result = analyze("holding_options", "", "BBB")

    assert "$130" not in " ".join([*result.sentences, *(step.detail for step in result.steps)])


def test_near_earnings_and_fund_exposure_are_in_the_reasoning(portfolio, analyze):
    titles = {step.title for step in analyze("holding_options", "", "AAA").steps}

    assert {"Checked the calendar", "Looked inside your funds"} <= titles


def test_sale_at_a_loss_is_worded_as_a_loss(portfolio, analyze):
    assert analyze("holding_options", "", "BBB").options[2].summary == "Frees $1,000 and locks in a loss of about $500."


def test_broad_fund_is_called_diversified(portfolio, analyze):
    assert "already diversified" in analyze("holding_options", "", "FFF").options[0].argument_for


def test_named_amount_sizes_the_option(portfolio, analyze):
    result = analyze("holding_options", "what if I put $1,050 in", "FFF", amount=Decimal(1050))

    assert result.sentences[:2] == [
        "Buying 10 shares of FFF would cost about $1,000 and take it from 20% to 30% of your portfolio.",
        "That’s as close to $1,050 as whole shares allow without going over.",
    ]


def test_named_amount_above_the_cash_is_explained(portfolio, analyze):
    result = analyze("holding_options", "", "FFF", amount=Decimal(5000), side="buy")

    assert result.sentences[0] == "Your cash doesn’t cover $5,000 of FFF: you have $3,200."


def test_question_about_buying_more_offers_to_add(portfolio, analyze):
    assert list_trades(analyze("holding_options", "should I buy more", "BBB")) == [
        ("keep", 10),
        ("add", 2),
        ("exit", 10),
    ]


def test_tax_is_not_mentioned_for_a_tax_advantaged_account(link_accounts, analyze):
    link_accounts(DEFAULT_ACCOUNT | {"is_taxable": False})

    assert "tax" not in join_option_text(analyze("holding_options", "", "AAA")).lower()


def test_position_in_several_accounts_names_each_one(link_accounts, analyze):
    link_accounts(DEFAULT_ACCOUNT, build_account([build_holding("AAA", 5, 100)], name="Roth IRA", is_taxable=False))

    trim = analyze("holding_options", "", "AAA").options[1]

    assert trim.summary.endswith("Sells 5 in Roth IRA and 14 in Individual.")


def test_unknown_cost_basis_gives_an_unknown_gain(link_accounts, analyze):
    link_accounts(build_account([build_holding("AAA", 10)]))

    exit_option = analyze("holding_options", "", "AAA").options[-1]

    assert exit_option.realized_gain is None
    assert exit_option.summary.endswith("so the gain is unknown.")


@pytest.mark.parametrize(("mode", "expected"), [("read_only", []), ("trading", [("sell", 15)])])
def test_only_a_trading_connection_offers_an_order(link_accounts, analyze, mode, expected):
    link_accounts(DEFAULT_ACCOUNT, mode=mode)

    trim = analyze("holding_options", "", "AAA").options[1]

    assert [(action.side, action.quantity) for action in trim.order_actions] == expected


@pytest.mark.parametrize("text", ["trim it to 24.5%", "how many would I sell to be at 24.5%"])
def test_target_weight_sizes_the_sale(portfolio, analyze, text):
    assert ("trim", 11) in list_trades(analyze("holding_options", text, "AAA", side="sell"))


def test_named_sale_states_its_realized_gain(portfolio, analyze):
    result = analyze("holding_options", "what if I sell 7", "AAA", side="sell", quantity=Decimal(7))

    assert result.sentences[1].startswith("The sale realizes about $300 of gain")


def test_account_whose_name_ends_in_account_is_named_once(link_accounts, analyze):
    link_accounts(DEFAULT_ACCOUNT | {"name": "Joint account"}, build_account([], name="Roth IRA"))

    assert analyze("holding_options", "", "CCC").options[1].summary.endswith("Uses your Joint account.")


def test_reasoning_for_a_named_size_does_not_claim_the_default_rule(portfolio, analyze):
    result = analyze("holding_options", "what if I sell 7", "AAA", side="sell", quantity=Decimal(7))

    assert get_step(result, "Chose options that fit").startswith("I set the trade you asked about")


def test_stale_price_is_stated_above_the_options(link_accounts, analyze):
    link_accounts(build_account([build_holding("ZZZ", 10) | {"last_price": 50}]))

    assert analyze("holding_options", "", "ZZZ").sentences[1].startswith("I have no current quote for it")


def test_second_symbol_is_acknowledged(portfolio, analyze):
    result = analyze("holding_options", "", "AAA", "BBB")

    assert result.sentences[-1] == "Here are three options for Alpha; ask me about Bravo next."
