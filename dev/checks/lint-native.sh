#!/usr/bin/env bash
# Checks the format of all tracked C++, Objective-C++ and Kotlin files.
set -euo pipefail
cd "$(dirname "$0")/../.."

for program in clang-format ktlint; do
  if ! command -v "$program" >/dev/null; then
    echo "Not found on PATH: $program" >&2
    exit 1
  fi
done

exit_status=0
git ls-files -z '*.h' '*.cpp' '*.mm' | xargs -0 clang-format --dry-run --Werror || exit_status=1
git ls-files -z '*.kt' '*.kts' | xargs -0 ktlint --relative || exit_status=1
exit "$exit_status"
