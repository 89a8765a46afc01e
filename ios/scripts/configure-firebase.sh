#!/bin/sh
# Bundles the Firebase configuration and uploads debug symbols, if there is a configuration.
set -e

config_path="$SRCROOT/Stublight/GoogleService-Info.plist"
bundled_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ ! -f "$config_path" ]; then
  rm -f "$bundled_path"
  echo "note: $config_path does not exist, so this build sends no crash reports."
  exit 0
fi

cp "$config_path" "$bundled_path"
"$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$config_path"
