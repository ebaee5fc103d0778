#!/bin/sh
# Xcode build phase. Debug builds may use HTTP on the local network, for Metro
# and the development server. Other builds need HTTPS and the licence key.
set -e

fail_build() {
  echo "error: $1" >&2
  exit 1
}

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

case "$API_BASE_URL" in
  https://*) ;;
  *) fail_build "API_BASE_URL must start with https:// in a release build." ;;
esac

if [ -z "$BACKGROUND_GEOLOCATION_IOS_LICENCE" ]; then
  fail_build "BACKGROUND_GEOLOCATION_IOS_LICENCE must be set in a release build."
fi
