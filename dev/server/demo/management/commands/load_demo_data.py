from importlib import import_module
from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.db import transaction

from demo.models import LoadedSeed

# Modules of demo.seeds, in dependency order. Each defines create_demo_data().
SEED_NAMES = [
    "accounts",
    "projects",
    "registry",
    "registrations",
    "workorders",
    "tracks",
    "route_coverage",
]


class Command(BaseCommand):
    help = "Loads the demo data onto the mirrored road network, skipping seeds that have run."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--only", nargs="+", choices=SEED_NAMES, default=SEED_NAMES)

    def handle(self, *args: Any, **options: Any) -> None:
        for name in SEED_NAMES:
            if name in options["only"]:
                self.load_seed(name)

    @transaction.atomic
    def load_seed(self, name: str) -> None:
        _, is_new = LoadedSeed.objects.get_or_create(name=name)
        if is_new:
            import_module(f"demo.seeds.{name}").create_demo_data()
            self.stdout.write(f"Loaded demo data: {name}")
