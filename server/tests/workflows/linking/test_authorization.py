from datetime import timedelta

import httpx
import pytest

from going_twice.marketplace.models import AuthorizationState
from going_twice.marketplace.states import delete_expired_states
from tests.support.database import load_rows


async def test_authorization_requires_a_session(client):
    assert (await client.post("/marketplace/authorization")).status_code == 401


async def test_authorization_url_names_the_keyset_scopes_and_state(user):
    body = (await user.client.post("/marketplace/authorization")).json()

    url = httpx.URL(body["authorizationUrl"])
    assert (url.host, url.path) == ("ebay.example.com", "/oauth2/authorize")
    assert dict(url.params) == {
        "client_id": "development-client-id",
        "redirect_uri": "development-ru-name",
        "response_type": "code",
        "scope": "https://api.ebay.com/oauth/api_scope "
        "https://api.ebay.com/oauth/api_scope/commerce.identity.readonly",
        "state": body["state"],
    }


async def test_authorization_is_rate_limited_per_user(user, other_user):
    for _ in range(30):
        await user.client.post("/marketplace/authorization")

    assert (await user.client.post("/marketplace/authorization")).status_code == 429
    assert (await other_user.client.post("/marketplace/authorization")).status_code == 200


@pytest.mark.parametrize(
    ("query", "expected_query"),
    [
        ("code=v%5E1.1%23a%2Bb%3D&state=s1&expires_in=299", "code=v%5E1.1%23a%2Bb%3D&state=s1"),
        ("code=a%26error%3Dx%0D%0A&state=s1", "code=a%26error%3Dx%0D%0A&state=s1"),
        ("error=access_denied&state=s1", "error=access_denied"),
        ("isAuthSuccessful=false", "error=access_denied"),
    ],
)
async def test_callback_redirects_to_the_app(client, query, expected_query):
    response = await client.get(f"/marketplace/callback?{query}")

    assert response.status_code == 302
    assert response.headers["Location"] == f"goingtwice://marketplace?{expected_query}"


@pytest.mark.parametrize(("elapsed_minutes", "expected_row_count"), [(29, 1), (30, 0)])
async def test_expired_state_is_deleted(
    user, session_factory, clock, elapsed_minutes, expected_row_count
):
    await user.client.post("/marketplace/authorization")
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    await delete_expired_states(session_factory, clock)

    assert len(await load_rows(session_factory, AuthorizationState)) == expected_row_count
