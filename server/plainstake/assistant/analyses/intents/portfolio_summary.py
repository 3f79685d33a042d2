"""The total, the cash, the holdings, the accounts or the overall gain."""

from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.formatting import MAX_NAMED_COUNT, PRECISE_DIGITS, capitalize_first, join_words
from plainstake.assistant.analyses.inputs.holdings import rank_by_gain_return, resolve_reference, sum_unrealized_gain
from plainstake.assistant.analyses.requests import HoldingReference
from plainstake.assistant.analyses.wording.arithmetic import describe_sum
from plainstake.assistant.analyses.wording.fund_fees import FUND_FEE_PATTERN, answer_fund_fees
from plainstake.assistant.analyses.wording.holdings import (
    add_total_gain_step,
    add_value_step,
    describe_gain_baseline,
    describe_omitted_gains,
    describe_short_position,
    describe_unknown_gain_reason,
    describe_unrealized_gain,
    describe_value_and_weight,
    set_gains_card,
)
from plainstake.assistant.analyses.wording.rankings import RANKING_PATTERNS, answer_gain_ranking
from plainstake.portfolio.results.overview import Position

DETAIL_PATTERNS = {
    "fund_fees": FUND_FEE_PATTERN,
    "cash": r"\bcash|buying power|dry powder|uninvested|to (spend|invest)\b|\bidle|sitting",
    **RANKING_PATTERNS,
    "gain": r"gain|profit|\bloss|\blost\b|\bmade\b|\b(green|red)\b|\b(up|down) (or|overall|in total)|am i (up|down)"
    r"|put in\b|cost basis|p&l|\bpaid\b|(losing|making) money",
    "smallest": r"smallest|tiniest|\bleast\b",
    "largest": r"number one|largest|biggest|\btop (\w+ )?(holding|position|stock)|own the most|most of\b",
    "accounts": r"(each|per|by|which|what|many|list|show)( of)?( my)? (linked )?accounts?\b(?! worth| value| bal)",
    "holdings": (
        r"\bbought|what (funds|stocks)|how many|\bown\b|\bhold\b|holdings|positions|invested in|\blist\b|stocks do i"
        r"|what'?s in\b"
    ),
    "total": r"worth|value|balance|total|how much",
}


def answer_summary(answer: AnswerBuilder) -> None:
    requested_detail = answer.question.find_detail(DETAIL_PATTERNS)
    answer.follow_ups = ["Am I beating the S&P 500?", "Am I diversified?", "What changed this week?"]
    _add_total_step(answer)
    if answer.question.has_mention(r"\bp/?e\b|valuation"):
        answer.add_sentence("I only have the P/E ratio of single companies, not of a whole portfolio.")
    if requested_detail == "cash" or not answer.portfolio.holdings:
        _answer_cash(answer)
    elif requested_detail == "fund_fees":
        answer_fund_fees(answer)
    elif requested_detail in ("best", "worst"):
        answer_gain_ranking(answer, requested_detail)
    elif requested_detail == "gain":
        _answer_gain(answer)
    elif requested_detail in ("largest", "smallest"):
        _answer_size_extreme(answer, HoldingReference(requested_detail))
    elif requested_detail == "accounts":
        _answer_accounts(answer)
    elif requested_detail == "holdings" and not answer.question.has_mention(r"worth|value"):
        _answer_holdings(answer)
    else:
        _answer_overview(answer)


def _answer_overview(answer: AnswerBuilder) -> None:
    portfolio = answer.portfolio
    answer.title = "Portfolio overview"
    day_change = answer.describe_amount_change(portfolio.day_change, portfolio.day_return, digits=PRECISE_DIGITS)
    answer.add_sentence(
        f"{capitalize_first(answer.scope)} is worth {answer.format_amount(portfolio.total_value)}, "
        f"{day_change} {answer.trading_day_phrase}."
    )
    _add_split_sentence(answer)
    if totals := sum_unrealized_gain(portfolio):
        add_total_gain_step(answer, totals)
        change = describe_unrealized_gain(answer, totals)
        answer.add_sentence(f"{capitalize_first(change)} {describe_gain_baseline(totals)}.")
    _add_largest_sentence(answer)
    _set_holdings_card(answer)


