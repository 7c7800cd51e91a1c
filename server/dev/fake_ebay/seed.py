"""Creates the eBay accounts of the repository's dev/logins.json and links their app logins."""

import json
from dataclasses import replace
from urllib.parse import urlsplit
from uuid import UUID

import httpx
from sqlmodel import select

from dev.fake_ebay.app import create_app
from dev.fake_ebay.samples import SampleListing, read_sample_listings, watch_sample_listing
from dev.fake_ebay.state import FakeEbay
from dev.seed import LOGINS_PATH
from going_twice.accounts.locking import lock_authenticated_user
from going_twice.accounts.models import User
from going_twice.marketplace.ebay.client import EbayClient
from going_twice.marketplace.states import create_state
from going_twice.watchlist.models import WatchItem
from going_twice.workflows.edits.items import edit_item
from going_twice.workflows.edits.schemas import ItemUpdateRequest
from going_twice.workflows.linking.link import link_marketplace
from going_twice.workflows.services import Services
from going_twice.workflows.sync.lease import claim_links
from going_twice.workflows.sync.runner import SyncRunner

WEEK_SECONDS = 7 * 24 * 3600


async def seed_marketplace(services: Services, fake_ebay: FakeEbay) -> None:
    logins = json.loads(LOGINS_PATH.read_text())
    samples_by_listing_id = {}
    for account in logins["ebayAccounts"]:
        username = fake_ebay.create_account(account["username"]).username
        for sample in read_sample_listings(account["watchlist"]):
            listing = watch_sample_listing(fake_ebay, username, sample)
            samples_by_listing_id[listing.listing_id] = sample

    # The dev server does not listen yet, so this client calls the fake in process.
    root_path = urlsplit(services.settings.ebay_api_url).path
    transport = httpx.ASGITransport(create_app(fake_ebay), root_path=root_path)
    async with httpx.AsyncClient(transport=transport) as http_client:
        client = EbayClient(services.settings, http_client, services.clock)
        services = replace(services, marketplace_client=client)
        for login in logins["appLogins"]:
            if username := login["ebayUsername"]:
                code = fake_ebay.tokens.issue_token("code", username)
                user_id = await _link_login(services, login["email"], code)
                await _import_listings(services, fake_ebay, user_id)
                await _set_targets(services, user_id, samples_by_listing_id)


async def _link_login(services: Services, email: str, code: str) -> UUID:
    async with services.session_factory.begin() as session:
        user_id = (await session.exec(select(User.id).where(User.email == email))).one()
        state = create_state(session, user_id, services.clock.get_current_time())
    await link_marketplace(services, user_id, code, state)
    return user_id


async def _import_listings(services: Services, fake_ebay: FakeEbay, user_id: UUID) -> None:
    """Sync twice, because an ended listing is imported only if a sync first saw it active."""
    current_time = services.clock.get_current_time()
    ended_listings = [
        listing for listing in fake_ebay.listings.values() if listing.has_ended(current_time)
    ]
    for shift_seconds in (WEEK_SECONDS, -WEEK_SECONDS):
        for listing in ended_listings:
            fake_ebay.extend_listing(listing.listing_id, shift_seconds)
        async with services.session_factory.begin() as session:
            [leased_link] = await claim_links(session, [user_id], current_time)
        await SyncRunner(services).run_sync(leased_link)


async def _set_targets(
    services: Services, user_id: UUID, samples_by_listing_id: dict[str, SampleListing]
) -> None:
    """Set the sample targets on the items that a developer has not edited."""
    async with services.session_factory.begin() as session:
        user = await lock_authenticated_user(session, user_id)
        for item in await session.exec(select(WatchItem).where(WatchItem.user_id == user_id)):
            sample = samples_by_listing_id.get(item.listing_id)
            if sample and sample.target_price and not item.field_edit_times:
                edit = ItemUpdateRequest.model_validate({"targetPrice": str(sample.target_price)})
                await edit_item(session, user, item.id, edit, services.clock.get_current_time())
