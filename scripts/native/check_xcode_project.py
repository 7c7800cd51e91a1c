"""Check that project.pbxproj parses, and that each target builds the files in its directory."""

import os
import re
from collections.abc import Iterator
from pathlib import Path

from ios_sources import IOS_DIRECTORY, SHARED_DIRECTORY_NAME, TARGET_NAMES, list_files
from openstep_parser import OpenStepDecoder
from reporting import exit_on_errors

PROJECT_PATH = IOS_DIRECTORY / "GoingTwice.xcodeproj" / "project.pbxproj"
BUILT_SUFFIXES = {".swift", ".mm", ".xcassets", ".xcprivacy"}
BUILD_PHASE_TYPES = {"PBXSourcesBuildPhase", "PBXResourcesBuildPhase"}


class XcodeProject:
    def __init__(self, text: str) -> None:
        document = OpenStepDecoder.ParseFromString(text)
        self.objects = document["objects"]
        root_object = self.objects[document["rootObject"]]
        self.target_ids = {
            self.objects[target_id]["name"]: target_id for target_id in root_object["targets"]
        }
        self.paths = dict(self.resolve_paths(root_object["mainGroup"], IOS_DIRECTORY))

    def resolve_paths(self, object_id: str, parent_path: Path) -> Iterator[tuple[str, Path]]:
        """Yield the id and path of a file or group, and of its descendants."""
        element = self.objects[object_id]
        path = Path(os.path.normpath(parent_path / element.get("path", "")))
        yield object_id, path
        for child_id in element.get("children", []):
            yield from self.resolve_paths(child_id, path)

    def list_built_paths(self, target_name: str) -> set[Path]:
        target = self.objects[self.target_ids[target_name]]
        phases = [self.objects[phase_id] for phase_id in target["buildPhases"]]
        return {
            self.paths[self.objects[build_file_id]["fileRef"]]
            for phase in phases
            if phase["isa"] in BUILD_PHASE_TYPES
            for build_file_id in phase["files"]
        }


def find_errors() -> Iterator[str]:
    text = PROJECT_PATH.read_text(encoding="utf-8")
    project = XcodeProject(text)

    for object_id in set(re.findall(r"\b[0-9A-F]{24}\b", text)) - set(project.objects):
        yield f"{PROJECT_PATH}: object {object_id} is referenced but not defined"

    for target_name in TARGET_NAMES:
        built_paths = project.list_built_paths(target_name)
        for path in list_files([target_name, SHARED_DIRECTORY_NAME], BUILT_SUFFIXES):
            if path not in built_paths:
                yield f"{path}: not in target {target_name}"
        for path in built_paths:
            if not path.exists():
                yield f"{path}: in target {target_name}, but does not exist"


if __name__ == "__main__":
    exit_on_errors(find_errors())
