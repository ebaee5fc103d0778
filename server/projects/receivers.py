from typing import Any
from uuid import UUID

from django.db.models import F
from django.db.models.signals import m2m_changed
from django.dispatch import receiver

from accounts.models import User
from common.live import Topic, publish_change
from projects.models import Project


@receiver(m2m_changed, sender=Project.clients.through)
def invalidate_client_cursors(
    instance: Project | User, action: str, pk_set: set[UUID] | None, **kwargs: Any
) -> None:
    """A grant changes what a client sees without changing any record, so the pull restarts."""
    if action not in ("pre_add", "pre_remove", "pre_clear") or pk_set == set():
        return
    if isinstance(instance, User):
        clients = User.objects.filter(pk=instance.pk)
    else:
        clients = instance.clients.all() if pk_set is None else User.objects.filter(pk__in=pk_set)
    clients.update(access_version=F("access_version") + 1)
    if isinstance(instance, User):
        instance.refresh_from_db(fields=["access_version"])
    publish_change(instance.organisation_id, Topic.PROJECTS)
