from django.contrib import messages
from django.contrib.auth import update_session_auth_hash
from django.contrib.auth.decorators import login_not_required
from django.contrib.auth.views import LoginView, PasswordResetConfirmView
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.urls import reverse_lazy
from django.utils.translation import gettext as _
from django.views.decorators.debug import sensitive_post_parameters

from accounts.models import Role, User, normalise_email
from portal.access import PortalRequest, allow_roles
from portal.account.forms import PasswordChangeForm, PasswordResetForm, SetPasswordForm, SignInForm
from portal.account.services import queue_password_mail


class SignInView(LoginView):
    form_class = SignInForm
    template_name = "portal/account/sign_in.html"


class SetPasswordView(PasswordResetConfirmView):
    """The target of the link in an invitation or a password reset."""

    form_class = SetPasswordForm
    template_name = "portal/account/set_password.html"
    success_url = reverse_lazy("portal:account:password-saved")

    def get_user(self, uidb64: str) -> User | None:
        user = super().get_user(uidb64)
        return user if user and user.is_active else None


@login_not_required
def request_password_reset(request: HttpRequest) -> HttpResponse:
    form = PasswordResetForm(request.POST or None)
    if form.is_valid():
        email = normalise_email(form.cleaned_data["email"])
        # Every outcome gets the same response, which would otherwise reveal who has an account.
        if user := User.objects.filter(email=email, is_active=True).first():
            queue_password_mail(user)
        return redirect("portal:account:password-reset-sent")
    return render(request, "portal/account/password_reset.html", {"form": form})


@login_not_required
def show_reset_sent(request: HttpRequest) -> HttpResponse:
    return render(request, "portal/account/password_reset_sent.html")


@login_not_required
def show_password_saved(request: HttpRequest) -> HttpResponse:
    return render(request, "portal/account/password_saved.html")


@allow_roles(*Role)
def show_account(request: PortalRequest) -> HttpResponse:
    return render(request, "portal/account/index.html", {"person": request.user})


@allow_roles(*Role)
@sensitive_post_parameters()
def change_password(request: PortalRequest) -> HttpResponse:
    form = PasswordChangeForm(request.user, request.POST or None)
    if form.is_valid():
        update_session_auth_hash(request, form.save())
        messages.success(request, _("Your password is changed. Sign in again on your phone."))
        return redirect("portal:account:index")
    return render(request, "portal/account/password_change.html", {"form": form})
