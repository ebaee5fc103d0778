from django.dispatch import Signal

# Sent with `track`, whose row is locked, after its summary, legs and ranges have been extended.
points_added = Signal()
