from dataclasses import asdict
from typing import Any

from django.core.management.base import CommandError, CommandParser

from registry.imports.nvdb import NvdbQuery
from registry.kinds import KINDS_BY_NVDB_TYPE_ID
from registry.management.import_command import ImportCommand


class Command(ImportCommand):
    help = "Imports road objects from NVDB. The last line of output is JSON."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--types",
            nargs="+",
            type=int,
            default=list(KINDS_BY_NVDB_TYPE_ID),
            metavar="ID",
            help="NVDB object type ids (default: %(default)s).",
        )
        parser.add_argument("--county", type=int, metavar="NUMBER")
        parser.add_argument("--municipality", type=int, metavar="NUMBER")
        parser.add_argument("--contract-area", default="", metavar="NAME")
        super().add_arguments(parser)

    def handle(self, *args: Any, **options: Any) -> None:
        query = NvdbQuery(
            options["types"], options["county"], options["municipality"], options["contract_area"]
        )
        if not query.get_area_parameters():
            raise CommandError("Pass --county, --municipality or --contract-area.")
        self.run_job(options, nvdb_query=asdict(query))
