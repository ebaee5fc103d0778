from pathlib import Path
from typing import Any

from django.core.management.base import CommandError, CommandParser

from registry.management.import_command import ImportCommand
from registry.models import KIND_MAX_LENGTH


class Command(ImportCommand):
    help = "Imports objects from a CSV or XLSX file. The last line of output is JSON."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)
        parser.add_argument("--kind", default="", help="The kind of the rows that name none.")
        super().add_arguments(parser)

    def handle(self, *args: Any, **options: Any) -> None:
        if len(options["kind"]) > KIND_MAX_LENGTH:
            raise CommandError(f"--kind can have at most {KIND_MAX_LENGTH} characters.")
        path = options["file"]
        try:
            file = path.open("rb")
        except OSError as error:
            raise CommandError(f"Cannot open {path}: {error.strerror}.") from error
        self.run_job(options, file, file_name=path.name, default_kind=options["kind"])
