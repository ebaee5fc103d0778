from getpass import getpass
from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction

from accounts.models import Organisation, Role, User


class Command(BaseCommand):
    help = "Creates a licence administrator and prompts for the password."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--name", default="Licence administrator")
        parser.add_argument("--organisation", default="Vegmeter")
        parser.add_argument("--operator", action="store_true", help="Also allow Django admin.")

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        organisation, _ = Organisation.objects.get_or_create(name=options["organisation"])
        user = User(
            organisation=organisation,
            email=options["email"].strip(),
            display_name=options["name"],
            role=Role.LICENCE_ADMIN,
            is_staff=options["operator"],
            is_superuser=options["operator"],
        )
        try:
            user.full_clean(exclude=["password"])
            user.set_password(_prompt_for_password(user))
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from error
        user.save()
        self.stdout.write(f"Created licence administrator {user.email}.")


def _prompt_for_password(user: User) -> str:
    password = getpass("Password: ")
    if password != getpass("Password (again): "):
        raise ValidationError("The passwords differ.")
    validate_password(password, user)
    return password
