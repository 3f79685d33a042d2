from collections import defaultdict
from collections.abc import Collection
from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal

from plainstake.analytics.moves import split_move
from plainstake.analytics.valuation import ZERO
from plainstake.market_data.selectors import InstrumentPrice, get_corporate_actions, get_earnings_dates, get_news
from plainstake.portfolio.positions import sum_by_symbol
from plainstake.portfolio.results.changes import DailyMovers, MoveEvent, MoveExplanation, Mover
from plainstake.portfolio.selectors.risk import get_symbol_risks
from plainstake.portfolio.snapshot import Snapshot

EXPLAINED_MOVER_COUNT = 5
MAX_NEWS_COUNT = 3


def get_daily_movers(snapshot: Snapshot, extra_symbols: Collection[str] = ()) -> DailyMovers:
    """The largest movers, and those in extra_symbols, get an explanation."""
    market = snapshot.market
    has_benchmark_move = {market.previous_day, market.current_day} <= market.benchmark_closes.keys()
    benchmark_returns = market.get_benchmark_returns([market.previous_day, market.current_day])
    benchmark_return = float(benchmark_returns[0]) if has_benchmark_move else None

    movers = _list_movers(snapshot)
    explained_movers = [
        mover for index, mover in enumerate(movers) if index < EXPLAINED_MOVER_COUNT or mover.symbol in extra_symbols
    ]
    explanations = _explain_moves(snapshot, explained_movers, benchmark_return)
    return DailyMovers(
        currency=snapshot.currency,
        fx_rate_date=snapshot.fx_rate_date,
        trading_day=market.current_day,
        day_change=snapshot.portfolio.day_change,
        day_return=snapshot.portfolio.day_return,
        benchmark_return=benchmark_return,
        movers=[replace(mover, explanation=explanations.get(mover.symbol)) for mover in movers],
        other_amount=snapshot.day_change.other,
    )


def _list_movers(snapshot: Snapshot) -> list[Mover]:
    """Includes a position that was sold today, and leaves out one whose move is unknown."""
    positions = {position.symbol: position for position in snapshot.portfolio.holdings}
    traded_symbols = {
        transaction.symbol
        for state in snapshot.valued_states
        for transaction in state.ledger.transactions.get(snapshot.market.current_day, ())
        if transaction.quantity
    }
    names = snapshot.get_names(snapshot.day_change.parts)
    movers = []
    for symbol, amount in snapshot.day_change.parts.items():
        position, latest_price = positions.get(symbol), snapshot.latest_prices.get(symbol)
        quote = latest_price if latest_price and not latest_price.is_stale else None
        if not quote and not amount:
            continue
        mover = Mover(
            symbol=symbol,
            name=names[symbol],
            amount=amount,
            quantity=position.quantity if position else ZERO,
            price=position.price if position else None,
            price_change=None,
            price_currency=position.price_currency if position else snapshot.currency,
            day_return=None,
            is_traded_today=symbol in traded_symbols,
            explanation=None,
        )
        movers.append(_add_quote(mover, quote) if quote else mover)
    return sorted(movers, key=lambda mover: (-abs(mover.amount), mover.symbol))


def _add_quote(mover: Mover, quote: InstrumentPrice) -> Mover:
    day_return = None if quote.day_return is None else float(quote.day_return)
    return replace(
        mover, price=quote.price, price_change=quote.day_change, price_currency=quote.currency, day_return=day_return
    )


def _explain_moves(
    snapshot: Snapshot, movers: list[Mover], benchmark_return: float | None
) -> dict[str, MoveExplanation]:
    symbols = [mover.symbol for mover in movers]
    risks = get_symbol_risks(symbols, snapshot.market)
    events = _list_events(symbols, snapshot.market.previous_day, snapshot.market.current_day)
    opening_values = sum_by_symbol(
        ((state.account.currency, state.previous_close.values) for state in snapshot.valued_states), snapshot.converter
    )
    return {
        mover.symbol: _explain_move(
            mover,
            opening_values.get(mover.symbol, ZERO),
            risks[mover.symbol].beta,
            benchmark_return,
            events[mover.symbol],
        )
        for mover in movers
    }


def _explain_move(
    mover: Mover, opening_value: Decimal, beta: float | None, benchmark_return: float | None, events: list[MoveEvent]
) -> MoveExplanation:
    if beta is None or benchmark_return is None or mover.day_return is None:
        return MoveExplanation(None, None, None, None, None, events)
    split = split_move(
        amount=mover.amount,
        opening_value=opening_value,
        price_return=mover.day_return,
        beta=beta,
        benchmark_return=benchmark_return,
    )
    return MoveExplanation(beta, split.market_return, split.own_return, split.market_amount, split.own_amount, events)


def _list_events(symbols: Collection[str], previous_day: date, current_day: date) -> dict[str, list[MoveEvent]]:
    """News and earnings of previous_day are included, because they can be published after its close."""
    events = defaultdict(list)
    for earnings in get_earnings_dates(symbols, previous_day, current_day):
        events[earnings.symbol].append(MoveEvent("earnings", earnings.date))
    for symbol, actions in get_corporate_actions(symbols, previous_day + timedelta(days=1)).items():
        dividends = [MoveEvent("ex_dividend", day, amount=amount) for day, amount in actions.dividends.items()]
        splits = [MoveEvent("split", day, amount=ratio) for day, ratio in actions.splits.items()]
        events[symbol] += [event for event in dividends + splits if event.date <= current_day]
    for item in get_news(symbols, previous_day):
        news_count = sum(event.kind == "news" for event in events[item.symbol])
        if item.date <= current_day and news_count < MAX_NEWS_COUNT:
            events[item.symbol].append(MoveEvent("news", item.date, item.title, item.publisher, item.url))
    return events
