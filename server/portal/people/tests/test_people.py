import pytest
from pytest_django.asserts import assertContains, assertNotContains

from accounts.models import AccessToken, Role
from accounts.tests.factories import UserFactory
from projects.tests.factories import ProjectFactory
from workorders.tests.factories import WorkOrderFactory


def save_profile(client, person, **fields):
    profile = {"display_name": person.display_name, "role": person.role, "language": "en"}
    client.post(f"/portal/people/{person.pk}", profile | fields)
    person.refresh_from_db()


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["Owner", "Supervisor", "Truck 12", "Grader"]),
        ({"search": " 12 TRUCK "}, ["Truck 12"]),
        ({"search": "%"}, []),
        ({"search": "\x00"}, []),
        ({"role": "client"}, ["Owner"]),
        ({"status": "invited"}, ["Truck 12"]),
        ({"status": "deactivated"}, ["Grader"]),
    ],
)
def test_list_applies_the_filters(client, organisation, query, expected_names):
    UserFactory(organisation=organisation, display_name="Truck 12", password=None)
    UserFactory(organisation=organisation, display_name="Grader", is_active=False)
    UserFactory(organisation=organisation, display_name="Owner", role=Role.CLIENT)

    people = client.get("/portal/people", query).context["page"].rows

    assert [person.display_name for person in people] == expected_names


def test_supervisor_cannot_open_a_licence_administrator(client, organisation):
    administrator = UserFactory(organisation=organisation, role=Role.LICENCE_ADMIN)

    assert client.get(f"/portal/people/{administrator.pk}").status_code == 404


def test_own_role_cannot_be_changed(client, sign_in):
    administrator = sign_in(Role.LICENCE_ADMIN)

    save_profile(client, administrator, role=Role.SUPERVISOR)

    assert administrator.role == Role.LICENCE_ADMIN


def test_address_of_an_account_in_use_cannot_be_changed(client, organisation):
    person = UserFactory(organisation=organisation, email="driver@example.com")

    save_profile(client, person, email="other@example.com", display_name="Renamed")

    assert (person.email, person.display_name) == ("driver@example.com", "Renamed")


def test_saving_replaces_the_granted_projects(client, organisation):
    person = UserFactory(organisation=organisation, role=Role.CLIENT)
    ProjectFactory(organisation=organisation, clients=[person])
    project = ProjectFactory(organisation=organisation)

    save_profile(client, person, projects=[project.pk])

    assert list(person.granted_projects.all()) == [project]


def test_leaving_the_client_role_withdraws_the_grants(client, organisation):
    person = UserFactory(organisation=organisation, role=Role.CLIENT)
    project = ProjectFactory(organisation=organisation, clients=[person])

    save_profile(client, person, role=Role.FIELD_WORKER, projects=[project.pk])

    assert (person.role, person.granted_projects.count()) == (Role.FIELD_WORKER, 0)


def test_grant_of_a_deleted_project_stays_listed(client, organisation):
    person = UserFactory(organisation=organisation, role=Role.CLIENT)
    ProjectFactory(organisation=organisation, clients=[person], name="Winter", deleted=True)

    assertContains(client.get(f"/portal/people/{person.pk}"), "Winter (deleted)")


def test_licence_administrator_does_not_see_grants(client, sign_in):
    sign_in(Role.LICENCE_ADMIN)
    person = UserFactory(role=Role.CLIENT)
    project = ProjectFactory(organisation=person.organisation, clients=[person])

    assertNotContains(client.get(f"/portal/people/{person.pk}"), project.name)


def test_save_by_a_licence_administrator_keeps_the_grants(client, sign_in):
    sign_in(Role.LICENCE_ADMIN)
    person = UserFactory(role=Role.CLIENT)
    ProjectFactory(organisation=person.organisation, clients=[person])

    save_profile(client, person, display_name="Renamed")

    assert (person.display_name, person.granted_projects.count()) == ("Renamed", 1)


def test_deactivation_signs_out_all_phones(client, organisation):
    person = UserFactory(organisation=organisation)
    AccessToken.objects.issue_key(person)

    client.post(f"/portal/people/{person.pk}/deactivate")

    person.refresh_from_db()
    assert (person.is_active, person.tokens.count()) == (False, 0)


def test_deactivation_dialog_counts_open_orders(client, organisation):
    order = WorkOrderFactory(organisation=organisation)

    assertContains(client.get(f"/portal/people/{order.assignee_id}"), "1 open work order will")


def test_own_account_cannot_be_deactivated(client, sign_in):
    assert client.post(f"/portal/people/{sign_in().pk}/deactivate").status_code == 403


def test_deactivated_account_can_be_reactivated(client, organisation):
    person = UserFactory(organisation=organisation, is_active=False)

    client.post(f"/portal/people/{person.pk}/activate")

    person.refresh_from_db()
    assert person.is_active


def test_signing_out_a_lost_phone_keeps_the_other_one(client, organisation):
    person = UserFactory(organisation=organisation)
    AccessToken.objects.issue_key(person, "Lost")
    AccessToken.objects.issue_key(person, "Kept")

    client.post(f"/portal/phones/{person.tokens.get(device_name='Lost').pk}/sign-out")

    assert person.tokens.get().device_name == "Kept"
