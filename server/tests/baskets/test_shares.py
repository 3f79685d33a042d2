from dev.failures import Failure, set_failure
from plainstake.baskets.tasks import settle_baskets
from plainstake.orders.tasks import reconcile_orders
from tests.orders.trading_client import describe_trades, extend_scenario

HALVES = {"AAA": "0.5", "BBB": "0.5"}


def test_owned_shares_stay_out_unless_included(trader):
    path = trader.create_basket(include_owned_shares=False)

    proposal = trader.get_json(f"{path}/rebalance")

    assert (proposal["state"], proposal["trades"]) == ("no_holdings", [])


def test_share_belongs_to_one_basket_at_most(trader):
    trader.create_basket(HALVES)

    second_path = trader.create_basket({"AAA": "0.5", "CCC": "0.5"})

    assert trader.get_assigned_quantities(second_path) == {"AAA": "0", "CCC": "6"}


def test_concurrent_baskets_do_not_take_the_same_shares(run_in_parallel, trader):
    paths = run_in_parallel(lambda: trader.create_basket(HALVES), lambda: trader.create_basket(HALVES))

    assert sorted(trader.get_assigned_quantities(path)["AAA"] for path in paths) == ["0", "20"]


def test_rebalance_leaves_a_shared_symbol_of_another_basket_alone(trader):
    items = [
        {"symbol": "AAA", "target_weight": "0.5", "assigned_quantity": "6"},
        {"symbol": "CCC", "target_weight": "0.5"},
    ]
    balanced_path = trader.create_basket(items=items)
    drifted_path = trader.create_basket(HALVES)

    trader.execute_batch(trader.create_resource(f"{drifted_path}/rebalance"))

    assert trader.get_assigned_quantities(drifted_path) == {"AAA": "9", "BBB": "9"}
    assert trader.get_assigned_quantities(balanced_path) == {"AAA": "6", "CCC": "6"}


def test_assignable_shares_exclude_those_of_other_baskets(trader):
    trader.create_basket(HALVES)

    results = trader.get_json("/baskets/assignable-shares", account_id=trader.account.id)["results"]

    assert {shares["symbol"]: shares["assignable_quantity"] for shares in results} == {
        "AAA": "0",
        "BBB": "0",
        "CCC": "6",
    }


def test_own_fills_count_once(trader):
    path = trader.create_basket(HALVES, include_owned_shares=False)
    trader.execute_batch(trader.create_resource(f"{path}/investment", {"amount": "400"}))

    settle_baskets()
    trader.api.put(path, trader.build_basket_body(HALVES, include_owned_shares=False))
    trader.sync_account()
    settle_baskets()

    assert trader.get_assigned_quantities(path) == {"AAA": "2", "BBB": "2"}


def test_own_sell_counts_once_when_a_sync_runs_between_its_fills(trader):
    path = trader.create_basket(HALVES)
    set_failure(Failure.ORDER_PARTIAL_FILL)
    trader.execute_batch(trader.create_resource(f"{path}/rebalance"))
    settle_baskets()
    set_failure(Failure.ORDER_PARTIAL_FILL, is_enabled=False)

    reconcile_orders()
    trader.sync_account()

    assert trader.get_assigned_quantities(path) == {"AAA": "12", "BBB": "12"}


def test_manual_buy_stays_outside_the_basket_until_assigned(trader):
    path = trader.create_basket(HALVES)
    trader.execute_batch(trader.draft_order(symbol="BBB", quantity="3"))
    assert trader.get_assigned_quantities(path)["BBB"] == "4"

    trader.api.put(path, trader.build_basket_body(HALVES))

    assert trader.get_assigned_quantities(path)["BBB"] == "7"


def test_assigned_shares_are_capped_at_the_holding(trader):
    path = trader.create_basket(HALVES)

    trader.execute_batch(trader.draft_order("sell", quantity="15"))

    assert trader.get_assigned_quantities(path)["AAA"] == "5"


def test_shares_bought_after_a_cap_stay_outside_the_basket(trader):
    path = trader.create_basket(HALVES)
    trader.execute_batch(trader.draft_order("sell", quantity="15"))
    settle_baskets()

    trader.execute_batch(trader.draft_order(quantity="15"))

    assert trader.get_assigned_quantities(path)["AAA"] == "5"


def test_rebalance_does_not_sell_shares_that_a_manual_order_is_selling(trader):
    path = trader.create_basket(HALVES)
    trader.confirm_new_order("sell", quantity="18")

    assert describe_trades(trader.get_json(f"{path}/rebalance")["trades"])[0] == "sell 2 AAA"


def test_split_adjusts_assigned_shares(trader, load_scenario):
    path = trader.create_basket(HALVES)
    scenario = extend_scenario(trader.scenario, "2026-03-04")
    scenario["instruments"][0]["splits"] = {"2026-03-04": 2}
    scenario["instruments"][0]["closes"]["2026-03-04"] = 50
    scenario["accounts"][0]["holdings"][0]["quantity"] = 40
    load_scenario(scenario)

    trader.sync_account()
    settle_baskets()

    assert trader.get_assigned_quantities(path) == {"AAA": "40", "BBB": "4"}
