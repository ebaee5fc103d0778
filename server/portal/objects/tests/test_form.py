import pytest

from registry.models import RegistryObject
from registry.tests.factories import RegistryObjectFactory
from roads.tests.factories import publish_records
from roads.tests.nvdb_records import build_record, get_coordinate

VALUES = {"name": "Sjøgata", "kind": "Stikkrenne", "lat": 67.5, "lon": 15.5}


@pytest.fixture
def post_object(client, organisation):
    def post_form(registry_object=None, **values):
        path = f"{registry_object.pk}/edit" if registry_object else "new"
        return client.post(f"/portal/objects/{path}", VALUES | values)

    return post_form


@pytest.fixture
def road_network(db):
    publish_records([build_record("EV6 S141D1 m0-1000")])


def get_position():
    return RegistryObject.objects.values_list("lat", "lon").get()


def test_object_is_created_with_kind_key_and_attributes(post_object):
    post_object(attributes_name=[" Note ", ""], attributes_value=["One\r\nTwo", ""])

    stored = RegistryObject.objects.get()
    assert (stored.kind, stored.attributes) == ("culvert", {"Note": "One\nTwo"})


def test_reference_alone_places_a_new_object(post_object, road_network):
    post_object(lat="", lon="", road_ref="e6 s141d1 m250")

    assert get_position() == pytest.approx(get_coordinate(0, 250))


@pytest.mark.parametrize(
    ("old_reference", "new_lat", "expected"),
    [
        ("EV6 S141D1 m10", 67.5, get_coordinate(0, 250)),
        ("EV6 S141D1 m10", 67.6, (67.6, 15.5)),
        ("EV6 S141D1 m250", 67.5, (67.5, 15.5)),
        ("", 67.5, (67.5, 15.5)),
    ],
)
def test_only_a_replaced_reference_moves_the_object(
    post_object, organisation, road_network, old_reference, new_lat, expected
):
    culvert = RegistryObjectFactory(
        organisation=organisation, road_ref=old_reference, lat=67.5, lon=15.5
    )

    post_object(culvert, road_ref="e6 s141d1 m250", lat=new_lat)

    assert get_position() == pytest.approx(expected)


@pytest.mark.parametrize(
    ("values", "field_name"),
    [
        ({"lon": ""}, "lon"),
        ({"lat": "", "lon": ""}, "road_ref"),
        ({"lat": 15, "lon": 67}, "lat"),
        ({"lat": "nan"}, "lat"),
        ({"attributes_name": ["A", "A"], "attributes_value": ["1", "2"]}, "attributes"),
        ({"attributes_name": "", "attributes_value": "1"}, "attributes"),
        ({"attributes_name": "A", "attributes_value": "\0"}, "attributes"),
        ({"attributes_name": "A", "attributes_value": "x" * 10_000}, "attributes"),
    ],
)
def test_invalid_value_is_refused_at_its_field(post_object, values, field_name):
    assert list(post_object(**values).context["form"].errors) == [field_name]


def test_refused_form_keeps_the_attributes(post_object):
    response = post_object(name="", attributes_name="Material", attributes_value="Steel")

    assert 'value="Material"' in response.text
    assert ">Steel</textarea>" in response.text


def test_deleted_object_is_not_found(client, organisation):
    url = f"/portal/objects/{RegistryObjectFactory(organisation=organisation).pk}"

    client.post(f"{url}/delete")

    assert client.get(url).status_code == 404
