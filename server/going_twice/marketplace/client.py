"""What the server needs from a marketplace, and how a call to it can fail."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Protocol

from going_twice.marketplace.listings import PageRequest, WatchlistPage

TOKEN_EXPIRY_MARGIN = timedelta(minutes=5)


class MarketplaceError(Exception):
    """A marketplace call failed. The message holds no token and no watchlist content."""


class InvalidGrantError(MarketplaceError):
    """The authorization code or refresh token is invalid, expired or revoked."""


class AccessTokenRejectedError(MarketplaceError):
    """The access token was refused; a refresh decides whether the link is still valid."""


class CallLimitError(MarketplaceError):
    """The daily call limit permits no further call."""


class WatchlistTooLargeError(MarketplaceError):
    """The watchlist has more pages than a sync fetches."""


@dataclass(frozen=True)
class Token:
    value: str = field(repr=False)
    expires_at: datetime

    def is_expiring(self, current_time: datetime) -> bool:
        return self.expires_at <= current_time + TOKEN_EXPIRY_MARGIN


@dataclass(frozen=True)
class TokenGrant:
    access_token: Token
    refresh_token: Token


@dataclass(frozen=True)
class MarketplaceIdentity:
    user_id: str
    username: str
    site_id: int


class MarketplaceClient(Protocol):
    """Every coroutine raises `MarketplaceError` or a subclass when its call fails."""

    def build_authorization_url(self, state: str) -> str: ...

    async def exchange_code(self, code: str) -> TokenGrant: ...

    async def refresh_access_token(self, refresh_token: str) -> Token: ...

    async def revoke_token(self, refresh_token: str) -> None: ...

    async def fetch_identity(self, access_token: str) -> MarketplaceIdentity: ...

    async def fetch_watchlist_page(
        self, access_token: str, site_id: int, page_request: PageRequest
    ) -> WatchlistPage: ...

    async def verify_notification(self, body: bytes, signature_header: str) -> bool:
        """Return whether the marketplace signed `body`."""
