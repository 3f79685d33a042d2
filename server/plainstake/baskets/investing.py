"""Invests an amount of the account's cash in a basket."""

from decimal import Decimal

from django.db import transaction

from plainstake.analytics.allocation import allocate_amount, calculate_minimum_amount
from plainstake.analytics.trades import Trade
from plainstake.baskets.basket_state import BasketState, create_basket_batch, load_basket_state, lock_basket
from plainstake.baskets.models import Basket, SkipReason
from plainstake.baskets.proposals import describe_proposal
from plainstake.baskets.results import InvestmentProposal
from plainstake.common.errors import InvalidFieldError
from plainstake.orders.models import BatchKind, OrderBatch
from plainstake.orders.trading_state import require_trading


def get_investment_proposal(basket: Basket, amount: Decimal) -> InvestmentProposal:
    """amount is not checked against the cash, so that a read-only user can plan a deposit."""
    state = load_basket_state(basket)
    proposal = describe_proposal(state, allocate_to_basket(state, amount))
    return InvestmentProposal(
        **vars(proposal),
        minimum_amount=calculate_minimum_amount(state.positions, state.limits.quantity_increment),
        uninvested_amount=amount - proposal.estimated_cost,
    )


@transaction.atomic
def draft_investment(basket: Basket, amount: Decimal) -> OrderBatch:
    state = load_basket_state(lock_basket(basket))
    require_trading(state.account)
    if reason := find_amount_error(state, amount):
        detail = f"amount {amount} must buy a share and not exceed available_cash {state.limits.available_cash}."
        raise InvalidFieldError("amount", reason.value, detail)
    return create_basket_batch(state, BatchKind.INVESTMENT, allocate_to_basket(state, amount), budget=amount)


def allocate_to_basket(state: BasketState, amount: Decimal) -> list[Trade]:
    return allocate_amount(state.positions, amount, state.limits.quantity_increment)


def find_amount_error(state: BasketState, amount: Decimal) -> SkipReason | None:
    if amount > state.limits.available_cash:
        return SkipReason.INSUFFICIENT_CASH
    if amount < calculate_minimum_amount(state.positions, state.limits.quantity_increment):
        return SkipReason.AMOUNT_TOO_SMALL
    return None
