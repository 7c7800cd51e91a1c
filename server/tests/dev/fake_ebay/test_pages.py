from io import BytesIO

import pytest
from lxml import html
from PIL import Image


@pytest.fixture
def consent_url(marketplace_client):
    return marketplace_client.build_authorization_url("state-1")


async def test_consent_page_offers_each_account_and_decline(ebay_http_client, consent_url):
    page = html.fromstring((await ebay_http_client.get(consent_url)).text)

    assert page.xpath("//button/text()") == ["Continue as buyer", "Decline"]


async def test_consent_redirects_to_the_callback_with_a_code(ebay_http_client, consent_url):
    response = await ebay_http_client.post(consent_url, data={"username": "buyer"})

    location = response.headers["Location"]
    assert location.startswith("https://api.example.com/marketplace/callback?code=v%5E1.1%23")
    assert location.endswith("&state=state-1&expires_in=299")


async def test_declined_consent_returns_to_the_preview(ebay_http_client, consent_url):
    response = await ebay_http_client.post(f"{consent_url}&preview_origin=http://localhost:8090")

    assert response.headers["Location"] == (
        "http://localhost:8090/authorization-result?error=access_denied"
    )


async def test_preview_origin_must_be_loopback(ebay_http_client, consent_url):
    url = f"{consent_url}&preview_origin=http://localhost.example.com"

    assert (await ebay_http_client.post(url)).status_code == 422


async def test_listing_page_shows_the_title_as_text(ebay_http_client, fake_ebay):
    fake_ebay.watch_item("buyer", "7", title="A & <b>B</b>")

    page = html.fromstring((await ebay_http_client.get("/itm/7")).text)

    assert page.findtext(".//h1") == "A & <b>B</b>"


async def test_listing_picture_is_a_portrait_png(ebay_http_client, fake_ebay):
    fake_ebay.watch_item("buyer", "7")

    response = await ebay_http_client.get("/images/g/7/s-l500.png")

    picture = Image.open(BytesIO(response.content))
    assert (picture.format, picture.size) == ("PNG", (317, 500))
