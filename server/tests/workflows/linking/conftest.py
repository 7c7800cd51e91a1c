import pytest

from tests.support.ebay import USERNAME, edit_first_item, link_account, run_sync


@pytest.fixture
async def linked_user(user, fake_ebay, services):
    """A linked user with one synced auction, whose target is 35.00."""
    await link_account(user, fake_ebay)
    fake_ebay.watch_item(USERNAME)
    await run_sync(services, user)
    await edit_first_item(user, targetPrice="35.00")
    return user
