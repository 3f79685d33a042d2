"""holding_position: the shares, value, cost, gain and weight of a holding."""

from decimal import Decimal

from plainstake.analytics.periods import Period
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.formatting import capitalize_first, get_tone, join_words
from plainstake.assistant.analyses.requests import RequestedPeriod
from plainstake.assistant.analyses.results import AnswerAction
from plainstake.assistant.analyses.wording.activity_records import (
    add_empty_records_sentences,
    describe_activity_period,
    load_activities,
)
from plainstake.assistant.analyses.wording.exposure import (
    add_fund_exposure,
    add_look_through_step,
    describe_fund_holding,
)
from plainstake.assistant.analyses.wording.holdings import add_value_step, describe_quantity, describe_stake
from plainstake.assistant.analyses.wording.periods import (
    describe_period,
    explain_unmeasurable,
    is_measurable,
    resolve_period,
)
from plainstake.portfolio.results.overview import HoldingDetail, Position
from plainstake.portfolio.selectors.concentration import get_company_exposure
from plainstake.portfolio.selectors.holdings import get_holding_detail
from plainstake.portfolio.selectors.performance import get_holding_performance

DETAIL_PATTERNS = {
    "break_even": r"break(s|ing)?.?even|(back|get) to even|money back",
    "accounts": r"(which|what) account|where (do|is|are) .*(hold|held|keep)",
    "date": r"\bwhen (did|was)\b|how long|since when",
    "cost": (
        r"\bcost\b|basis|\bpa(id|y)\b|(average|avg|entry|purchase|buy) price|total invested|put in"
        r"|what price"
    ),
    "gain": (
        r"gain|profit|\bloss|\blost\b|\bmade\b|mak(e|ing) money|\bup\b(?! my)|\bdown\b|underwater|return|p[&/]l"
        r"|in the hole"
        r"|doing|going|\b(green|red)\b|perform"
    ),
    "weight": r"percent|portion|weight|share of|fraction|%",
}


def answer_holding_position(answer: AnswerBuilder) -> None:
    first_symbol = answer.symbols[0]
    answer.title = f"Your {join_words([answer.get_name(symbol) for symbol in answer.symbols[:2]])}"
    answer.follow_ups = [f"What do analysts think of {first_symbol}?", f"Tell me about {first_symbol}"]
    for symbol in answer.symbols:
        holding = get_holding_detail(answer.snapshot, symbol)
        period = answer.request.period
        if period and period.code != Period.ALL:
            _add_period_sentences(answer, symbol, period)
        if holding is None:
            _add_unheld_sentences(answer, symbol)
            continue
        add_value_step(answer, holding.position)
        _add_gain_step(answer, holding)
        if len(answer.symbols) == 1:
            _add_holding_sentences(answer, holding)
        else:
            answer.add_sentence(_list_sentences(answer, holding)[0])


def _add_holding_sentences(answer: AnswerBuilder, holding: HoldingDetail) -> None:
    position = holding.position
    if answer.find_detail(DETAIL_PATTERNS) == "date":
        _add_purchase_dates(answer, position)
    for sentence in _list_sentences(answer, holding):
        answer.add_sentence(sentence)
    if not position.is_fund:
        add_fund_exposure(answer, position.symbol)
    if position.is_price_stale:
        answer.add_sentence("I have no current quote for it, so these figures use the last known price.")
    answer.follow_ups.insert(0, f"What are my options for {position.symbol}?")
    answer.actions.append(AnswerAction(kind="open_holding", label=f"Open {position.symbol}", symbol=position.symbol))
    _set_position_card(answer, holding)


def _list_sentences(answer: AnswerBuilder, holding: HoldingDetail) -> list[str]:
    """Return the sentences about a holding, starting with the one that the question asks for."""
    detail = answer.find_detail(DETAIL_PATTERNS) or "size"
    sentences = {"size": _describe_size(answer, holding, is_weight_first=detail == "weight")}
    if detail == "cost":
        sentences["cost"] = _describe_cost(answer, holding)
    if detail == "break_even":
        sentences["break_even"] = _describe_break_even(answer, holding)
    if holding.position.gain is not None or detail == "gain":
        sentences["gain"] = _describe_gain(answer, holding, includes_cost=detail not in ("cost", "break_even"))
    if detail == "accounts" or len(holding.accounts) > 1:
        sentences["accounts"] = _describe_accounts(answer, holding)
    return [sentences[key] for key in sorted(sentences, key=lambda key: key != detail)]


