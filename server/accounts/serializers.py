from typing import Any

from rest_framework import serializers

from accounts.models import LicenceStatus, Role, User
from accounts.services import LicenceCheck


class LoginSerializer(serializers.Serializer[Any]):
    email = serializers.CharField(max_length=254)
    password = serializers.CharField(max_length=1024, trim_whitespace=False)
    device_name = serializers.CharField(max_length=120, allow_blank=True, required=False)


class UserSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    display_name = serializers.CharField()
    org_id = serializers.UUIDField(source="organisation_id")
    org_name = serializers.CharField(source="organisation.name")
    role = serializers.ChoiceField(Role.choices)


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = UserSerializer()


class LicenceSerializer(serializers.Serializer[LicenceCheck]):
    user_id = serializers.UUIDField()
    status = serializers.ChoiceField(LicenceStatus.choices)
    valid_until = serializers.DateTimeField(allow_null=True)
    last_checked_at = serializers.DateTimeField()
    reason = serializers.CharField(allow_blank=True)
