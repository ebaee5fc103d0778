import re

import pytest
from pytest_django.asserts import assertContains

from portal.tests.access.records import create_base_records
from route_coverage.tests.factories import create_event, create_route
from route_coverage.tests.fixtures import network

__all__ = ["network"]

# The record's name in `records`, the path of its form, and one of its text fields.
pytestmark = pytest.mark.parametrize(
    ("record", "path", "field_name"),
    [
        ("work_order", "/portal/work-orders/{}/edit", "title"),
        ("registry_object", "/portal/objects/{}/edit", "name"),
        ("project", "/portal/projects/{}/edit", "name"),
        ("client", "/portal/people/{}", "display_name"),
        ("route", "/portal/coverage/routes/{}/edit", "name"),
        ("event", "/portal/coverage/events/{}", "name"),
    ],
    indirect=["record"],
)


@pytest.fixture
def record(request, client, network):
    records = create_base_records()
    records.route = create_route(project=records.project)
    records.event = create_event(records.project, "01:00", "02:00")
    client.force_login(records.supervisor)
    return getattr(records, request.param)


def read_form_data(response):
    values = {field.name: field.value() for field in response.context["form"]}
    values["initial_hash"] = re.search(r'name="initial_hash" value="(\w+)"', response.text)[1]
    return {name: value for name, value in values.items() if value}


def save_other_change(record, field_name):
    type(record).objects.filter(pk=record.pk).update(**{field_name: "Other change"})


def test_form_of_an_unchanged_record_is_saved(client, record, path, field_name):
    url = path.format(record.pk)
    data = read_form_data(client.get(url))

    assert client.post(url, data | {field_name: "Own change"}).status_code == 302


def test_form_that_predates_another_change_is_refused(client, record, path, field_name):
    url = path.format(record.pk)
    data = read_form_data(client.get(url))
    save_other_change(record, field_name)

    assertContains(client.post(url, data), "Someone else changed this")


def test_second_save_replaces_the_other_change(client, record, path, field_name):
    url = path.format(record.pk)
    data = read_form_data(client.get(url)) | {field_name: "Own change"}
    save_other_change(record, field_name)

    client.post(url, read_form_data(client.post(url, data)))

    record.refresh_from_db()
    assert getattr(record, field_name) == "Own change"
