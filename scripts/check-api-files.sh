#!/usr/bin/env bash
# Fails if server/openapi.yaml or the generated client differs from what the server's code generates.
set -euo pipefail
cd "$(dirname "$0")/.."

hash_api_files() {
  find server/openapi.yaml src/services/api/generated -type f | sort | xargs cksum
}

previous_hashes=$(hash_api_files)
npm run --silent generate:api >/dev/null
if [ "$previous_hashes" != "$(hash_api_files)" ]; then
  echo "server/openapi.yaml or src/services/api/generated was stale and has been regenerated. Commit the result." >&2
  exit 1
fi
