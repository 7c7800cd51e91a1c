"""Check that DeviceModule defines each method of the generated spec, with the same signature.

Usage: check_module_signatures.py ios|android CODEGEN_DIRECTORY
"""

import re
import sys
from collections.abc import Iterator
from pathlib import Path

from reporting import exit_on_errors

IOS_MODULE_PATH = Path("ios/GoingTwice/DeviceModule.mm")
ANDROID_MODULE_PATH = Path("android/app/src/main/java/com/goingtwice/app/DeviceModule.kt")


def list_objective_c_signatures(codegen_directory: Path) -> list[str]:
    [header_path] = codegen_directory.rglob("GoingTwiceSpecs.h")
    protocol_text = header_path.read_text().split("@protocol")[1].split("@end")[0]
    return re.findall(r"- \([^;]+", protocol_text)


def convert_parameters_to_kotlin(java_parameters: str) -> str:
    """Convert "double timeMs, Promise promise" to "timeMs: Double, promise: Promise"."""
    return ", ".join(
        f"{name}: {java_type[0].upper()}{java_type[1:]}"
        for java_type, name in re.findall(r"(\w+) (\w+)", java_parameters)
    )


def list_kotlin_signatures(codegen_directory: Path) -> list[str]:
    [spec_path] = codegen_directory.rglob("NativeDeviceModuleSpec.java")
    methods = re.findall(r"public abstract \w+ (\w+)\((.*)\);", spec_path.read_text())
    return [
        f"override fun {name}({convert_parameters_to_kotlin(parameters)})"
        for name, parameters in methods
    ]


def remove_separators(text: str) -> str:
    return re.sub(r"[\s,]", "", text)


def find_errors(platform: str, codegen_directory: Path) -> Iterator[str]:
    if platform == "ios":
        module_path = IOS_MODULE_PATH
        signatures = list_objective_c_signatures(codegen_directory)
    else:
        module_path = ANDROID_MODULE_PATH
        signatures = list_kotlin_signatures(codegen_directory)

    if not signatures:
        yield f"{codegen_directory}: no generated method found"
    module_text = remove_separators(module_path.read_text(encoding="utf-8"))
    for signature in signatures:
        if remove_separators(signature) not in module_text:
            yield f"{module_path}: missing {signature}"


if __name__ == "__main__":
    exit_on_errors(find_errors(sys.argv[1], Path(sys.argv[2])))
