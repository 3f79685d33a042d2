"""Creates, changes and deletes baskets."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import transaction

from plainstake.analytics.target_weights import TargetWeightError, validate_target_weights
from plainstake.baskets.basket_state import cancel_basket_drafts, lock_basket
from plainstake.baskets.models import Basket, BasketItem, PlanStatus, RecurringPlan, SecondStep
from plainstake.baskets.shares import AccountShares, load_account_shares, store_account_shares
from plainstake.brokers.models import Account
from plainstake.brokers.selectors import get_account
from plainstake.common.errors import ConflictError, InvalidFieldError
from plainstake.market_data.selectors import get_instruments, get_market_status
from plainstake.market_data.services import ensure_market_data
from plainstake.orders.models import OPEN_STATUSES, Order
from plainstake.orders.trading_state import lock_account
from plainstake.users.models import User

MAX_BASKET_COUNT = 50


@dataclass(frozen=True)
class ItemInput:
    symbol: str
    target_weight: Decimal
    assigned_quantity: Decimal | None = None


@dataclass(frozen=True)
class BasketInput:
    """An item without assigned_quantity keeps its shares, and with include_owned_shares takes the unassigned ones."""

    name: str
    items: list[ItemInput]
    account_id: UUID | None = None
    include_owned_shares: bool = False
    theme: str | None = None


def validate_items(items: Sequence[ItemInput]) -> None:
    try:
        validate_target_weights([(item.symbol, item.target_weight) for item in items])
    except TargetWeightError as error:
        raise InvalidFieldError("items", error.code, str(error)) from error
    symbols = {item.symbol for item in items}
    ensure_market_data(symbols)
    if unknown_symbols := symbols - get_instruments(symbols).keys():
        detail = f"The instrument catalog has no symbol {', '.join(sorted(unknown_symbols))}."
        raise InvalidFieldError("items", "unknown_symbol", detail)


def create_basket(*, user: User, basket_input: BasketInput) -> Basket:
    validate_items(basket_input.items)
    if user.baskets.count() >= MAX_BASKET_COUNT:
        raise ConflictError("basket_limit_reached", f"A user can have at most {MAX_BASKET_COUNT} baskets.")
    with transaction.atomic():
        account = _lock_user_account(user, basket_input.account_id)
        basket = Basket.objects.create(
            user=user, account=account, name=basket_input.name, theme=basket_input.theme or ""
        )
        _replace_items(basket, basket_input)
    return basket


def update_basket(*, basket: Basket, basket_input: BasketInput) -> None:
    """A change of account, weights or shares cancels the basket's drafts and its second step. A new name does not."""
    validate_items(basket_input.items)
    with transaction.atomic():
        basket = lock_basket(basket)
        basket.name = basket_input.name
        basket.theme = basket.theme if basket_input.theme is None else basket_input.theme
        basket.save(update_fields=["name", "theme"])
        if basket_input.account_id != basket.account_id:
            _move_basket(basket, _lock_user_account(basket.user, basket_input.account_id))
            RecurringPlan.objects.filter(basket=basket).update(status=PlanStatus.PAUSED)
        if _replace_items(basket, basket_input):
            _cancel_pending_trades(basket)


@transaction.atomic
def delete_basket(basket: Basket) -> None:
    """Its shares stay in the account, and its confirmed orders stay open."""
    basket = lock_basket(basket)
    cancel_basket_drafts(basket)
    basket.delete()


def move_empty_basket(basket: Basket, account: Account) -> None:
    """basket must be locked."""
    shares = load_account_shares(basket.account) if basket.account else None
    if shares and any(shares.get_assigned_quantity(basket.id, item.symbol) for item in basket.items.all()):
        detail = f"Basket {basket.id} has shares in account {basket.account_id}, got account_id {account.id}."
        raise InvalidFieldError("account_id", "basket_in_other_account", detail)
    _move_basket(basket, lock_account(account.id))


def _lock_user_account(user: User, account_id: UUID | None) -> Account | None:
    return lock_account(get_account(user=user, account_id=account_id).id) if account_id else None


def _move_basket(basket: Basket, account: Account | None) -> None:
    """The basket starts without shares in account. Its plan follows it, or ends where account is None."""
    open_orders = Order.objects.filter(batch__basket_run__basket=basket, status__in=OPEN_STATUSES)
    if open_orders.exclude(batch__account=None).exists():
        raise ConflictError("basket_has_open_orders", f"Basket {basket.id} cannot change account_id with open orders.")
    _cancel_pending_trades(basket)
    # Without its link to earlier batches, the basket counts none of their fills.
    basket.runs.update(batch=None)
    basket.items.update(assigned_quantity=0, applied_fill_quantity=0)
    basket.account = account
    basket.save(update_fields=["account"])
    plans = RecurringPlan.objects.filter(basket=basket)
    if account:
        plans.update(account=account)
    else:
        plans.delete()


def _cancel_pending_trades(basket: Basket) -> None:
    cancel_basket_drafts(basket)
    SecondStep.objects.filter(basket=basket).delete()


def _replace_items(basket: Basket, basket_input: BasketInput) -> bool:
    """Return whether any symbol, target weight or assigned quantity changed."""
    shares = load_account_shares(basket.account) if basket.account else None
    if shares:
        store_account_shares(shares)
    filled_quantities = shares.filled_quantities if shares else {}
    trading_day = get_market_status().trading_day
    items = [
        BasketItem(
            basket=basket,
            symbol=item.symbol,
            target_weight=item.target_weight,
            assigned_quantity=_choose_assigned_quantity(basket, item, shares, basket_input.include_owned_shares),
            assigned_on=trading_day,
            applied_fill_quantity=filled_quantities.get((basket.id, item.symbol), Decimal(0)),
        )
        for item in basket_input.items
    ]
    previous_values = set(basket.items.values_list("symbol", "target_weight", "assigned_quantity"))
    basket.items.all().delete()
    BasketItem.objects.bulk_create(items)
    return previous_values != {(item.symbol, item.target_weight, item.assigned_quantity) for item in items}


def _choose_assigned_quantity(
    basket: Basket, item: ItemInput, shares: AccountShares | None, include_owned_shares: bool
) -> Decimal:
    assignable_quantity = shares.calculate_assignable_quantity(basket.id, item.symbol) if shares else Decimal(0)
    if item.assigned_quantity is None:
        current_quantity = shares.get_assigned_quantity(basket.id, item.symbol) if shares else Decimal(0)
        return assignable_quantity if include_owned_shares else current_quantity
    if item.assigned_quantity > assignable_quantity:
        detail = f"assigned_quantity of {item.symbol} exceeds {assignable_quantity}, got {item.assigned_quantity}."
        raise InvalidFieldError("items", "too_many_assigned_shares", detail)
    return item.assigned_quantity
