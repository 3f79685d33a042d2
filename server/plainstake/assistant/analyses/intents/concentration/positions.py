"""Concentration in single holdings."""

import re

from plainstake.analytics.concentration import POSITION_WEIGHT_LIMIT, SECTOR_WEIGHT_LIMIT, PositionWeight
from plainstake.assistant.analyses.builder import MAX_BAR_COUNT, MAX_LIST_ROW_COUNT, AnswerBuilder
from plainstake.assistant.analyses.cards import AnswerCard, WeightsCard, WeightsCardRow
from plainstake.assistant.analyses.formatting import capitalize_first, join_words, spell_count
from plainstake.assistant.analyses.inputs.holdings import sum_known
from plainstake.assistant.analyses.intents.concentration.sectors import LOOK_THROUGH_PATTERN, add_top_sector_sentence
from plainstake.assistant.analyses.wording.arithmetic import describe_ratio
from plainstake.assistant.analyses.wording.exposure import (
    add_extra_exposure_sentence,
    add_indirect_holding_sentence,
    add_look_through_step,
    find_fund_exposure,
)
from plainstake.assistant.analyses.wording.holdings import (
    add_fall_cost_sentence,
    add_value_step,
    describe_position_limit,
    describe_short_position,
    describe_value_and_weight,
)
from plainstake.portfolio.positions import list_position_weights
from plainstake.portfolio.selectors.concentration import get_look_through

TOP_COUNT_PATTERN = re.compile(r"top.?([1-9]\d?|two|four|five|ten)", re.IGNORECASE)
TOP_COUNT_WORDS = {"two": 2, "four": 4, "five": 5, "ten": 10}
DEFAULT_TOP_COUNT = 3


def answer_overall(answer: AnswerBuilder, top_position: PositionWeight) -> None:
    large_short_position = _find_large_short_position(answer)
    if large_short_position:
        _add_short_position_sentence(answer, large_short_position)
    if companies := _list_large_companies(answer):
        _add_large_company_sentences(answer, companies)
    elif top_position.weight > POSITION_WEIGHT_LIMIT:
        _add_large_fund_sentences(answer, top_position)
    elif not large_short_position:
        _add_weights_step(answer, [top_position])
        answer.add_sentence(_describe_spread(answer, top_position))
    add_top_sector_sentence(answer)
    if len(_list_long_positions(answer)) > DEFAULT_TOP_COUNT + 1:
        answer.add_sentence(f"{_describe_top_total(answer, DEFAULT_TOP_COUNT)}.")
    _add_limits_step(answer)
    _set_positions_card(answer)


def answer_only_short_positions(answer: AnswerBuilder) -> None:
    """For a portfolio in which no long position has a value."""
    positions = sorted(list_position_weights(answer.portfolio.holdings), key=lambda position: position.value)
    names = answer.join_names(position.symbol for position in positions)
    answer.add_sentence(f"Every position that I can value{answer.account_phrase} is a short one: {names}.")
    _add_short_position_sentence(answer, positions[0])
    add_fall_cost_sentence(answer, positions[0].value, "it")
    answer.follow_ups = [f"What are my options for {positions[0].symbol}?", "How risky is my portfolio?"]


def answer_top_positions(answer: AnswerBuilder) -> None:
    answer.title = "Your largest holdings"
    count = _find_top_count(answer.request.text)
    positions = _list_long_positions(answer)[:count]
    parts = [f"{answer.get_name(position.symbol)} ({answer.format_percent(position.weight)})" for position in positions]
    names = join_words(parts) if len(parts) <= MAX_BAR_COUNT else answer.join_truncated(parts)
    answer.add_sentence(f"{_describe_top_total(answer, count)}: {names}.")
    if companies := _list_large_companies(answer):
        verb = "is" if len(companies) == 1 else "are"
        subject = f"{answer.join_names(company.symbol for company in companies)} {verb}"
        answer.add_sentence(f"{subject} {describe_position_limit(answer, companies[0].weight)}.")
    answer.add_step("Added them up", f"{describe_ratio(answer, sum_known(position.value for position in positions))}.")
    _add_limits_step(answer)
    _set_positions_card(answer, count)


