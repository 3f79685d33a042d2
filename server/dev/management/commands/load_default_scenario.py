from typing import Any

from django.core.management.base import BaseCommand

from dev.models import LoadedScenario
from dev.scenarios.loader import load_scenario
from plainstake.market_data.models import LatestQuote


class Command(BaseCommand):
    help = "Loads the default scenario, unless a scenario is loaded already."

    def handle(self, *args: Any, **options: Any) -> None:
        # Quotes are stored last, so an interrupted load starts again.
        if not (LoadedScenario.objects.exists() and LatestQuote.objects.exists()):
            load_scenario(None)
            self.stdout.write("Loaded the default scenario. Its prices, accounts and news are samples.")
