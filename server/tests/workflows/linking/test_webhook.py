import json
from unittest.mock import patch

import pytest

from going_twice.marketplace.client import MarketplaceError
from tests.support.ebay import fetch_items, fetch_link, link_account

PATH = "/marketplace/account-deletion"


def build_body(user_id="id-test_collector", topic="MARKETPLACE_ACCOUNT_DELETION"):
    body = {"metadata": {"topic": topic}, "notification": {"data": {"userId": user_id}}}
    return json.dumps(body).encode()


@pytest.fixture
def post_notification(client, fake_ebay):
    async def post_signed_body(body, signature=None):
        signature = fake_ebay.signer.sign_body(body) if signature is None else signature
        return await client.post(PATH, content=body, headers={"X-EBAY-SIGNATURE": signature})

    return post_signed_body


async def test_challenge_is_hashed_with_the_token_and_the_configured_url(client):
    response = await client.get(PATH, params={"challenge_code": "abc"}, headers={"Host": "proxy"})

    assert response.json() == {
        "challengeResponse": "d3452b51c2bb85d5db94add6ee7dc1f2e53ea3b13cf60d58734dd17e226f6867"
    }


async def test_challenge_requires_a_code(client):
    assert (await client.get(PATH)).status_code == 422


async def test_notification_deletes_the_data_of_every_linked_user(
    linked_user, other_user, fake_ebay, post_notification
):
    await link_account(other_user, fake_ebay)

    response = await post_notification(build_body())

    assert response.status_code == 204
    assert [await fetch_link(linked_user), await fetch_link(other_user)] == [None, None]
    assert await fetch_items(linked_user) == []


@pytest.mark.parametrize("body", [build_body(user_id="unknown"), build_body(topic="OTHER"), b"{}"])
async def test_unrelated_notification_is_only_acknowledged(linked_user, post_notification, body):
    response = await post_notification(body)

    assert (response.status_code, len(await fetch_items(linked_user))) == (204, 1)


@pytest.mark.parametrize("signature", ["", "not base64", "e30=", b"\xe4"])
async def test_malformed_signature_is_rejected(post_notification, signature):
    assert (await post_notification(build_body(), signature)).status_code == 412


async def test_signature_of_another_body_deletes_nothing(linked_user, fake_ebay, post_notification):
    signature = fake_ebay.signer.sign_body(build_body(user_id="unknown"))

    response = await post_notification(build_body(), signature)

    assert (response.status_code, len(await fetch_items(linked_user))) == (412, 1)


async def test_failed_key_lookup_is_not_acknowledged(marketplace_client, post_notification):
    with patch.object(marketplace_client, "verify_notification", side_effect=MarketplaceError):
        response = await post_notification(build_body())

    assert response.status_code == 502