def answer_symbols(answer: AnswerBuilder) -> None:
    answer.title = f"How much is in {answer.get_name(answer.symbols[0])}"
    for symbol in answer.symbols:
        _add_symbol_sentences(answer, symbol)
    _add_limits_step(answer)
    _set_positions_card(answer)


def _list_long_positions(answer: AnswerBuilder) -> list[PositionWeight]:
    return [position for position in list_position_weights(answer.portfolio.holdings) if position.value >= 0]


def _find_large_short_position(answer: AnswerBuilder) -> PositionWeight | None:
    """Return the largest short position, if its size is above the limit."""
    position = min(list_position_weights(answer.portfolio.holdings), key=lambda position: position.weight)
    return position if -position.weight > POSITION_WEIGHT_LIMIT else None


def _add_short_position_sentence(answer: AnswerBuilder, position: PositionWeight) -> None:
    size = describe_short_position(answer, answer.get_name(position.symbol), position.value, position.weight)
    answer.add_sentence(f"You’re {size}, and a short position’s possible loss has no limit.")
    answer.add_step("Sized the short position", f"{describe_ratio(answer, -position.value)}.")


def _list_large_companies(answer: AnswerBuilder) -> list[PositionWeight]:
    positions = _list_long_positions(answer)
    return [position for position in positions if position.weight > POSITION_WEIGHT_LIMIT and not position.is_fund]


def _add_large_company_sentences(answer: AnswerBuilder, companies: list[PositionWeight]) -> None:
    largest = companies[0]
    parts = [f"{answer.get_name(company.symbol)} is {_format_weight(answer, company)}" for company in companies]
    limit = describe_position_limit(answer, largest.weight)
    _add_weights_step(answer, companies)
    answer.add_sentence(f"{capitalize_first(answer.scope)} is concentrated: {join_words(parts)} of it, {limit}.")
    add_fall_cost_sentence(answer, largest.value, answer.get_name(largest.symbol))
    add_extra_exposure_sentence(answer, largest.symbol)
    answer.follow_ups.insert(0, f"What are my options for {largest.symbol}?")


def _add_large_fund_sentences(answer: AnswerBuilder, fund: PositionWeight) -> None:
    _add_weights_step(answer, [fund])
    fund_sentence = (
        f"Your largest holding is {fund.symbol}, at {_format_weight(answer, fund)} of {answer.scope}, but it’s a fund, "
        "not one company."
    )
    companies = get_look_through(answer.snapshot).companies
    if not any(holding.symbol == fund.symbol for company in companies for holding in company.funds):
        answer.add_sentences(fund_sentence, "I have no list of what it holds, so I can’t check how spread out it is.")
        return
    company = companies[0]
    name = answer.get_name(company.symbol)
    weight = answer.format_weight(company.weight, POSITION_WEIGHT_LIMIT)
    if company.weight > POSITION_WEIGHT_LIMIT:
        verdict = f"{capitalize_first(answer.scope)} is concentrated"
    else:
        verdict = f"No single company dominates {answer.scope}"
    answer.add_sentences(
        f"{verdict}: counting what’s inside your funds, the largest company is {name}, at {weight}.", fund_sentence
    )
    add_look_through_step(answer, company)


def _describe_spread(answer: AnswerBuilder, top_position: PositionWeight) -> str:
    """For a portfolio with no holding above the limit."""
    name = answer.get_name(top_position.symbol)
    weight = _format_weight(answer, top_position)
    if any(warning.kind == "sector" for warning in answer.portfolio.concentration.warnings):
        return (
            f"You lean heavily on one sector, though your largest holding, {name}, is only {weight} of {answer.scope}."
        )
    limit = describe_position_limit(answer, top_position.weight)
    return f"Nothing dominates {answer.scope}: your largest holding, {name}, is {weight}, {limit}."


