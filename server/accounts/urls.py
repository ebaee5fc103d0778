from django.urls import path

from accounts.views import LicenceCheckView, LoginView, LogoutView

urlpatterns = [
    path("auth/login", LoginView.as_view(), name="auth-login"),
    path("auth/logout", LogoutView.as_view(), name="auth-logout"),
    path("licence/check", LicenceCheckView.as_view(), name="licence-check"),
]
