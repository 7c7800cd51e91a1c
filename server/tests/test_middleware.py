import pytest

ONE_MEGABYTE = 1024 * 1024


@pytest.mark.parametrize(
    ("method", "path", "body_size", "expected_status"),
    [
        ("GET", "/health", 0, 200),
        ("GET", "/account", 0, 401),
        ("GET", "/unknown", 0, 404),
        ("PUT", "/health", 0, 405),
        ("POST", "/auth/signin", 1, 422),
        ("POST", "/auth/signin", 2 * ONE_MEGABYTE, 413),
    ],
)
async def test_response_has_server_time(client, method, path, body_size, expected_status):
    response = await client.request(method, path, content=b" " * body_size)

    assert response.status_code == expected_status
    assert response.headers["X-Server-Time"] == "2027-01-10T18:00:00.000Z"


async def test_oversized_chunked_body_is_not_read_to_its_end(client):
    remaining_chunks = [b" " * ONE_MEGABYTE] * 10

    async def generate_chunks():
        while remaining_chunks:
            yield remaining_chunks.pop()

    response = await client.post("/auth/signin", content=generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")
    assert len(remaining_chunks) == 8


@pytest.mark.parametrize(
    ("body_size", "expected_status"), [(ONE_MEGABYTE, 422), (ONE_MEGABYTE + 1, 413)]
)
async def test_body_limit_is_one_megabyte(client, body_size, expected_status):
    response = await client.post("/auth/signin", content=b" " * body_size)

    assert response.status_code == expected_status


async def test_large_response_is_compressed(client):
    response = await client.get("/openapi.json", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("path", ["/account", "/watchlist", "/unknown"])
async def test_response_forbids_caching(user, path):
    response = await user.client.get(path)

    assert response.headers["Cache-Control"] == "no-store"
