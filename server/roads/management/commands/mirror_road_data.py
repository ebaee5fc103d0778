from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from roads.mirror.errors import MirrorError
from roads.mirror.services import mirror_county
from roads.nvdb.client import NvdbClient, NvdbError


class Command(BaseCommand):
    help = "Mirror the road network of counties from NVDB."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("codes", nargs="*", type=int, metavar="CODE", help="county number")
        parser.add_argument("--all", action="store_true", help="mirror every county in NVDB")
        parser.add_argument(
            "--allow-shrink",
            action="store_true",
            help="publish a county even if it has over 10%% fewer segments than before",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        if bool(options["codes"]) == options["all"]:
            raise CommandError("Pass either county codes or --all")
        failed_codes = []
        for county_code in options["codes"] or self._fetch_county_codes():
            try:
                self._mirror_county(county_code, allow_shrink=options["allow_shrink"])
            except (MirrorError, NvdbError) as error:
                self.stderr.write(f"County {county_code}: {error}")
                failed_codes.append(county_code)
        if failed_codes:
            raise CommandError(f"Counties not mirrored: {failed_codes}")

    def _fetch_county_codes(self) -> list[int]:
        try:
            return sorted(NvdbClient().fetch_county_names())
        except NvdbError as error:
            raise CommandError(error) from error

    def _mirror_county(self, county_code: int, *, allow_shrink: bool) -> None:
        def print_progress(record_count: int) -> None:
            self.stdout.write(f"County {county_code}: {record_count:,} records read")

        version = mirror_county(county_code, allow_shrink=allow_shrink, on_progress=print_progress)
        self.stdout.write(
            f"County {county_code} ({version.area.name}): version {version.content_hash} is "
            f"active, with {version.segment_count:,} segments in {version.size_bytes:,} bytes",
            self.style.SUCCESS,
        )
