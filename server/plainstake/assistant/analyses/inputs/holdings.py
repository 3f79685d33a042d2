"""Rankings and totals of the user's holdings."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from operator import itemgetter

from plainstake.assistant.analyses.requests import HoldingReference
from plainstake.market_data.dividends import DividendRate
from plainstake.portfolio.results.overview import Portfolio, Position


@dataclass(frozen=True)
class UnrealizedGain:
    """The totals of the positions whose gain is known. omitted_symbols lists the others."""

    gain: Decimal
    cost_basis: Decimal
    omitted_symbols: list[str]
    # The proceeds of a short sale are a negative cost basis, so the sum is then not what the user paid.
    includes_short_position: bool

    @property
    def value(self) -> Decimal:
        return self.cost_basis + self.gain

    @property
    def gain_return(self) -> Decimal | None:
        return self.gain / self.cost_basis if self.cost_basis > 0 and not self.includes_short_position else None


def sum_unrealized_gain(portfolio: Portfolio) -> UnrealizedGain | None:
    """Return None where no position's gain is known."""
    positions = [position for position in portfolio.holdings if position.gain is not None]
    if not positions:
        return None
    return UnrealizedGain(
        gain=sum_known(position.gain for position in positions),
        cost_basis=sum_known(position.cost_basis for position in positions),
        omitted_symbols=[position.symbol for position in portfolio.holdings if position.gain is None],
        includes_short_position=any(position.quantity < 0 for position in positions),
    )


def sum_known(amounts: Iterable[Decimal | None]) -> Decimal:
    return sum(filter(None, amounts), Decimal(0))


def resolve_reference(portfolio: Portfolio, reference: HoldingReference) -> Position | None:
    if reference in (HoldingReference.LARGEST, HoldingReference.SMALLEST):
        ranked_positions = rank_by_size(portfolio)
    else:
        ranked_positions = rank_by_gain_return(portfolio)
    if not ranked_positions:
        return None
    return ranked_positions[0 if reference in (HoldingReference.LARGEST, HoldingReference.BEST) else -1]


def find_largest_position(portfolio: Portfolio) -> Position | None:
    return resolve_reference(portfolio, HoldingReference.LARGEST)


def rank_by_size(portfolio: Portfolio) -> list[Position]:
    """Largest first. Short positions are ranked only where no long position has a value."""
    valued_positions = [position for position in portfolio.holdings if position.value is not None]
    long_positions = [position for position in valued_positions if position.quantity > 0]
    return long_positions or valued_positions[::-1]


def rank_by_gain_return(portfolio: Portfolio) -> list[Position]:
    """Best first. Positions without a cost basis are left out."""
    known_positions = [position for position in portfolio.holdings if position.gain_return is not None]
    return sorted(known_positions, key=lambda position: -(position.gain_return or 0))


def estimate_annual_incomes(portfolio: Portfolio, rates: Iterable[DividendRate]) -> dict[str, Decimal]:
    """Return what each long position would pay in a year at its rate, in the display currency, largest first."""
    values = {
        position.symbol: position.value for position in portfolio.holdings if position.value and position.value > 0
    }
    incomes = {rate.symbol: values[rate.symbol] * rate.dividend_yield for rate in rates if rate.symbol in values}
    return dict(sorted(incomes.items(), key=itemgetter(1), reverse=True))
