from io import BytesIO

import openpyxl
import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import translation

from portal.tests.pages import MARKUP, assert_markup_is_text
from registry.causes import RejectionCause
from registry.models import ImportJob, RegistryObject
from roads.models import Municipality

URL = "/portal/objects/imports"
CONTENT = "Type;Navn;Lat;Lon\nKum;Valid;67;15\nKum;B;15;67\nKum;C;15;68\n;D;67;15"


@pytest.fixture
def post_form(client, organisation, django_capture_on_commit_callbacks):
    """Also runs the job that the request queues."""

    def post_and_commit(url, **data):
        with django_capture_on_commit_callbacks(execute=True):
            return client.post(url, {"csrfmiddlewaretoken": "unchecked", **data})

    return post_and_commit


@pytest.fixture
def upload_file(post_form):
    def post_content(content=CONTENT):
        return post_form(f"{URL}/file", file=SimpleUploadedFile("objects.csv", content.encode()))

    return post_content


def test_upload_gives_a_preview_and_changes_nothing(client, upload_file):
    response = client.get(upload_file().url)

    assert [row.name for row in response.context["preview_rows"]] == ["Valid"]
    assert not RegistryObject.objects.exists()


def test_confirmation_imports_the_valid_rows(upload_file, post_form):
    post_form(f"{upload_file().url}/confirm")

    assert RegistryObject.objects.get().name == "Valid"


def test_preview_without_changes_offers_no_confirmation(client, upload_file, post_form):
    post_form(f"{upload_file().url}/confirm")

    assert "/confirm" not in client.get(upload_file().url).text


@pytest.mark.parametrize(
    ("cause", "expected"), [("", [3, 4]), ("unknown", [3, 4]), ("missing_kind", [5])]
)
def test_rejected_rows_are_listed_by_cause(client, upload_file, cause, expected):
    page = client.get(upload_file().url, {"cause": cause}).context["page"]

    assert [row.row_number for row in page.rows] == expected


def test_causes_are_shown_in_the_readers_language(client, upload_file, settings):
    url = upload_file().url
    client.cookies[settings.LANGUAGE_COOKIE_NAME] = "nb"

    with translation.override("nb"):
        text = client.get(url).text

        assert str(RejectionCause.OUTSIDE_NORWAY.label) in text
        assert "outside Norway" not in text


def test_rejected_rows_are_exported(client, upload_file):
    response = client.get(f"{upload_file().url}/rejected.xlsx")

    _, *rows = openpyxl.load_workbook(BytesIO(response.getvalue())).worksheets[0].values
    assert [row[1] for row in rows] == [3, 4, 5]
    assert rows[2][2] == "The object kind is missing."


def test_failed_import_names_the_cause_and_row(client, upload_file):
    text = client.get(upload_file('Type;Lat;Lon\n"Kum"x;67;15').url).text

    assert "check row 2" in text
    assert "A quotation mark" in text


def test_oversized_file_is_refused_at_its_field(upload_file, monkeypatch):
    monkeypatch.setattr("registry.imports.limits.MAX_FILE_BYTES", 10)

    assert upload_file().context["form"].errors == {"file": ["The file can be at most 50 MB."]}


def test_markup_stays_text(client, upload_file):
    content = f"Type;Navn;Lat;Lon\n{MARKUP};{MARKUP};67;15\nKum;B;{MARKUP};15"

    assert_markup_is_text(client.get(upload_file(content).url))


def test_progress_shows_the_percentage_of_a_running_job(client, organisation):
    job = ImportJob.objects.create(organisation=organisation, status="running", progress_percent=40)

    assert 'value="40"' in client.get(f"{URL}/{job.pk}/progress").text


def test_progress_reloads_the_page_when_the_job_has_ended(client, upload_file):
    assert client.get(f"{upload_file().url}/progress")["HX-Refresh"] == "true"


def test_nvdb_form_queues_a_preview_of_the_area(client, organisation):
    Municipality.objects.create(number=1841, name="Fauske")

    response = client.post(f"{URL}/nvdb", {"type_ids": 79, "municipality": 1841}, follow=True)

    assert response.context["job"].is_dry_run
    assert response.context["source"] == "NVDB · Fauske · Culvert"


def test_nvdb_form_requires_an_area(post_form):
    assert "Choose a county" in post_form(f"{URL}/nvdb", type_ids=79).text