def _describe_size(answer: AnswerBuilder, holding: HoldingDetail, *, is_weight_first: bool) -> str:
    position = holding.position
    name, quantity = answer.get_name(position.symbol), describe_quantity(answer, position.quantity, position.multiplier)
    if position.value is None:
        return f"You own {quantity} of {name}{answer.account_phrase}, but I have no price to value that with."
    if position.quantity < 0:
        return (
            f"You’re short {quantity} of {name}, which would cost {answer.format_amount(position.value, 'never')} to "
            "buy back."
        )
    if is_weight_first and position.weight is not None:
        return (
            f"{name} is {answer.format_percent(position.weight)} of {answer.scope}: {quantity} worth "
            f"{answer.format_amount(position.value)}."
        )
    return f"You own {quantity} of {name}, worth {describe_stake(answer, position.value, position.weight)}."


def _describe_cost(answer: AnswerBuilder, holding: HoldingDetail) -> str:
    name, cost_basis = answer.get_name(holding.position.symbol), holding.position.cost_basis
    if cost_basis is None or holding.average_cost is None:
        return f"Your broker didn’t report what you paid for {name}, so I can’t show your cost or your gain."
    return (
        f"You paid {answer.format_amount(cost_basis)} for your {name} shares, so your average cost, the price at which "
        f"you break even, is {answer.format_price(holding.average_cost, holding.currency)} a share."
    )


def _describe_break_even(answer: AnswerBuilder, holding: HoldingDetail) -> str:
    position = holding.position
    if holding.average_cost is None or not position.value or position.value < 0 or (position.gain or 0) >= 0:
        return _describe_cost(answer, holding)
    shortfall = -(position.gain or Decimal(0))
    rise = answer.format_percent(shortfall / position.value)
    answer.add_step(
        "Found the rise that breaks even",
        f"{answer.format_amount(shortfall)} to recover ÷ {answer.format_amount(position.value)} now = {rise}.",
    )
    return (
        f"{answer.get_name(position.symbol)} would have to rise {rise}, to your average cost of "
        f"{answer.format_price(holding.average_cost, holding.currency)} a share, for you to break even."
    )


def _describe_gain(answer: AnswerBuilder, holding: HoldingDetail, *, includes_cost: bool) -> str:
    position = holding.position
    name = answer.get_name(position.symbol)
    if position.gain is None:
        reason = "I have no price for it" if position.value is None else "your broker didn’t report what you paid"
        return f"I can’t work out your gain on {name}, because {reason}."
    cost = ""
    if includes_cost and holding.average_cost is not None and position.quantity > 0:
        cost = (
            f" since you bought at an average of {answer.format_price(holding.average_cost, holding.currency)} a share"
        )
    return f"You’re {answer.describe_amount_change(position.gain, position.gain_return)} on {name}{cost}."


def _add_purchase_dates(answer: AnswerBuilder, position: Position) -> None:
    name, period = answer.get_name(position.symbol), RequestedPeriod(Period.ALL)
    activities = load_activities(answer, period, ("buy",))
    if not activities:
        add_empty_records_sentences(answer, period, f"purchases of {name}")
        return
    first_date, last_date = answer.format_date(activities[-1].date), answer.format_date(activities[0].date)
    dates_phrase = f"on {first_date}" if first_date == last_date else f"first on {first_date} and last on {last_date}"
    answer.add_sentence(
        f"{capitalize_first(describe_activity_period(answer, period))}, you bought {name} {dates_phrase}."
    )
    if sum(item.quantity or 0 for item in activities) < position.quantity:
        answer.add_sentence("The rest of your shares are older than my records, or came from a split or a transfer.")


