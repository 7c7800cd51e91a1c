"""A running clock that end-to-end tests can move forward."""

from datetime import UTC, datetime, timedelta

from fastapi import APIRouter
from pydantic import Field

from going_twice.schemas import RequestModel, ResponseModel

MAX_ADVANCE = timedelta(days=365)


class AdvanceableClock:
    def __init__(self) -> None:
        self._offset = timedelta()

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration


class AdvanceClockRequest(RequestModel):
    seconds: float = Field(ge=0, le=MAX_ADVANCE.total_seconds())


class ClockResponse(ResponseModel):
    current_time: datetime


def create_router(clock: AdvanceableClock) -> APIRouter:
    router = APIRouter()

    @router.post("/dev/clock/advance")
    async def advance_clock(body: AdvanceClockRequest) -> ClockResponse:
        clock.advance_time(timedelta(seconds=body.seconds))
        return ClockResponse(current_time=clock.get_current_time())

    return router
