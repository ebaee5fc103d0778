from uuid import uuid4

import pytest

from accounts.tests.factories import UserFactory
from registry.tests.factories import RegistryObjectFactory
from sync.tests.factories import send_deletion, send_item
from workorders.services import delete_order
from workorders.tests.actions import (
    build_completion,
    build_done_entry,
    build_time,
    build_transition,
    collect_outcomes,
    edit_order,
    run_steps,
)
from workorders.tests.factories import WorkOrderFactory


@pytest.fixture
def add_object(order, culverts):
    added = RegistryObjectFactory(organisation=order.organisation)
    return lambda: edit_order(order, object_ids=[row.pk for row in (*culverts, added)])


def test_start_survives_an_unrelated_edit(api_client, order):
    steps = [build_transition(order, "start", hour=8), lambda: edit_order(order, title="Edited")]

    outcomes = collect_outcomes(api_client, steps, order, "status", "started_at", "title")

    assert outcomes == {("in_progress", build_time(8), "Edited")}


def test_partial_completion_survives_an_unrelated_edit_and_a_late_start(api_client, order):
    steps = [
        build_transition(order, "start", hour=8),
        build_completion(order, comment="Frozen"),
        lambda: edit_order(order, title="Edited"),
    ]

    outcomes = collect_outcomes(
        api_client, steps, order, "status", "is_partial", "completion_comment", "title"
    )

    assert outcomes == {("completed", True, "Frozen", "Edited")}


@pytest.mark.parametrize("comment", ["", " \n"])
def test_open_objects_need_a_comment_to_complete(api_client, order, comment):
    run_steps(api_client, build_completion(order, comment=comment))

    order.refresh_from_db()
    assert order.status == "in_progress"


def test_order_without_objects_completes_without_a_comment(api_client, user):
    order = WorkOrderFactory(assignee=user)

    run_steps(api_client, build_completion(order))

    order.refresh_from_db()
    assert (order.status, order.is_partial) == ("completed", False)


def test_reopen_undoes_a_partial_completion(api_client, order):
    run_steps(
        api_client, build_completion(order, comment="Frozen"), build_transition(order, "reopen")
    )

    order.refresh_from_db()
    assert (order.status, order.completed_at, order.completion_comment) == ("in_progress", None, "")


def test_repeated_completion_does_not_undo_a_later_reopen(api_client, order):
    completion = build_completion(order, comment="Frozen")

    run_steps(api_client, completion, build_transition(order, "reopen"), completion)

    order.refresh_from_db()
    assert order.status == "in_progress"


def test_added_object_keeps_the_order_in_progress(api_client, order, culverts, add_object):
    steps = [
        build_done_entry(order, culverts[0]),
        build_completion(order, comment="Frozen"),
        add_object,
    ]

    assert collect_outcomes(api_client, steps, order, "status") == {"in_progress"}


@pytest.mark.parametrize("direction", [1, -1], ids=["completion_first", "addition_first"])
def test_worker_is_told_that_objects_were_added(api_client, order, add_object, direction):
    run_steps(api_client, *[build_completion(order, comment="Frozen"), add_object][::direction])

    (item,) = api_client.get("/workorders").json()["items"]

    assert item["completionConflictAt"] is not None


def test_overruled_comment_stays_in_the_history(api_client, order, add_object):
    run_steps(api_client, add_object, build_completion(order, comment="Frozen"))

    assert order.events.get(action="completion_reported").comment == "Frozen"


def test_completion_that_knows_the_added_object_clears_the_conflict(api_client, order, add_object):
    run_steps(api_client, build_completion(order, comment="Frozen"), add_object)

    run_steps(api_client, build_completion(order, comment="All frozen"))

    order.refresh_from_db()
    assert (order.status, order.completion_conflict_at) == ("completed", None)


def test_completion_survives_a_removed_object(api_client, order, culverts):
    steps = [
        build_done_entry(order, culverts[0]),
        build_completion(order, comment="Frozen"),
        lambda: edit_order(order, object_ids=[culverts[0].pk]),
    ]

    outcomes = collect_outcomes(api_client, steps, order, "status", "is_partial")

    assert outcomes == {("completed", False)}


def test_transition_of_a_reassigned_order_is_accepted_and_ignored(api_client, order):
    edit_order(order, assignee=UserFactory(organisation=order.organisation))

    run_steps(api_client, build_completion(order, comment="Frozen"))

    order.refresh_from_db()
    assert order.status == "assigned"


def test_transition_of_a_deleted_order_is_accepted_and_ignored(api_client, order, supervisor):
    delete_order(actor=supervisor, order_id=order.pk)

    run_steps(api_client, build_transition(order, "start"))

    order.refresh_from_db()
    assert (order.deleted, order.status) == (True, "assigned")


def test_order_of_another_organisation_gives_404(api_client, user):
    response = send_item(api_client, build_transition(WorkOrderFactory(), "start"))

    assert response.status_code == 404


def test_phone_cannot_delete_an_order(api_client, order):
    response = send_deletion(api_client, "workOrder", order.pk)

    assert response.json()["code"] == "operation_not_supported"


@pytest.mark.parametrize(
    ("payload", "expected_field"),
    [
        ({}, "knownObjectIds"),
        ({"knownObjectIds": [uuid4()] * 5001}, "knownObjectIds"),
        ({"knownObjectIds": [], "comment": "a" * 2001}, "comment"),
    ],
)
def test_invalid_completion_names_the_field(api_client, order, payload, expected_field):
    response = send_item(api_client, build_transition(order, "complete", **payload))

    assert list(response.json()["fields"]) == [expected_field]
