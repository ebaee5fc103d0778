from dataclasses import dataclass

from django.urls import reverse
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from accounts.models import Role, User
from portal.access import ACCOUNT_MANAGER_ROLES, READER_ROLES


@dataclass(frozen=True)
class NavigationItem:
    url_name: str
    label: StrOrPromise
    icon: str
    roles: tuple[Role, ...]

    @property
    def url(self) -> str:
        return reverse(f"portal:{self.url_name}")

    @property
    def namespace(self) -> str:
        return f"portal:{self.url_name.partition(':')[0]}"


ADMIN_ROLES = (Role.LICENCE_ADMIN,)
NAVIGATION_ITEMS = [
    NavigationItem("map:index", _("Map"), "mdiMap", READER_ROLES),
    NavigationItem("registrations:index", _("Registrations"), "mdiMapMarker", READER_ROLES),
    NavigationItem("tracks:index", _("Tracks"), "mdiMapMarkerPath", READER_ROLES),
    NavigationItem("workorders:index", _("Work orders"), "mdiClipboardCheck", READER_ROLES),
    NavigationItem("objects:index", _("Objects"), "mdiPipe", READER_ROLES),
    NavigationItem("projects:index", _("Projects"), "mdiFolderMarker", READER_ROLES),
    NavigationItem("coverage:index", _("Coverage"), "mdiChartTimeline", READER_ROLES),
    NavigationItem("licences:index", _("Licences"), "mdiLicense", ADMIN_ROLES),
    NavigationItem("licences:organisations", _("Organisations"), "mdiDomain", ADMIN_ROLES),
    NavigationItem("people:index", _("People"), "mdiAccountGroup", ACCOUNT_MANAGER_ROLES),
    NavigationItem("licences:events", _("Audit log"), "mdiHistory", ADMIN_ROLES),
    NavigationItem("licences:counties", _("Road data"), "mdiRoadVariant", ADMIN_ROLES),
    NavigationItem("account:index", _("My account"), "mdiAccount", (Role.FIELD_WORKER,)),
]


def list_navigation_items(user: User) -> list[NavigationItem]:
    return [item for item in NAVIGATION_ITEMS if user.role in item.roles]


def find_current_item(
    items: list[NavigationItem], path: str, namespace: str
) -> NavigationItem | None:
    """Prefers a match on `path`, since one URL namespace can have several items."""
    matches = [item for item in items if path.startswith(item.url)]
    matches += [item for item in items if item.namespace == namespace]
    return matches[0] if matches else None
