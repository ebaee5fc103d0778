from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import User
from portal.access import filter_viewable
from portal.registrations.queries import select_visible_name
from projects.models import Project
from tracks.models import Track, TrackQuerySet
from workorders.models import WorkOrder


def annotate_names(tracks: TrackQuerySet, user: User) -> TrackQuerySet:
    tracks = tracks.select_related("created_by").defer("overview_paths")
    return tracks.annotate(
        project_name=select_visible_name(Project, "project", user),
        work_order_title=select_visible_name(WorkOrder, "work_order", user),
    )


def get_track(user: User, track_id: UUID) -> Track:
    tracks = filter_viewable(Track.objects.all(), user)
    return get_object_or_404(annotate_names(tracks, user), pk=track_id)
