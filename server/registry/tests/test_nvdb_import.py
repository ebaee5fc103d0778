import pytest
import responses
from django.core.exceptions import ValidationError

from registry.imports.jobs import start_nvdb_import
from registry.imports.nvdb import OBJECTS_PATH, NvdbQuery
from registry.tests.import_support import get_counts, list_objects

COUNTY_QUERY = NvdbQuery([79], county=18)


def build_object_record(wkt="POINT Z (67.25 15.4 -999999)", label="EV6 S141D1 m250", **overrides):
    return {
        "id": 1001,
        "metadata": {"type": {"id": 79, "navn": "Stikkrenne/Kulvert"}},
        "geometri": {"wkt": "POINT (67.3 15.5)", "srid": 4326},
        "lokasjon": {
            "kommuner": [1804],
            "vegsystemreferanser": [{"kortform": label}],
            "geometri": {"wkt": wkt, "srid": 4326},
        },
        **overrides,
    }


@pytest.fixture
def nvdb():
    with responses.RequestsMock() as mock:
        yield mock


@pytest.fixture
def import_records(nvdb, settings, run_job):
    """Serves one record per page, and then an empty page with `last_status`."""

    def serve_and_import(*records, query=COUNTY_QUERY, last_status=200):
        url = f"{settings.NVDB_BASE_URL}{OBJECTS_PATH}/79"
        for index, record in enumerate(records):
            nvdb.get(
                url, json={"objekter": [record], "metadata": {"neste": {"start": f"{index}:1"}}}
            )
        nvdb.get(url, json={"objekter": [], "metadata": {}}, status=last_status)
        return run_job(start_nvdb_import, query=query, is_dry_run=False)

    return serve_and_import


def test_record_is_placed_at_its_location_on_the_road(import_records):
    import_records(build_object_record())

    assert list_objects("kind", "name", "external_id", "lat", "lon", "road_ref") == [
        ("culvert", "Stikkrenne 1001", "1001", 67.25, 15.4, "EV6 S141D1 m250")
    ]


@pytest.mark.parametrize(
    "wkt",
    [
        "LINESTRING Z (67 15 3, 67.2 15 4)",
        "MULTILINESTRING ((67 15, 67.05 15), (67.05 15, 67.2 15))",
    ],
)
def test_line_is_placed_at_its_middle(import_records, wkt):
    import_records(build_object_record(wkt))

    assert list_objects("lat", "lon") == [(67.1, 15)]


def test_attributes_have_units_and_no_geometry(import_records):
    attributes = [
        {"navn": "Navn", "verdi": "Storbekken", "egenskapstype": "Tekst"},
        {"navn": "Lengde", "verdi": 10.5, "enhet": {"kortnavn": "m"}, "egenskapstype": "Flyttall"},
        {"navn": "Antall tininger", "verdi": 0, "egenskapstype": "Heltall"},
        {"navn": "Geometri, punkt", "verdi": "POINT (1 2)", "egenskapstype": "Geometri"},
        {"navn": "Assosierte Kum", "innhold": [], "egenskapstype": "Liste"},
    ]

    import_records(build_object_record(egenskaper=attributes))

    assert list_objects("name", "attributes") == [
        ("Storbekken", {"Lengde": "10.5 m", "Antall tininger": "0"})
    ]


def test_municipal_reference_gets_its_municipality(import_records):
    import_records(build_object_record(label="KV100 S1D1 m50"))

    assert list_objects("road_ref") == ["1804 KV100 S1D1 m50"]


def test_unknown_type_keeps_its_nvdb_name(import_records):
    import_records(build_object_record(metadata={"type": {"id": 7, "navn": "Gjerde"}}))

    assert list_objects("kind") == ["Gjerde"]


def test_record_without_a_position_is_rejected_with_its_id(import_records):
    job = import_records(
        build_object_record(), build_object_record(id=1002, geometri=None, lokasjon={})
    )

    assert list(job.rejected_rows.values_list("cause", "value")) == [("missing_position", "1002")]


@pytest.mark.parametrize(
    ("area", "expected"),
    [
        ({"county": 18}, {"fylke": "18"}),
        ({"municipality": 1804}, {"kommune": "1804"}),
        ({"contract_area": "1801 Bodø & Salten"}, {"kontraktsomrade": "1801 Bodø & Salten"}),
    ],
)
def test_request_names_the_area(import_records, nvdb, area, expected):
    import_records(query=NvdbQuery([79], **area))

    assert nvdb.calls[0].request.params == {
        "srid": "4326",
        "inkluder": "metadata,egenskaper,lokasjon,geometri",
        **expected,
    }


def test_failed_page_imports_nothing(import_records):
    job = import_records(build_object_record(), last_status=400)

    assert (job.failure, list_objects("name")) == ("nvdb_unavailable", [])


def test_file_row_with_the_nvdb_id_updates_the_same_object(import_records, import_file):
    import_records(build_object_record())

    job = import_file("Objekt Id;Objekttype;Navn;lat;lon\n1001;Stikkrenne;Storbekken;67;15")

    assert get_counts(job) == {"updated": 1}


@pytest.mark.parametrize("query", [NvdbQuery([], county=18), NvdbQuery([79], contract_area=" ")])
def test_query_needs_a_type_and_an_area(supervisor, query):
    with pytest.raises(ValidationError):
        start_nvdb_import(actor=supervisor, query=query)