def _add_symbol_sentences(answer: AnswerBuilder, symbol: str) -> None:
    name = answer.get_name(symbol)
    position = answer.find_position(symbol)
    if position is None:
        _add_unheld_sentence(answer, symbol)
        return
    if position.value is None or position.weight is None:
        answer.add_sentence(f"I have no price for {name}, so I can’t work out its share of {answer.scope}.")
        return
    add_value_step(answer, position)
    weight = answer.format_weight(position.weight, POSITION_WEIGHT_LIMIT)
    value = answer.format_amount(position.value)
    limit = describe_position_limit(answer, position.weight)
    exposure = find_fund_exposure(answer, symbol)
    if exposure and position.value > 0 and answer.question.has_mention(LOOK_THROUGH_PATTERN):
        total = describe_value_and_weight(answer, exposure.value, exposure.weight)
        answer.add_sentences(
            f"Counting your funds, you have {total}, in {name}.",
            f"Your own shares are {value} of that ({weight}), {limit}.",
        )
        add_look_through_step(answer, exposure)
        return
    if position.value < 0:
        answer.add_sentence(f"You’re {describe_short_position(answer, name, position.value, position.weight)}.")
    else:
        answer.add_sentence(f"{name} is {weight} of {answer.scope} ({value}), {limit}.")
    if len(answer.symbols) == 1:
        if position.is_fund:
            answer.add_sentence("It’s a fund, so that money is spread over everything it holds.")
        add_fall_cost_sentence(answer, position.value, "it")
        add_extra_exposure_sentence(answer, symbol)
        answer.follow_ups.insert(0, f"What are my options for {symbol}?")


def _add_unheld_sentence(answer: AnswerBuilder, symbol: str) -> None:
    if exposure := find_fund_exposure(answer, symbol):
        add_indirect_holding_sentence(answer, exposure)
        return
    name = answer.get_name(symbol)
    answer.add_sentence(f"You don’t own {name}{answer.account_phrase}, directly or in any fund whose contents I know.")


def _describe_top_total(answer: AnswerBuilder, count: int) -> str:
    weights = [position.weight for position in _list_long_positions(answer)[:count]]
    subject = "largest holding makes" if len(weights) == 1 else f"{spell_count(len(weights))} largest holdings make"
    return f"Your {subject} up {answer.format_percent(sum(weights))} of the total"


def _find_top_count(text: str) -> int:
    match = TOP_COUNT_PATTERN.search(text)
    if match is None:
        return DEFAULT_TOP_COUNT
    return TOP_COUNT_WORDS.get(match[1].lower()) or int(match[1])


def _format_weight(answer: AnswerBuilder, position: PositionWeight) -> str:
    return answer.format_weight(position.weight, POSITION_WEIGHT_LIMIT)


def _add_weights_step(answer: AnswerBuilder, positions: list[PositionWeight]) -> None:
    lines = [f"{answer.get_name(position.symbol)}: {describe_ratio(answer, position.value)}." for position in positions]
    answer.add_step("Divided each value by your total", *lines)


def _add_limits_step(answer: AnswerBuilder) -> None:
    parts = []
    for warning in answer.portfolio.concentration.warnings:
        name = answer.get_name(warning.name) if warning.kind == "position" else warning.name
        weight = answer.format_weight(warning.weight, warning.limit)
        parts.append(f"{name} ({weight}, but a fund)" if warning.is_fund else f"{name} ({weight})")
    has_short_position = any(position.quantity < 0 for position in answer.portfolio.holdings)
    answer.add_step(
        "Checked the limits",
        f"I flag a holding above {answer.format_percent(POSITION_WEIGHT_LIMIT)} and a sector above "
        f"{answer.format_percent(SECTOR_WEIGHT_LIMIT)}, as rules of thumb.",
        f"Above them: {join_words(parts)}." if parts else "Nothing is above them.",
        "Short positions aren’t checked against them." if has_short_position else None,
    )


def _set_positions_card(answer: AnswerBuilder, count: int = MAX_BAR_COUNT) -> None:
    row_count = min(max(count, MAX_BAR_COUNT), MAX_LIST_ROW_COUNT)
    rows = [
        WeightsCardRow(position.symbol, position.symbol, position.weight, position.weight > POSITION_WEIGHT_LIMIT)
        for index, position in enumerate(_list_long_positions(answer))
        if index < row_count or position.symbol in answer.symbols
    ]
    if rows:
        answer.card = AnswerCard(weights=WeightsCard("Largest holdings", POSITION_WEIGHT_LIMIT, rows))
