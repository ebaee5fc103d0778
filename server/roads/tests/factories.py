"""Publishes test networks through the real importer, without the slow map tiles."""

from factory.django import mute_signals

from roads.mirror.services import publish_network
from roads.models import RoadArea
from roads.signals import version_imported
from roads.tests.nvdb_records import ORIGIN, build_record, get_coordinate

__all__ = ["ORIGIN", "build_record", "get_coordinate", "publish_records"]


@mute_signals(version_imported)
def publish_records(records, *, code=18, name="Nordland", allow_shrink=False):
    area, _ = RoadArea.objects.get_or_create(code=code, defaults={"name": name})
    return publish_network(area, records, allow_shrink=allow_shrink)
