# Bundles Firebase's config file if there is one. As an ordinary resource, it
# would fail the build of every clone that has none.
set -e

config="$SRCROOT/GoogleService-Info.plist"
bundled="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$config" ]; then
  cp "$config" "$bundled"
else
  rm -f "$bundled"
fi
