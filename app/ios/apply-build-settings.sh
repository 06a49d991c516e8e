#!/bin/bash
# A build phase: carries app/.env into the built Info.plist.
set -e

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
mode=production
if [ "$CONFIGURATION" = Debug ]; then mode=development; fi

api_url=$("$NODE_BINARY" "$SRCROOT/../build-settings.js" $mode API_URL)
bugsnag_key=$("$NODE_BINARY" "$SRCROOT/../build-settings.js" $mode BUGSNAG_API_KEY)

plutil -replace BugsnagApiKey -string "$bugsnag_key" "$plist"

if [ $mode = development ]; then
  # Metro and the development server speak plain HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist"
elif [[ $api_url != https://* ]]; then
  echo "error: A release needs an https API_URL in app/.env." >&2
  exit 1
fi
