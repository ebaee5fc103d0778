"""Changes are published to a whole organisation, of which a client may see only some projects."""

from typing import Any

from accounts.models import Role, User
from common.cursor import Cursor, take_snapshot
from common.models import list_change_tracked_models
from common.pull import select_changed_keys


class TopicFilter:
    """Keeps one cursor per topic for a socket, from the time at which the filter is created."""

    def __init__(self, user: User) -> None:
        self._initial_cursor = _build_current_cursor(user)
        self._cursors_by_topic: dict[str, Cursor] = {}

    def select_topics(self, user: User, topics: set[str]) -> set[str]:
        """Returns those of `topics` in which a pull would now give `user` something new."""
        if user.role != Role.CLIENT:
            return topics
        current_cursor = _build_current_cursor(user)
        changed_topics: set[str] = {
            model.live_topic
            for model in list_change_tracked_models()
            if model.live_topic in topics and self._has_changes(user, model, current_cursor.scope)
        }
        self._cursors_by_topic |= dict.fromkeys(topics, current_cursor)
        return changed_topics

    def _has_changes(self, user: User, model: Any, scope: str) -> bool:
        cursor = self._cursors_by_topic.get(model.live_topic, self._initial_cursor)
        records = model.objects.visible_to(user)
        return cursor.scope != scope or bool(select_changed_keys(user, records, cursor, limit=1))


def _build_current_cursor(user: User) -> Cursor:
    _cluster_id, snapshot = take_snapshot()
    return Cursor(scope=f"{user.role}:{user.access_version}", delivered_snapshot=snapshot)
