"""Injected latency and error responses."""

from typing import Generic, Literal, NamedTuple, TypeVar

Endpoint = Literal["watchlist", "token", "revoke", "identity"]
# The first two apply to every endpoint, the others to "watchlist" only.
ErrorKind = Literal[
    "http_500", "http_503", "truncated_xml", "call_limit", "internal_error", "partial_failure"
]

HTTP_STATUS_BY_ERROR: dict[ErrorKind, int] = {"http_500": 500, "http_503": 503}

Fault = TypeVar("Fault")


class CallScope(NamedTuple):
    """Describes one call or, where a field is None, the calls with any value of that field."""

    endpoint: Endpoint
    username: str | None = None
    page_number: int | None = None


class FaultTable(Generic[Fault]):
    def __init__(self) -> None:
        self._faults: dict[CallScope, Fault | None] = {}

    def set_fault(self, scope: CallScope, fault: Fault | None) -> None:
        self._faults[scope] = fault

    def get_fault(self, call: CallScope) -> Fault | None:
        """Return the fault of the narrowest scope that includes `call`."""
        for username in (call.username, None):
            for page_number in (call.page_number, None):
                if fault := self._faults.get(CallScope(call.endpoint, username, page_number)):
                    return fault
        return None
