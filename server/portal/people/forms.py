from typing import Any, cast

from django import forms
from django.db import transaction
from django.db.models import Q
from django.utils.html import format_html
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from accounts.models import Organisation, Role, User
from portal.account.services import save_account
from portal.conflicts import ConflictCheckMixin
from portal.people.roles import ROLE_DESCRIPTIONS, list_assignable_roles
from projects.models import Project

PROFILE_FIELDS = ["display_name", "email", "role", "language"]


class ProjectsField(forms.ModelMultipleChoiceField[Project]):
    widget = forms.CheckboxSelectMultiple

    def label_from_instance(self, obj: Project) -> str:
        return gettext("%(name)s (deleted)") % {"name": obj.name} if obj.deleted else obj.name


class PersonForm(ConflictCheckMixin, forms.ModelForm[User]):
    """Edits an account within the rights of `manager`."""

    projects = ProjectsField(
        Project.objects.none(),
        label=_("Shared projects"),
        required=False,
        help_text=_("The client sees the registrations, tracks and work orders of these projects."),
    )

    class Meta:
        model = User
        fields = PROFILE_FIELDS
        labels = {
            "display_name": _("Name"),
            "email": _("E-mail"),
            "role": _("Role"),
            "language": _("Language of e-mails"),
        }
        help_texts = {
            "display_name": _("A person or a vehicle."),
            "role": _("Only a field worker can upload from the app."),
        }
        error_messages = {"email": {"unique": _("This address already has an account.")}}
        widgets = {"role": forms.RadioSelect}

    def __init__(self, *args: Any, manager: User, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.manager = manager
        self._limit_roles(manager)
        self._limit_projects(manager)
        # A new address would let a manager reset the password and take over the account.
        self.fields["email"].disabled = (
            self.instance.has_usable_password() or self.instance.is_staff
        )

    def _limit_roles(self, manager: User) -> None:
        field = cast(forms.ChoiceField, self.fields["role"])
        markup = (
            '<span class="media-body"><strong>{}</strong> <span class="secondary">{}</span></span>'
        )
        field.choices = [
            (role.value, format_html(markup, role.label, ROLE_DESCRIPTIONS[role]))
            for role in list_assignable_roles(manager)
        ]
        if self.instance == manager:
            field.disabled = True
            field.help_text = _("You cannot change your own role.")

    def _limit_projects(self, manager: User) -> None:
        if manager.role != Role.SUPERVISOR:
            del self.fields["projects"]
            return
        field = cast(ProjectsField, self.fields["projects"])
        field.initial = list(self.instance.granted_projects.values_list("pk", flat=True))
        # A deleted project keeps its records, so its grant must stay removable.
        is_listed = Q(deleted=False) | Q(pk__in=field.initial)
        projects = Project.objects.visible_to(manager).filter(is_listed)
        field.queryset = projects
        if not projects.exists():
            field.help_text = _("There are no projects to share yet. Create one under Projects.")

    @transaction.atomic
    def save_person(self) -> User:
        self._save_profile()
        if self.instance.role != Role.CLIENT:
            self.instance.granted_projects.set([])
        elif "projects" in self.fields:
            self.instance.granted_projects.set(self.cleaned_data["projects"])
        return self.instance

    def _save_profile(self) -> None:
        # A full save could undo a concurrent password change or deactivation.
        save_account(self.instance, actor=self.manager, update_fields=PROFILE_FIELDS)


class InvitationForm(PersonForm):
    organisation = forms.ModelChoiceField(
        Organisation.objects.all(), label=_("Organisation"), empty_label=_("Choose an organisation")
    )

    def __init__(self, *args: Any, manager: User, **kwargs: Any) -> None:
        person = User(organisation=manager.organisation, language=manager.language)
        person.set_unusable_password()
        super().__init__(*args, manager=manager, instance=person, **kwargs)
        if manager.role != Role.LICENCE_ADMIN:
            del self.fields["organisation"]

    def _save_profile(self) -> None:
        if "organisation" in self.fields:
            self.instance.organisation = self.cleaned_data["organisation"]
        save_account(self.instance, actor=self.manager)
