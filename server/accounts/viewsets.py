from collections.abc import Sequence
from typing import Any

from django.shortcuts import get_object_or_404
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from rest_framework.mixins import ListModelMixin
from rest_framework.permissions import BasePermission
from rest_framework.viewsets import GenericViewSet

from accounts.authentication import get_user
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
        """Returns the rows of `queryset` that the user may see, including deleted ones."""
        queryset: Any = super().get_queryset()
        return queryset.visible_to(get_user(self.request))

    def get_object(self) -> Any:
        return get_object_or_404(self.get_queryset().exclude_deleted(), pk=self.kwargs["pk"])
