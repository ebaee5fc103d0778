import json
from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Role
from projects.tests.factories import ProjectFactory
from registry.tests.factories import RegistryObjectFactory
from workorders.tests.factories import WorkOrderFactory

URL = "/portal/work-orders"


@pytest.fixture
def orders(user, organisation):
    today = timezone.localdate()
    yesterday = today - timedelta(days=1)
    for fields in (
        {
            "title": "Done",
            "status": "completed",
            "completed_at": timezone.now(),
            "due_date": yesterday,
        },
        {"title": "Undated", "description": "Salt 100% of it"},
        {"title": "Today", "due_date": today, "status": "in_progress"},
        {"title": "Late", "due_date": yesterday},
        {"title": "Deleted", "deleted": True},
    ):
        WorkOrderFactory(assignee=user, **fields)


def list_titles(client, **parameters):
    return [order.title for order in client.get(URL, parameters).context["page"].rows]


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({}, ["Late", "Today", "Undated", "Done"]),
        ({"status": "open"}, ["Late", "Today", "Undated"]),
        ({"status": "overdue"}, ["Late"]),
        ({"status": "in_progress"}, ["Today"]),
        ({"search": "SALT undated"}, ["Undated"]),
        ({"search": "%"}, ["Undated"]),
        ({"project": "malformed"}, []),
    ],
)
def test_orders_are_filtered_and_sorted_by_urgency(client, orders, parameters, expected):
    assert list_titles(client, **parameters) == expected


@pytest.mark.parametrize("name", ["project", "assignee"])
def test_orders_are_filtered_by_relation(client, orders, organisation, name):
    project = ProjectFactory(organisation=organisation)
    order = WorkOrderFactory(organisation=organisation, project=project)

    assert list_titles(client, **{name: getattr(order, name).pk}) == [order.title]


def test_counts_ignore_the_status_filter(client, orders):
    counts = client.get(URL, {"status": "overdue"}).context["counts"]

    assert counts == {"assigned": 2, "in_progress": 1, "completed": 1, "open": 3, "overdue": 1}


def test_geojson_export_has_the_filtered_orders_with_their_objects(client, orders, order):
    order.registry_objects.add(
        RegistryObjectFactory(organisation=order.organisation, lat=67, lon=15)
    )

    response = client.get(f"{URL}/export.geojson", {"search": order.title})

    (feature,) = json.loads(response.getvalue())["features"]
    assert feature["geometry"] == {"type": "MultiPoint", "coordinates": [[15, 67]]}
    assert feature["properties"]["Objects"] == 1


def test_client_is_not_offered_a_new_order(client, sign_in):
    sign_in(Role.CLIENT)

    assert f"{URL}/new" not in client.get(URL).text
