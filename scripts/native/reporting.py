import sys
from collections.abc import Iterable


def exit_on_errors(errors: Iterable[str]) -> None:
    """Print `errors` to stderr and exit with status 1, unless there are none."""
    message = "\n".join(errors)
    if message:
        sys.exit(message)
