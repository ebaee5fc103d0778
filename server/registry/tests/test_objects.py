import pytest
from django.core.exceptions import PermissionDenied, ValidationError
from django.http import Http404
from django.utils import timezone, translation

from registry.kinds import get_kind_name, normalise_kind
from registry.models import RegistryObject
from registry.services import ObjectFields, create_object, update_object
from registry.tests.factories import RegistryObjectFactory
from roads.tests.nvdb_records import get_coordinate


def build_fields(**overrides):
    return ObjectFields(**{"kind": "Kum", "name": "Sørli", "lat": 67.0, "lon": 15.0} | overrides)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("STIKKRENNE", "culvert"),
        ("Stikkrenne/Kulvert", "culvert"),
        ("Sign plate", "sign_plate"),
        (" Strøsandkasse ", "Strøsandkasse"),
    ],
)
def test_kind_is_stored_as_a_key_or_as_free_text(text, expected):
    assert normalise_kind(text) == expected


@pytest.mark.parametrize(("language", "expected"), [("en", "Culvert"), ("nb", "Stikkrenne")])
def test_kind_name_follows_the_language(language, expected):
    with translation.override(language):
        assert get_kind_name("culvert") == expected


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        ("stikkrenne SORLI", 1),
        ("culvert", 1),
        ("", 1),
        ("sørli & !(", 1),
        ("ev6 s141", 1),
        ("1234", 1),
        ("bru", 0),
        ("%", 0),
        ("_", 0),
    ],
)
def test_search_matches_kind_name_reference_and_id(db, text, expected_count):
    RegistryObjectFactory(name="Sørlibekken", external_id="12345678")

    assert RegistryObject.objects.filter_by_text(text).count() == expected_count


def test_pull_delivers_only_the_organisations_objects(api_client, user):
    RegistryObjectFactory()
    RegistryObjectFactory(organisation=user.organisation, road_ref="", attributes={"FKB_ID": "7"})

    (item,) = api_client.get("/objects").json()["items"]

    assert (item["kind"], item["roadRef"], item["attributes"]) == ("culvert", None, {"FKB_ID": "7"})


def test_object_without_coordinates_is_placed_by_its_reference(supervisor, road_network):
    fields = build_fields(lat=None, lon=None, road_ref="e6 s141 m250")

    created = create_object(actor=supervisor, fields=fields)

    assert (created.kind, created.road_ref) == ("manhole", "EV6 S141D1 m250")
    assert (created.lat, created.lon) == pytest.approx(get_coordinate(0, 250), abs=1e-6)


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"kind": "a" * 81}, "kind"),
        ({"lat": 91}, "lat"),
        ({"lat": float("nan")}, "lat"),
        ({"lat": None}, "road_ref"),
        ({"lat": None, "road_ref": "EV39 S1D1 m5"}, "road_ref"),
        ({"attributes": {"Note": "a" * 10_000}}, "attributes"),
    ],
)
def test_invalid_value_names_its_field(supervisor, overrides, expected_field):
    with pytest.raises(ValidationError) as error:
        create_object(actor=supervisor, fields=build_fields(**overrides))

    assert list(error.value.message_dict) == [expected_field]


def test_object_limit_counts_only_undeleted_objects(supervisor, monkeypatch):
    monkeypatch.setattr("common.limits.OBJECTS_PER_ORGANISATION", 1)
    RegistryObjectFactory(organisation=supervisor.organisation, deleted=True)
    create_object(actor=supervisor, fields=build_fields())

    with pytest.raises(ValidationError, match="at most 500,000 objects"):
        create_object(actor=supervisor, fields=build_fields())


def test_edit_keeps_the_last_work_time(supervisor):
    stored = RegistryObjectFactory(
        organisation=supervisor.organisation, last_work_at=timezone.now()
    )

    update_object(actor=supervisor, object_id=stored.pk, fields=build_fields(name="Nordli"))

    assert RegistryObject.objects.filter_by_text("nordli").get().last_work_at == stored.last_work_at


def test_object_of_another_organisation_gives_404(supervisor):
    with pytest.raises(Http404):
        update_object(actor=supervisor, object_id=RegistryObjectFactory().pk, fields=build_fields())


def test_field_worker_cannot_create_objects(user):
    with pytest.raises(PermissionDenied):
        create_object(actor=user, fields=build_fields())
