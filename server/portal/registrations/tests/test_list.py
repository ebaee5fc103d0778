from io import BytesIO

import pytest
from django.utils import timezone
from openpyxl import load_workbook

from registrations.tests.factories import PhotoFactory, RegistrationFactory
from workorders.tests.factories import WorkOrderFactory


def list_rows(client, **parameters):
    return client.get("/portal/registrations", parameters).context["page"].rows


@pytest.mark.parametrize(
    "text",
    [
        "pos",
        "ØDELAGT",
        "1.5",
        "guardrail bent",
        "e6",
        "ev6 s141",
        "E6 S141D1 m4200",
        "e6 s141 m5000-4000",
    ],
)
def test_search_finds_comment_category_and_reference(client, worker, text):
    registration = RegistrationFactory(created_by=worker, comment="Posts bent 1.5 m, ødelagt")

    assert list_rows(client, search=text) == [registration]


@pytest.mark.parametrize(
    "text", ["%", "'", "\\", "x & !y", "bent pothole", "e69", "e6 s14", "e6 s141 m4100"]
)
def test_search_excludes_other_text(client, worker, text):
    RegistrationFactory(created_by=worker)

    assert list_rows(client, search=text) == []


def test_search_finds_a_junction_at_its_anchor(client, worker):
    registration = RegistrationFactory(
        created_by=worker,
        road_ref__label="EV6 S141D1 m800 KD1 m7",
        road_ref__metre=7,
        road_ref__part={"type": "KD", "number": 1, "anchor_metre": 800},
    )

    assert list_rows(client, search="e6 s141 m790") == [registration]
    assert list_rows(client, search="e6 s141 m7") == []


@pytest.mark.parametrize("status", ["open", "ordered", "resolved", "edited", "deleted"])
def test_status_selects_its_registration(client, worker, status):
    order = WorkOrderFactory(assignee=worker)
    RegistrationFactory(created_by=worker, comment="open")
    RegistrationFactory(created_by=worker, comment="ordered", follow_up_order=order)
    RegistrationFactory(
        created_by=worker, comment="resolved", follow_up_order=order, resolved_at=timezone.now()
    )
    RegistrationFactory(created_by=worker, comment="deleted", deleted=True)
    edited = RegistrationFactory(created_by=worker, comment="edited", type="work_performed")
    edited.events.create(actor=worker, action="photo_removed")

    assert [row.comment for row in list_rows(client, status=status)] == [status]


def test_deleted_registration_is_absent_by_default(client, worker):
    RegistrationFactory(created_by=worker, deleted=True)

    assert list_rows(client) == []


def test_only_findings_can_be_selected_for_an_order(client, worker):
    finding = RegistrationFactory(created_by=worker)
    RegistrationFactory(created_by=worker, type="work_performed")

    text = client.get("/portal/registrations").text

    assert text.count('name="finding"') == 1
    assert f'name="finding" value="{finding.pk}"' in text


def test_export_holds_the_filtered_rows(client, worker):
    registration = RegistrationFactory(created_by=worker, comment="=1+1")
    PhotoFactory(created_by=worker, registration=registration)
    RegistrationFactory(created_by=worker, type="condition")

    response = client.get("/portal/registrations/export.xlsx?type=damage")

    headings, row = load_workbook(BytesIO(response.getvalue())).active.values
    values = dict(zip(headings, row, strict=True))
    expected = {
        "Type": "Damage",
        "Road reference": "EV6 S141D1 m4219",
        "Comment": "=1+1",
        "Photos": 1,
    }
    assert values.items() >= expected.items()


@pytest.mark.parametrize(("path", "expected_status"), [("gpx", 404), ("csv?type=x", 400)])
def test_export_refuses_an_unknown_format_or_filter(client, worker, path, expected_status):
    assert client.get(f"/portal/registrations/export.{path}").status_code == expected_status
