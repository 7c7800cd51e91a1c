import asyncio
import json
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from dev.live_server import serve_on_loopback
from dev.statements import record_statements
from going_twice.accounts import update_socket
from going_twice.accounts.updates import UpdateTopic, publish_update, publish_updates
from tests.support.database import refuse_connections, terminate_connections
from tests.support.users import create_bearer_headers, post_sign_in

ALL_TOPICS = ["account", "watchlist", "prefs", "alerts"]
RECEIVE_TIMEOUT_SECONDS = 20


async def receive_topics(websocket):
    message = await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS)
    return json.loads(message)["topics"]


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_topics(websocket)
    return closure.value.rcvd.code


@pytest.fixture
async def open_socket(app):
    async with AsyncExitStack() as stack:
        # A subscription gets every topic when it opens, and again once the listener connects.
        with app.state.update_listener.open_subscription(uuid4()) as subscription:
            await subscription.wait_for_topics()
            address = await stack.enter_async_context(serve_on_loopback(app))
            await subscription.wait_for_topics()

        async def connect_socket(token=None, headers=None):
            connection = connect(f"ws://{address}/updates", additional_headers=headers, proxy=None)
            websocket = await stack.enter_async_context(connection)
            if token:
                await websocket.send(json.dumps({"token": token}))
            return websocket

        yield connect_socket


@pytest.fixture
async def user_socket(open_socket, user):
    websocket = await open_socket(user.token)
    await receive_topics(websocket)
    return websocket


@pytest.fixture
def commit_update(session_factory):
    async def publish_in_transaction(user_id, topic):
        async with session_factory.begin() as session:
            await publish_update(session, user_id, topic)

    return publish_in_transaction


async def test_first_message_lists_every_topic(open_socket, user):
    websocket = await open_socket(user.token)

    assert await receive_topics(websocket) == ALL_TOPICS


async def test_token_is_accepted_in_authorization_header(open_socket, user):
    websocket = await open_socket(headers=create_bearer_headers(user.token))

    assert await receive_topics(websocket) == ALL_TOPICS


async def test_socket_receives_only_its_users_updates(user_socket, user, other_user, commit_update):
    await commit_update(other_user.id, UpdateTopic.ALERTS)
    await commit_update(user.id, UpdateTopic.WATCHLIST)

    assert await receive_topics(user_socket) == ["watchlist"]


async def test_rolled_back_update_is_not_sent(user_socket, user, session_factory, commit_update):
    async with session_factory() as session:
        await publish_update(session, user.id, UpdateTopic.ALERTS)
        await session.rollback()
    await commit_update(user.id, UpdateTopic.PREFS)

    assert await receive_topics(user_socket) == ["prefs"]


async def test_one_statement_publishes_to_many_users(user_socket, user, session_factory):
    user_ids = [*(uuid4() for _ in range(500)), user.id]

    with record_statements(session_factory) as statements:
        async with session_factory.begin() as session:
            await publish_updates(session, user_ids, UpdateTopic.ALERTS)

    assert len(statements) == 1
    assert await receive_topics(user_socket) == ["alerts"]


async def test_reconnected_listener_sends_every_topic(user_socket, database_url):
    terminate_connections(database_url)

    assert await receive_topics(user_socket) == ALL_TOPICS


async def test_updates_resume_after_reconnection(user_socket, user, database_url, commit_update):
    terminate_connections(database_url)
    await receive_topics(user_socket)

    await commit_update(user.id, UpdateTopic.WATCHLIST)

    assert await receive_topics(user_socket) == ["watchlist"]


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/signout"), ("DELETE", "/account")])
async def test_socket_closes_when_session_ends(user_socket, user, method, path):
    await user.client.request(method, path)

    await asyncio.wait_for(user_socket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    assert user_socket.close_code == 4401


async def test_socket_survives_sign_out_on_another_phone(open_socket, client, user, commit_update):
    websocket = await open_socket((await post_sign_in(client, user.email)).json()["token"])
    await receive_topics(websocket)

    await user.client.post("/auth/signout")
    await commit_update(user.id, UpdateTopic.PREFS)

    assert await receive_topics(websocket) == ["prefs"]


async def test_token_of_ended_session_is_refused(open_socket, user):
    await user.client.post("/auth/signout")

    assert await receive_close_code(await open_socket(user.token)) == 4401


async def test_invalid_token_is_refused(open_socket):
    assert await receive_close_code(await open_socket("invalid")) == 4401


@pytest.mark.parametrize("message", ["", "text", "{}", '{"token": 1}', b"\xff"])
async def test_malformed_first_message_is_policy_violation(open_socket, message):
    websocket = await open_socket()

    await websocket.send(message)

    assert await receive_close_code(websocket) == 1008


async def test_authentication_timeout_is_policy_violation(open_socket, monkeypatch):
    monkeypatch.setattr(update_socket, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_socket()) == 1008


async def test_database_outage_asks_app_to_retry(open_socket, user, database_url):
    with refuse_connections(database_url):
        assert await receive_close_code(await open_socket(user.token)) == 1013


async def test_disconnect_before_authentication_logs_no_error(app, caplog):
    async with serve_on_loopback(app) as address:
        websocket = await connect(f"ws://{address}/updates", proxy=None)
        await websocket.close()

    assert caplog.messages == []
