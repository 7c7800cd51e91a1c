"""Check a release bundle's size, and that it holds no development or test module.

Usage: check_bundle.py BUNDLE_PATH, with the source map at BUNDLE_PATH.map
"""

import json
import os
import re
import sys
from collections.abc import Iterator
from pathlib import Path

from reporting import exit_on_errors

MAXIMUM_SIZE_BYTES = 3_600_000
FORBIDDEN_PATH_PATTERN = re.compile(r"^(dev|test|e2e|node_modules/react-native-web)/|/__tests__/")


def find_errors(bundle_path: Path) -> Iterator[str]:
    size_bytes = bundle_path.stat().st_size
    print(f"{bundle_path.name}: {size_bytes:,} bytes")
    if size_bytes > MAXIMUM_SIZE_BYTES:
        yield f"{bundle_path.name}: exceeds the limit of {MAXIMUM_SIZE_BYTES:,} bytes"

    source_map = json.loads(Path(f"{bundle_path}.map").read_bytes())
    for module_path in map(os.path.relpath, source_map["sources"]):
        if FORBIDDEN_PATH_PATTERN.search(module_path):
            yield f"{bundle_path.name}: contains {module_path}"


if __name__ == "__main__":
    exit_on_errors(find_errors(Path(sys.argv[1])))
