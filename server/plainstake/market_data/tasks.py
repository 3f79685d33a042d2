from celery import shared_task

from plainstake.market_data import services
from plainstake.market_data.selectors import get_market_status


@shared_task
def refresh_quotes() -> None:
    """Refresh the tracked symbols' quotes while the market is open, and once more after it closes."""
    previous_status = get_market_status()
    services.refresh_market_status()
    status = get_market_status()
    if status.is_open or status != previous_status:
        services.refresh_quotes(services.list_tracked_symbols())


@shared_task
def refresh_market_data() -> None:
    services.refresh_shared_data()
    symbols = services.list_tracked_symbols()
    services.refresh_instruments(symbols)
    services.refresh_quotes(symbols)
