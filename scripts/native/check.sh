#!/usr/bin/env bash
# Checks the phone builds as far as is possible without Xcode or the Android SDK.
# Requires node_modules, and python3 and ktlint on PATH.
set -euo pipefail
cd "$(dirname "$0")/../.."

if ! command -v ktlint >/dev/null; then
  echo "ktlint is not on PATH. Install ktlint 1.8 and run this script again." >&2
  exit 1
fi

case "$(uname)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

python3 -m venv "$output_directory/venv"
python="$output_directory/venv/bin/python"
"$python" -m pip install --quiet --disable-pip-version-check -r scripts/native/requirements.txt

echo "Swift syntax and property lists"
"$python" scripts/native/check_ios_syntax.py

echo "Xcode project"
"$python" scripts/native/check_xcode_project.py

echo "Kotlin"
ktlint --relative 'android/app/src/**/*.kt'

echo "Android XML and resource references"
"$python" scripts/native/check_android_resources.py

for platform in ios android; do
  echo "TurboModule signatures ($platform)"
  codegen_directory="$output_directory/codegen-$platform"
  npx react-native codegen --platform "$platform" --outputPath "$codegen_directory" >/dev/null
  "$python" scripts/native/check_module_signatures.py "$platform" "$codegen_directory"

  echo "Release bundle ($platform)"
  bundle="$output_directory/$platform.bundle"
  npx react-native bundle --platform "$platform" --entry-file index.js --dev false --minify true \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map" >/dev/null
  "$python" scripts/native/check_bundle.py "$bundle"
  # -w hides the warnings about globals that React Native defines at run time.
  "$hermesc" -w -O -emit-binary -out "$bundle.hbc" "$bundle"
done
