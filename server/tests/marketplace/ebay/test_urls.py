import pytest

from going_twice.marketplace.ebay.images import build_image_url
from going_twice.marketplace.ebay.sites import ListingUrlBuilder

QUERY = "mkevt=1&mkcid=1&campid=123&toolid=10001"


@pytest.mark.parametrize(
    ("site_name", "expected_url"),
    [
        ("US", f"https://www.ebay.com/itm/42?{QUERY}&mkrid=711-53200-19255-0"),
        ("UK", f"https://www.ebay.co.uk/itm/42?{QUERY}&mkrid=710-53481-19255-0"),
        ("Germany", f"https://www.ebay.de/itm/42?{QUERY}&mkrid=707-53477-19255-0"),
        ("Singapore", f"https://www.ebay.com/itm/42?{QUERY}&mkrid=711-53200-19255-0"),
    ],
)
def test_listing_url_carries_the_affiliate_parameters_of_its_site(site_name, expected_url):
    assert ListingUrlBuilder("123").build_url("42", site_name) == expected_url


def test_base_url_replaces_the_origin_of_the_site():
    url = ListingUrlBuilder("123", "https://example.com").build_url("42", "UK")

    assert url == f"https://example.com/itm/42?{QUERY}&mkrid=710-53481-19255-0"


@pytest.mark.parametrize(
    ("gallery_url", "expected_url"),
    [
        (
            "http://i.ebayimg.com/thumbs/images/g/abc/s-l140.jpg",
            "https://i.ebayimg.com/images/g/abc/s-l500.jpg",
        ),
        ("http://thumbs.ebaystatic.com/pict/1.jpg", "https://thumbs.ebaystatic.com/pict/1.jpg"),
        ("http://images.example.com/g/1/s-l140.png", "http://images.example.com/g/1/s-l500.png"),
        ("file:///picture.jpg", None),
        ("", None),
    ],
)
def test_image_url_is_resized_and_uses_https_on_ebay_hosts(gallery_url, expected_url):
    assert build_image_url(gallery_url, 500) == expected_url
