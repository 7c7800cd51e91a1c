from pathlib import Path

IOS_DIRECTORY = Path("ios")
# Each target has a directory of the same name, and also compiles the shared directory.
TARGET_NAMES = ("GoingTwice", "NotificationService", "Widgets")
SHARED_DIRECTORY_NAME = "Shared"


def list_files(directory_names: list[str], suffixes: set[str]) -> list[Path]:
    return sorted(
        path
        for directory_name in directory_names
        for path in (IOS_DIRECTORY / directory_name).rglob("*")
        if path.suffix in suffixes
    )
