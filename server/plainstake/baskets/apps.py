from django.apps import AppConfig

from plainstake.orders.signals import pre_confirm


class BasketsConfig(AppConfig):
    name = "plainstake.baskets"

    def ready(self) -> None:
        from plainstake.baskets.outdated_drafts import cancel_outdated_rebalance

        pre_confirm.connect(cancel_outdated_rebalance)
