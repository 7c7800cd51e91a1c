"""Derives displayable image URLs from eBay's thumbnail URL."""

import re

ROW_IMAGE_PIXELS = 500
DETAIL_IMAGE_PIXELS = 1600

HTTP_URL_PATTERN = re.compile(r"https?://\S{1,2000}")
INSECURE_EBAY_ORIGIN_PATTERN = re.compile(r"^http:(?=//[\w.-]+\.(ebayimg|ebaystatic)\.com/)")
SIZE_PATTERN = re.compile(r"/s-l[0-9]+(?=\.(jpe?g|png|webp)\b)")


def build_image_url(gallery_url: str, max_pixels: int) -> str | None:
    """Return the URL of the image at `max_pixels`, or None if `gallery_url` is not a web URL."""
    if not HTTP_URL_PATTERN.fullmatch(gallery_url):
        return None
    # Phones block http images. Only eBay's hosts are known to serve the same path over https.
    url = INSECURE_EBAY_ORIGIN_PATTERN.sub("https:", gallery_url)
    resized_url, match_count = SIZE_PATTERN.subn(f"/s-l{max_pixels}", url)
    return resized_url.replace("/thumbs/images/", "/images/") if match_count else url
