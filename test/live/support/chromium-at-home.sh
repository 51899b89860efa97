#!/bin/sh
exec nsenter --target "$HOME_PID" --net "$CHROMIUM_PATH" "$@"
