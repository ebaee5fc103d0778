"""Orders in every state, most of them for the demo field worker."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import cycle

from django.utils import timezone

from demo.drive import DrivePoint, build_demo_drive
from demo.field_records import create_demo_registration
from demo.seeds.accounts import get_demo_user
from demo.seeds.projects import CONTRACT_PROJECT_NAME
from demo.seeds.registry import DRIVE_SPACING_M
from projects.models import Project
from registrations.findings import create_order_from_findings
from registrations.models import Registration
from registry.models import RegistryObject
from workorders.models import PendingAssignmentMail, WorkOrder
from workorders.services import OrderFields
from workorders.transitions import complete_order, start_order

TIME_PER_OBJECT = timedelta(minutes=17)
PHOTOGRAPHED_OBJECT_COUNT = 2


@dataclass(frozen=True, kw_only=True)
class DemoOrder:
    title: str
    description: str
    # Both are relative to today. Work takes place on the day after the assignment.
    assigned_day: int
    due_day: int
    assignee_key: str = "fieldWorker"
    project_name: str = CONTRACT_PROJECT_NAME
    object_kind: str = ""
    object_count: int = 0
    finding_category: str = ""
    done_count: int = 0
    done_category: str = "work_performed.cleaning"
    done_comments: tuple[str, ...] = ("",)
    is_completed: bool = False
    completion_comment: str = ""


ORDERS = [
    DemoOrder(
        title="Autumn culvert cleaning",
        description="Remove leaves and gravel from inlets and outlets.",
        assigned_day=-58,
        due_day=-45,
        assignee_key="colleague",
        object_kind="culvert",
        object_count=20,
        done_count=20,
        done_comments=("Removed gravel at the inlet.", "Flushed. Water runs freely.", "", ""),
        is_completed=True,
    ),
    DemoOrder(
        title="Empty sand traps",
        description="Empty each trap and check that the grate sits firmly.",
        assigned_day=-9,
        due_day=-4,
        object_kind="manhole",
        object_count=6,
        done_count=4,
        done_comments=("The trap was nearly full.", ""),
        is_completed=True,
        completion_comment="Two covers are frozen shut. They need the steam unit.",
    ),
    DemoOrder(
        title="Clear snow from bus shelters",
        description="Clear the floor and the waiting area, then grit.",
        assigned_day=-4,
        due_day=-2,
        object_kind="shelter",
        object_count=4,
        done_count=4,
        done_category="work_performed.ploughing",
        done_comments=("Cleared and gritted.", ""),
        is_completed=True,
    ),
    DemoOrder(
        title="Wash signs",
        description="Wash both sides. Register any plate that no longer reflects.",
        assigned_day=-12,
        due_day=-2,
        object_kind="sign_plate",
        object_count=8,
    ),
    DemoOrder(
        title="Open culverts before the thaw",
        description="Rain is forecast. Clear ice and snow from inlets and outlets.",
        assigned_day=-2,
        due_day=3,
        object_kind="culvert",
        object_count=40,
        done_count=14,
        done_comments=("Steamed open.", "Dug out the inlet.", "", "", ""),
    ),
    DemoOrder(
        title="Refill grit bins",
        description="Fill each bin to the mark.",
        assigned_day=-2,
        due_day=5,
        assignee_key="colleague",
        object_kind="Grit bin",
        object_count=4,
        done_count=1,
        done_category="work_performed.gritting",
    ),
    DemoOrder(
        title="Repair damaged guardrails",
        description="Replace bent posts and fasten the loose end terminal.",
        assigned_day=0,
        due_day=9,
        project_name="Guardrail renewal",
        finding_category="damage.guardrail",
    ),
    DemoOrder(
        title="Plough the main road",
        description="Plough both directions, including bus stops. Track the whole run.",
        assigned_day=0,
        due_day=1,
    ),
    DemoOrder(
        title="Replace cracked grates",
        description="Two new grates are at the depot.",
        assigned_day=0,
        due_day=12,
        object_kind="manhole",
        object_count=2,
    ),
]


def create_demo_data() -> None:
    points_by_label = {point.label: point for point in build_demo_drive(DRIVE_SPACING_M)}
    now = timezone.localtime()
    for demo_order in ORDERS:
        scheduled_at = now.replace(hour=7, minute=20) + timedelta(days=demo_order.assigned_day)
        order = _create_order(demo_order, assigned_at=min(scheduled_at, now))
        if demo_order.done_count:
            _perform_work(order, demo_order, points_by_label)
    PendingAssignmentMail.objects.all().delete()


def _create_order(demo_order: DemoOrder, assigned_at: datetime) -> WorkOrder:
    supervisor = get_demo_user("supervisor")
    objects = RegistryObject.objects.visible_to(supervisor).filter(kind=demo_order.object_kind)
    findings = Registration.objects.visible_to(supervisor).filter(
        category=demo_order.finding_category
    )
    fields = OrderFields(
        title=demo_order.title,
        description=demo_order.description,
        assignee=get_demo_user(demo_order.assignee_key),
        due_date=timezone.localdate() + timedelta(days=demo_order.due_day),
        project=Project.objects.get(name=demo_order.project_name),
        object_ids=[row.pk for row in objects.order_by("name")[: demo_order.object_count]],
    )
    order = create_order_from_findings(
        actor=supervisor, finding_ids=[finding.pk for finding in findings], fields=fields
    )
    order.created_at = order.assigned_at = assigned_at
    order.save()
    order.events.update(occurred_at=assigned_at)
    return order


def _perform_work(
    order: WorkOrder, demo_order: DemoOrder, points_by_label: dict[str, DrivePoint]
) -> None:
    objects = list(order.registry_objects.order_by("name"))
    time = order.assigned_at + timedelta(days=1, minutes=35)
    start_order(order, actor=order.assignee, occurred_at=time)
    comments = cycle(demo_order.done_comments)
    for index, registry_object in enumerate(objects[: demo_order.done_count]):
        time += TIME_PER_OBJECT
        create_demo_registration(
            order.assignee,
            points_by_label[registry_object.road_ref],
            demo_order.done_category,
            time,
            photo_count=int(index < PHOTOGRAPHED_OBJECT_COUNT),
            comment=next(comments),
            project_id=order.project_id,
            registry_object_id=registry_object.pk,
            work_order_id=order.pk,
        )
    if demo_order.is_completed:
        complete_order(
            order,
            actor=order.assignee,
            occurred_at=time,
            known_object_ids=[registry_object.pk for registry_object in objects],
            comment=demo_order.completion_comment,
        )
