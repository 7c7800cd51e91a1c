import httpx
import pytest

from dev.fake_ebay import create_app


@pytest.fixture
def ebay_http_client(fake_ebay):
    fake_ebay.create_account("buyer")
    transport = httpx.ASGITransport(create_app(fake_ebay))
    return httpx.AsyncClient(transport=transport, base_url="https://ebay.example.com")
