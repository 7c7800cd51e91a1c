"""The network step of a sync. No database connection is held during a marketplace call."""

from datetime import datetime
from functools import partial

from sqlmodel import update

from going_twice.marketplace.client import AccessTokenRejectedError, CallLimitError, Token
from going_twice.marketplace.listings import FetchedWatchlist, PageRequest, WatchlistPage
from going_twice.marketplace.models import MarketplaceLink
from going_twice.marketplace.paging import fetch_all_pages
from going_twice.marketplace.quota import count_call, pause_calls
from going_twice.workflows.services import Services
from going_twice.workflows.sync.lease import match_leased_link


async def fetch_watchlist(
    services: Services, leased_link: MarketplaceLink, current_time: datetime
) -> FetchedWatchlist:
    fetch_page = partial(_fetch_counted_page, services, leased_link.site_id)
    access_token = Token(
        services.token_cipher.decrypt_token(leased_link.access_token_encrypted),
        leased_link.access_token_expires_at,
    )
    if access_token.is_expiring(current_time):
        access_token = await _refresh_access_token(services, leased_link)
    try:
        return await fetch_all_pages(partial(fetch_page, access_token))
    except AccessTokenRejectedError:
        access_token = await _refresh_access_token(services, leased_link)
        return await fetch_all_pages(partial(fetch_page, access_token))


async def _refresh_access_token(services: Services, leased_link: MarketplaceLink) -> Token:
    refresh_token = services.token_cipher.decrypt_token(leased_link.refresh_token_encrypted)
    access_token = await services.marketplace_client.refresh_access_token(refresh_token)
    columns = {
        "access_token_encrypted": services.token_cipher.encrypt_token(access_token.value),
        "access_token_expires_at": access_token.expires_at,
    }
    leased_link.sqlmodel_update(columns)
    async with services.session_factory.begin() as session:
        await session.exec(
            update(MarketplaceLink).where(match_leased_link(leased_link)).values(columns)
        )
    return access_token


async def _fetch_counted_page(
    services: Services, site_id: int, access_token: Token, page_request: PageRequest
) -> WatchlistPage:
    call_time = services.clock.get_current_time()
    async with services.session_factory.begin() as session:
        await count_call(session, services.settings.ebay_daily_call_limit, call_time)
    try:
        return await services.marketplace_client.fetch_watchlist_page(
            access_token.value, site_id, page_request
        )
    except CallLimitError:
        async with services.session_factory.begin() as session:
            await pause_calls(session, call_time)
        raise
