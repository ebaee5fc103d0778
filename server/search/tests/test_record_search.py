import pytest

from accounts.models import Role
from accounts.tests.factories import UserFactory
from projects.tests.factories import ProjectFactory
from registry.tests.factories import RegistryObjectFactory
from roads.tests.factories import ORIGIN, build_record, get_coordinate, publish_records
from search.services import search_all

for_each_record_type = pytest.mark.parametrize("factory", [ProjectFactory, RegistryObjectFactory])


@pytest.fixture
def user(db):
    return UserFactory()


def find_ids(text, user):
    return [result.id for result in search_all(text=text, user=user, origin=ORIGIN)]


def create_object(user, point_m, name="Kum"):
    position = get_coordinate(*point_m)._asdict()
    return RegistryObjectFactory(organisation=user.organisation, name=name, **position)


@for_each_record_type
def test_finds_a_record_in_any_spelling(user, factory):
    record = factory(organisation=user.organisation, name="Bjørkeveien nord")

    assert find_ids("bjorkevegen", user) == [record.id]


@for_each_record_type
def test_record_of_another_organisation_is_not_found(user, factory):
    factory(name="Bjørkeveien nord")

    assert find_ids("Bjørkeveien", user) == []


@for_each_record_type
def test_deleted_record_is_not_found(user, factory):
    factory(organisation=user.organisation, name="Bjørkeveien nord", deleted=True)

    assert find_ids("Bjørkeveien", user) == []


def test_client_finds_only_what_is_granted(db):
    client = UserFactory(role=Role.CLIENT)
    granted, _ = ProjectFactory.create_batch(2, organisation=client.organisation, name="Vinter")
    granted.clients.add(client)
    create_object(client, (0, 0), name="Vinter")

    assert find_ids("vinter", client) == [granted.id]


@pytest.mark.parametrize("spacing_m", [10, 200, 5000])
def test_many_matching_objects_give_the_nearest_20(user, spacing_m):
    objects = [create_object(user, (0, index * spacing_m)) for index in range(25, 0, -1)]

    assert find_ids("kum", user) == [record.id for record in objects[::-1][:20]]


def test_reference_ranks_above_a_nearer_object(user):
    publish_records([build_record()])
    create_object(user, (0, 0), name="Kum EV6 S141D1 m900")

    results = search_all(text="EV6 S141D1 m900", user=user, origin=ORIGIN)

    assert [result.kind for result in results] == ["reference", "object"]
