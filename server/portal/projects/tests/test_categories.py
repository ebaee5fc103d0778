import pytest

from registrations.models import Category

URL = "/portal/projects/categories"
NAMES = {"name_nb": "Viltgjerde", "name_en": "Wildlife fence"}


def list_damage_categories():
    return list(Category.objects.exclude_deleted().filter(type="damage"))


def test_new_category_comes_last_in_its_type(client, organisation):
    client.post(f"{URL}/new/damage", {"name_nb": "Allé", "name_en": "Avenue"})

    assert list_damage_categories()[-1].name_en == "Avenue"


def test_unknown_type_is_not_found(client, organisation):
    assert client.get(f"{URL}/new/unknown").status_code == 404


def test_name_in_use_in_the_type_is_refused(client, organisation):
    response = client.post(f"{URL}/new/damage", NAMES | {"name_en": "GUARDRAIL"})

    assert list(response.context["form"].errors) == ["name_en"]


def test_renaming_keeps_the_key(client, organisation):
    category = Category.objects.get(key="damage.guardrail")

    client.post(f"{URL}/{category.pk}", NAMES)

    assert Category.objects.get(**NAMES).key == "damage.guardrail"


@pytest.mark.parametrize(
    ("index", "direction", "expected_indexes"),
    [(1, "up", [1, 0, 2]), (1, "down", [0, 2, 1]), (0, "up", [0, 1, 2])],
)
def test_category_moves_one_step(client, organisation, index, direction, expected_indexes):
    categories = list_damage_categories()

    client.post(f"{URL}/{categories[index].pk}/{direction}")

    assert [categories.index(item) for item in list_damage_categories()[:3]] == expected_indexes


def test_deleted_category_leaves_the_list(client, organisation):
    category = Category.objects.get(key="damage.guardrail")

    response = client.post(f"{URL}/{category.pk}/delete", follow=True)

    assert str(category.pk) not in response.text


def test_deleted_category_keeps_its_name(client, organisation):
    category = Category.objects.get(key="damage.guardrail")

    client.post(f"{URL}/{category.pk}/delete")

    assert Category.objects.get_names_by_key()[category.key] == "Guardrail"
