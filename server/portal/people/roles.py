from django.utils.translation import gettext_lazy as _

from accounts.models import Role, User

ROLE_DESCRIPTIONS = {
    Role.FIELD_WORKER: _("Registers, tracks and carries out work orders in the app."),
    Role.SUPERVISOR: _("Sees everything, assigns work and manages people."),
    Role.CLIENT: _("Reads the projects that are shared with them."),
    Role.LICENCE_ADMIN: _("Manages the accounts and licences of all organisations."),
}


def list_assignable_roles(manager: User) -> list[Role]:
    if manager.role == Role.LICENCE_ADMIN:
        return list(Role)
    return [role for role in Role if role != Role.LICENCE_ADMIN]
