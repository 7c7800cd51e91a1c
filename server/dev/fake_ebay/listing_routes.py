"""Listing pages and pictures."""

from html import escape
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Path, Response
from fastapi.responses import HTMLResponse

from dev.fake_ebay.calls import FakeEbayDependency
from dev.fake_ebay.models import Listing
from dev.fake_ebay.page import render_page
from dev.fake_ebay.pictures import render_picture

router = APIRouter()


async def get_listing(listing_id: str, fake_ebay: FakeEbayDependency) -> Listing:
    if listing_id not in fake_ebay.listings:
        raise HTTPException(404, f"No listing {listing_id!r}")
    return fake_ebay.listings[listing_id]


ListingDependency = Annotated[Listing, Depends(get_listing)]


@router.get("/")
async def show_accounts(fake_ebay: FakeEbayDependency) -> HTMLResponse:
    content_html = "<p>Change these with <code>POST controls/&lt;name&gt;</code>.</p>"
    for account in fake_ebay.accounts.values():
        content_html += f"<h2>{escape(account.username)}</h2>"
        for listing_id, _ in sorted(account.watched_listings):
            title = escape(fake_ebay.listings[listing_id].title)
            content_html += f'<p><a href="itm/{escape(listing_id)}">{title}</a></p>'
    return render_page("Watchlists", content_html)


@router.get("/itm/{listing_id}")
async def show_listing(listing: ListingDependency, fake_ebay: FakeEbayDependency) -> HTMLResponse:
    fake_ebay.place_due_bids()
    if listing.has_ended(fake_ebay.clock.get_current_time()):
        status = "This listing has ended."
    elif listing.listing_type == "fixed":
        status = "Buy It Now"
    else:
        status = f"Bids: {listing.bid_count} · Ends {listing.end_time:%a %d %b, %H:%M %Z}"
    return render_page(
        listing.title,
        f'<img src="../images/g/{escape(listing.listing_id)}/s-l960.png" alt="">'
        f"<p><strong>{escape(listing.currency)} {listing.price:,}</strong><br>{status}</p>",
    )


@router.get("/images/g/{listing_id}/s-l{height}.png")
def get_picture(
    listing: ListingDependency, height: Annotated[int, Path(ge=64, le=1600)]
) -> Response:
    picture = render_picture(int(listing.listing_id), listing.title, height)
    return Response(picture, media_type="image/png", headers={"Cache-Control": "max-age=3600"})
