import pytest

from accounts.models import Role
from accounts.tests.factories import UserFactory
from portal.tests.pages import MARKUP, assert_markup_is_text, count_page_queries
from projects.models import Project
from projects.tests.factories import ProjectFactory
from registrations.tests.factories import PhotoFactory, RegistrationFactory
from workorders.tests.factories import WorkOrderFactory

URL = "/portal/projects"
VALUES = {"name": "Winter", "center_lat": 67.25, "center_lon": 15.4, "radius_m": 800}


@pytest.fixture
def project(organisation):
    return ProjectFactory(organisation=organisation)


def add_records(project):
    for factory in (RegistrationFactory, PhotoFactory, WorkOrderFactory):
        factory(organisation=project.organisation, project=project)


def test_project_is_created_with_its_clients(client, organisation):
    reader = UserFactory(organisation=organisation, role=Role.CLIENT)

    client.post(f"{URL}/new", VALUES | {"clients": reader.pk})

    assert reader.granted_projects.filter(organisation=organisation).values(*VALUES).get() == VALUES


def test_edit_withdraws_an_unchecked_grant(client, project):
    project.clients.add(UserFactory(organisation=project.organisation, role=Role.CLIENT))

    client.post(f"{URL}/{project.pk}/edit", VALUES)

    assert not project.clients.exists()


def test_client_of_another_organisation_cannot_be_granted(client, organisation):
    response = client.post(f"{URL}/new", VALUES | {"clients": UserFactory(role=Role.CLIENT).pk})

    assert list(response.context["form"].errors) == ["clients"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "x" * 81),
        ("radius_m", 49),
        ("radius_m", 50_001),
        ("center_lat", 91),
        ("center_lon", ""),
    ],
)
def test_invalid_value_is_refused_at_its_field(client, organisation, field_name, value):
    response = client.post(f"{URL}/new", VALUES | {field_name: value})

    assert list(response.context["form"].errors) == [field_name]


def test_deletion_keeps_the_registrations(client, project):
    add_records(project)

    client.post(f"{URL}/{project.pk}/delete")

    assert Project.objects.get().deleted
    assert not project.registrations.get().deleted


def test_list_summarises_open_orders_and_undeleted_registrations(client, project, organisation):
    add_records(project)
    expected_time = project.registrations.get().created_at
    RegistrationFactory(organisation=organisation, project=project, deleted=True)
    WorkOrderFactory(organisation=organisation, project=project, status="completed")

    (row,) = client.get(URL).context["page"].rows

    assert (row.open_order_count, row.last_registration_at) == (1, expected_time)


def test_search_treats_a_wildcard_as_text(client, project, organisation):
    expected = ProjectFactory(organisation=organisation, name="Salt 100%")

    assert client.get(URL, {"search": "%"}).context["page"].rows == [expected]


def test_photo_list_holds_only_photos_without_a_registration(client, project, organisation):
    add_records(project)
    expected = project.photos.get()
    PhotoFactory(
        organisation=organisation, project=project, registration=project.registrations.get()
    )

    assert client.get(f"{URL}/{project.pk}").context["page"].rows == [expected]


@pytest.mark.parametrize("path", ["", "/{pk}"])
def test_client_does_not_see_other_clients(client, sign_in, project, organisation, path):
    other_reader = UserFactory(organisation=organisation, role=Role.CLIENT, display_name="County")
    project.clients.add(other_reader, sign_in(Role.CLIENT, organisation=organisation))

    assert "County" not in client.get(URL + path.format(pk=project.pk)).text


@pytest.mark.parametrize("path", ["", "/{pk}", "/{pk}/edit"])
def test_markup_stays_text(client, organisation, path):
    project = ProjectFactory(organisation=organisation, name=MARKUP)

    assert_markup_is_text(client.get(URL + path.format(pk=project.pk)))


def test_query_count_does_not_grow_with_the_projects_records(client, project):
    url = f"{URL}/{project.pk}"
    add_records(project)
    expected = count_page_queries(client, url)
    add_records(project)

    assert count_page_queries(client, url) == expected


def test_map_says_when_it_omits_registrations(client, project, monkeypatch):
    monkeypatch.setattr("portal.projects.views.MAPPED_REGISTRATION_COUNT", 2)
    RegistrationFactory.create_batch(3, organisation=project.organisation, project=project)

    assert "Showing the newest 2 registrations." in client.get(f"{URL}/{project.pk}").text
