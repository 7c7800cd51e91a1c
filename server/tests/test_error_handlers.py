import httpx
import pytest

from tests.support.users import API_URL

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
async def unexpected_error_response(app):
    @app.get("/failure")
    async def raise_unexpected_error():
        raise RuntimeError("internal detail")

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    return await httpx.AsyncClient(transport=transport, base_url=API_URL).get("/failure")


def test_unexpected_error_reveals_no_detail(unexpected_error_response):
    assert unexpected_error_response.status_code == 500
    assert unexpected_error_response.json() == {
        "code": "internal_error",
        "message": "Something went wrong on our side. Please try again.",
    }


def test_unexpected_error_has_server_time(unexpected_error_response):
    assert unexpected_error_response.headers["X-Server-Time"] == "2027-01-10T18:00:00.000Z"


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/unknown", "not_found"), ("/auth/signin", "method_not_allowed")]
)
async def test_routing_error_uses_error_format(client, path, expected_code):
    response = await client.get(path)

    assert response.json()["code"] == expected_code


async def test_validation_error_lists_fields_and_repeats_first_message(client):
    response = await client.post("/auth/signup", json={"email": "invalid"})

    assert response.json() == {
        "code": "validation_error",
        "message": "Enter a valid email address.",
        "fieldErrors": {
            "email": "Enter a valid email address.",
            "password": "This field is required.",
        },
    }


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b'{"email": "\xff"}', pytest.param(b"[" * 100_000, id="deeply-nested")],
)
async def test_unreadable_body_is_validation_error(client, body):
    response = await client.post("/auth/forgot", content=body, headers=JSON_HEADERS)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["body"])


@pytest.mark.parametrize(
    "body",
    [
        rb'{"email": "new@example.com", "password": "password\u0000"}',
        rb'{"email": "new@example.com", "password": "password\ud800"}',
        rb'{"email": "new@example.com", "password": "password", "\ud800": 1}',
    ],
)
async def test_unstorable_character_is_validation_error(client, body):
    response = await client.post("/auth/signup", content=body, headers=JSON_HEADERS)

    assert response.status_code == 422
