from collections.abc import Sequence
from typing import Any

from django.shortcuts import get_object_or_404
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from rest_framework.mixins import ListModelMixin
from rest_framework.permissions import BasePermission
from rest_framework.viewsets import GenericViewSet

from accounts.authentication import get_user
from accounts.models import Role
from accounts.permissions import READ_PERMISSIONS, UPLOAD_PERMISSIONS
from common.pull import PullPagination


@method_decorator(gzip_page, name="list")
class FieldDataViewSet(ListModelMixin, GenericViewSet[Any]):
    # `list` is the pull route of a ChangeTrackedModel, and a subclass's `create` is an upload.
    pagination_class = PullPagination
    page_size = 500

    def get_permissions(self) -> Sequence[BasePermission]:
        classes = UPLOAD_PERMISSIONS if self.action == "create" else READ_PERMISSIONS
        return [permission_class() for permission_class in classes]

    def get_queryset(self) -> Any:
        """Returns the rows that the user may see. A client gets only the id of a deleted one."""
        user = get_user(self.request)
        queryset: Any = super().get_queryset()
        records = queryset.visible_to(user)
        return records.exclude_deleted() if user.role == Role.CLIENT else records

    def get_object(self) -> Any:
        return get_object_or_404(self.get_queryset().exclude_deleted(), pk=self.kwargs["pk"])
