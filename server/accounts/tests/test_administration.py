from unittest.mock import patch

import pytest
from django.contrib.auth import authenticate
from django.core.management import CommandError, call_command

from accounts.models import Role, User
from accounts.tests.factories import PASSWORD, OrganisationFactory, UserFactory

pytestmark = pytest.mark.django_db


def create_administrator(email, *passwords):
    with patch("accounts.management.commands.create_administrator.getpass", side_effect=passwords):
        call_command("create_administrator", email)


def test_command_creates_a_licence_administrator_without_operator_access():
    create_administrator("Admin@example.com", PASSWORD, PASSWORD)

    user = authenticate(username="admin@example.com", password=PASSWORD)
    assert (user.role, user.is_staff) == (Role.LICENCE_ADMIN, False)


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (("admin@example.com", PASSWORD, "other"), "differ"),
        (("admin@example.com", "short", "short"), "too short"),
        (("Existing@example.com",), "already exists"),
        (("admin",), "valid email"),
    ],
)
def test_command_names_the_cause_of_a_refusal(arguments, expected_message):
    UserFactory(email="existing@example.com")

    with pytest.raises(CommandError, match=expected_message):
        create_administrator(*arguments)


@pytest.mark.parametrize(("is_operator", "expected_status"), [(True, 200), (False, 302)])
@pytest.mark.parametrize("page", ["", "add/", "{pk}/change/"])
def test_django_admin_is_for_operators_only(client, page, is_operator, expected_status):
    user = UserFactory(role=Role.LICENCE_ADMIN, is_staff=is_operator, is_superuser=is_operator)
    client.force_login(user)

    response = client.get("/admin/accounts/user/" + page.format(pk=user.pk))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("role", "expected_names"),
    [
        (Role.FIELD_WORKER, {"field_worker"}),
        (Role.CLIENT, {"client"}),
        (Role.SUPERVISOR, {"field_worker", "client", "supervisor"}),
        (Role.LICENCE_ADMIN, {*Role.values, "foreign"}),
    ],
)
def test_visible_accounts_depend_on_the_role(role, expected_names):
    organisation = OrganisationFactory()
    users = {
        name: UserFactory(organisation=organisation, role=name, display_name=name)
        for name in Role.values
    }
    UserFactory(display_name="foreign")

    assert {str(user) for user in User.objects.visible_to(users[role])} == expected_names


def test_operator_cannot_move_an_account_to_another_organisation(client):
    user = UserFactory()
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    data = {"email": user.email, "display_name": "Truck 9", "role": user.role, "language": "nb"}

    client.post(
        f"/admin/accounts/user/{user.pk}/change/", data | {"organisation": OrganisationFactory().pk}
    )

    assert User.objects.get(display_name="Truck 9").organisation == user.organisation
