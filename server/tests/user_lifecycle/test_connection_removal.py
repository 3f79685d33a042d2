from plainstake.brokers.models import BrokerConnection, PendingRevocation
from plainstake.user_lifecycle.services import unlink_connection
from tests.goals.factories import GoalFactory


def test_dependents_name_only_goals_that_use_the_connection(api_client, user, linked_account):
    GoalFactory(user=user, name="Linked").accounts.add(linked_account)
    GoalFactory(user=user, name="Unlinked")

    dependents = api_client.get(f"/connections/{linked_account.connection_id}/dependents").json()

    assert dependents == {"goal_names": ["Linked"], "basket_names": [], "plan_basket_names": [], "open_order_count": 0}


def test_removal_empties_the_portfolio(api_client, linked_account):
    api_client.delete(f"/connections/{linked_account.connection_id}")

    assert api_client.get("/portfolio").json()["holdings"] == []


def test_removal_queues_revocation_of_broker_token(api_client, linked_account):
    api_client.delete(f"/connections/{linked_account.connection_id}")

    assert PendingRevocation.objects.count() == 1


def test_removal_that_waited_for_another_queues_no_second_revocation(api_client, linked_account):
    outdated_connection = BrokerConnection.objects.get()
    api_client.delete(f"/connections/{linked_account.connection_id}")

    unlink_connection(outdated_connection)

    assert PendingRevocation.objects.count() == 1
