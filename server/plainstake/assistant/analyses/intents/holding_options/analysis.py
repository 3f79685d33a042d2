"""The sentences above the options, and the reasoning behind them."""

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
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import capitalize_first, lowercase_first, spell_count
from plainstake.assistant.analyses.inputs.holdings import find_largest_position
from plainstake.assistant.analyses.inputs.trade_size import (
    build_requested_option,
    find_requested_quantity,
    find_requested_side,
)
from plainstake.assistant.analyses.inputs.trade_subject import TradeSubject, load_trade_subject
from plainstake.assistant.analyses.intents.holding_options.option_cards import build_answer_option
from plainstake.assistant.analyses.results import AnswerAction
from plainstake.assistant.analyses.wording.exposure import (
    add_look_through_step,
    describe_fund_holding,
    find_fund_exposure,
)
from plainstake.assistant.analyses.wording.holdings import (
    STALE_PRICE_SENTENCE,
    add_fall_cost_step,
    add_value_step,
    describe_fall_cost,
    describe_position_limit,
)
from plainstake.assistant.analyses.wording.market_facts import (
    add_price_target_sentence,
    describe_earnings_date,
    find_price_target,
)
from plainstake.assistant.analyses.wording.trades import (
    add_open_orders_step,
    add_sale_limits_step,
    add_trade_step,
    describe_trade,
    describe_uncovered_trade,
)
from plainstake.market_data.selectors import get_next_earnings
from plainstake.portfolio.results.overview import Position

# Exposure through funds below this weight stays in the reasoning.
NOTABLE_FUND_EXPOSURE = Decimal("0.02")
NEAR_EARNINGS_WINDOW = timedelta(days=14)


def answer_holding_options(answer: AnswerBuilder) -> None:
    """A question that names no holding is about the largest."""
    symbol, *other_symbols = answer.symbols or [_find_default_symbol(answer)]
    name = answer.get_name(symbol)
    answer.title = f"Trimming {name}" if answer.question.has_mention(r"\btrim") else f"Options for {name}"
    answer.follow_ups = [f"What are my options for {other_symbol}?" for other_symbol in other_symbols]
    answer.follow_ups += [f"What if {symbol} falls 30%?", f"How has {symbol} done this year?", "Am I diversified?"]
    subject = load_trade_subject(answer, symbol)
    if subject is None:
        answer.add_sentence(
            f"I can’t work out options for {name}, because I can’t value it against the rest of {answer.scope}."
        )
        return
    if subject.position:
        add_value_step(answer, subject.position)
    else:
        answer.actions.append(AnswerAction(kind="open_research", label=f"Research {symbol}", symbol=symbol))
    add_open_orders_step(answer, subject)
    if subject.reserved_quantity and subject.inputs.quantity == 0:
        answer.add_sentence(f"You’re already selling all of your {name}, so there are no shares left to keep or trim.")
        return

    requested_option, opening_sentences = _read_request(answer, subject)
    options = calculate_options(subject.inputs, requested_option)
    _add_option_steps(answer, subject, options, requested_option)
    answer.add_sentences(*opening_sentences)
    _add_background_sentences(answer, subject)
    answer.add_closing_sentence(_describe_options(answer, subject, options))
    if len(options) > 1:
        answer.options = [build_answer_option(answer, subject, option) for option in options]


def _find_default_symbol(answer: AnswerBuilder) -> str:
    position = find_largest_position(answer.portfolio) or answer.portfolio.holdings[0]
    return position.symbol


def _read_request(answer: AnswerBuilder, subject: TradeSubject) -> tuple[HoldingOption | None, list[str]]:
    """Return the trade that the question asks about, if any, and the sentences that open the answer."""
    side = find_requested_side(answer)
    quantity = find_requested_quantity(answer, subject.inputs)
    if side and quantity:
        if option := build_requested_option(subject.inputs, side, quantity):
            return option, describe_trade(answer, subject, option)
        return None, [describe_uncovered_trade(answer, subject, side, quantity), _describe_position(answer, subject)]
    if side == "buy" and classify_situation(subject.inputs) is Situation.MODERATE:
        return build_default_add(subject.inputs), [_describe_position(answer, subject)]
    return None, [_describe_position(answer, subject)]


def _add_background_sentences(answer: AnswerBuilder, subject: TradeSubject) -> None:
    """Most important first. Each reasoning step stays, also where the answer has no room for its sentence."""
    if subject.position:
        if subject.position.is_price_stale:
            answer.add_sentence(STALE_PRICE_SENTENCE)
        answer.add_sentence(_describe_gain_and_risk(answer, subject, subject.position))
        add_fall_cost_step(answer, subject.value)
    if target := find_price_target(subject.symbol):
        add_price_target_sentence(answer, target)
    elif not answer.is_fund(subject.symbol):
        answer.add_step("Looked for analyst targets", "I have none with a source and a date, so I left them out.")
    _add_near_earnings_sentence(answer, subject)
    _add_fund_exposure_sentence(answer, subject)


