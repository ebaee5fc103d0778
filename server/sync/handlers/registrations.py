from registrations.models import Photo, Registration
from registrations.photos import delete_photo, move_photo
from registrations.serializers import PhotoPayloadSerializer, RegistrationPayloadSerializer
from registrations.services import delete_registration, save_registration
from sync.handlers.base import Handler

REGISTRATION_HANDLER = Handler(
    Registration, RegistrationPayloadSerializer, save_registration, delete_registration
)
PHOTO_HANDLER = Handler(Photo, PhotoPayloadSerializer, move_photo, delete_photo)
