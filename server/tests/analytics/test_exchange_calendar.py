import sys
from concurrent.futures import ThreadPoolExecutor
from datetime import date
from itertools import islice
from threading import Barrier

import pytest

from plainstake.analytics.exchange_calendar import iterate_trading_days

THREAD_COUNT = 8


@pytest.fixture
def frequent_thread_switches():
    interval = sys.getswitchinterval()
    sys.setswitchinterval(1e-6)
    yield
    sys.setswitchinterval(interval)


@pytest.mark.parametrize("year", range(2040, 2100, 10))
def test_concurrent_callers_get_the_same_days(frequent_thread_switches, year):
    barrier = Barrier(THREAD_COUNT)

    def list_trading_days(_):
        barrier.wait()
        return tuple(islice(iterate_trading_days(date(year, 1, 1), step=-1), 2000))

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        assert len(set(executor.map(list_trading_days, range(THREAD_COUNT)))) == 1
