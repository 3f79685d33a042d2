import sys
from concurrent.futures import ThreadPoolExecutor
from datetime import date
from itertools import islice

import pytest

from plainstake.analytics.exchange_calendar import iterate_trading_days

THREAD_COUNT = 8


@pytest.fixture
def frequent_thread_switches():
    interval = sys.getswitchinterval()
    sys.setswitchinterval(1e-6)
    yield
    sys.setswitchinterval(interval)


def list_trading_days(_=None):
    return list(islice(iterate_trading_days(date(2060, 1, 1), step=1), 2000))


def test_concurrent_callers_get_the_same_days(frequent_thread_switches):
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        results = list(executor.map(list_trading_days, range(THREAD_COUNT)))

    assert results == [list_trading_days()] * THREAD_COUNT
