#!/bin/bash
# Xcode runs this before it compiles the app.
set -e

# Sets NODE_BINARY.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

cd "$SRCROOT/.."
"$NODE_BINARY" scripts/checkBuildSettings.js ios "$CONFIGURATION"

# AppDelegate.swift reads this resource at launch.
resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
mkdir -p "$resources_directory"
"$NODE_BINARY" scripts/printBuildSetting.js GOOGLE_MAPS_IOS_API_KEY \
  > "$resources_directory/GoogleMapsApiKey.txt"

"$NODE_BINARY" scripts/writeLicences.js ios
cd "$SRCROOT"
"$PODS_ROOT/LicensePlist/license-plist" --add-version-numbers --output-path ./Settings.bundle
