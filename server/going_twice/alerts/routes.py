from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query, Request

from going_twice.accounts.authentication import CurrentSession
from going_twice.accounts.locking import lock_authenticated_user
from going_twice.accounts.rate_limits import RateLimit, RateLimitedError, enforce_rate_limit
from going_twice.alerts.alert_list import create_alert_response, load_alert_list
from going_twice.alerts.details import load_alert_details
from going_twice.alerts.live_activities.selection import load_selections
from going_twice.alerts.local_schedule import load_local_schedule
from going_twice.alerts.models import AlertStatus
from going_twice.alerts.notices import create_test_alert
from going_twice.alerts.schemas import (
    AlertListResponse,
    AlertResponse,
    LiveActivityListResponse,
    LocalScheduleResponse,
)
from going_twice.dependencies import CurrentTimeDependency, SessionFactoryDependency
from going_twice.devices.tokens import has_push_token
from going_twice.errors import describe_errors

DEFAULT_LIST_LIMIT = 200
MAX_LIST_LIMIT = 5000
TEST_ALERT_RATE_LIMIT = RateLimit("test_alert", max_requests=10, window=timedelta(minutes=1))

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
async def list_alerts(
    user_session: CurrentSession,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
    status: Annotated[list[AlertStatus], Query(default_factory=list)],
    limit: Annotated[int, Query(ge=1, le=MAX_LIST_LIMIT)] = DEFAULT_LIST_LIMIT,
) -> AlertListResponse:
    statuses = set(status or AlertStatus)
    async with session_factory.begin() as session:
        alerts = await load_alert_list(session, user_session.user_id, statuses, limit, current_time)
    return AlertListResponse(alerts=alerts)


@router.get("/alerts/local-schedule")
async def get_local_schedule(
    request: Request,
    user_session: CurrentSession,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> LocalScheduleResponse:
    is_push_configured = request.app.state.push_delivery is not None
    async with session_factory.begin() as session:
        is_push_enabled = is_push_configured and await has_push_token(session, user_session.id)
        return await load_local_schedule(
            session, user_session.user_id, is_push_enabled, current_time
        )


@router.post("/alerts/test", status_code=201, responses=describe_errors(RateLimitedError))
async def send_test_alert(
    user_session: CurrentSession,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> AlertResponse:
    user_id = user_session.user_id
    await enforce_rate_limit(session_factory, TEST_ALERT_RATE_LIMIT, str(user_id), current_time)
    async with session_factory.begin() as session:
        user = await lock_authenticated_user(session, user_id)
        alert_id = create_test_alert(session, user, current_time)
        [alert] = await load_alert_details(session, [alert_id])
    return create_alert_response(alert)


@router.get("/live-activities")
async def list_live_activities(
    user_session: CurrentSession,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> LiveActivityListResponse:
    async with session_factory.begin() as session:
        selections = await load_selections(session, [user_session.user_id], current_time)
    return LiveActivityListResponse(items=selections[user_session.user_id])
