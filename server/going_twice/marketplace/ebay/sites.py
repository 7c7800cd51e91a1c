"""eBay's national sites and their affiliate links."""

from typing import NamedTuple
from urllib.parse import urlencode


class Site(NamedTuple):
    # As the Identity API reports it.
    marketplace_id: str
    site_id: int
    # As the Trading API reports them in an item's `Site`.
    names: tuple[str, ...]
    domain: str
    rotation_id: str


DEFAULT_SITE = Site("EBAY_US", 0, ("US", "eBayMotors"), "ebay.com", "711-53200-19255-0")
SITES = (
    DEFAULT_SITE,
    Site("EBAY_CA", 2, ("Canada", "CanadaFrench"), "ebay.ca", "706-53473-19255-0"),
    Site("EBAY_GB", 3, ("UK",), "ebay.co.uk", "710-53481-19255-0"),
    Site("EBAY_AU", 15, ("Australia",), "ebay.com.au", "705-53470-19255-0"),
    Site("EBAY_AT", 16, ("Austria",), "ebay.at", "5221-53469-19255-0"),
    Site("EBAY_BE", 23, ("Belgium_French", "Belgium_Dutch"), "ebay.be", "1553-53471-19255-0"),
    Site("EBAY_FR", 71, ("France",), "ebay.fr", "709-53476-19255-0"),
    Site("EBAY_DE", 77, ("Germany",), "ebay.de", "707-53477-19255-0"),
    Site("EBAY_IT", 101, ("Italy",), "ebay.it", "724-53478-19255-0"),
    Site("EBAY_NL", 146, ("Netherlands",), "ebay.nl", "1346-53482-19255-0"),
    Site("EBAY_ES", 186, ("Spain",), "ebay.es", "1185-53479-19255-0"),
    Site("EBAY_CH", 193, ("Switzerland",), "ebay.ch", "5222-53480-19255-0"),
    Site("EBAY_IE", 205, ("Ireland",), "ebay.ie", "5282-53468-19255-0"),
    Site("EBAY_PL", 212, ("Poland",), "ebay.pl", "4908-226936-19255-0"),
)
SITE_BY_MARKETPLACE_ID = {site.marketplace_id: site for site in SITES}
SITE_BY_NAME = {name: site for site in SITES for name in site.names}


def get_site_id(marketplace_id: str) -> int:
    return SITE_BY_MARKETPLACE_ID.get(marketplace_id, DEFAULT_SITE).site_id


class ListingUrlBuilder:
    """Builds listing URLs that carry the eBay Partner Network's tracking parameters."""

    def __init__(self, campaign_id: str, base_url: str | None = None) -> None:
        """A `base_url` replaces the origin of each listing's own site."""
        self._base_url = base_url
        self._query = urlencode({"mkevt": 1, "mkcid": 1, "campid": campaign_id, "toolid": 10001})

    def build_url(self, listing_id: str, site_name: str) -> str:
        site = SITE_BY_NAME.get(site_name, DEFAULT_SITE)
        base_url = self._base_url or f"https://www.{site.domain}"
        return f"{base_url}/itm/{listing_id}?{self._query}&mkrid={site.rotation_id}"