def _answer_holdings(answer: AnswerBuilder) -> None:
    portfolio = answer.portfolio
    answer.title = "Your holdings"
    names = answer.join_names(position.symbol for position in portfolio.holdings)
    answer.add_sentence(
        f"You have {answer.format_count(len(portfolio.holdings), 'holding')}{answer.account_phrase}, worth "
        f"{answer.format_amount(portfolio.total_value - portfolio.cash)}: {names}."
    )
    _add_largest_sentence(answer)
    if portfolio.cash > 0:
        answer.add_sentence(
            f"With {answer.format_amount(portfolio.cash)} in cash, the total is "
            f"{answer.format_amount(portfolio.total_value)}."
        )
    _set_holdings_card(answer)


def _answer_cash(answer: AnswerBuilder) -> None:
    portfolio = answer.portfolio
    answer.title = "Your cash"
    if portfolio.cash < 0:
        answer.add_sentence(
            f"Your cash balance{answer.account_phrase} is {answer.format_amount(portfolio.cash)}, which means that "
            "you’ve borrowed that much from your broker."
        )
    elif portfolio.cash == 0:
        answer.add_sentence(f"You have no cash{answer.account_phrase}.")
    else:
        weight = f", {answer.format_percent(portfolio.cash_weight)} of {answer.scope}" if portfolio.cash_weight else ""
        answer.add_sentence(f"You have {answer.format_amount(portfolio.cash)} in cash{weight}.")
    parts = [
        f"{answer.format_amount(account.cash)} in {account.name}" for account in portfolio.accounts if account.cash
    ]
    if len(parts) > 1:
        answer.add_sentence(f"That’s {answer.join_truncated(parts)}.")
    if portfolio.holdings:
        answer.add_sentence(f"You also have {_describe_invested_value(answer)}.")
    else:
        answer.add_sentence(f"You don’t hold any stocks or funds{answer.account_phrase} yet.")
    if answer.question.has_mention(r"buying power"):
        answer.add_sentence("Your broker may show more buying power if it lends to you, or less if orders are open.")


def _answer_gain(answer: AnswerBuilder) -> None:
    answer.title = "Your overall gain"
    totals = sum_unrealized_gain(answer.portfolio)
    if totals is None:
        answer.add_sentence(f"I can’t work out your gain, because {describe_unknown_gain_reason(answer)}.")
        _add_split_sentence(answer)
        return
    add_total_gain_step(answer, totals)
    change = describe_unrealized_gain(answer, totals)
    if totals.includes_short_position:
        baseline = describe_gain_baseline(totals)
    else:
        baseline = f"on the {answer.format_amount(totals.cost_basis)} you paid for them"
    result_noun = "gain" if totals.gain >= 0 else "loss"
    answer.add_sentences(
        f"{capitalize_first(change)} {baseline}.",
        f"That {result_noun} is unrealized, meaning on paper until you sell, and it leaves "
        "out dividends and anything you’ve already sold.",
    )
    positions = rank_by_gain_return(answer.portfolio)
    if len(positions) > 1:
        lowest, *_, highest = sorted(positions, key=lambda position: position.gain or 0)
        main_position = highest if totals.gain >= 0 else lowest
        main_change = answer.describe_amount_change(main_position.gain or Decimal(0))
        answer.add_sentence(f"The biggest part comes from {answer.get_name(main_position.symbol)}, {main_change}.")
    answer.add_sentences(describe_omitted_gains(answer, totals.omitted_symbols))
    set_gains_card(answer, positions)


