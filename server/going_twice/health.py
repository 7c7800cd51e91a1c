from typing import Literal

from fastapi import APIRouter

from going_twice.alerts.backlog import get_oldest_due_alert_age
from going_twice.dependencies import CurrentTimeDependency, SessionFactoryDependency
from going_twice.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"]
    oldest_due_alert_age_seconds: float | None


@router.get("/health")
# The app's reachability probe and many uptime monitors send HEAD.
@router.head("/health", include_in_schema=False)
async def get_health(
    session_factory: SessionFactoryDependency, current_time: CurrentTimeDependency
) -> HealthResponse:
    """Confirm that the database answers. A growing alert age means that no worker keeps up."""
    async with session_factory.begin() as session:
        age = await get_oldest_due_alert_age(session, current_time)
    return HealthResponse(
        status="ok", oldest_due_alert_age_seconds=None if age is None else age.total_seconds()
    )
