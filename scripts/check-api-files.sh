#!/usr/bin/env bash
# Fails if server/openapi.yaml or the generated client differs from what the server's code generates.
set -euo pipefail
cd "$(dirname "$0")/.."

# Inside the project, because the generator reads the nearest tsconfig.json.
output_directory=$(mktemp -d "$PWD/api-check.XXXXXX")
trap 'rm -r "$output_directory"' EXIT

poetry -C server run python manage.py spectacular --validate --fail-on-warn --settings dev.settings \
  --file "$output_directory/openapi.yaml"
npx openapi-ts --silent --output "$output_directory/client"

if ! diff -q "$output_directory/openapi.yaml" server/openapi.yaml ||
  ! diff -qr "$output_directory/client" src/services/api/generated; then
  echo 'server/openapi.yaml or the API client is stale. Run `npm run generate:api` and commit the result.' >&2
  exit 1
fi
