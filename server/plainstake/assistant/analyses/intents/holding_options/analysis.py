"""holding_options: the position, what bears on it, and two or three options. None is recommended."""

from datetime import timedelta
from decimal import Decimal

from plainstake.analytics.concentration import POSITION_WEIGHT_LIMIT
from plainstake.analytics.holding_options import (
    SMALL_POSITION_WEIGHT,
    HoldingOption,
    Situation,
    build_default_add,
    calculate_options,
    classify_situation,
)
from plainstake.assistant.analyses.builder import MAX_SENTENCE_COUNT, AnswerBuilder
from plainstake.assistant.analyses.formatting import capitalize_first, spell_count
from plainstake.assistant.analyses.inputs.trade_subject import (
    OptionSubject,
    build_requested_option,
    find_requested_quantity,
    find_requested_side,
    load_option_subject,
)
from plainstake.assistant.analyses.results import AnswerAction
from plainstake.assistant.analyses.wording.exposure import add_look_through_step, describe_fund_holding
from plainstake.assistant.analyses.wording.holdings import add_value_step, describe_fall_cost
from plainstake.assistant.analyses.wording.market_facts import (
    build_analyst_source,
    describe_earnings_date,
    describe_target,
    describe_target_range,
)
from plainstake.assistant.analyses.wording.trades import (
    add_sale_limits_step,
    add_trade_step,
    build_answer_option,
    describe_remainder,
    describe_sale_result,
    describe_trade,
    describe_uncovered_trade,
)
from plainstake.market_data.selectors import get_analyst_views, get_next_earnings, get_prices
from plainstake.portfolio.selectors.concentration import get_company_exposure

# Exposure through funds below this weight stays in the reasoning.
NOTABLE_FUND_EXPOSURE = Decimal("0.02")
NEAR_EARNINGS_WINDOW = timedelta(days=14)


def answer_holding_options(answer: AnswerBuilder) -> None:
    is_assumed = not answer.symbols
    symbol = answer.portfolio.holdings[0].symbol if is_assumed else answer.symbols[0]
    name = answer.get_name(symbol)
    answer.title = f"Trimming {name}" if answer.has_mention(r"\btrim") else f"Options for {name}"
    answer.follow_ups = [f"What are my options for {other_symbol}?" for other_symbol in answer.symbols[1:]]
    answer.follow_ups += [f"What if {symbol} falls 30%?", f"How has {symbol} done this year?", "Am I diversified?"]
    subject = load_option_subject(answer, symbol)
    if subject is None:
        answer.add_sentence(
            f"I can’t work out options for {name}, because I can’t value it against the rest of {answer.scope}."
        )
        return

    if subject.position:
        add_value_step(answer, subject.position)
    requested_option, opening_sentence = _resolve_request(answer, subject)
    options = calculate_options(subject.inputs, requested_option)
    _add_situation_step(answer, subject)
    for option in options[1:]:
        add_trade_step(answer, subject, option)
    add_sale_limits_step(answer, subject, options)

    position_sentence = _describe_position(answer, subject, is_assumed=is_assumed)
    sentences = [
        opening_sentence or position_sentence,
        position_sentence if opening_sentence and requested_option is None and subject.position else None,
        describe_remainder(answer, requested_option) if opening_sentence and requested_option else None,
        describe_sale_result(answer, requested_option) if opening_sentence and requested_option else None,
        _describe_stakes(answer, subject),
        _describe_analyst_view(answer, subject),
        _describe_near_earnings(answer, subject),
        _describe_fund_exposure(answer, subject),
    ]
    for sentence in list(filter(None, sentences))[: MAX_SENTENCE_COUNT - 1]:
        answer.add_sentence(sentence)
    if len(options) == 1:
        answer.add_sentence("Your cash doesn’t cover a share, so there’s no trade to compare.")
    else:
        answer.add_sentence(f"Here are {spell_count(len(options))} options, and the choice is yours.")
        answer.options = [build_answer_option(answer, subject, option) for option in options]
    if subject.position is None:
        answer.actions.append(AnswerAction(kind="open_research", label=f"Research {symbol}", symbol=symbol))


def _resolve_request(answer: AnswerBuilder, subject: OptionSubject) -> tuple[HoldingOption | None, str | None]:
    """Return the trade that the question asks about, and the sentence that answers it if the question sizes it."""
    side, quantity = find_requested_side(answer), find_requested_quantity(answer, subject.inputs)
    if side and quantity:
        option = build_requested_option(subject.inputs, side, quantity)
        if option is None:
            return None, describe_uncovered_trade(answer, subject, side, quantity)
        return option, describe_trade(answer, subject, option)
    if side == "buy" and classify_situation(subject.inputs) is Situation.MODERATE:
        return build_default_add(subject.inputs), None
    return None, None


