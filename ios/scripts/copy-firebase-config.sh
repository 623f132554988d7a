#!/bin/bash
# Bundles the git-ignored Firebase configuration if it exists. Without it, crash reports are off.
set -eu

source_file="$SRCROOT/GoogleService-Info.plist"
bundled_file="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [[ -f "$source_file" ]]; then
  cp "$source_file" "$bundled_file"
else
  rm -f "$bundled_file"
fi
