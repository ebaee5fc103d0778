from io import BytesIO

from openpyxl import Workbook

from registry.models import RegistryObject


def build_workbook(rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def get_counts(job):
    """Returns the counts that are not zero, by name."""
    names = ("created", "updated", "unchanged", "rejected")
    return {name: count for name in names if (count := getattr(job, f"{name}_count"))}


def list_objects(*field_names):
    objects = RegistryObject.objects.order_by("name")
    return list(objects.values_list(*field_names, flat=len(field_names) == 1))
