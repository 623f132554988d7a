#!/bin/bash
# Fails a release build that has no HTTPS API address or no link host.
set -eu

if [[ "$CONFIGURATION" == Debug ]]; then
  exit 0
fi
if [[ ! "${ROAMLARK_API_URL:-}" =~ ^https://[A-Za-z0-9.-]+(:[0-9]+)?$ ]]; then
  echo "error: ROAMLARK_API_URL must have the form https://host, but is '${ROAMLARK_API_URL:-}'."
  exit 1
fi
if [[ ! "${ROAMLARK_LINK_HOST:-}" =~ ^[A-Za-z0-9.-]+$ ]]; then
  echo "error: ROAMLARK_LINK_HOST must be a host name, but is '${ROAMLARK_LINK_HOST:-}'."
  exit 1
fi
