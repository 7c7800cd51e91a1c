from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from going_twice.accounts.authentication import CurrentSession
from going_twice.accounts.locking import lock_authenticated_user
from going_twice.alerts.prefs import load_prefs
from going_twice.dependencies import CurrentTimeDependency, SessionFactoryDependency
from going_twice.errors import NotFoundError, describe_errors
from going_twice.watchlist.schemas import WatchItemResponse
from going_twice.workflows.edits.items import PinLimitError, edit_item, edit_items
from going_twice.workflows.edits.prefs import edit_prefs
from going_twice.workflows.edits.schemas import (
    AlertPrefsResponse,
    AlertPrefsUpdateRequest,
    BulkItemUpdateRequest,
    ItemUpdateRequest,
)

router = APIRouter(tags=["edits"])


@router.patch("/items/{id}", responses=describe_errors(NotFoundError, PinLimitError))
async def update_item(
    item_id: Annotated[UUID, Path(alias="id")],
    body: ItemUpdateRequest,
    user_session: CurrentSession,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> WatchItemResponse:
    async with session_factory.begin() as session:
        user = await lock_authenticated_user(session, user_session.user_id)
        item = await edit_item(session, user, item_id, body, current_time)
    return WatchItemResponse.model_validate(item)


@router.patch("/items", status_code=204)
async def update_items(
    body: BulkItemUpdateRequest,
    user_session: CurrentSession,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> None:
    async with session_factory.begin() as session:
        user = await lock_authenticated_user(session, user_session.user_id)
        await edit_items(session, user, body, current_time)


@router.get("/prefs")
async def get_prefs(
    user_session: CurrentSession, session_factory: SessionFactoryDependency
) -> AlertPrefsResponse:
    async with session_factory.begin() as session:
        prefs = await load_prefs(session, user_session.user_id)
    return AlertPrefsResponse.model_validate(prefs)


@router.put("/prefs")
async def update_prefs(
    body: AlertPrefsUpdateRequest,
    user_session: CurrentSession,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> AlertPrefsResponse:
    async with session_factory.begin() as session:
        user = await lock_authenticated_user(session, user_session.user_id)
        prefs = await edit_prefs(session, user, body, current_time)
    return AlertPrefsResponse.model_validate(prefs)
