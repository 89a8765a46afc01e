#!/bin/sh
# Fails a release build whose .env is incomplete, or holds a variable that must not ship.
set -e

[ "$CONFIGURATION" = "Release" ] || exit 0

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/checkReleaseVariables.ts
