"""How a registration is named and drawn, as in the app."""

from collections.abc import Mapping

from accounts.models import User
from portal.presentation import Appearance
from registrations.models import Category, Registration, RegistrationType

APPEARANCE_BY_TYPE: dict[str, Appearance] = {
    RegistrationType.CONDITION: Appearance("mdiEye", "info"),
    RegistrationType.DAMAGE: Appearance("mdiAlert", "error"),
    RegistrationType.DEVIATION: Appearance("mdiFlag", "warning"),
    RegistrationType.WORK_PERFORMED: Appearance("mdiCheck", "success"),
}


def get_registration_title(registration: Registration, category_names: Mapping[str, str]) -> str:
    return category_names.get(registration.category) or registration.get_type_display()


def load_category_names(user: User) -> dict[str, str]:
    categories = Category.objects.visible_to(user).only("key", "name_en", "name_nb")
    return categories.get_names_by_key()
