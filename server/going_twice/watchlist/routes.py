from typing import Annotated, Literal

from fastapi import APIRouter, Header, Response
from sqlalchemy import bindparam
from sqlmodel import select

from going_twice.accounts.authentication import CurrentSession
from going_twice.accounts.models import User
from going_twice.database import open_autocommit_connection
from going_twice.dependencies import SessionFactoryDependency
from going_twice.watchlist.models import ItemState
from going_twice.watchlist.schemas import WatchlistResponse
from going_twice.watchlist.serialization import load_watchlist_json

VERSION_QUERY = select(User.watchlist_version).where(User.id == bindparam("user_id"))

router = APIRouter(tags=["watchlist"])


@router.get(
    "/watchlist",
    response_model=WatchlistResponse,
    responses={304: {"description": "Not modified"}},
)
async def get_watchlist(
    user_session: CurrentSession,
    session_factory: SessionFactoryDependency,
    state: Literal["active", "ended"] = "active",
    if_none_match: Annotated[str, Header()] = "",
) -> Response:
    """List active items, soonest end first, or ended items, most recently ended first."""
    user_id = user_session.user_id
    async with open_autocommit_connection(session_factory) as connection:
        # Read before the items: a concurrent write can then outdate the ETag but not the body.
        version = await connection.scalar(VERSION_QUERY, {"user_id": user_id})
        entity_tag = f'"{user_id.hex}-{state}-{version}"'
        # Weak, because compression changes the bytes.
        headers = {"ETag": f"W/{entity_tag}"}
        if entity_tag in if_none_match:
            return Response(status_code=304, headers=headers)
        content = await load_watchlist_json(connection, user_id, ItemState(state))
    return Response(content, media_type="application/json", headers=headers)
