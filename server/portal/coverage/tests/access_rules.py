from datetime import timedelta

from django.utils import timezone

from portal.tests.access.records import PRIVATE_TEXT
from portal.tests.access.rules import APP_READERS, READERS, SUPERVISOR, Rule
from roads.tests.factories import build_record, publish_records
from route_coverage.history import save_with_history
from route_coverage.tests.factories import create_event, create_route

RULES = [
    Rule("/maintenance-routes", APP_READERS),
    Rule("/portal/coverage", READERS),
    Rule("/portal/coverage/routes/new?track={track.pk}&project={project.pk}", SUPERVISOR),
    Rule(
        "/portal/coverage/routes/preview", SUPERVISOR, method="post", data={"track": "{track.pk}"}
    ),
    Rule("/portal/coverage/routes/{route.pk}", READERS),
    Rule("/portal/coverage/routes/{route.pk}/edit", SUPERVISOR),
    Rule("/portal/coverage/routes/{route.pk}/delete", SUPERVISOR, method="post"),
    Rule("/portal/coverage/routes/{route.pk}/events/{weather_event.pk}", READERS),
    Rule("/portal/coverage/passages?reference=EV6+S141D1+m50", READERS),
    Rule("/portal/coverage/events", READERS),
    Rule("/portal/coverage/events/new", SUPERVISOR),
    Rule("/portal/coverage/events/{weather_event.pk}", SUPERVISOR),
    Rule("/portal/coverage/events/{weather_event.pk}/end", SUPERVISOR, method="post"),
    Rule("/portal/coverage/events/{weather_event.pk}/delete", SUPERVISOR, method="post"),
    Rule("/portal/coverage/history", READERS),
    Rule("/portal/coverage/report?project={project.pk}", READERS),
    Rule("/portal/coverage/projects/{project.pk}.pdf", READERS),
    Rule("/portal/coverage/projects/{project.pk}.xlsx", READERS),
    Rule("/portal/coverage/work-orders/{work_order.pk}.pdf", READERS),
]


def create_records(records):
    publish_records([build_record("EV6 S141D1 m0-1000")], code=50, name="Trøndelag")
    records.route = create_route("EV6 S141D1", records.project, name=PRIVATE_TEXT)
    records.route.max_interval = timedelta(hours=1)
    save_with_history(records.route, actor=records.supervisor)
    started_at = timezone.now() - timedelta(hours=3)
    records.weather_event = create_event(records.project, started_at, None, name=PRIVATE_TEXT)
