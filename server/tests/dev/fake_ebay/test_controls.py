import pytest

from dev.fake_ebay import FakeEbay
from dev.fake_ebay.faults import CallScope


async def test_control_takes_and_returns_camel_case_json(ebay_http_client):
    body = {"username": "buyer", "endsInSeconds": 90}

    response = await ebay_http_client.post("/controls/watch_item", json=body)

    assert response.json()["endTime"] == "2027-01-10T18:01:30Z"


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [({"username": "unknown"}, 404), ({"username": "buyer", "colour": "red"}, 422)],
)
async def test_invalid_control_arguments_are_rejected(ebay_http_client, body, expected_status):
    response = await ebay_http_client.post("/controls/watch_item", json=body)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("call", "expected_latency"),
    [
        (CallScope("watchlist", "buyer", 2), 5),
        (CallScope("watchlist", "buyer", 1), None),
        (CallScope("watchlist", "other", 2), None),
        (CallScope("token", "buyer"), None),
    ],
)
def test_fault_applies_within_its_scope(fake_ebay, call, expected_latency):
    fake_ebay.set_latency(5, username="buyer", page_number=2)

    assert fake_ebay.latencies.get_fault(call) == expected_latency


def test_token_is_valid_after_a_restart(fake_ebay, clock, settings):
    fake_ebay.create_account("buyer")
    token = fake_ebay.tokens.issue_token("refresh", "buyer")

    restarted_ebay = FakeEbay(clock, settings)
    account = restarted_ebay.create_account("buyer")

    assert restarted_ebay.tokens.find_account("refresh", token) is account
