from django.dispatch import Signal

# Sent with `version` when its segments and pages are stored, before it becomes active.
# An exception in a receiver fails the mirror run.
version_imported = Signal()
