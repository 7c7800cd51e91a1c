"""Check that the Android XML is well-formed, and that each referenced resource is defined."""

import re
from collections.abc import Iterator
from pathlib import Path
from xml.etree import ElementTree

from reporting import exit_on_errors

SOURCE_DIRECTORY = Path("android/app/src/main")
APPCOMPAT_PREFIX = "abc_"
# Matches @type/name in XML and R.type.name in Kotlin, but not the platform's android.R.
REFERENCE_PATTERN = re.compile(r"(?:@|(?<![\w.])R\.)(\w+)[/.]([\w.]+)")


def find_syntax_errors() -> Iterator[str]:
    for path in SOURCE_DIRECTORY.rglob("*.xml"):
        try:
            ElementTree.parse(path)
        except ElementTree.ParseError as error:
            yield f"{path}: {error}"


def list_defined_resources() -> Iterator[tuple[str, str]]:
    """Yield the type and name of each resource."""
    for path in SOURCE_DIRECTORY.glob("res/*/*"):
        resource_type = path.parent.name.split("-")[0]
        if resource_type == "values":
            for element in ElementTree.parse(path).getroot():
                yield element.tag, element.attrib["name"]
        else:
            yield resource_type, path.stem
        if resource_type == "layout":
            for name in re.findall(r"@\+id/(\w+)", path.read_text(encoding="utf-8")):
                yield "id", name


def find_reference_errors() -> Iterator[str]:
    defined_resources = set(list_defined_resources())
    for path in [*SOURCE_DIRECTORY.rglob("*.xml"), *SOURCE_DIRECTORY.rglob("*.kt")]:
        references = set(REFERENCE_PATTERN.findall(path.read_text(encoding="utf-8")))
        for resource_type, name in references - defined_resources:
            if not name.startswith(APPCOMPAT_PREFIX):
                yield f"{path}: resource {resource_type}/{name} is not defined"


if __name__ == "__main__":
    exit_on_errors(find_syntax_errors())
    exit_on_errors(find_reference_errors())
