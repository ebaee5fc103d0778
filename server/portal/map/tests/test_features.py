from datetime import timedelta

import pytest
from django.utils import timezone

from registrations.models import Registration
from registrations.tests.factories import RegistrationFactory
from registry.tests.factories import RegistryObjectFactory
from roads.tests.factories import publish_records
from roads.tests.nvdb_records import build_record, get_coordinate
from tracks.tests.factories import START_TIME, build_points, create_track


def request_features(client, **parameters):
    defaults = {"period": "all", "bbox": "14,66,17,68", "zoom": 9}
    return client.get("/portal/map/features", defaults | parameters)


def list_features(client, feature_type, **parameters):
    features = request_features(client, **parameters).json()["features"]
    return [feature for feature in features if feature["type"] == feature_type]


def create_registrations(worker, count):
    Registration.objects.bulk_create(RegistrationFactory.build_batch(count, created_by=worker))


def test_many_registrations_become_a_cluster_beside_an_isolated_marker(client, worker):
    create_registrations(worker, 70)
    isolated = RegistrationFactory(created_by=worker, lat=66.5)

    assert [cluster["count"] for cluster in list_features(client, "cluster")] == [70]
    assert [marker["id"] for marker in list_features(client, "marker")] == [str(isolated.pk)]


def test_registrations_at_one_position_are_markers_at_the_closest_zoom(client, worker):
    create_registrations(worker, 70)

    assert len(list_features(client, "marker", zoom=19)) == 70


@pytest.mark.parametrize("fields", [{"deleted": True}, {"lat": 60.0}])
def test_deleted_or_distant_registration_is_absent(client, worker, fields):
    RegistrationFactory(created_by=worker, **fields)

    assert list_features(client, "marker") == []


def test_limit_keeps_the_newest_registrations_and_says_so(client, worker, monkeypatch):
    monkeypatch.setattr("portal.map.layers.MAX_REGISTRATION_COUNT", 1)
    RegistrationFactory(created_by=worker, created_at=START_TIME)
    newest = RegistrationFactory(created_by=worker, created_at=START_TIME + timedelta(hours=1))

    body = request_features(client).json()

    assert [feature["id"] for feature in body["features"]] == [str(newest.pk)]
    assert "Zoom in or choose a shorter period" in body["notice"]


@pytest.mark.parametrize(("zoom", "expected_count"), [(14, 0), (15, 1)])
def test_objects_appear_at_street_zoom(client, worker, zoom, expected_count):
    RegistryObjectFactory(organisation=worker.organisation, lat=67.25, lon=15.4)

    assert len(list_features(client, "marker", zoom=zoom)) == expected_count


def test_gap_is_dashed_at_close_zoom(client, worker):
    after_gap = build_points([900, 910], started_at=START_TIME + timedelta(minutes=2))
    create_track(worker, build_points([0, 10]) + after_gap)

    lines = list_features(client, "line", zoom=15)

    assert sorted(line["isDashed"] for line in lines) == [False, False, True]


def test_vehicle_without_upload_since_yesterday_is_on_the_map_today(client, worker):
    points = build_points([0, 10], started_at=timezone.now() - timedelta(days=1, hours=1))
    create_track(worker, points, is_recording=True)

    [marker] = list_features(client, "marker", period="today")

    assert (marker["caption"], marker["lat"]) == ("Truck 12", points[-1].lat)


@pytest.mark.parametrize("parameters", [{"bbox": "1,2,3"}, {"bbox": "nan,0,1,1"}, {"zoom": 99}])
def test_invalid_viewport_is_refused(client, worker, parameters):
    assert request_features(client, **parameters).status_code == 400


@pytest.mark.parametrize(("east_m", "expected_count"), [(20, 1), (200, 0)])
def test_segments_are_those_within_the_radius(client, worker, east_m, expected_count):
    publish_records([build_record("EV6 S141D1 m0-1000")])
    lat, lon = get_coordinate(east_m, 500)

    response = client.get("/portal/map/segments", {"lat": lat, "lon": lon, "radius": 30})

    assert len(response.json()["segments"]) == expected_count
