#!/usr/bin/env bash
# Builds the release bundle of each platform and compiles it to Hermes bytecode.
# Fails if a bundle contains a module from dev/ or e2e/.
set -euo pipefail
cd "$(dirname "$0")/../.."

output_directory=build/bundles

case "$(uname -s)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

mkdir -p "$output_directory"
for platform in android ios; do
  bundle="$output_directory/$platform.js"
  npx react-native bundle --platform "$platform" --dev false --entry-file index.js \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map"

  node - "$bundle.map" <<'JS'
const sourceMapPath = process.argv[2];
const { sources } = JSON.parse(require('node:fs').readFileSync(sourceMapPath, 'utf8'));
const developmentModules = sources
  .map(source => require('node:path').relative('.', source))
  .filter(source => /^(dev|e2e)\//.test(source));
if (developmentModules.length > 0) {
  console.error(`${sourceMapPath} lists development modules: ${developmentModules.join(', ')}`);
  process.exit(1);
}
JS

  "$hermesc" -O -w -emit-binary -out "$output_directory/$platform.hbc" "$bundle"
  echo "Built $output_directory/$platform.hbc"
done
