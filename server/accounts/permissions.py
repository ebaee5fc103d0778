from django.core.exceptions import PermissionDenied
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.models import LicenceStatus, Role, User


class HasActiveLicence(BasePermission):
    code = "licence_required"
    message = "An active licence is required."

    def has_permission(self, request: Request, view: APIView) -> bool:
        user = request.user
        return isinstance(user, User) and user.licence_status == LicenceStatus.ACTIVE


class HasRole(BasePermission):
    code = "role_not_allowed"
    message = "The account's role does not allow this."
    roles: tuple[Role, ...] = ()

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and request.user.role in self.roles


class CanReadFieldData(HasRole):
    roles = (Role.FIELD_WORKER, Role.SUPERVISOR, Role.CLIENT)


class IsFieldWorker(HasRole):
    roles = (Role.FIELD_WORKER,)


READ_PERMISSIONS = (CanReadFieldData, HasActiveLicence)
# Uploads need no licence, so that work recorded before a licence ended still arrives.
UPLOAD_PERMISSIONS = (IsFieldWorker,)


def check_supervisor(actor: User) -> None:
    if actor.role != Role.SUPERVISOR:
        raise PermissionDenied
