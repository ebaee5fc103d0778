"""What a phone uploads and what a supervisor edits, for tests of orders."""

from dataclasses import replace
from datetime import UTC, datetime
from itertools import permutations

from django.db import transaction

from sync.tests.factories import build_item, build_registration_payload, send_item
from workorders.services import get_order_fields, update_order


def build_time(hour):
    return datetime(2027, 1, 5, hour, tzinfo=UTC)


def build_transition(order, transition, hour=12, **payload):
    payload = {"transition": transition, "occurredAt": build_time(hour), **payload}
    return build_item("workOrder", payload, entity_id=order.pk, op="update")


def build_completion(order, **payload):
    known_ids = get_order_fields(order).object_ids
    return build_transition(order, "complete", knownObjectIds=known_ids, **payload)


def build_done_entry(order, registry_object, hour=10, entity_id=None, **overrides):
    values = {
        "type": "work_performed",
        "workOrderId": order.pk,
        "objectId": registry_object.pk,
        "createdAt": build_time(hour),
    }
    payload = build_registration_payload(**values | overrides)
    return build_item("registration", payload, entity_id=entity_id)


def build_undo(done_entry):
    return build_item("registration", entity_id=done_entry["entityId"], op="delete")


def edit_order(order, **changes):
    order.refresh_from_db()
    fields = replace(get_order_fields(order), **changes)
    return update_order(actor=order.created_by, order_id=order.pk, fields=fields)


def run_steps(api_client, *steps):
    """A step is an outbox item, which must be accepted, or a function to call."""
    for step in steps:
        if callable(step):
            step()
        else:
            response = send_item(api_client, step)
            assert response.status_code == 200, response.json()


def collect_outcomes(api_client, steps, record, *field_names):
    """Runs each permutation of `steps` and returns the distinct values of the record's fields."""
    records = type(record).objects.filter(pk=record.pk)
    outcomes = set()
    for permutation in permutations(steps):
        with transaction.atomic():
            run_steps(api_client, *permutation)
            outcomes.add(records.values_list(*field_names, flat=len(field_names) == 1).get())
            transaction.set_rollback(True)
    return outcomes
