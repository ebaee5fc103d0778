"""Signals for the apps that depend on this one. Each is sent with `track`, whose row is locked."""

from django.dispatch import Signal

# The summary, legs and ranges now include the points from the argument `first_seq` onwards.
points_added = Signal()
# The track was soft-deleted.
track_deleted = Signal()
