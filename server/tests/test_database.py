import pytest

from tests.support.database import refuse_connections, terminate_connections


async def test_first_request_after_cut_connections_succeeds(user, database_url):
    terminate_connections(database_url)

    response = await user.client.get("/account")

    assert response.status_code == 200


@pytest.mark.parametrize("path", ["/account", "/health"])
async def test_outage_gives_service_unavailable(user, database_url, path):
    with refuse_connections(database_url):
        response = await user.client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_requests_succeed_after_outage(user, database_url):
    with refuse_connections(database_url):
        await user.client.get("/account")

    response = await user.client.get("/account")

    assert response.status_code == 200
