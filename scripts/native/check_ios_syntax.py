"""Check that each Swift file and property list parses."""

import plistlib
from collections.abc import Iterator
from xml.parsers.expat import ExpatError

import tree_sitter_swift
from ios_sources import SHARED_DIRECTORY_NAME, TARGET_NAMES, list_files
from reporting import exit_on_errors
from tree_sitter import Language, Node, Parser

DIRECTORY_NAMES = [*TARGET_NAMES, SHARED_DIRECTORY_NAME]


def find_innermost_error(node: Node) -> Node:
    child = next((child for child in node.children if child.has_error), None)
    return node if child is None else find_innermost_error(child)


def find_errors() -> Iterator[str]:
    parser = Parser(Language(tree_sitter_swift.language()))
    for path in list_files(DIRECTORY_NAMES, {".swift"}):
        root_node = parser.parse(path.read_bytes()).root_node
        if root_node.has_error:
            line_number = find_innermost_error(root_node).start_point.row + 1
            yield f"{path}:{line_number}: syntax error"

    for path in list_files(DIRECTORY_NAMES, {".plist", ".entitlements", ".xcprivacy"}):
        try:
            plistlib.loads(path.read_bytes())
        except (ExpatError, ValueError) as error:
            yield f"{path}: {error}"


if __name__ == "__main__":
    exit_on_errors(find_errors())
