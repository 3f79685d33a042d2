from collections.abc import Mapping
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

BASE_CURRENCY = "USD"
CENT = Decimal("0.01")


@dataclass(frozen=True)
class CurrencyConverter:
    """Converts to currency. rates holds units per USD, USD included."""

    currency: str
    rates: Mapping[str, Decimal]

    def can_convert(self, source_currency: str) -> bool:
        return source_currency == self.currency or (source_currency in self.rates and self.currency in self.rates)

    def convert(self, amount: Decimal, source_currency: str) -> Decimal:
        """Raise KeyError where a rate is missing."""
        if source_currency == self.currency:
            return amount
        return amount * self.rates[self.currency] / self.rates[source_currency]

    def convert_if_known(self, amount: Decimal | None, source_currency: str) -> Decimal | None:
        if amount is None or not self.can_convert(source_currency):
            return None
        return self.convert(amount, source_currency)


def round_to_cent(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


def round_preserving_sum(amounts: Mapping[str, Decimal]) -> dict[str, Decimal]:
    """Round each amount to the cent so that the results add up to the rounded sum (largest remainder method)."""
    rounded = {key: round_to_cent(amount) for key, amount in amounts.items()}
    difference = round_to_cent(sum(amounts.values(), Decimal(0))) - sum(rounded.values())
    step = CENT.copy_sign(difference)
    keys = sorted(amounts, key=lambda key: (rounded[key] - amounts[key]) * step)
    for key in keys[: int(difference / step)]:
        rounded[key] += step
    return rounded
