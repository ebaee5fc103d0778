from django.contrib.auth.decorators import login_not_required
from django.contrib.auth.views import LogoutView
from django.urls import path

from portal.account import views

app_name = "account"
urlpatterns = [
    path("sign-in", views.SignInView.as_view(), name="sign-in"),
    path("sign-out", login_not_required(LogoutView.as_view()), name="sign-out"),
    path("password-reset", views.request_password_reset, name="password-reset"),
    path("password-reset/sent", views.show_reset_sent, name="password-reset-sent"),
    path("password-reset/done", views.show_password_saved, name="password-saved"),
    path("password/<uidb64>/<token>", views.SetPasswordView.as_view(), name="set-password"),
    path("account", views.show_account, name="index"),
    path("account/password", views.change_password, name="password-change"),
]
