"""An instrument's total return over a requested period."""

from datetime import timedelta

from plainstake.analytics.periods import Period
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import AnswerCard, ChartCard, ChartCardPoint
from plainstake.assistant.analyses.formatting import GAINED_OR_LOST
from plainstake.assistant.analyses.inputs.periods import is_measurable, resolve_date_range
from plainstake.assistant.analyses.requests import RequestedPeriod
from plainstake.assistant.analyses.wording.periods import describe_period
from plainstake.market_data.charts import PriceChartPoint, list_chart_points


def list_period_points(
    answer: AnswerBuilder, symbol: str, period: RequestedPeriod
) -> tuple[list[PriceChartPoint], bool]:
    """Return the points from the close before period to its end, and whether the closes start too late for it."""
    trading_day = answer.portfolio.trading_day
    if not is_measurable(period, trading_day):
        return [], False
    date_range = resolve_date_range(period, trading_day)
    calendar_start = date_range.first_date - timedelta(days=1)
    last_date = date_range.last_date or trading_day
    points = [point for point in list_chart_points(symbol, calendar_start) if point.date <= last_date]
    if len(points) < 2:
        return [], False
    return points, period.code != Period.ALL and points[0].date > calendar_start


def add_return_sentence(answer: AnswerBuilder, symbol: str, period: RequestedPeriod, subject: str) -> None:
    """The sentence starts with subject: the instrument's name, or "It"."""
    name = answer.get_name(symbol)
    period_phrase = describe_period(period)
    points, is_partial_period = list_period_points(answer, symbol, period)
    if not points:
        answer.add_sentence(f"I have no price history for {name} {period_phrase}.")
        return
    start_date = answer.format_date(points[0].date)
    own_move = answer.describe_return(points[-1].total_return, GAINED_OR_LOST)
    index_move = answer.describe_return(points[-1].benchmark_return, GAINED_OR_LOST)
    if is_partial_period:
        answer.add_sentence(
            f"I can’t show {name}’s full return {period_phrase}, but since its prices start on {start_date} it "
            f"{own_move}, while the S&P 500 {index_move}."
        )
    else:
        covered_phrase = f"since {start_date}" if period.code == Period.ALL else period_phrase
        answer.add_sentence(
            f"{subject} {own_move} {covered_phrase} including dividends, while the S&P 500 {index_move}."
        )
    _add_return_step(answer, symbol, points[0], points[-1])
    _set_chart_card(answer, symbol, points)


def _add_return_step(
    answer: AnswerBuilder, symbol: str, first_point: PriceChartPoint, last_point: PriceChartPoint
) -> None:
    instrument = answer.find_instrument(symbol)
    currency = instrument.currency if instrument else answer.currency
    start_date = answer.format_date(first_point.date)
    end_date = answer.format_date(last_point.date, first_point.date)
    answer.add_step(
        f"Measured {answer.get_name(symbol)}’s return",
        f"The price went from {answer.format_price(first_point.price, currency)} on {start_date} to "
        f"{answer.format_price(last_point.price, currency)} on {end_date}, "
        f"adjusted for splits. With dividends reinvested, that’s {answer.format_percent(last_point.total_return)}.",
    )


def _set_chart_card(answer: AnswerBuilder, symbol: str, points: list[PriceChartPoint]) -> None:
    chart_points = [ChartCardPoint(point.date, point.total_return, point.benchmark_return) for point in points]
    answer.card = AnswerCard(
        chart=ChartCard(symbol, points[-1].total_return, points[-1].benchmark_return, chart_points)
    )
