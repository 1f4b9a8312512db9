#!/bin/sh
# A build phase. Without Firebase's file the app builds and runs, and reports no crashes.
set -e

settings="$SRCROOT/Tercet/GoogleService-Info.plist"
bundled="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ ! -f "$settings" ]; then
  rm -f "$bundled"
  echo "note: Tercet/GoogleService-Info.plist is missing, so this build reports no crashes."
  exit 0
fi

cp "$settings" "$bundled"
if [ "$CONFIGURATION" = Release ]; then
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$settings"
fi