def _answer_size_extreme(answer: AnswerBuilder, reference: HoldingReference) -> None:
    position = resolve_reference(answer.portfolio, reference)
    if position is None or position.value is None:
        _answer_holdings(answer)
        return
    name = answer.get_name(position.symbol)
    answer.title = f"Your {reference} holding"
    if position.value < 0:
        size = describe_short_position(answer, name, position.value, position.weight)
        answer.add_sentence(f"Your {reference} position is a short one: you’re {size}.")
    else:
        size = describe_value_and_weight(answer, position.value, position.weight)
        answer.add_sentence(f"Your {reference} holding is {name}, at {size}.")
    if position.gain is not None:
        change = answer.describe_amount_change(position.gain, position.gain_return)
        shares = answer.format_held_shares(position.quantity, position.multiplier)
        answer.add_sentence(f"You’re {change} on your {shares}.")
    next_positions = [
        position for position in answer.portfolio.holdings[1:MAX_NAMED_COUNT] if (position.weight or 0) > 0
    ]
    if reference is HoldingReference.LARGEST and next_positions:
        parts = [
            f"{answer.get_name(position.symbol)} at {answer.format_percent(position.weight or 0)}"
            for position in next_positions
        ]
        verb = "comes" if len(parts) == 1 else "come"
        answer.add_sentence(f"Next {verb} {join_words(parts)}.")
    add_value_step(answer, position)
    answer.follow_ups.insert(0, f"What are my options for {position.symbol}?")
    _set_holdings_card(answer)


def _answer_accounts(answer: AnswerBuilder) -> None:
    accounts = answer.portfolio.accounts
    answer.title = "Your accounts"
    values = ["unknown" if account.value is None else answer.format_amount(account.value) for account in accounts]
    parts = [f"{account.name} ({value})" for account, value in zip(accounts, values, strict=True)]
    answer.add_sentence(
        f"You have {answer.format_amount(answer.portfolio.total_value)} in "
        f"{answer.format_count(len(accounts), 'account')}: {answer.join_truncated(parts)}."
    )
    _add_split_sentence(answer)
    rows = (
        ListCardRow(account.name, value, account.broker_name) for account, value in zip(accounts, values, strict=True)
    )
    answer.set_list_card("Accounts", rows)


def _add_split_sentence(answer: AnswerBuilder) -> None:
    cash = answer.portfolio.cash
    invested_value = _describe_invested_value(answer)
    if cash < 0:
        answer.add_sentence(f"You have {invested_value}, and owe your broker {answer.format_amount(cash, 'never')}.")
    elif cash == 0:
        answer.add_sentence(f"You have {invested_value} and nothing in cash.")
    else:
        answer.add_sentence(f"You have {invested_value} and {answer.format_amount(cash)} in cash.")


def _describe_invested_value(answer: AnswerBuilder) -> str:
    """Return "$6,800 in 4 holdings"."""
    portfolio = answer.portfolio
    holdings = answer.format_count(len(portfolio.holdings), "holding")
    return f"{answer.format_amount(portfolio.total_value - portfolio.cash)} in {holdings}"


def _add_largest_sentence(answer: AnswerBuilder) -> None:
    concentration = answer.portfolio.concentration
    position = concentration.top_position
    if position is None or position.value < 0 or len(answer.portfolio.holdings) == 1:
        return
    weight = answer.format_weight(position.weight, concentration.position_limit)
    is_concentrated = position.weight > concentration.position_limit and not position.is_fund
    remark = ", which is a lot to have in one company" if is_concentrated else ""
    answer.add_sentence(f"The largest holding is {answer.get_name(position.symbol)}, at {weight} of the total{remark}.")


def _add_total_step(answer: AnswerBuilder) -> None:
    cash = answer.portfolio.cash
    terms = [
        (answer.portfolio.total_value - cash, "in holdings at their latest prices"),
        (cash, "in cash" if cash > 0 else "borrowed"),
    ]
    answer.add_step("Added up holdings and cash", f"{describe_sum(answer, terms)}.")


def _set_holdings_card(answer: AnswerBuilder) -> None:
    answer.set_list_card("Holdings", (_build_holding_row(answer, position) for position in answer.portfolio.holdings))


def _build_holding_row(answer: AnswerBuilder, position: Position) -> ListCardRow:
    detail = answer.format_held_shares(position.quantity, position.multiplier)
    if position.weight is not None:
        detail += f" · {answer.format_percent(position.weight)}"
    value = "No price" if position.value is None else answer.format_amount(position.value)
    return ListCardRow(answer.get_name(position.symbol), value, detail, symbol=position.symbol)
