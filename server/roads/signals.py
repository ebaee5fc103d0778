from django.dispatch import Signal

# Sent with `version` when its segments and pages are stored, before it becomes active.
# A receiver may set `version.tile_size_bytes`; an exception fails the mirror run.
version_imported = Signal()
