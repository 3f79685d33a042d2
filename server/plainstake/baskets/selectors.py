from collections.abc import Collection
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.shortcuts import get_object_or_404

from plainstake.analytics.rebalancing import BasketPosition, calculate_basket_value, calculate_weights, is_off_target
from plainstake.analytics.recurring_dates import Frequency, estimate_run_date
from plainstake.baskets.basket_state import build_positions
from plainstake.baskets.models import Basket, PlanStatus, RecurringPlan, SkipReason
from plainstake.baskets.performance import get_one_year_returns, get_target_weights
from plainstake.baskets.results import (
    AssignableShares,
    BasketDetail,
    BasketItemDetail,
    BasketSummary,
    ConnectionUsage,
    PendingBatch,
    RecurringPlanDetail,
    RecurringRun,
)
from plainstake.baskets.shares import load_account_shares
from plainstake.brokers.models import BrokerConnection
from plainstake.brokers.selectors import describe_account, get_account
from plainstake.market_data.currencies import find_fx_rate_date
from plainstake.market_data.selectors import get_instruments, get_latest_fx_rates
from plainstake.orders.models import OPEN_STATUSES, BatchKind, Order, OrderStatus
from plainstake.orders.pricing import load_prices
from plainstake.users.models import User

RECENT_RUN_COUNT = 5


def get_basket(*, user: User, basket_id: UUID) -> Basket:
    baskets = Basket.objects.select_related("user", "account__connection").prefetch_related("items")
    return get_object_or_404(baskets, user=user, id=basket_id)


def list_basket_summaries(user: User) -> list[BasketSummary]:
    baskets = list(user.baskets.select_related("account__connection").prefetch_related("items"))
    weights = [get_target_weights(basket) for basket in baskets]
    symbols = set().union(*weights)
    prices = load_prices(symbols, user.display_currency)
    fx_rate_date = _get_fx_rate_date(symbols, user.display_currency)
    accounts = {basket.account for basket in baskets if basket.account}
    shares_by_account_id = {account.id: load_account_shares(account) for account in accounts}

    summaries = []
    for basket, (basket_return, benchmark_return) in zip(baskets, get_one_year_returns(weights), strict=True):
        shares = shares_by_account_id[basket.account_id] if basket.account_id else None
        positions = build_positions(basket, shares, prices)
        value = _calculate_known_value(basket, positions)
        summaries.append(
            BasketSummary(
                id=basket.id,
                name=basket.name,
                theme=basket.theme,
                item_count=len(basket.items.all()),
                currency=user.display_currency,
                fx_rate_date=fx_rate_date,
                value=value,
                is_off_target=value is not None and is_off_target(positions),
                basket_return=basket_return,
                benchmark_return=benchmark_return,
            )
        )
    return summaries


def get_basket_detail(basket: Basket) -> BasketDetail:
    symbols = [item.symbol for item in basket.items.all()]
    instruments = get_instruments(symbols)
    shares = load_account_shares(basket.account) if basket.account else None
    positions = build_positions(basket, shares, load_prices(symbols, basket.user.display_currency))
    basket_value = _calculate_known_value(basket, positions)
    values = {position.symbol: position.value for position in positions}
    actual_weights = calculate_weights(positions) if basket_value else {}
    items = [
        BasketItemDetail(
            symbol=item.symbol,
            name=instruments[item.symbol].short_name if item.symbol in instruments else item.symbol,
            target_weight=item.target_weight,
            actual_weight=actual_weights.get(item.symbol),
            assigned_quantity=shares.get_assigned_quantity(basket.id, item.symbol) if shares else Decimal(0),
            unassigned_quantity=shares.calculate_unassigned_quantity(item.symbol) if shares else Decimal(0),
            value=values.get(item.symbol),
        )
        for item in basket.items.all()
    ]
    return BasketDetail(
        id=basket.id,
        name=basket.name,
        theme=basket.theme,
        created_at=basket.created_at,
        account=describe_account(basket.account) if basket.account else None,
        currency=basket.user.display_currency,
        fx_rate_date=_get_fx_rate_date(symbols, basket.user.display_currency),
        value=basket_value,
        has_holdings=any(item.assigned_quantity or item.value for item in items),
        is_off_target=basket_value is not None and is_off_target(positions),
        items=items,
        plan=_describe_plan(basket),
        pending_batches=_list_pending_batches(basket),
    )


def list_assignable_shares(*, user: User, account_id: UUID, basket_id: UUID | None = None) -> list[AssignableShares]:
    shares = load_account_shares(get_account(user=user, account_id=account_id))
    return [
        AssignableShares(symbol, held_quantity, shares.calculate_assignable_quantity(basket_id, symbol))
        for symbol, held_quantity in sorted(shares.state.held_quantities.items())
    ]


def get_connection_usage(connection: BrokerConnection) -> ConnectionUsage:
    baskets = Basket.objects.filter(account__connection=connection)
    return ConnectionUsage(
        basket_names=list(baskets.values_list("name", flat=True)),
        plan_basket_names=list(baskets.filter(plan__isnull=False).values_list("name", flat=True)),
        open_order_count=Order.objects.filter(batch__account__connection=connection, status__in=OPEN_STATUSES).count(),
    )


def _get_fx_rate_date(symbols: Collection[str], display_currency: str) -> date | None:
    currencies = {instrument.currency for instrument in get_instruments(symbols).values()}
    return find_fx_rate_date(currencies | {display_currency}, get_latest_fx_rates())


def _calculate_known_value(basket: Basket, positions: list[BasketPosition]) -> Decimal | None:
    is_every_item_priced = len(positions) == len(basket.items.all())
    return calculate_basket_value(positions) if is_every_item_priced else None


def _describe_plan(basket: Basket) -> RecurringPlanDetail | None:
    plan = RecurringPlan.objects.select_related("account").filter(basket=basket).first()
    if plan is None:
        return None
    runs = basket.runs.order_by("-due_date").filter(due_date__isnull=False)[:RECENT_RUN_COUNT]
    return RecurringPlanDetail(
        account_id=plan.account_id,
        amount=plan.amount,
        currency=plan.account.currency,
        frequency=Frequency(plan.frequency),
        day=plan.day,
        status=PlanStatus(plan.status),
        next_run_date=estimate_run_date(plan.next_due_date) if plan.status == PlanStatus.ACTIVE else None,
        recent_runs=[
            RecurringRun(run.due_date, run.batch_id, SkipReason(run.skip_reason) if run.skip_reason else None)
            for run in runs
            if run.due_date
        ],
    )


def _list_pending_batches(basket: Basket) -> list[PendingBatch]:
    orders = Order.objects.filter(batch__basket_run__basket=basket, status__in=[OrderStatus.DRAFT, *OPEN_STATUSES])
    rows = (
        orders.exclude(batch__account=None)
        .order_by("batch__created_at")
        .values_list("batch_id", "batch__kind", "batch__confirmed_at")
        .distinct()
    )
    return [PendingBatch(batch_id, BatchKind(kind), confirmed_at is None) for batch_id, kind, confirmed_at in rows]
