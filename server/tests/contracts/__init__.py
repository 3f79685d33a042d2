import pytest

pytest.register_assert_rewrite("tests.contracts.broker_gateway", "tests.contracts.market_data")
