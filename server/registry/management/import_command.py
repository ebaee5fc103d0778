import json
from typing import IO, Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import Organisation
from common.camel_case import to_camel_case
from registry.imports.runner import run_new_job
from registry.models import ImportJob, RejectedRow

EXAMPLE_ROW_COUNT = 10
COUNT_FIELDS = ("created_count", "updated_count", "unchanged_count", "rejected_count")


class ImportCommand(BaseCommand):
    """The options and the report that both import commands share."""

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--organisation", required=True, metavar="NAME")
        parser.add_argument("--dry-run", action="store_true", help="Report, but change no object.")

    def run_job(
        self, options: dict[str, Any], file: IO[bytes] | None = None, **fields: Any
    ) -> None:
        organisation = Organisation.objects.filter(name=options["organisation"]).first()
        if organisation is None:
            raise CommandError(f"No organisation is named {options['organisation']!r}.")
        job = ImportJob(organisation=organisation, is_dry_run=options["dry_run"], **fields)
        run_new_job(job, file)
        try:
            self.write_report(job, lists_all_rows=options["verbosity"] > 1)
        finally:
            if job.is_dry_run:
                job.delete()

    def write_report(self, job: ImportJob, *, lists_all_rows: bool) -> None:
        if job.failure:
            location = f"Row {job.failure_row_number}: " if job.failure_row_number else ""
            raise CommandError(f"{location}{job.get_failure_display()} ({job.failure})")
        for sheet in job.skipped_sheets:
            self.stdout.write(f"Skipped sheet {sheet!r}: no header row has a position.")
        for cause, row_count in job.count_rejections().items():
            self.stdout.write(f"{cause.label} ({cause.value}: {row_count})")
            listed_count = row_count if lists_all_rows else EXAMPLE_ROW_COUNT
            for row in job.rejected_rows.filter(cause=cause)[:listed_count].iterator():
                self.stdout.write(f"  {_format_row(row)}")
            if row_count > listed_count:
                self.stdout.write(f"  and {row_count - listed_count} more (list them with -v 2)")
        counts = {to_camel_case(name): getattr(job, name) for name in COUNT_FIELDS}
        self.stdout.write(json.dumps(counts))


def _format_row(row: RejectedRow) -> str:
    sheet = f"sheet {row.sheet!r}, " if row.sheet else ""
    value = f": {row.value!r}" if row.value else ""
    return f"{sheet}row {row.row_number}{value}"
