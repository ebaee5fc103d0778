from django import forms
from django.utils.translation import gettext_lazy as _

from registrations.models import Category, CategoryQuerySet


def list_categories_of_type(category: Category) -> CategoryQuerySet:
    categories = Category.objects.filter(organisation=category.organisation_id, type=category.type)
    return categories.exclude_deleted()


class CategoryForm(forms.ModelForm[Category]):
    class Meta:
        model = Category
        fields = ["name_nb", "name_en"]
        labels = {"name_nb": _("Name in Norwegian"), "name_en": _("Name in English")}

    def clean(self) -> None:
        others = list_categories_of_type(self.instance).exclude(pk=self.instance.pk)
        for field_name, name in list(self.cleaned_data.items()):
            if others.filter(**{f"{field_name}__iexact": name}).exists():
                self.add_error(field_name, _("Another category of this type has that name."))
