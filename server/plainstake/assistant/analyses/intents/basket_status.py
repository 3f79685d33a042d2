"""A basket's value, its return beside the S&P 500, its drift and its recurring plan."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from plainstake.analytics.periods import Period
from plainstake.assistant.analyses.builder import AnswerBuilder, order_sentences
from plainstake.assistant.analyses.cards import AnswerCard, ChartCard, ChartCardPoint, ListCardRow
from plainstake.assistant.analyses.formatting import GAINED_OR_LOST, MAX_NAMED_COUNT, get_tone
from plainstake.assistant.analyses.inputs.named_items import select_named_items
from plainstake.assistant.analyses.inputs.periods import DEFAULT_PERIOD
from plainstake.assistant.analyses.results import AnswerAction
from plainstake.assistant.analyses.wording.periods import describe_period
from plainstake.baskets.models import PlanStatus
from plainstake.baskets.performance import get_basket_performance
from plainstake.baskets.results import BasketDetail, BasketItemDetail, BasketSummary
from plainstake.baskets.selectors import get_basket, get_basket_detail, list_basket_summaries

DETAIL_PATTERNS = {
    "plan": r"recurring|\bplan\b|next (buy|run|invest|purchase)|automatic|auto.?invest|schedul",
    "drift": r"rebalanc|drift|target|out of (line|whack|balance)|(over|under).?weight",
    "items": r"what'?s in|what is in|contain|holdings|which stocks|made (up )?of",
    "value": r"worth|value|how much (is|do i have)",
}


@dataclass(frozen=True)
class MeasuredPerformance:
    start_date: date
    covers_period: bool
    chart: ChartCard


def answer_basket_status(answer: AnswerBuilder) -> None:
    answer.title = "Your baskets"
    answer.follow_ups = ["Do my baskets need rebalancing?", "How are my baskets doing?", "What is rebalancing?"]
    all_baskets = list_basket_summaries(answer.context.user)
    if not all_baskets:
        answer.add_sentence("You don’t have any baskets yet.")
        answer.add_sentence(
            "A basket is a group of stocks around one theme, each with a target share, which I track against "
            "the S&P 500."
        )
        answer.add_step("Looked for your baskets", "There are none yet.")
        answer.actions.append(AnswerAction(kind="open_ideas", label="Browse ideas"))
        answer.follow_ups = ["What is rebalancing?"]
        return
    baskets = select_named_items(answer.request.text, all_baskets) or all_baskets
    requested_detail = answer.question.find_detail(DETAIL_PATTERNS)
    if len(baskets) == 1:
        _answer_basket(answer, baskets[0], requested_detail)
    else:
        _answer_baskets(answer, baskets, requested_detail)
    answer.actions += [
        AnswerAction(kind="open_basket", label=f"Open {basket.name}", basket_id=basket.id)
        for basket in baskets[:MAX_NAMED_COUNT]
    ]


def _answer_basket(answer: AnswerBuilder, summary: BasketSummary, requested_detail: str | None) -> None:
    basket = _load_detail(answer, summary)
    answer.title = basket.name
    performance = _load_performance(answer, summary)
    if performance:
        _add_performance_step(answer, summary.name, performance)
        answer.card = AnswerCard(chart=performance.chart)
    _add_drift_step(answer, basket)
    sentences = {
        "performance": _describe_performance(answer, summary.name, performance),
        "value": _describe_value(answer, basket),
        "drift": _describe_drift(answer, basket) if basket.has_holdings or requested_detail == "drift" else None,
        "plan": _describe_plan(answer, basket) if basket.plan or requested_detail == "plan" else None,
        "items": _describe_items(answer, basket) if requested_detail == "items" else None,
    }
    answer.add_sentences(*order_sentences(sentences, requested_detail))
    if requested_detail in ("drift", "items"):
        answer.set_list_card("Weights now", (_build_item_row(answer, item) for item in basket.items))


def _answer_baskets(answer: AnswerBuilder, baskets: Sequence[BasketSummary], requested_detail: str | None) -> None:
    if requested_detail is None:
        baskets = sorted(baskets, key=lambda basket: -(basket.basket_return or 0))
    elif requested_detail == "drift":
        baskets = sorted(baskets, key=lambda basket: not basket.is_off_target)
    for summary in baskets[:MAX_NAMED_COUNT]:
        if requested_detail:
            _add_detail_sentence(answer, _load_detail(answer, summary), requested_detail)
        else:
            _add_performance_sentence(answer, summary)
    off_target_names = [f"“{basket.name}”" for basket in baskets if basket.is_off_target]
    if off_target_names and requested_detail != "drift":
        verb = "has" if len(off_target_names) == 1 else "have"
        answer.add_sentence(f"{answer.join_truncated(off_target_names)} {verb} drifted from the target weights.")
    rows = (
        ListCardRow(
            label=basket.name,
            value="Unknown" if basket.basket_return is None else answer.format_percent(basket.basket_return, "always"),
            detail=_format_value(answer, basket),
            tone=get_tone(basket.basket_return),
        )
        for basket in baskets
    )
    answer.set_list_card("Return of the target weights over the past year", rows)


def _add_detail_sentence(answer: AnswerBuilder, basket: BasketDetail, requested_detail: str) -> None:
    describers = {"plan": _describe_plan, "drift": _describe_drift, "items": _describe_items, "value": _describe_value}
    answer.add_sentence(describers[requested_detail](answer, basket))
    if requested_detail == "drift":
        _add_drift_step(answer, basket)


def _add_performance_sentence(answer: AnswerBuilder, summary: BasketSummary) -> None:
    performance = _load_performance(answer, summary)
    answer.add_sentence(_describe_performance(answer, summary.name, performance))
    if performance:
        _add_performance_step(answer, summary.name, performance)


def _load_performance(answer: AnswerBuilder, summary: BasketSummary) -> MeasuredPerformance | None:
    """Return None for a period that baskets do not support, or without enough price history."""
    period = answer.request.period or DEFAULT_PERIOD
    if period.code not in list(Period):
        return None
    basket = get_basket(user=answer.context.user, basket_id=summary.id)
    performance = get_basket_performance(basket, Period(period.code))
    if performance.basket_return is None or performance.benchmark_return is None:
        return None
    points = [ChartCardPoint(point.date, point.basket_return, point.benchmark_return) for point in performance.points]
    return MeasuredPerformance(
        start_date=performance.start_date,
        covers_period=period.code != Period.ALL and not performance.is_partial_period,
        chart=ChartCard(summary.name, performance.basket_return, performance.benchmark_return, points),
    )


def _describe_performance(answer: AnswerBuilder, name: str, performance: MeasuredPerformance | None) -> str:
    period = answer.request.period or DEFAULT_PERIOD
    period_phrase = describe_period(period)
    if period.code not in list(Period):
        return (
            f"I can’t measure “{name}” {period_phrase}: baskets show a week, a month, this year, a year or all history."
        )
    if performance is None:
        return f"I don’t have enough price history to measure “{name}”."
    if not performance.covers_period:
        period_phrase = f"since {answer.format_date(performance.start_date)}"
    own_move = answer.describe_return(performance.chart.subject_return, GAINED_OR_LOST)
    index_move = answer.describe_return(performance.chart.benchmark_return, GAINED_OR_LOST)
    return f"At its target weights, “{name}” {own_move} {period_phrase}, while the S&P 500 {index_move}."


def _add_performance_step(answer: AnswerBuilder, name: str, performance: MeasuredPerformance) -> None:
    answer.add_step(
        f"Measured “{name}”",
        f"I assumed its target weights were bought on {answer.format_date(performance.start_date)} and held, with "
        "dividends. Your own result depends on when you bought.",
    )


def _describe_value(answer: AnswerBuilder, basket: BasketDetail) -> str:
    if not basket.has_holdings:
        return f"You haven’t invested in “{basket.name}” yet."
    if basket.value is None:
        return f"I can’t value “{basket.name}”, because a price is missing."
    return f"Your shares in “{basket.name}” are worth {answer.format_amount(basket.value)}."


def _describe_drift(answer: AnswerBuilder, basket: BasketDetail) -> str:
    if not basket.has_holdings or basket.value is None:
        return f"“{basket.name}” has no shares that I can value, so there’s nothing to rebalance."
    item = _find_most_drifted_item(basket)
    verdict = "has drifted off target" if basket.is_off_target else "is close to target"
    weights = _describe_weights(answer, item)
    return f"“{basket.name}” {verdict}: the biggest gap is {answer.get_name(item.symbol)}, at {weights}."


def _add_drift_step(answer: AnswerBuilder, basket: BasketDetail) -> None:
    if not basket.has_holdings or basket.value is None:
        return
    item = _find_most_drifted_item(basket)
    answer.add_step(
        f"Compared “{basket.name}” with its targets",
        f"{item.symbol}: {answer.format_amount(item.value or Decimal(0))} ÷ {answer.format_amount(basket.value)} = "
        f"{_describe_weights(answer, item)}.",
    )


def _find_most_drifted_item(basket: BasketDetail) -> BasketItemDetail:
    return max(basket.items, key=lambda item: abs((item.actual_weight or 0) - item.target_weight))


def _describe_weights(answer: AnswerBuilder, item: BasketItemDetail) -> str:
    actual_weight = answer.format_percent(item.actual_weight or 0)
    return f"{actual_weight} against a target of {answer.format_percent(item.target_weight)}"


def _describe_plan(answer: AnswerBuilder, basket: BasketDetail) -> str:
    plan = basket.plan
    if plan is None:
        return f"“{basket.name}” has no recurring investment."
    subject = f"Your {plan.frequency} {answer.format_amount(plan.amount, currency=plan.currency)} for “{basket.name}”"
    if plan.status == PlanStatus.PAUSED or plan.next_run_date is None:
        return f"{subject} is paused."
    return (
        f"{subject} is next due on {answer.format_date(plan.next_run_date)}, when you’ll be asked to confirm "
        "the orders."
    )


def _describe_items(answer: AnswerBuilder, basket: BasketDetail) -> str:
    items = sorted(basket.items, key=lambda item: -item.target_weight)
    parts = [f"{item.symbol} ({answer.format_percent(item.target_weight)})" for item in items]
    return f"“{basket.name}” targets {answer.join_truncated(parts)}."


def _format_value(answer: AnswerBuilder, basket: BasketSummary) -> str:
    if basket.value is None:
        return "A price is missing"
    return answer.format_amount(basket.value) if basket.value else "Nothing invested"


def _build_item_row(answer: AnswerBuilder, item: BasketItemDetail) -> ListCardRow:
    actual_weight = "None" if item.actual_weight is None else answer.format_percent(item.actual_weight)
    return ListCardRow(
        item.symbol, actual_weight, f"Target {answer.format_percent(item.target_weight)}", symbol=item.symbol
    )


def _load_detail(answer: AnswerBuilder, summary: BasketSummary) -> BasketDetail:
    return get_basket_detail(get_basket(user=answer.context.user, basket_id=summary.id))
