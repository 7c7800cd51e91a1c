from datetime import timedelta

import pytest

from dev.fake_ebay.signing import NotificationSigner
from going_twice.marketplace.client import MarketplaceError

BODY = '{"data":{"username":"käufer"}}'.encode()


@pytest.fixture
def signature(fake_ebay):
    return fake_ebay.signer.sign_body(BODY)


async def verify_with_unknown_keys(marketplace_client, key_count):
    return [
        await marketplace_client.verify_notification(BODY, NotificationSigner().sign_body(BODY))
        for _ in range(key_count)
    ]


@pytest.mark.parametrize("body", [BODY, '{\n  "data": {"username": "käufer"}\n}'.encode()])
async def test_signature_covers_the_compact_json(marketplace_client, signature, body):
    assert await marketplace_client.verify_notification(body, signature) is True


@pytest.mark.parametrize("body", [b'{"data":{}}', b"", b"\xff", b'"\\ud800"', b"[" * 300])
async def test_signature_does_not_match_another_body(marketplace_client, signature, body):
    assert await marketplace_client.verify_notification(body, signature) is False


async def test_signature_with_an_unknown_key_is_invalid(marketplace_client):
    assert await verify_with_unknown_keys(marketplace_client, 1) == [False]


async def test_malformed_key_id_is_not_looked_up(marketplace_client, fake_ebay):
    signer = NotificationSigner()
    signer.key_id = "key?id"

    await marketplace_client.verify_notification(BODY, signer.sign_body(BODY))

    assert fake_ebay.call_counts["public_key"] == 0


@pytest.mark.parametrize(("elapsed_minutes", "expected_lookup_count"), [(59, 1), (61, 2)])
async def test_public_key_is_cached_for_an_hour(
    marketplace_client, fake_ebay, clock, signature, elapsed_minutes, expected_lookup_count
):
    await marketplace_client.verify_notification(BODY, signature)
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    await marketplace_client.verify_notification(BODY, signature)

    assert fake_ebay.call_counts["public_key"] == expected_lookup_count


async def test_lookups_of_unknown_keys_are_rate_limited(marketplace_client, fake_ebay):
    with pytest.raises(MarketplaceError, match="key lookups"):
        await verify_with_unknown_keys(marketplace_client, 11)

    assert fake_ebay.call_counts["public_key"] == 10


async def test_rate_limit_does_not_block_a_known_key(marketplace_client, clock, signature):
    await marketplace_client.verify_notification(BODY, signature)
    clock.advance_time(timedelta(hours=1))
    await verify_with_unknown_keys(marketplace_client, 10)

    assert await marketplace_client.verify_notification(BODY, signature) is True
