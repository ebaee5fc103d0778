"""Input limits. The app's tests compare its constants with the same JSON file."""

import json
from pathlib import Path

_limits: dict[str, int] = json.loads(Path(__file__).with_name("field_limits.json").read_bytes())

COMMENT_MAX_LENGTH = _limits["commentMaxLength"]
CATEGORY_MAX_LENGTH = _limits["categoryMaxLength"]
PROJECT_NAME_MAX_LENGTH = _limits["projectNameMaxLength"]
PROJECT_RADIUS_MIN_M = _limits["projectRadiusMinM"]
PROJECT_RADIUS_MAX_M = _limits["projectRadiusMaxM"]
ROAD_REFERENCE_LABEL_MAX_LENGTH = _limits["roadReferenceLabelMaxLength"]
STAMP_TEXT_MAX_LENGTH = _limits["stampTextMaxLength"]
TRACK_NAME_MAX_LENGTH = _limits["trackNameMaxLength"]
PHOTOS_PER_REGISTRATION = _limits["photosPerRegistration"]
PHOTO_MAX_BYTES = _limits["photoMaxBytes"]
PHOTO_MAX_PIXELS = _limits["photoMaxPixels"]
JSON_REQUEST_MAX_BYTES = _limits["jsonRequestMaxBytes"]
POINTS_PER_TRACK = _limits["pointsPerTrack"]
POINTS_PER_UPLOAD = _limits["pointsPerUpload"]
OBJECTS_PER_ORGANISATION = _limits["objectsPerOrganisation"]
OBJECTS_PER_WORK_ORDER = _limits["objectsPerWorkOrder"]
