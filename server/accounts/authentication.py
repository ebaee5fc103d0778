from django.http import HttpRequest
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated

from accounts.models import AccessToken, User


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, AccessToken]:
        token = AccessToken.objects.find_by_key(key)
        if token is None:
            raise AuthenticationFailed("The token is invalid or revoked.", "invalid_token")
        token.record_use()
        return token.user, token


def get_user(request: HttpRequest) -> User:
    """Returns `request.user`, narrowed to an authenticated user."""
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user