def _describe_options(answer: AnswerBuilder, subject: TradeSubject, options: list[HoldingOption]) -> str:
    if len(options) == 1:
        return "Your cash doesn’t cover a share, so there’s no trade to compare."
    count = spell_count(len(options))
    if len(answer.symbols) > 1:
        return f"Here are {count} options for {subject.name}; ask me about {answer.get_name(answer.symbols[1])} next."
    return f"Here are {count} options, and the choice is yours."


def _describe_position(answer: AnswerBuilder, subject: TradeSubject) -> str:
    situation = classify_situation(subject.inputs)
    position = subject.position
    if position is None:
        cash = answer.format_amount(subject.unreserved_cash)
        return f"You hold no {subject.name} shares{answer.account_phrase}, and you have {cash} in cash."
    is_unnamed = not answer.symbols and len(answer.portfolio.holdings) > 1
    name = f"Your largest holding, {subject.name}," if is_unnamed else subject.name
    weight = f"{answer.format_weight(abs(subject.inputs.weight), POSITION_WEIGHT_LIMIT)} of {answer.scope}"
    if subject.reserved_quantity:
        reserved_shares = answer.format_shares(subject.reserved_quantity)
        return f"{name} will be {weight} once the sale of {reserved_shares} that you already ordered goes through."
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
    return f"{name} is {weight}, {describe_position_limit(answer, subject.inputs.weight)}."


def _describe_gain_and_risk(answer: AnswerBuilder, subject: TradeSubject, position: Position) -> str:
    gain = subject.unrealized_gain
    fall_cost = describe_fall_cost(answer, subject.value, "it")
    if not gain:
        return fall_cost
    if subject.reserved_quantity:
        change = f"{answer.describe_amount_change(gain)} on the rest"
    elif subject.inputs.quantity < 0:
        change = f"{answer.describe_amount_change(gain, position.gain_return)} so far"
    else:
        change = f"{answer.describe_amount_change(gain, position.gain_return)} on what you paid"
    return f"You’re {change}, and {lowercase_first(fall_cost)}"


def _add_near_earnings_sentence(answer: AnswerBuilder, subject: TradeSubject) -> None:
    earnings = get_next_earnings([subject.symbol], answer.current_date).get(subject.symbol)
    if earnings is None or earnings.date - answer.current_date > NEAR_EARNINGS_WINDOW:
        return
    sentence = (
        f"{subject.name} reports earnings {describe_earnings_date(answer, earnings)}, which can move the price sharply."
    )
    answer.add_sentence(sentence)
    answer.add_step("Checked the calendar", sentence)


def _add_fund_exposure_sentence(answer: AnswerBuilder, subject: TradeSubject) -> None:
    exposure = find_fund_exposure(answer, subject.symbol)
    if exposure is None:
        return
    add_look_through_step(answer, exposure)
    if subject.position is None:
        answer.add_sentence(f"{capitalize_first(describe_fund_holding(answer, exposure))} already.")
    elif exposure.weight - exposure.direct_weight >= NOTABLE_FUND_EXPOSURE:
        opening = "Against your short position" if subject.position.quantity < 0 else "On top of your shares"
        answer.add_sentence(f"{opening}, {describe_fund_holding(answer, exposure)}.")


def _add_option_steps(
    answer: AnswerBuilder, subject: TradeSubject, options: list[HoldingOption], requested_option: HoldingOption | None
) -> None:
    if requested_option:
        choice = "I set the trade you asked about beside keeping things as they are."
    else:
        choice = _describe_situation(answer, classify_situation(subject.inputs))
    answer.add_step("Chose options that fit", choice)
    for option in options[1:]:
        add_trade_step(answer, subject, option)
    add_sale_limits_step(answer, subject, options)


def _describe_situation(answer: AnswerBuilder, situation: Situation) -> str:
    limit = answer.format_percent(POSITION_WEIGHT_LIMIT)
    small_weight = answer.format_percent(SMALL_POSITION_WEIGHT)
    return {
        Situation.BROAD_FUND: f"No company is above {limit} of this fund, so it’s already diversified.",
        Situation.ABOVE_LIMIT: f"It’s above {limit}, so I looked for the fewest shares that bring it back to {limit}.",
        Situation.SMALL: f"It’s under {small_weight} and you have cash, so I compared adding with selling it all.",
        Situation.MODERATE: f"It’s within {limit}, so I used a quarter of the position as an example of a trim.",
        Situation.SHORT: "It’s a short position, so the choice is to keep it or buy the shares back.",
        Situation.NOT_HELD: f"You hold none, so I used up to {small_weight} of your total and half of your cash.",
    }[situation]
