import pytest

from plainstake.assistant.analyses.requests import RequestedPeriod


@pytest.fixture
def create_basket(portfolio, user, api_client):
    def _create_basket(name, symbols, include_owned_shares=True):
        body = {
            "name": name,
            "account_id": user.accounts.get().id,
            "include_owned_shares": include_owned_shares,
            "items": [{"symbol": symbol, "target_weight": "0.5"} for symbol in symbols],
        }
        assert api_client.post("/baskets", body, format="json").status_code == 201

    return _create_basket


def test_basket_return_is_labelled_as_that_of_the_target_weights(create_basket, analyze):
    create_basket("Growth", ["AAA", "BBB"])

    assert analyze("basket_status", period=RequestedPeriod("1M")).sentences[0] == (
        "At its target weights, “Growth” gained 1.1% over the past month, while the S&P 500 gained 1%."
    )


def test_rebalancing_question_starts_with_the_drift(create_basket, analyze):
    create_basket("Growth", ["AAA", "BBB"])

    assert analyze("basket_status", "do I need to rebalance").sentences[0].startswith("“Growth” has drifted off target")


def test_several_baskets_are_each_described(create_basket, analyze):
    create_basket("Growth", ["AAA", "BBB"])
    create_basket("Income", ["CCC", "DDD"], include_owned_shares=False)

    assert set(analyze("basket_status", "what are they worth").sentences[:2]) == {
        "Your shares in “Growth” are worth $4,500.",
        "You haven’t invested in “Income” yet.",
    }


def test_user_without_baskets_is_offered_ideas(portfolio, analyze):
    assert [action.kind for action in analyze("basket_status").actions] == ["open_ideas"]


def test_rebalancing_question_without_baskets_is_about_the_portfolio(portfolio, analyze):
    assert analyze("basket_status", "should I rebalance").sentences[0].startswith("Your portfolio is concentrated")
