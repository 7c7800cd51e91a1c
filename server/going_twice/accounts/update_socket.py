"""WS /updates, which tells an open app what to refetch.

A client authenticates with a bearer token in the Authorization header or, since a browser cannot
set one, with the message {"token": "..."}. It then receives {"topics": [...]} messages. The first
lists every topic, and later ones list those that changed.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import ValidationError

from going_twice.accounts.sessions import verify_session
from going_twice.accounts.tokens import decode_token
from going_twice.accounts.update_listener import UpdateListener
from going_twice.accounts.updates import UpdateTopic
from going_twice.database import TRANSIENT_DATABASE_ERRORS
from going_twice.dependencies import get_current_time, get_session_factory, get_settings
from going_twice.errors import InvalidSessionError
from going_twice.schemas import RequestModel

AUTHENTICATION_TIMEOUT_SECONDS = 10
INVALID_SESSION_CLOSE_CODE = 4401
APP_TOPICS = [topic for topic in UpdateTopic if topic is not UpdateTopic.SESSIONS]

router = APIRouter()


class AuthenticationMessage(RequestModel):
    token: str


def get_header_token(websocket: WebSocket) -> str | None:
    scheme, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    return token if scheme.lower() == "bearer" else None


async def receive_token(websocket: WebSocket) -> str | None:
    """Return None if the first message is late or malformed."""
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        return AuthenticationMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError):
        return None


async def send_updates(websocket: WebSocket, token: str) -> None:
    """Send updates until the session ends, which raises `InvalidSessionError`."""
    settings = await get_settings(websocket)
    session_factory = await get_session_factory(websocket)
    update_listener: UpdateListener = websocket.app.state.update_listener
    claims = decode_token(token, settings.jwt_secret)

    with update_listener.open_subscription(claims.user_id) as subscription:
        while True:
            topics = await subscription.wait_for_topics()
            if UpdateTopic.SESSIONS in topics:
                current_time = await get_current_time(websocket)
                await verify_session(session_factory, claims.session_id, current_time)
            if app_topics := [topic for topic in APP_TOPICS if topic in topics]:
                await websocket.send_json({"topics": app_topics})


async def raise_on_disconnect(websocket: WebSocket) -> None:
    while True:
        message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect


async def serve_socket(websocket: WebSocket) -> None:
    token = get_header_token(websocket) or await receive_token(websocket)
    if token is None:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    try:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_updates(websocket, token))
            tasks.create_task(raise_on_disconnect(websocket))
    except* InvalidSessionError:
        await websocket.close(INVALID_SESSION_CLOSE_CODE)
    except* TRANSIENT_DATABASE_ERRORS:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
    except* WebSocketDisconnect:
        pass


@router.websocket("/updates")
async def stream_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    # Closing a socket raises this if the app has closed it first.
    with suppress(WebSocketDisconnect):
        await serve_socket(websocket)
