import pytest

from accounts.tests.factories import UserFactory
from roads.models import Municipality
from roads.tests.factories import ORIGIN, build_record, get_coordinate, publish_records

pytestmark = pytest.mark.usefixtures("user")


@pytest.fixture
def two_towns(db):
    Municipality.objects.bulk_create([Municipality(1804, "Bodø"), Municipality(1841, "Fauske")])
    publish_records(
        [
            build_record("1841 KV1010 S1D1 m0-100", name="Storgata"),
            build_record("1804 KV1010 S1D1 m0-500", [(0, 5000), (0, 5500)], name="Storgata"),
        ]
    )


def fetch_results(api_client, text, origin=ORIGIN):
    return api_client.get("/search", {"q": text, **origin._asdict()}).json()["results"]


def test_reference_result_has_its_label_position_and_road_name(api_client):
    publish_records([build_record("EV6 S141D1 m4000-5000", name="Follaveien")])

    assert fetch_results(api_client, "ev6s141d1m4200") == [
        {
            "kind": "reference",
            "label": "EV6 S141D1 m4200",
            "lat": pytest.approx(get_coordinate(0, 4200).lat, abs=1e-6),
            "lon": ORIGIN.lon,
            "id": None,
            "detail": "Follaveien",
            "municipality": 1841,
            "municipalityName": "",
            "distanceM": 4200,
            "outOfRange": None,
        }
    ]


def test_metre_beyond_the_section_gives_the_valid_range(api_client):
    publish_records([build_record("EV6 S141D1 m0-5000")])

    [result] = fetch_results(api_client, "E6 S141 m9000")

    assert result["outOfRange"] == {"requestedMetre": 9000, "fromMetre": 0, "toMetre": 5000}


@pytest.mark.parametrize("text", ["SJØVEIEN", "sjovegen", "sjoeve", "vei"])
def test_road_name_matches_any_spelling(api_client, text):
    publish_records([build_record(name="Sjøveien"), build_record(name="Storgata")])

    assert [result["label"] for result in fetch_results(api_client, text)] == ["Sjøveien"]


@pytest.mark.usefixtures("two_towns")
@pytest.mark.parametrize("text", ["storgata", "KV1010", "KV1010 S1D1 m50"])
@pytest.mark.parametrize(
    ("north_m", "expected"), [(0, ["Fauske", "Bodø"]), (6000, ["Bodø", "Fauske"])]
)
def test_nearest_result_is_first(api_client, text, north_m, expected):
    results = fetch_results(api_client, text, get_coordinate(0, north_m))

    assert [result["municipalityName"] for result in results] == expected


@pytest.mark.usefixtures("two_towns")
def test_existing_metre_ranks_above_a_nearer_road_that_is_too_short(api_client):
    assert fetch_results(api_client, "KV1010 S1D1 m400")[0]["label"] == "1804 KV1010 S1D1 m400"


@pytest.mark.usefixtures("two_towns")
def test_municipality_name_narrows_a_road_name(api_client):
    assert [result["municipality"] for result in fetch_results(api_client, "Storgata, bodo")] == [
        1804
    ]


@pytest.mark.usefixtures("two_towns")
@pytest.mark.parametrize("text", ["", " ", "%", "_", "'; --", "x:* | !"])
def test_text_without_a_match_gives_no_results(api_client, text):
    assert fetch_results(api_client, text) == []


def test_results_are_limited_to_the_nearest_20(api_client):
    publish_records(
        build_record(f"EV6 S1D1 m{index}00-{index}99", name=f"Vei {index}") for index in range(25)
    )

    results = fetch_results(api_client, "vei", get_coordinate(0, 3000))

    assert [result["label"] for result in results] == [f"Vei {index}" for index in range(24, 4, -1)]


@pytest.mark.parametrize(
    "parameters",
    [{}, {"q": "a" * 201}, {"q": "a\0"}, {"q": "a", "lat": 67}, {"q": "a", "lat": 91, "lon": 15}],
)
def test_invalid_parameters_are_refused(api_client, parameters):
    assert api_client.get("/search", parameters).status_code == 400


def test_search_needs_a_licence(api_client):
    api_client.force_authenticate(UserFactory(licence=None))

    assert api_client.get("/search", {"q": "E6"}).status_code == 403


def test_second_official_municipality_name_narrows_a_road_name(api_client):
    Municipality.objects.create(number=1841, name="Fauske - Fuossko")
    publish_records([build_record(name="Storgata")])

    [result] = fetch_results(api_client, "storgata fuossko")

    assert result["label"] == "Storgata"
