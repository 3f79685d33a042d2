"""The time-weighted return, for the events that most often make it wrong."""

from tests.portfolio.scenarios import DAYS, build_account, build_activity


def test_deposit_is_not_a_return(link_portfolio, get_return):
    link_portfolio({"AAA": [100, 110, 110]}, build_account({"AAA": 10}, [build_activity(2, "deposit", 500)], cash=500))

    assert get_return() == 0.1


def test_buying_at_the_peak_does_not_weight_the_return(link_portfolio, get_return):
    activities = [build_activity(2, "deposit", 2000), build_activity(2, "buy", -2000, "AAA", 10)]
    link_portfolio({"AAA": [100, 200, 200, 150]}, build_account({"AAA": 20}, activities))

    assert get_return() == 0.5


def test_large_deposit_invested_on_the_same_day_counts_from_the_start_of_the_day(link_portfolio, get_return):
    activities = [build_activity(1, "deposit", 10_000), build_activity(1, "buy", -10_000, "AAA", 100)]
    link_portfolio({"AAA": [100, 101]}, build_account({"AAA": 101}, activities))

    assert get_return() == 0.01


def test_account_emptied_and_funded_again_compounds_both_periods(link_portfolio, get_return):
    activities = [
        build_activity(1, "sell", 1100, "AAA", -10),
        build_activity(1, "withdrawal", -1100),
        build_activity(3, "deposit", 500),
        build_activity(3, "buy", -500, "AAA", 5),
    ]
    link_portfolio({"AAA": [100, 110, 90, 105]}, build_account({"AAA": 5}, activities))

    assert get_return() == 0.155


def test_split_is_not_a_loss(link_portfolio, get_return):
    link_portfolio({"AAA": [400, 400, 101]}, build_account({"AAA": 40}), instruments={"AAA": {"splits": {DAYS[2]: 4}}})

    assert get_return() == 0.01


def test_reverse_split_is_not_a_gain(link_portfolio, get_return):
    link_portfolio({"AAA": [50, 100, 100]}, build_account({"AAA": 5}), instruments={"AAA": {"splits": {DAYS[1]: 0.5}}})

    assert get_return() == 0


def test_split_that_the_broker_also_reports_counts_once(link_portfolio, get_return):
    account = build_account({"AAA": 40}, [build_activity(1, "corporate_action", 0, "AAA", 30)])
    link_portfolio({"AAA": [400, 100, 110]}, account, instruments={"AAA": {"splits": {DAYS[1]: 4}}})

    assert get_return() == 0.1


def test_dividend_and_withholding_tax_are_returns(link_portfolio, get_return):
    activities = [build_activity(1, "dividend", 20, "AAA"), build_activity(1, "tax", -3)]
    link_portfolio({"AAA": [100, 98]}, build_account({"AAA": 10}, activities, cash=17))

    assert get_return() == -0.003


def test_shares_transferred_in_are_not_a_return(link_portfolio, get_return):
    holdings = {"AAA": 10, "BBB": {"quantity": 10, "cost_basis": 200}}
    account = build_account(holdings, [build_activity(1, "transfer_in", 0, "BBB", 10)])
    link_portfolio({"AAA": [100, 100], "BBB": [50, 50]}, account)

    assert get_return() == 0


def test_second_account_with_a_shorter_history_is_not_a_return(link_portfolio, get_return):
    second_account = build_account({"AAA": 50}, name="IRA", activity_start_date=DAYS[1])
    link_portfolio({"AAA": [100, 110, 112.2]}, build_account({"AAA": 10}), second_account)

    assert get_return() == 0.122


def test_cash_moved_between_linked_accounts_is_not_a_flow(link_portfolio, get_return):
    link_portfolio(
        {"AAA": [100, 110]},
        build_account({"AAA": 10}, [build_activity(1, "withdrawal", -1000)]),
        build_account({}, [build_activity(1, "deposit", 1000)], cash=1000, name="IRA"),
    )

    assert get_return() == 0.05


def test_day_without_a_close_keeps_the_previous_close(link_portfolio, get_portfolio):
    link_portfolio({"AAA": [50, None, 55]}, build_account({"AAA": 10}))

    points = get_portfolio("/performance", period="ALL")["points"]

    assert [round(point["portfolio_return"], 9) for point in points] == [0, 0, 0.1]


def test_foreign_account_is_measured_in_usd(link_portfolio, get_return):
    link_portfolio(
        {"AAA": [100, 100]},
        build_account({"AAA": 10}, currency="EUR"),
        instruments={"AAA": {"currency": "EUR"}},
        fx_rates={"EUR": [1, 0.8]},
    )

    assert get_return() == 0.25


def test_late_dividend_into_an_emptied_account_is_not_a_return(link_portfolio, get_return):
    activities = [
        build_activity(1, "sell", 1100, "AAA", -10),
        build_activity(1, "withdrawal", -1099.5),
        build_activity(2, "dividend", 40, "AAA"),
    ]
    link_portfolio({"AAA": [100, 110, 110]}, build_account({}, activities, cash=40.5))

    assert get_return() == 0.1


def test_spin_off_is_not_a_loss(link_portfolio, get_return):
    account = build_account({"AAA": 10, "BBB": 10}, [build_activity(1, "corporate_action", 0, "BBB", 10)])
    link_portfolio({"AAA": [100, 80], "BBB": [None, 20]}, account)

    assert get_return() == 0


def test_symbol_change_continues_the_position(link_portfolio, get_return):
    activities = [
        build_activity(1, "corporate_action", 0, "OLD", -10),
        build_activity(1, "corporate_action", 0, "NEW", 10),
    ]
    link_portfolio({"OLD": [20], "NEW": [None, 21]}, build_account({"NEW": 10}, activities))

    assert get_return() == 0.05


def test_sweep_into_a_money_market_fund_is_not_a_loss(link_portfolio, get_return):
    holdings = {"AAA": 10, "SWEEP": {"quantity": 1000, "last_price": 1, "is_included_in_cash": True}}
    link_portfolio(
        {"AAA": [100, 100, 120]}, build_account(holdings, [build_activity(1, "buy", -1000, "SWEEP", 1000)], cash=1000)
    )

    assert get_return() == 0.1


def test_buy_without_a_quantity_is_not_a_loss(link_portfolio, get_return):
    link_portfolio({"AAA": [100, 100]}, build_account({"AAA": 10}, [build_activity(1, "buy", -500, "AAA")]))

    assert get_return() == 0


def test_weekend_activity_belongs_to_the_next_trading_day(link_portfolio, get_portfolio):
    account = build_account({"AAA": 10}, [build_activity("2026-03-07", "interest", 10)], cash=10)
    link_portfolio({"AAA": [100] * 6}, account)

    assert get_portfolio()["day_change"] == "10"


def test_weekend_deposit_before_the_first_sync_does_not_dilute_earlier_returns(link_portfolio, get_return):
    account = build_account({"AAA": 10}, [build_activity("2026-03-07", "deposit", 9000)], cash=9000)
    link_portfolio({"AAA": [100, 110, 110, 110, 110]}, account)

    assert get_return() == 0.1


def test_split_on_a_day_when_only_a_foreign_exchange_trades_is_not_a_loss(link_portfolio, get_return):
    link_portfolio(
        {"AAA": [400, 100, 110, 110]},
        build_account({"AAA": 40}),
        benchmark=[1000, None, 1000, 1000],
        instruments={"AAA": {"splits": {DAYS[1]: 4}}},
    )

    assert get_return() == 0.1
