import pytest
from django.utils import translation

from accounts.tests.factories import OrganisationFactory
from registrations.models import Category, RegistrationType


def test_new_organisation_has_categories_for_every_type(api_client, user):
    categories = api_client.get("/categories").json()["items"]

    assert {category["type"] for category in categories} == set(RegistrationType.values)


@pytest.mark.parametrize(("language", "expected"), [("en", "Guardrail"), ("nb", "Rekkverk")])
def test_name_follows_the_active_language(user, language, expected):
    with translation.override(language):
        names_by_key = Category.objects.visible_to(user).get_names_by_key()

    assert names_by_key["damage.guardrail"] == expected


def test_category_of_another_organisation_is_not_visible(user):
    OrganisationFactory()

    categories = Category.objects.visible_to(user)

    assert {category.organisation_id for category in categories} == {user.organisation_id}