def _describe_accounts(answer: AnswerBuilder, holding: HoldingDetail) -> str:
    parts = [
        f"{describe_quantity(answer, item.quantity, holding.position.multiplier)} in {item.account_name}"
        for item in holding.accounts
    ]
    return f"You hold {join_words(parts)}."


def _add_period_sentences(answer: AnswerBuilder, symbol: str, period: RequestedPeriod) -> None:
    name, period_phrase = answer.get_name(symbol), describe_period(period)
    if not is_measurable(period, answer.portfolio.trading_day):
        answer.add_sentence(f"I can’t measure {name} {period_phrase}: {explain_unmeasurable(period)}.")
        return
    performance = get_holding_performance(answer.snapshot, symbol, resolve_period(period, answer.portfolio.trading_day))
    start_date, contribution = answer.format_date(performance.start_date), performance.contribution
    if performance.is_partial_period:
        answer.add_sentence(
            f"I can’t show your full result on {name} {period_phrase}, because your history starts on {start_date}."
        )
        period_phrase = "since then"
    if contribution is None or performance.start_date == performance.end_date:
        return
    sentence = (
        f"You {'made' if contribution.gain >= 0 else 'lost'} {answer.format_amount(contribution.gain, 'never')} on "
        f"{name} {period_phrase}"
    )
    if contribution.income > 0:
        sentence += (
            f", {'plus' if contribution.gain >= 0 else 'before'} {answer.format_amount(contribution.income)} in "
            "dividends"
        )
    answer.add_sentence(f"{sentence}.")
    if performance.total_return is not None:
        answer.add_sentence(
            f"With dividends, it {answer.describe_return(performance.total_return, ('returned', 'lost'))} while the "
            f"S&P 500 {answer.describe_return(performance.benchmark_return, ('returned', 'lost'))}."
        )
    answer.add_step(
        f"Measured {name} from {start_date}",
        f"Your shares were worth {answer.format_amount(contribution.opening_value)} then and "
        f"{answer.format_amount(contribution.closing_value)} at the end. Leaving out what you bought and sold in "
        f"between, the change is {answer.format_amount(contribution.gain)}.",
    )


def _add_unheld_sentences(answer: AnswerBuilder, symbol: str) -> None:
    name, exposure = answer.get_name(symbol), get_company_exposure(answer.snapshot, symbol)
    if exposure and exposure.funds:
        answer.add_sentence(f"You don’t own {name} directly, but {describe_fund_holding(answer, exposure)}.")
        add_look_through_step(answer, exposure)
    else:
        answer.add_sentence(f"You don’t own any {name}{answer.account_phrase or ' in your linked accounts'}.")
    answer.actions.append(AnswerAction(kind="open_research", label=f"Research {symbol}", symbol=symbol))


def _add_gain_step(answer: AnswerBuilder, holding: HoldingDetail) -> None:
    position = holding.position
    if position.value is None or position.cost_basis is None or position.gain is None:
        answer.add_step("Looked for the gain", "It needs both a price and what you paid, and one of them is missing.")
        return
    answer.add_step(
        "Compared value with cost",
        f"{answer.format_amount(position.value)} now − {answer.format_amount(position.cost_basis)} paid = "
        f"{answer.format_amount(position.gain)}. Dividends aren’t included.",
    )


def _set_position_card(answer: AnswerBuilder, holding: HoldingDetail) -> None:
    position = holding.position

    def format_known(amount: Decimal | None) -> str:
        return "Unknown" if amount is None else answer.format_amount(amount)

    rows = [
        ListCardRow("Value", format_known(position.value)),
        ListCardRow("You paid", format_known(position.cost_basis)),
    ]
    day_label = answer.trading_day_phrase.removeprefix("on ").capitalize()
    for label, amount in (("Gain", position.gain), (day_label, position.day_change)):
        if amount is not None:
            rows.append(ListCardRow(label, answer.format_amount(amount, "always"), tone=get_tone(amount)))
    answer.set_list_card(
        f"{position.symbol} · {describe_quantity(answer, position.quantity, position.multiplier)}", rows
    )
