"""Stores the accounts and holdings that one connection reports."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal

from django.db import transaction
from django.db.models import Q, QuerySet

from plainstake.brokers.interface import BrokerAccount, BrokerHolding
from plainstake.brokers.models import Account, BrokerConnection, ConnectionStatus, Holding
from plainstake.brokers.services import remove_connection
from plainstake.market_data.interface import AssetType
from plainstake.market_data.symbols import MAX_SYMBOL_LENGTH, normalize_symbol
from plainstake.portfolio.services import record_balances, set_history_progress
from plainstake.sync.models import AccountSyncState

# For this long, an account or its whole list of holdings that disappears is treated as a provider error.
ABSENCE_GRACE_PERIOD = timedelta(days=4)
HOLDINGS_STORED_PROGRESS = 0.1


@dataclass(frozen=True)
class AccountReading:
    account: BrokerAccount
    holdings: Sequence[BrokerHolding]


@dataclass(frozen=True)
class ConnectionReading:
    """read_at is taken before the first call to the broker. quantity_date is the default of as_of_date."""

    read_at: datetime
    trading_day: date
    quantity_date: date
    accounts: list[AccountReading]


@transaction.atomic
def store_reading(connection: BrokerConnection, reading: ConnectionReading) -> list[tuple[Account, BrokerAccount]]:
    """Return the accounts that were updated. What the reading lacks keeps its data, and sets has_sync_failed."""
    stored_accounts = []
    listed_account_ids = set()
    is_partial = False
    has_unidentified_account = False
    for account_reading in reading.accounts:
        account = _find_account(connection, account_reading.account)
        if account is None and not account_reading.account.institution_account_id:
            has_unidentified_account = True
        if account and _belongs_to_newer_connection(account, connection):
            continue
        if account and _are_holdings_missing(account, account_reading) and _is_within_grace_period(account, reading):
            _link_account(account, connection, account_reading.account.id)
            is_partial = True
        else:
            account = _store_account(account, connection, account_reading, reading)
            stored_accounts.append((account, account_reading.account))
        listed_account_ids.add(account.id)

    for account in _filter_open_accounts(connection).exclude(id__in=listed_account_ids):
        # Where ids changed and nothing identifies the account, it is back under a new id and must not count twice.
        if _is_within_grace_period(account, reading) and not has_unidentified_account:
            is_partial = True
        else:
            _close_account(account, reading.trading_day)

    connection.has_sync_failed = is_partial
    if stored_accounts or not is_partial:
        connection.last_sync_at = reading.read_at
    connection.save(update_fields=["has_sync_failed", "last_sync_at"])
    return stored_accounts


def get_holding_symbol(holding: BrokerHolding) -> str:
    """A holding without a symbol is identified by its name."""
    return normalize_symbol(holding.symbol or holding.name or "unknown")[:MAX_SYMBOL_LENGTH]


def _find_account(connection: BrokerConnection, broker_account: BrokerAccount) -> Account | None:
    accounts = Account.objects.filter(user_id=connection.user_id, connection__broker_id=connection.broker_id)
    is_same_account = Q(connection=connection, provider_account_id=broker_account.id)
    if broker_account.institution_account_id:
        is_same_account |= Q(institution_account_id=broker_account.institution_account_id)
    return accounts.filter(is_same_account).select_related("connection").order_by("created_at").first()


def _filter_open_accounts(connection: BrokerConnection) -> QuerySet[Account]:
    return connection.accounts.filter(~Q(cash_balance=0) | Q(holdings__isnull=False)).distinct()


def _belongs_to_newer_connection(account: Account, connection: BrokerConnection) -> bool:
    return (
        account.connection.created_at > connection.created_at and account.connection.status == ConnectionStatus.ACTIVE
    )


def _are_holdings_missing(account: Account, account_reading: AccountReading) -> bool:
    """Selling everything would have changed the cash."""
    is_cash_unchanged = account_reading.account.cash_balance == account.cash_balance
    return not account_reading.holdings and is_cash_unchanged and account.holdings.exists()


def _is_within_grace_period(account: Account, reading: ConnectionReading) -> bool:
    first_date = reading.trading_day - ABSENCE_GRACE_PERIOD
    return AccountSyncState.objects.filter(account=account, balances_date__gte=first_date).exists()


def _link_account(account: Account, connection: BrokerConnection, provider_account_id: str) -> None:
    """Save the account under connection, and remove its previous connection if that has no account left."""
    previous_connection = account.connection
    account.connection, account.provider_account_id = connection, provider_account_id
    account.save()
    if previous_connection.id != connection.id and not previous_connection.accounts.exists():
        remove_connection(previous_connection)


def _store_account(
    account: Account | None, connection: BrokerConnection, account_reading: AccountReading, reading: ConnectionReading
) -> Account:
    broker_account = account_reading.account
    account = account or Account(user_id=connection.user_id, connection=connection)
    account.institution_account_id = broker_account.institution_account_id or account.institution_account_id
    account.name = broker_account.name
    account.type = broker_account.type
    account.is_taxable = broker_account.is_taxable
    account.currency = broker_account.currency.upper()
    account.cash_balance = broker_account.cash_balance
    _link_account(account, connection, broker_account.id)

    lots_by_symbol = defaultdict(list)
    for lot in account_reading.holdings:
        lots_by_symbol[get_holding_symbol(lot)].append(lot)
    holdings = (_merge_lots(account, symbol, lots, reading) for symbol, lots in lots_by_symbol.items())
    account.holdings.all().delete()
    Holding.objects.bulk_create(holding for holding in holdings if holding.quantity)

    AccountSyncState.objects.update_or_create(account=account, defaults={"balances_date": reading.trading_day})
    set_history_progress(account, HOLDINGS_STORED_PROGRESS)
    return account


def _merge_lots(account: Account, symbol: str, lots: Sequence[BrokerHolding], reading: ConnectionReading) -> Holding:
    first_lot = lots[0]
    known_costs = [lot.cost_basis for lot in lots if lot.cost_basis is not None]
    return Holding(
        account=account,
        symbol=symbol,
        name=first_lot.name or symbol,
        asset_type=first_lot.asset_type or AssetType.OTHER,
        quantity=sum((lot.quantity for lot in lots), Decimal(0)),
        quantity_date=first_lot.as_of_date or reading.quantity_date,
        cost_basis=sum(known_costs, Decimal(0)) if len(known_costs) == len(lots) else None,
        last_price=next((lot.last_price for lot in lots if lot.last_price and lot.last_price > 0), None),
        multiplier=first_lot.multiplier,
        is_included_in_cash=first_lot.is_included_in_cash,
        sector=first_lot.sector or "",
        as_of=reading.read_at,
    )


def _close_account(account: Account, trading_day: date) -> None:
    """Empty the account. Its history stays, and its last value becomes an outflow."""
    account.holdings.all().delete()
    account.cash_balance = Decimal(0)
    account.save(update_fields=["cash_balance"])
    record_balances(account, trading_day)
