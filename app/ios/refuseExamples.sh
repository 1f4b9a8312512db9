#!/bin/sh
# A build phase of archives only. With example settings the app could reach no server.
if grep -E 'tercet\.example|0-example' "$SRCROOT/../config.json"; then
  echo "error: app/config.json still holds examples. See docs/release.md."
  exit 1
fi
