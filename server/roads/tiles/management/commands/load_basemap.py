from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from roads.tiles.basemap import BasemapError, load_basemap


class Command(BaseCommand):
    help = "Replaces the map's land polygons and municipality names with those in GeoJSON files."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", nargs="+", type=Path, metavar="FILE")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            feature_count = load_basemap(options["paths"])
        except BasemapError as error:
            raise CommandError(error) from error
        self.stdout.write(f"Loaded {feature_count} land areas.")
