from io import BytesIO

from django.urls import reverse
from django.utils.html import strip_tags
from openpyxl import load_workbook
from pypdf import PdfReader

from route_coverage.tests.factories import DAY


def get_url(name, *args):
    return reverse(f"portal:coverage:{name}", args=args)


def open_page(client, name, *args, **query):
    """The period is the factories' day, unless `query` says otherwise."""
    return client.get(get_url(name, *args), {"start": DAY, "end": DAY} | query)


def read_text(response):
    return " ".join(strip_tags(response.text).split())


def read_pdf(response):
    return PdfReader(BytesIO(response.getvalue()))


def read_pdf_text(response):
    return " ".join(" ".join(page.extract_text() for page in read_pdf(response).pages).split())


def read_sheets(response):
    workbook = load_workbook(BytesIO(response.getvalue()))
    return {sheet.title: list(sheet.values)[1:] for sheet in workbook}
