from portal.tests.access.rules import READERS, SUPERVISOR, Rule

ORDER_PATH = "/portal/work-orders/{work_order.pk}"
VIEWPORT = "bbox=15,67,16,68&zoom=10"
ORDER_DATA = {
    "title": "Order",
    "assignee": "{field_worker.pk}",
    "registry_objects": "{registry_object.pk}",
}

RULES = [
    Rule("/portal/work-orders", READERS),
    Rule("/portal/work-orders/export.xlsx", READERS),
    Rule("/portal/work-orders/new", SUPERVISOR),
    Rule("/portal/work-orders/new", SUPERVISOR, "post", {"finding": "{registration.pk}"}),
    Rule("/portal/work-orders/picker/rows", SUPERVISOR, "post"),
    Rule(
        "/portal/work-orders/picker/rows?page=1",
        SUPERVISOR,
        "post",
        {"scope": "selected", "registry_objects": "{registry_object.pk}"},
    ),
    Rule(f"/portal/work-orders/picker/features?{VIEWPORT}", SUPERVISOR),
    Rule("/portal/work-orders/picker/ids", SUPERVISOR),
    Rule(ORDER_PATH, READERS),
    Rule(f"{ORDER_PATH}/features?{VIEWPORT}", READERS),
    Rule(f"{ORDER_PATH}/edit", SUPERVISOR, "post", ORDER_DATA),
    Rule(f"{ORDER_PATH}/reassign", SUPERVISOR, "post", {"assignee": "{field_worker.pk}"}),
    Rule(f"{ORDER_PATH}/reopen", SUPERVISOR, "post"),
    Rule(f"{ORDER_PATH}/delete", SUPERVISOR, "post"),
]
