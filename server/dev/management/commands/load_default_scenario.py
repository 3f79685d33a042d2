from typing import Any

from django.core.management.base import BaseCommand

from dev.models import LoadedScenario
from dev.scenarios.loader import load_scenario
from plainstake.market_data.models import Instrument


class Command(BaseCommand):
    help = "Loads the default scenario, unless a scenario is loaded already."

    def handle(self, *args: Any, **options: Any) -> None:
        # Instruments become tracked last, so an interrupted load starts again.
        if not (LoadedScenario.objects.exists() and Instrument.objects.filter(is_tracked=True).exists()):
            load_scenario(None)
            self.stdout.write("Loaded the default scenario. Its prices, accounts and news are samples.")
