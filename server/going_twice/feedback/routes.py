from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Form

from going_twice.accounts.authentication import CurrentSession
from going_twice.accounts.locking import lock_authenticated_user
from going_twice.accounts.rate_limits import RateLimit, RateLimitedError, enforce_rate_limit
from going_twice.dependencies import (
    CurrentTimeDependency,
    SessionFactoryDependency,
    SettingsDependency,
)
from going_twice.errors import describe_errors
from going_twice.feedback.models import Feedback
from going_twice.feedback.schemas import FeedbackRequest, FeedbackResponse
from going_twice.feedback.screenshots import parse_screenshot, save_screenshot

FEEDBACK_LIMIT = RateLimit("feedback", max_requests=10, window=timedelta(hours=1))

router = APIRouter(tags=["feedback"])


@router.post("/feedback", status_code=201, responses=describe_errors(RateLimitedError))
async def submit_feedback(
    form: Annotated[FeedbackRequest, Form(media_type="multipart/form-data")],
    user_session: CurrentSession,
    settings: SettingsDependency,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> FeedbackResponse:
    """Store feedback, which the worker then mails to support."""
    user_id = user_session.user_id
    screenshot = await parse_screenshot(form.screenshot) if form.screenshot else None
    await enforce_rate_limit(session_factory, FEEDBACK_LIMIT, str(user_id), current_time)

    feedback = Feedback(
        user_id=user_id,
        category=form.category,
        message=form.message,
        app_version=form.app_version,
        created_at=current_time,
        next_mail_attempt_at=current_time,
    )
    async with session_factory.begin() as session:
        # The lock keeps a concurrent account deletion from missing the file.
        await lock_authenticated_user(session, user_id)
        if screenshot:
            feedback.screenshot_path = await save_screenshot(
                settings.upload_directory, user_id, screenshot
            )
        session.add(feedback)
    return FeedbackResponse(id=feedback.id)
