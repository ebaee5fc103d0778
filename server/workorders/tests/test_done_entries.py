from threading import Barrier

import pytest
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from common.tests.threads import TIMEOUT_SECONDS, start_thread
from workorders.services import delete_object, delete_order
from workorders.tests.actions import (
    build_completion,
    build_done_entry,
    build_time,
    build_undo,
    collect_outcomes,
    edit_order,
    run_steps,
)
from workorders.tests.factories import WorkOrderFactory


def test_first_done_entry_starts_the_order(api_client, order, culverts):
    steps = [build_done_entry(order, culverts[0], 9), build_done_entry(order, culverts[1], 10)]

    outcomes = collect_outcomes(api_client, steps, order, "status", "started_at")

    assert outcomes == {("in_progress", build_time(9))}


def test_finding_on_an_ordered_object_is_no_done_entry(api_client, order, culverts):
    run_steps(api_client, build_done_entry(order, culverts[0], type="damage"))

    order.refresh_from_db()
    assert order.status == "assigned"


def test_all_objects_done_and_complete_completes_the_order(api_client, order, culverts):
    steps = [*(build_done_entry(order, row) for row in culverts), build_completion(order, hour=12)]

    outcomes = collect_outcomes(api_client, steps, order, "status", "is_partial", "completed_at")

    assert outcomes == {("completed", False, build_time(12))}


def test_undoing_the_last_entry_returns_the_order_to_in_progress(api_client, order, culverts):
    run_steps(api_client, build_done_entry(order, culverts[0]))
    last_entry = build_done_entry(order, culverts[1])
    steps = [last_entry, build_completion(order), build_undo(last_entry)]

    assert collect_outcomes(api_client, steps, order, "status") == {"in_progress"}


def test_redoing_an_undone_entry_completes_the_order(api_client, order, culverts):
    run_steps(api_client, build_done_entry(order, culverts[0]))
    undone_entry = build_done_entry(order, culverts[1], 10)
    steps = [
        undone_entry,
        build_undo(undone_entry),
        build_done_entry(order, culverts[1], 11),
        build_completion(order),
    ]

    assert collect_outcomes(api_client, steps, order, "status") == {"completed"}


def test_last_work_time_is_the_latest_undeleted_entry(api_client, user, order, culverts):
    other_order = WorkOrderFactory(assignee=user, registry_objects=culverts)
    undone_entry = build_done_entry(order, culverts[0], 15)
    steps = [
        build_done_entry(order, culverts[0], 9),
        build_done_entry(other_order, culverts[0], 11),
        undone_entry,
        build_undo(undone_entry),
    ]

    assert collect_outcomes(api_client, steps, culverts[0], "last_work_at") == {build_time(11)}


def test_undoing_the_only_entry_clears_the_last_work_time(api_client, order, culverts):
    entry = build_done_entry(order, culverts[0])

    outcomes = collect_outcomes(api_client, [entry, build_undo(entry)], culverts[0], "last_work_at")

    assert outcomes == {None}


def test_entry_edited_to_another_object_moves_the_done_time(api_client, order, culverts):
    entry = build_done_entry(order, culverts[0], 9)

    run_steps(api_client, entry, build_done_entry(order, culverts[1], 9, entry["entityId"]))

    done_times = dict(order.items.values_list("registry_object", "done_at"))
    assert done_times == {culverts[0].pk: None, culverts[1].pk: build_time(9)}


def reassign_to_colleague(order, culvert):
    edit_order(order, assignee=UserFactory(organisation=order.organisation))


def remove_all_objects(order, culvert):
    edit_order(order, object_ids=[])


def delete_work_order(order, culvert):
    delete_order(actor=order.created_by, order_id=order.pk)


def delete_culvert(order, culvert):
    delete_object(actor=order.created_by, object_id=culvert.pk)


@pytest.mark.parametrize(
    "apply_edit", [reassign_to_colleague, remove_all_objects, delete_work_order, delete_culvert]
)
def test_entry_is_appended_despite_a_server_edit(api_client, order, culverts, apply_edit):
    steps = [build_done_entry(order, culverts[0], 9), lambda: apply_edit(order, culverts[0])]

    outcomes = collect_outcomes(
        api_client, steps, culverts[0], "last_work_at", "registrations__work_order"
    )

    assert outcomes == {(build_time(9), order.pk)}


def test_object_that_is_added_again_is_still_done(api_client, order, culverts):
    run_steps(api_client, build_done_entry(order, culverts[0], 9))
    edit_order(order, object_ids=[])

    edit_order(order, object_ids=[culverts[0].pk])

    assert order.items.get().done_at == build_time(9)


@pytest.mark.django_db(transaction=True)
def test_concurrent_entries_from_two_phones_complete_the_order(api_client, user, order, culverts):
    run_steps(api_client, build_completion(order))
    barrier = Barrier(2, timeout=TIMEOUT_SECONDS)

    def upload_entry(author, culvert):
        client = APIClient()
        client.force_authenticate(author)
        barrier.wait()
        run_steps(client, build_done_entry(order, culvert))

    future = start_thread(upload_entry, UserFactory(organisation=user.organisation), culverts[0])
    upload_entry(user, culverts[1])
    future.result()

    order.refresh_from_db()
    assert order.status == "completed"
