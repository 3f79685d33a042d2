"""Sends confirmed orders to the broker, each at most once."""

import logging
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from plainstake.brokers.interface import (
    BrokerAuthenticationError,
    BrokerRateLimitError,
    BrokerTimeoutError,
    BrokerUnavailableError,
    OrderRequest,
    OrderSide,
    get_broker_gateway,
)
from plainstake.brokers.models import Account
from plainstake.brokers.services import mark_needs_reauth
from plainstake.brokers.tokens import get_connection_token
from plainstake.orders.models import Order, OrderStatus, StatusReason
from plainstake.orders.notices import notify_status
from plainstake.orders.tracking import record_broker_order
from plainstake.orders.trading_state import get_trading_restriction
from plainstake.orders.transitions import cancel_unsent_orders

logger = logging.getLogger(__name__)

# After this long, the price that the user confirmed is no longer a reliable estimate.
SUBMISSION_TIMEOUT = timedelta(minutes=5)


def submit_order(order_id: UUID) -> None:
    """Must run outside a transaction: the claim has to be committed before the broker is called."""
    order = Order.objects.select_related("batch__account__connection").filter(id=order_id).first()
    if order is None or order.confirmed_at is None:
        return
    account = order.batch.account
    if account is None or get_trading_restriction(account):
        _cancel_unsent_order(order, StatusReason.TRADING_UNAVAILABLE if account else StatusReason.CONNECTION_REMOVED)
    elif timezone.now() - order.confirmed_at > SUBMISSION_TIMEOUT:
        _cancel_unsent_order(order, StatusReason.SUBMISSION_EXPIRED)
    elif _claim_order(order, account):
        _place_order(order, account)


def _claim_order(order: Order, account: Account) -> bool:
    """One conditional UPDATE, so that exactly one worker gets True."""
    now = timezone.now()
    claimable_order = Order.objects.filter(
        Q(retry_at=None) | Q(retry_at__lte=now), id=order.id, status=OrderStatus.CONFIRMED, claimed_at=None
    )
    return claimable_order.update(claimed_at=now, last_sync_at_claim=account.connection.last_sync_at) == 1


def _place_order(order: Order, account: Account) -> None:
    """The claim is released only for errors that certainly placed nothing. Any other failure keeps the claim."""
    request = OrderRequest(
        str(order.id), account.provider_account_id, order.symbol, OrderSide(order.side), order.quantity
    )
    try:
        broker_order = get_broker_gateway().place_order(get_connection_token(account.connection), request)
    except BrokerTimeoutError:
        logger.warning("place_order timed out for order %s; polling will find its outcome.", order.id)
    except BrokerRateLimitError as error:
        _release_claim(order, retry_delay=timedelta(seconds=error.retry_after_seconds))
    except BrokerUnavailableError:
        _release_claim(order)
    except BrokerAuthenticationError:
        mark_needs_reauth(account.connection)
        _release_claim(order)
        _cancel_unsent_order(order, StatusReason.TRADING_UNAVAILABLE)
    else:
        record_broker_order(order.id, broker_order)


def _release_claim(order: Order, retry_delay: timedelta = timedelta()) -> None:
    claimed_order = Order.objects.filter(id=order.id, status=OrderStatus.CONFIRMED)
    claimed_order.update(claimed_at=None, retry_at=timezone.now() + retry_delay)


@transaction.atomic
def _cancel_unsent_order(order: Order, reason: StatusReason) -> None:
    for cancelled_order in cancel_unsent_orders(Order.objects.filter(id=order.id), reason):
        notify_status(cancelled_order)
