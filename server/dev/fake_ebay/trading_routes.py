"""The Trading API's GetMyeBayBuying call. Its failures arrive with HTTP 200."""

from typing import Annotated, Literal

from fastapi import APIRouter, Header, Request, Response
from lxml import etree
from pydantic import BaseModel

from dev.fake_ebay.calls import FakeEbayDependency, simulate_transport
from dev.fake_ebay.faults import CallScope, ErrorKind
from dev.fake_ebay.trading_xml import (
    render_bid_list,
    render_failure,
    render_response,
    render_watchlist,
)

EXPIRED_TOKEN_ERROR_CODE = 21917053
CALL_LIMIT_ERROR_CODE = 518
INTERNAL_ERROR_CODE = 10007

router = APIRouter()


class TradingHeaders(BaseModel):
    x_ebay_api_call_name: Literal["GetMyeBayBuying"]
    x_ebay_api_iaf_token: str
    x_ebay_api_siteid: int
    x_ebay_api_compatibility_level: int


@router.post("/ws/api.dll")
async def get_buying_lists(
    request: Request, headers: Annotated[TradingHeaders, Header()], fake_ebay: FakeEbayDependency
) -> Response:
    account = fake_ebay.tokens.find_account("access", headers.x_ebay_api_iaf_token)
    if account is None:
        await simulate_transport(fake_ebay, CallScope("watchlist"))
        return Response(render_failure(EXPIRED_TOKEN_ERROR_CODE), media_type="text/xml")

    request_root = etree.fromstring(await request.body())
    watchlist_page_number = _read_page_number(request_root, "WatchList")
    bid_list_page_number = _read_page_number(request_root, "BidList")
    call = CallScope("watchlist", account.username, watchlist_page_number or bid_list_page_number)

    fake_ebay.place_due_bids()
    lists_xml = ""
    if watchlist_page_number:
        lists_xml += render_watchlist(fake_ebay, account, watchlist_page_number)
    if bid_list_page_number:
        lists_xml += render_bid_list(fake_ebay, account, bid_list_page_number)

    # Rendering precedes the latency, so that a slow response holds old data as a real one does.
    response_xml = _render_outcome(lists_xml, fake_ebay.errors.get_fault(call))
    await simulate_transport(fake_ebay, call)
    if fake_ebay.delay_reply is not None:
        await fake_ebay.delay_reply()
    return Response(response_xml, media_type="text/xml")


def _read_page_number(request_root: etree.Element, list_name: str) -> int | None:
    """Return the requested page of `list_name`, or None when the request excludes that list."""
    container = request_root.find(f"{{*}}{list_name}")
    if container is None or container.findtext("{*}Include") != "true":
        return None
    return int(container.findtext("{*}Pagination/{*}PageNumber", "1"))


def _render_outcome(lists_xml: str, error: ErrorKind | None) -> str:
    response_xml = render_response("Success", lists_xml)
    match error:
        case "call_limit":
            return render_failure(CALL_LIMIT_ERROR_CODE)
        case "internal_error":
            return render_failure(INTERNAL_ERROR_CODE)
        case "partial_failure":
            return render_failure(INTERNAL_ERROR_CODE, ack="PartialFailure")
        case "truncated_xml":
            return response_xml[: len(response_xml) // 2]
        case _:
            return response_xml
