from typing import Any

from django import forms
from django.contrib.auth import forms as auth_forms
from django.contrib.auth.password_validation import validate_password
from django.utils.translation import gettext_lazy as _

from accounts.models import User

# Django's Bokmål catalogue leaves the first in English, and the field name in the second.
PASSWORD_MESSAGES = {
    "password_too_short": _("The password needs at least 8 characters."),
    "password_too_similar": _("The password is too similar to your e-mail address."),
}


def build_email_field() -> forms.EmailField:
    widget = forms.EmailInput({"autocomplete": "username", "autofocus": True})
    return forms.EmailField(label=_("E-mail"), widget=widget)


class SignInForm(auth_forms.AuthenticationForm):
    username = build_email_field()
    error_messages = {
        **auth_forms.AuthenticationForm.error_messages,
        "invalid_login": _("Wrong e-mail or password."),
    }


class PasswordResetForm(forms.Form):
    email = build_email_field()


# The base class is generic only in the stubs.
class SetPasswordForm(auth_forms.SetPasswordForm):  # type: ignore[type-arg]
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["new_password1"].help_text = _(
            "At least 8 characters. Avoid common passwords, only digits and your e-mail address."
        )
        self.fields["new_password2"].label = _("Repeat the new password")
        self.fields["new_password2"].help_text = ""

    def validate_password_for_user(self, user: User, password_field_name: str = "") -> None:
        """Reports a weak password beside the rules, rather than on the repetition."""
        try:
            if password := self.cleaned_data.get("new_password1"):
                validate_password(password, user)
        except forms.ValidationError as errors:
            for error in errors.error_list:
                self.add_error("new_password1", PASSWORD_MESSAGES.get(error.code or "", error))


class PasswordChangeForm(SetPasswordForm, auth_forms.PasswordChangeForm):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["old_password"].label = _("Current password")
