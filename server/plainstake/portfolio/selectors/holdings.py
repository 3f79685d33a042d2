from decimal import Decimal
from uuid import UUID

from plainstake.analytics.concentration import POSITION_WEIGHT_LIMIT
from plainstake.brokers.models import Account
from plainstake.market_data.currencies import create_converter
from plainstake.market_data.selectors import get_market_status
from plainstake.market_data.symbols import normalize_symbol
from plainstake.portfolio.holdings import CurrentHolding, load_holdings
from plainstake.portfolio.positions import ValuedHolding, calculate_gain
from plainstake.portfolio.results.overview import AccountPosition, HoldingDetail
from plainstake.portfolio.snapshot import Snapshot, load_snapshot
from plainstake.users.models import User


def get_holding_detail(snapshot: Snapshot, symbol: str) -> HoldingDetail | None:
    """Return None where symbol is not held."""
    symbol = normalize_symbol(symbol)
    position = next((position for position in snapshot.portfolio.holdings if position.symbol == symbol), None)
    if position is None:
        return None

    accounts = [_describe_account_position(part) for part in snapshot.holdings_by_symbol[symbol]]
    unit_count = position.quantity * position.multiplier
    return HoldingDetail(
        currency=snapshot.currency,
        fx_rate_date=snapshot.fx_rate_date,
        trading_day=snapshot.market.current_day,
        position=position,
        average_cost=position.cost_basis / unit_count if position.cost_basis is not None and unit_count else None,
        is_above_limit=(position.weight or 0) > POSITION_WEIGHT_LIMIT,
        has_market_data=symbol in snapshot.instruments,
        can_trade=symbol in snapshot.latest_prices and any(account.can_trade for account in accounts),
        accounts=sorted(accounts, key=lambda account: -account.quantity),
    )


def get_account_values(user: User, currency: str) -> dict[UUID, Decimal | None]:
    """Return each account's holdings plus cash in currency, or None where a rate is missing."""
    snapshot = load_snapshot(user)
    converter = create_converter(currency, snapshot.market.fx_rates)
    return {
        state.account.id: converter.convert_if_known(state.today.value, state.account.currency)
        for state in snapshot.states
    }


def list_current_holdings(account: Account) -> list[CurrentHolding]:
    return load_holdings([account.id], get_market_status().trading_day)[account.id]


def _describe_account_position(part: ValuedHolding) -> AccountPosition:
    account = part.state.account
    return AccountPosition(
        account_id=account.id,
        account_name=account.name,
        account_type=account.type,
        broker_name=account.connection.broker_name,
        can_trade=account.connection.can_trade,
        quantity=part.holding.quantity,
        value=part.value,
        cost_basis=part.cost_basis,
        gain=calculate_gain(part.value, part.cost_basis),
    )
