"""The entities of the outbox. The request's validation and schema are derived from this table."""

from sync.handlers.projects import PROJECT_HANDLER
from sync.handlers.registrations import PHOTO_HANDLER, REGISTRATION_HANDLER
from sync.handlers.tracks import TRACK_HANDLER
from sync.handlers.work_orders import WORK_ORDER_HANDLER

HANDLERS = {
    "project": PROJECT_HANDLER,
    "registration": REGISTRATION_HANDLER,
    "photo": PHOTO_HANDLER,
    "track": TRACK_HANDLER,
    "workOrder": WORK_ORDER_HANDLER,
}
