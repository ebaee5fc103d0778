from django.contrib.auth import authenticate, user_logged_in
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import AuthenticationFailed, Throttled
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import BearerAuthentication, get_user
from accounts.models import AccessToken, User
from accounts.serializers import LicenceSerializer, LoginSerializer, SessionSerializer
from accounts.services import check_licence
from accounts.throttling import SignInThrottledError
from common.serializers import validate_data


class LoginView(APIView):
    # A revoked token in the Authorization header must not prevent a new sign-in.
    authentication_classes = []
    permission_classes = [AllowAny]

    def get_authenticate_header(self, request: Request) -> str:
        # Without a challenge, DRF turns 401 into 403.
        return BearerAuthentication.keyword

    @extend_schema(operation_id="logIn", request=LoginSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Issues a bearer token. It needs no licence."""
        data = validate_data(LoginSerializer, request.data)
        try:
            user = authenticate(request, username=data["email"], password=data["password"])
        except SignInThrottledError as error:
            raise Throttled(error.retry_after_seconds) from error
        if user is None:
            raise AuthenticationFailed("Wrong e-mail or password.", "invalid_credentials")
        key = AccessToken.objects.issue_key(user, data.get("device_name", ""))
        user_logged_in.send(sender=User, request=request, user=user)
        return Response(SessionSerializer({"token": key, "user": user}).data)


class LogoutView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="logOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revokes the token of this request."""
        if isinstance(request.auth, AccessToken):
            request.auth.delete()
        return Response(status=204)


class LicenceCheckView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="checkLicence", request=None, responses=LicenceSerializer)
    def post(self, request: Request) -> Response:
        """Answers 200 for every licence status, including a missing licence."""
        return Response(LicenceSerializer(check_licence(get_user(request))).data)
