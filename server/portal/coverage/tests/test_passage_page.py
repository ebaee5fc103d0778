import pytest

from portal.coverage.tests.pages import get_url, open_page, read_text
from portal.tests.pages import count_page_queries
from route_coverage.tests.factories import DAY, build_drive, create_route, get_time, record_track


def list_passes(client, metre):
    rows = open_page(client, "passages", reference=f"EV6 S141D1 m{metre}").context["rows"]
    return [item for item, _ in rows]


def test_page_lists_every_passage_with_time_vehicle_and_activity(client, supervisor, route):
    record_track(route, build_drive(0, 3000))
    record_track(route, build_drive(1200, 0, "07:00"), activity="transport", vehicle_name="Van 3")

    text = read_text(open_page(client, "passages", reference="e6 s141 m600"))

    assert "07:01 Van 3 E6 north Transport Against the metres 36 km/h" in text
    assert "01:01 Truck 12 E6 north Ploughing With the metres 36 km/h" in text


def test_query_count_does_not_grow_with_the_passages(client, supervisor, route):
    url = f"{get_url('passages')}?reference=EV6+S141D1+m50&start={DAY}&end={DAY}"
    record_track(route, build_drive(0, 100))
    client.get(url)
    expected_count = count_page_queries(client, url)
    for start in ("02:00", "03:00"):
        record_track(route, build_drive(0, 100, start))

    assert len(client.get(url).context["rows"]) == 3
    assert count_page_queries(client, url) == expected_count


def test_time_is_that_of_the_nearest_point_when_the_speed_varies(client, supervisor, route):
    slow_half = build_drive(510, 1000, "01:00:55", interval_s=5)
    record_track(route, [*build_drive(0, 500), *slow_half])

    assert [item.passed_at for item in list_passes(client, 500)] == [get_time("01:00:50")]


def test_time_in_a_tunnel_is_inferred(client, supervisor, route):
    record_track(route, [*build_drive(3000, 3500), *build_drive(4500, 5000, "01:02:30")])

    [item] = list_passes(client, 4000)

    assert (item.passed_at, item.is_inferred) == (get_time("01:01:40"), True)


def test_pass_that_a_junction_splits_is_listed_once(client, supervisor, route):
    roundabout = build_drive(0, 30, "01:00:51", stretch="EV6 S141D1 m505 KD1")
    record_track(route, [*build_drive(0, 500), *roundabout, *build_drive(510, 900, "01:00:55")])

    assert len(list_passes(client, 505)) == 1


def test_pass_after_the_period_is_left_out(client, supervisor, route):
    record_track(route, build_drive(0, 3000, "23:59"))

    assert list_passes(client, 2000) == []


@pytest.mark.parametrize(
    ("metre", "activity", "expected_count"),
    [(2900, "salting", 1), (3010, "salting", 0), (2900, "transport", 0)],
)
def test_client_sees_other_projects_work_only_on_a_granted_route(
    client, granted_client, route, metre, activity, expected_count
):
    record_track(route, build_drive(2500, 3400), project_id=None, activity=activity)

    assert len(list_passes(client, metre)) == expected_count


def test_client_sees_the_granted_projects_tracks_off_the_route(client, granted_client, route):
    record_track(route, build_drive(2500, 3400))

    assert len(list_passes(client, 3300)) == 1


@pytest.mark.parametrize(
    ("reference", "message"),
    [("Main road", "Write a reference such as"), ("EV6 S141D1 m9000", "runs from m0 to m5000")],
)
def test_bad_reference_names_its_cause(client, supervisor, reference, message):
    assert message in read_text(open_page(client, "passages", reference=reference))


def test_supervisor_sees_the_passage_of_a_deleted_track(client, supervisor, route):
    record_track(route, build_drive(0, 1000)).soft_delete()

    text = read_text(open_page(client, "passages", reference="EV6 S141D1 m600"))

    assert "Ploughing Deleted" in text


def test_client_does_not_see_the_passage_of_a_deleted_track(client, granted_client, route):
    record_track(route, build_drive(0, 1000)).soft_delete()

    assert list_passes(client, 600) == []


def test_client_does_not_learn_the_driver_of_another_projects_track(client, granted_client, route):
    track = record_track(route, build_drive(0, 1000), project_id=None, vehicle_name="")

    text = read_text(open_page(client, "passages", reference="EV6 S141D1 m600"))

    assert "Unnamed vehicle" in text
    assert track.created_by.display_name not in text


def test_map_says_when_it_omits_routes(client, supervisor, route, monkeypatch):
    monkeypatch.setattr("portal.coverage.views.passages.MAX_DRAWN_ROUTE_COUNT", 1)
    create_route(project=route.project)

    assert "Showing 1 of 2 routes." in read_text(open_page(client, "passages"))