def _describe_position(answer: AnswerBuilder, subject: OptionSubject, *, is_assumed: bool) -> str:
    situation = classify_situation(subject.inputs)
    if situation is Situation.NOT_HELD:
        return (
            f"You don’t own {subject.name}{answer.account_phrase or ' directly'}, and you have "
            f"{answer.format_amount(answer.portfolio.cash)} in cash."
        )
    name = (
        f"Your largest holding, {subject.name}," if is_assumed and len(answer.portfolio.holdings) > 1 else subject.name
    )
    weight = f"{answer.format_weight(abs(subject.inputs.weight), POSITION_WEIGHT_LIMIT)} of {answer.scope}"
    if situation is Situation.SHORT:
        return f"You’re short {subject.name}, so you gain when it falls, on a position the size of {weight}."
    if situation is Situation.BROAD_FUND:
        return f"{name} is {weight}, and it’s already diversified across many companies."
    if subject.inputs.weight < SMALL_POSITION_WEIGHT:
        return f"{name} is only {weight}, so your total hardly depends on it."
    if situation is not Situation.ABOVE_LIMIT:
        return f"{name} is {weight}: enough to matter, but not enough to dominate."
    if find_requested_side(answer) == "buy":
        return f"{name} is already {weight}, so buying more would tie even more of your money to it."
    return (
        f"{name} is {weight}, above the {answer.format_percent(POSITION_WEIGHT_LIMIT)} at which I flag a "
        "single holding."
    )


def _describe_stakes(answer: AnswerBuilder, subject: OptionSubject) -> str | None:
    position = subject.position
    if position is None or position.value is None:
        return None
    fall_cost = describe_fall_cost(answer, position.value, "it")
    if not position.gain:
        return fall_cost
    change = answer.describe_amount_change(position.gain, position.gain_return)
    return f"You’re {change} on what you paid, and {fall_cost[0].lower()}{fall_cost[1:]}"


def _describe_analyst_view(answer: AnswerBuilder, subject: OptionSubject) -> str | None:
    symbol = subject.symbol
    view, price = get_analyst_views([symbol]).get(symbol), get_prices([symbol]).get(symbol)
    if view is None or price is None or view.target_mean is None:
        if not answer.is_fund(symbol):
            answer.add_step("Looked for analyst targets", "I have none with a source and a date, so I left them out.")
        return None
    target_range = describe_target_range(answer, view, price.currency)
    answer.add_step(
        "Read the analyst targets",
        f"The average is {answer.format_price(view.target_mean, price.currency)}"
        f"{f', in a range from {target_range}' if target_range else ''} ({view.source}, "
        f"{answer.format_date(view.as_of_date)}). Targets are opinions, and often wrong.",
    )
    citation = answer.cite_source(build_analyst_source(view))
    return f"Analysts’ average price target is {describe_target(answer, view.target_mean, price)}.{citation}"


def _describe_near_earnings(answer: AnswerBuilder, subject: OptionSubject) -> str | None:
    earnings = get_next_earnings([subject.symbol], answer.current_date).get(subject.symbol)
    if earnings is None or earnings.date - answer.current_date > NEAR_EARNINGS_WINDOW:
        return None
    sentence = (
        f"{subject.name} reports earnings {describe_earnings_date(answer, earnings)}, which can move the price sharply."
    )
    answer.add_step("Checked the calendar", sentence)
    return sentence


def _describe_fund_exposure(answer: AnswerBuilder, subject: OptionSubject) -> str | None:
    exposure = get_company_exposure(answer.snapshot, subject.symbol)
    if exposure is None or not exposure.funds:
        return None
    add_look_through_step(answer, exposure)
    if subject.position is None:
        return f"{capitalize_first(describe_fund_holding(answer, exposure))} already."
    if exposure.weight - exposure.direct_weight < NOTABLE_FUND_EXPOSURE:
        return None
    return f"On top of your shares, {describe_fund_holding(answer, exposure)}."


def _add_situation_step(answer: AnswerBuilder, subject: OptionSubject) -> None:
    limit, small_weight = answer.format_percent(POSITION_WEIGHT_LIMIT), answer.format_percent(SMALL_POSITION_WEIGHT)
    details = {
        Situation.BROAD_FUND: (
            f"No company is above {limit} of this fund, so it’s already diversified and its size isn’t the concern."
        ),
        Situation.ABOVE_LIMIT: f"It’s above {limit}, so I looked for the fewest shares that bring it back to {limit}.",
        Situation.SMALL: (
            f"It’s under {small_weight} and you have cash, so the real choice is to build it up or let it go."
        ),
        Situation.MODERATE: (
            f"It’s within {limit}, so nothing needs fixing. The default trade is a quarter of the position."
        ),
        Situation.SHORT: "It’s a short position, so the choice is to keep it or buy the shares back.",
        Situation.NOT_HELD: (
            f"You hold none. Unless you name an amount, I size a purchase at up to {small_weight} of your total and "
            "half of your cash."
        ),
    }
    answer.add_step("Chose options that fit", details[classify_situation(subject.inputs)])
