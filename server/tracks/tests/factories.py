from datetime import UTC, datetime, timedelta
from uuid import uuid4

from accounts.tests.factories import UserFactory
from roads.tests.nvdb_records import get_coordinate
from tracks.points import Point
from tracks.services import TrackBatch, store_batch

START_TIME = datetime(2027, 1, 5, 20, 0, tzinfo=UTC)


def build_points(metres, *, stretch="EV6 S141D1", started_at=START_TIME, interval_s=1, first_seq=0):
    """One point per metre value, on the straight road of `build_record`."""
    return [
        Point(
            first_seq + index,
            *get_coordinate(0, metre),
            recorded_at=started_at + timedelta(seconds=index * interval_s),
            road_ref=f"{stretch} m{metre}",
            speed_mps=10.0,
            accuracy_m=4.0,
        )
        for index, metre in enumerate(metres)
    ]


def create_track(created_by=None, points=None, *, is_recording=False, **fields):
    """Stores a track as an upload does. `points` are renumbered, so lists can be concatenated."""
    points = build_points(range(0, 101, 10)) if points is None else points
    defaults = {
        "id": uuid4(),
        "name": "E6 north",
        "activity": "ploughing",
        "vehicle_name": "Truck 12",
        "started_at": points[0].recorded_at if points else START_TIME,
        "points": [point._replace(seq=seq) for seq, point in enumerate(points)],
    }
    if not is_recording:
        stopped_at = points[-1].recorded_at if points else fields.get("started_at", START_TIME)
        defaults |= {"stopped_at": stopped_at, "final_point_count": len(points)}
    return store_batch(created_by or UserFactory(), TrackBatch(**defaults | fields))


def build_batch_payload(points=(), **overrides):
    return {
        "id": str(uuid4()),
        "name": "E6 north",
        "activity": "ploughing",
        "vehicleName": "Truck 12",
        "projectId": None,
        "workOrderId": None,
        "maintenanceRouteId": None,
        "roadDataVersions": [],
        "startedAt": START_TIME.isoformat(),
        "stoppedAt": None,
        "finalPointCount": None,
        "points": [
            {
                "seq": point.seq,
                "lat": point.lat,
                "lon": point.lon,
                "accuracyM": point.accuracy_m,
                "speedMps": point.speed_mps,
                "recordedAt": point.recorded_at.isoformat(),
                "roadRef": point.road_ref or None,
            }
            for point in points
        ],
        **overrides,
    }
