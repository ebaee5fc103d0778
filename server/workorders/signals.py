"""Signals for the apps that depend on this one. Each is sent with `order`, whose row is locked."""

from django.dispatch import Signal

# Objects were added, and the status is about to be derived.
items_added = Signal()
# The order was saved.
order_changed = Signal()
# The order's project changed, and with it the clients who may see its records.
project_changed = Signal()
