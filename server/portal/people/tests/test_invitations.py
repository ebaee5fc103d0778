import pytest
from django.test import Client
from pytest_django.asserts import assertContains

from accounts.models import Role, User
from accounts.tests.factories import OrganisationFactory, UserFactory
from portal.account.tests.links import NEW_PASSWORD, extract_link, set_password
from projects.tests.factories import ProjectFactory

EMAIL = "invited@example.com"
PROFILE = {"display_name": "Truck 2", "email": EMAIL, "role": "field_worker", "language": "en"}


@pytest.fixture
def post_profile(client, django_capture_on_commit_callbacks):
    def post_form(path="/portal/people/invite", **fields):
        with django_capture_on_commit_callbacks(execute=True):
            return client.post(path, PROFILE | fields)

    return post_form


def test_invited_person_chooses_a_password(sign_in, post_profile, mailoutbox):
    sign_in()

    post_profile()
    set_password(Client(), mailoutbox[0])

    assert User.objects.get(email=EMAIL).check_password(NEW_PASSWORD)


def test_invitation_is_in_the_language_of_the_recipient(sign_in, post_profile, mailoutbox):
    sign_in(language="en")

    post_profile(language="nb", role=Role.CLIENT)

    assert "Du er invitert til Vegmeter som byggherre" in mailoutbox[0].body


def test_line_break_in_a_name_adds_no_mail_header(sign_in, post_profile, mailoutbox):
    sign_in(organisation__name="Veg & Bru\nBcc: copy@example.com")

    post_profile()

    assert mailoutbox[0].subject == "Veg & Bru Bcc: copy@example.com has invited you to Vegmeter"
    assert mailoutbox[0].recipients() == [EMAIL]


def test_markup_stays_text_in_mail(sign_in, post_profile, mailoutbox):
    sign_in()

    post_profile(display_name="<b>Truck</b>")

    assert "Hello, <b>Truck</b>!" in mailoutbox[0].body
    assert mailoutbox[0].message().get_content_type() == "text/plain"


def test_address_in_use_is_refused_in_any_case(sign_in, post_profile):
    sign_in()

    response = post_profile(email=UserFactory().email.upper())

    assertContains(response, "This address already has an account.")


def test_supervisor_invites_only_to_the_own_organisation(sign_in, post_profile):
    supervisor = sign_in()

    post_profile(organisation=OrganisationFactory().pk)

    assert User.objects.get(email=EMAIL).organisation == supervisor.organisation


def test_licence_administrator_chooses_the_organisation(sign_in, post_profile):
    sign_in(Role.LICENCE_ADMIN)
    organisation = OrganisationFactory()

    post_profile(organisation=organisation.pk)

    assert User.objects.get(email=EMAIL).organisation == organisation


def test_supervisor_cannot_invite_a_licence_administrator(sign_in, post_profile):
    sign_in()

    assert list(post_profile(role=Role.LICENCE_ADMIN).context["form"].errors) == ["role"]


def test_invited_client_gets_the_chosen_projects(sign_in, post_profile):
    project = ProjectFactory(organisation=sign_in().organisation)

    post_profile(role=Role.CLIENT, projects=[project.pk])

    assert project.clients.get().email == EMAIL


def test_project_of_another_organisation_cannot_be_granted(sign_in, post_profile):
    sign_in()

    response = post_profile(role=Role.CLIENT, projects=[ProjectFactory().pk])

    assert list(response.context["form"].errors) == ["projects"]


def test_corrected_address_replaces_the_invitation(sign_in, post_profile, mailoutbox):
    sign_in()
    person_url = post_profile().url

    post_profile(person_url, email="corrected@example.com")

    assert mailoutbox[1].to == ["corrected@example.com"]
    assertContains(Client().get(extract_link(mailoutbox[0])), "This link no longer works")
