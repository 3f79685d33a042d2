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


@dataclass(frozen=True)
class RoundedParts:
    """The sum of parts, plus other, is exactly total."""

    total: Decimal
    parts: dict[str, Decimal]
    other: Decimal


def round_to_cent(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


def round_parts(total: Decimal, parts: Mapping[str, Decimal]) -> RoundedParts:
    """Round to the cent by the largest remainder method, so that the rounded parts still add up."""
    parts_total = round_to_cent(sum(parts.values(), Decimal(0)))
    rounded = {key: round_to_cent(amount) for key, amount in parts.items()}
    difference = parts_total - sum(rounded.values())
    step = CENT.copy_sign(difference)
    for key in sorted(parts, key=lambda key: ((rounded[key] - parts[key]) * step, key))[: int(difference / step)]:
        rounded[key] += step
    return RoundedParts(round_to_cent(total), rounded, round_to_cent(total) - parts_total)
