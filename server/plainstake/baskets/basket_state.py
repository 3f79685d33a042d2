"""A basket as the calculations need it: priced positions, and what its account lets it trade."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal

from django.http import Http404

from plainstake.analytics.rebalancing import BasketPosition
from plainstake.analytics.trades import Trade, TradingLimits
from plainstake.baskets.models import Basket, BasketRun
from plainstake.baskets.shares import AccountShares, load_account_shares
from plainstake.brokers.models import Account
from plainstake.common.errors import ConflictError
from plainstake.orders.drafts import create_batch
from plainstake.orders.models import BatchKind, Order, OrderBatch, StatusReason
from plainstake.orders.pricing import Prices, require_prices
from plainstake.orders.trading_state import lock_account
from plainstake.orders.transitions import cancel_drafts


@dataclass(frozen=True)
class BasketState:
    basket: Basket
    account: Account
    shares: AccountShares
    prices: Prices
    positions: list[BasketPosition]
    limits: TradingLimits


def lock_basket(basket: Basket) -> Basket:
    """Lock the basket's account and then the basket, and return both as they are now."""
    account = lock_account(basket.account_id)
    locked_basket = Basket.objects.select_for_update(no_key=True).filter(id=basket.id).first()
    if locked_basket is None:
        raise Http404
    if locked_basket.account_id != (account.id if account else None):
        raise ConflictError("basket_changed", "The basket moved to another account during the request.")
    locked_basket.account = account
    return locked_basket


def load_basket_state(basket: Basket) -> BasketState:
    account = basket.account
    if account is None:
        raise ConflictError("basket_has_no_account", f"Basket {basket.id} has no account.")
    shares = load_account_shares(account)
    prices = require_prices([item.symbol for item in basket.items.all()], account.currency)
    positions = build_positions(basket, shares, prices)
    account_limits = shares.state.limits
    sellable_quantities = {
        position.symbol: min(
            position.quantity,
            shares.get_assigned_quantity(basket.id, position.symbol),
            account_limits.get_sellable_quantity(position.symbol),
        )
        for position in positions
    }
    limits = replace(account_limits, sellable_quantities=sellable_quantities)
    return BasketState(basket, account, shares, prices, positions, limits)


def build_positions(basket: Basket, shares: AccountShares | None, prices: Prices) -> list[BasketPosition]:
    """An item without a price is left out."""
    return [
        BasketPosition(
            symbol=item.symbol,
            target_weight=item.target_weight,
            quantity=shares.get_projected_quantity(basket.id, item.symbol) if shares else Decimal(0),
            price=prices[item.symbol].price,
        )
        for item in basket.items.all()
        if item.symbol in prices
    ]


def cancel_basket_drafts(basket: Basket, kinds: Sequence[BatchKind] = tuple(BatchKind)) -> None:
    cancel_drafts(
        Order.objects.filter(batch__basket_run__basket=basket, batch__kind__in=kinds), StatusReason.SUPERSEDED
    )


def create_basket_batch(
    state: BasketState,
    kind: BatchKind,
    trades: Sequence[Trade],
    *,
    budget: Decimal | None = None,
    has_second_step: bool = False,
    due_date: date | None = None,
) -> OrderBatch:
    """Draft trades in place of the basket's unconfirmed drafts of that kind, so that only one set can be confirmed."""
    cancel_basket_drafts(state.basket, [kind])
    batch = create_batch(
        state=state.shares.state,
        kind=kind,
        trades=trades,
        prices=state.prices,
        budget=budget,
        basket_name=state.basket.name,
        has_second_step=has_second_step,
    )
    BasketRun.objects.create(basket=state.basket, batch=batch, due_date=due_date)
    return batch
