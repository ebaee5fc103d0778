from datetime import timedelta

import pytest

from portal.coverage.tests.pages import get_url, open_page, read_text
from portal.map.features import Line
from portal.tests.pages import MARKUP, assert_markup_is_text
from route_coverage.tests.factories import DAY, build_drive, create_event, get_time, record_track


def test_page_names_the_share_and_the_missed_stretch(client, supervisor, route):
    record_track(route, build_drive(0, 2690))

    text = read_text(open_page(client, "detail", route.pk))

    assert "90% Covered of 3.0 km" in text
    assert "EV6 S141D1 m2700–3000 Both directions" in text


def test_route_is_not_missed_while_its_requirement_does_not_apply(client, supervisor, route):
    response = open_page(client, "detail", route.pk)

    assert "3.0 km Not driven" in read_text(response)
    assert {feature.tone for feature in response.context["features"]} == {"neutral"}
    assert response.context["chart"].missed_bands == []


def test_overrun_links_to_the_tracks_before_and_after_it(client, supervisor, route):
    create_event(route.project, "01:00", "04:00")
    tracks = [record_track(route, build_drive(0, 3000, start)) for start in ("01:00", "03:30")]

    [(overrun, links)] = open_page(client, "detail", route.pk).context["overruns"]

    assert overrun.duration == timedelta(minutes=30)
    assert [link.url for link in links] == [f"/portal/tracks/{track.pk}" for track in tracks]


def test_second_page_of_overruns_has_the_earlier_ones(client, supervisor, route, monkeypatch):
    monkeypatch.setattr("portal.coverage.views.routes.OVERRUNS_PER_PAGE", 1)
    create_event(route.project, "01:00", "07:00")
    for start in ("01:00", "03:30", "06:30"):
        record_track(route, build_drive(0, 3000, start))

    response = open_page(client, "detail", route.pk, page=2)

    [(overrun, _)] = response.context["overruns"]
    assert overrun.duration == timedelta(minutes=30)
    assert "2–2 of 2" in read_text(response)


def test_map_is_coloured_by_the_time_since_the_last_passage(client, supervisor, route):
    create_event(route.project, "08:00", "09:00")
    record_track(route, build_drive(0, 1990, "08:00"))
    record_track(route, build_drive(0, 990, "23:00"))

    features = open_page(client, "detail", route.pk).context["features"]

    assert [(line.label, line.detail) for line in features if isinstance(line, Line)] == [
        ("EV6 S141D1 m0–1000", "Under 2 hours"),
        ("EV6 S141D1 m1000–2000", "2–24 hours"),
        ("EV6 S141D1 m2000–3000", "Missed"),
    ]


def test_chart_line_links_to_its_track(client, supervisor, route):
    track = record_track(route, build_drive(0, 3000))

    content = open_page(client, "detail", route.pk).text

    assert f'class="chart-trip" href="/portal/tracks/{track.pk}"' in content


def test_markup_in_a_vehicle_name_stays_text(client, supervisor, route):
    record_track(route, build_drive(0, 3000), vehicle_name=MARKUP)

    assert_markup_is_text(open_page(client, "detail", route.pk))


def test_chart_of_an_event_plots_distance_against_its_time(client, supervisor, route):
    event = create_event(route.project, "01:00", "01:10")
    record_track(route, build_drive(0, 3000))

    chart = client.get(get_url("event-detail", route.pk, event.pk)).context["chart"]

    assert [line.measured for line in chart.lines] == [[[(0, 100), (50, 0)]]]


def test_client_sees_only_the_route_part_of_another_projects_track(client, granted_client, route):
    track = record_track(route, build_drive(3400, 0), project_id=None, name="Private road")

    response = open_page(client, "detail", route.pk)

    [trip] = response.context["page"].rows
    assert (trip.link.vehicle_name, trip.entered_at, trip.distance_m) == (
        "Truck 12",
        get_time("01:00:40"),
        3000,
    )
    assert "Private road" not in response.text
    assert str(track.pk) not in response.text


@pytest.mark.parametrize(
    ("event_end", "to_metre", "expected"),
    [
        ("02:00", 3000, "Requirement met"),
        ("02:00", 2000, "Not fully covered"),
        ("04:00", 3000, "Cycle time exceeded"),
    ],
)
def test_list_shows_the_status_of_each_route(
    client, supervisor, route, event_end, to_metre, expected
):
    create_event(route.project, "01:00", event_end)
    record_track(route, build_drive(0, to_metre))

    assert expected in read_text(open_page(client, "index"))


@pytest.mark.parametrize(
    ("end", "message"),
    [
        (DAY - timedelta(days=1), "cannot be before the first"),
        (DAY + timedelta(days=366), "at most 366 days"),
        ("tomorrow", "Enter a valid date"),
    ],
)
def test_bad_period_names_its_cause(client, supervisor, route, end, message):
    assert message in read_text(open_page(client, "detail", route.pk, end=end))


def test_second_page_of_tracks_keeps_the_event_as_its_period(
    client, supervisor, route, monkeypatch
):
    monkeypatch.setattr("portal.coverage.views.routes.TRIPS_PER_PAGE", 1)
    event = create_event(route.project, "01:00", "03:00")
    for start in ("01:00", "02:00", "09:00"):
        record_track(route, build_drive(0, 100, start))

    page = client.get(get_url("event-detail", route.pk, event.pk), {"page": 2}).context["page"]

    assert [trip.entered_at for trip in page.rows] == [get_time("01:00")]


def test_query_count_does_not_grow_with_the_tracks(
    client, supervisor, route, django_assert_max_num_queries
):
    for hour in range(10, 20):
        record_track(route, build_drive(0, 100, f"{hour}:00"))
    open_page(client, "detail", route.pk)

    with django_assert_max_num_queries(12):
        open_page(client, "detail", route.pk)
