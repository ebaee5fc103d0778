import json
from uuid import uuid4

from common.camel_case import convert_keys, to_camel_case
from registrations.tests.factories import ROAD_REFERENCE


def build_item(entity, payload=None, *, entity_id=None, op="create"):
    return {
        "id": str(uuid4()),
        "entity": entity,
        "entityId": str(entity_id or uuid4()),
        "op": op,
        "payload": payload,
    }


def build_project_payload(**overrides):
    return {
        "name": "E6 Fauske",
        "centerLat": 67.26,
        "centerLon": 15.39,
        "radiusM": 500,
        "createdAt": "2027-01-05T09:30:00Z",
        **overrides,
    }


def build_registration_payload(**overrides):
    return {
        "projectId": None,
        "objectId": None,
        "workOrderId": None,
        "type": "damage",
        "category": "damage.guardrail",
        "comment": "Two posts are bent.",
        "lat": 67.25912,
        "lon": 15.3918,
        "accuracyM": 4.0,
        "roadRef": convert_keys(ROAD_REFERENCE, to_camel_case),
        "createdAt": "2027-01-05T09:30:00Z",
        **overrides,
    }


def send_item(api_client, item):
    # json.dumps escapes a lone surrogate, as JSON.stringify does.
    body = json.dumps(item, default=str)
    return api_client.post("/sync/outbox", body, content_type="application/json")


def send_registration(api_client, entity_id=None, **overrides):
    payload = build_registration_payload(**overrides)
    return send_item(api_client, build_item("registration", payload, entity_id=entity_id))


def send_deletion(api_client, entity, entity_id):
    return send_item(api_client, build_item(entity, entity_id=entity_id, op="delete"))
