from datetime import timedelta

import pytest

from going_twice.devices.tokens import delete_invalid_token, has_push_token
from tests.support.alerts import PUSH_TOKEN
from tests.support.clock import START_TIME


@pytest.mark.usefixtures("driver")
@pytest.mark.parametrize(("seconds_after_registration", "is_kept"), [(1, False), (-1, True)])
async def test_token_is_kept_only_if_registered_after_invalidation(
    session_factory, user, seconds_after_registration, is_kept
):
    invalidated_at = START_TIME + timedelta(seconds=seconds_after_registration)

    async with session_factory.begin() as session:
        await delete_invalid_token(session, PUSH_TOKEN, invalidated_at)

        assert await has_push_token(session, user.session_id) is is_kept
