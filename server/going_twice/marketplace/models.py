from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from going_twice.columns import TIMESTAMP, create_enum_type


class LinkStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"


class MarketplaceLink(SQLModel, table=True):
    __tablename__ = "marketplace_links"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    marketplace_user_id: str = Field(index=True)
    username: str
    site_id: int
    refresh_token_encrypted: str
    refresh_token_expires_at: datetime = Field(sa_type=TIMESTAMP)
    access_token_encrypted: str
    access_token_expires_at: datetime = Field(sa_type=TIMESTAMP)
    status: LinkStatus = Field(default=LinkStatus.ACTIVE, sa_type=create_enum_type(LinkStatus))

    # When the latest successful fetch started, so no price that it stored is older.
    last_sync_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)
    last_sync_error: str | None = None
    last_sync_requested_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)
    last_sync_failed_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)
    sync_failure_count: int = 0
    # The number of calls that one fetch of this watchlist takes.
    page_count: int = 1
    sync_lease_id: UUID | None = None
    sync_lease_expires_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)


class AuthorizationState(SQLModel, table=True):
    """A single-use OAuth `state`, bound to the user who started the consent flow."""

    __tablename__ = "authorization_states"

    state: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(sa_type=TIMESTAMP)


class TokenRevocation(SQLModel, table=True):
    """A refresh token that the worker must revoke. It outlives its user, so it names none."""

    __tablename__ = "token_revocations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    refresh_token_encrypted: str
    next_attempt_at: datetime = Field(sa_type=TIMESTAMP, index=True)
    expires_at: datetime = Field(sa_type=TIMESTAMP)


class CallQuota(SQLModel, table=True):
    """The use of the marketplace's call limit, which all users share, on one quota day."""

    __tablename__ = "call_quotas"

    resets_at: datetime = Field(sa_type=TIMESTAMP, primary_key=True)
    call_count: int = 0
    paused_until: datetime | None = Field(default=None, sa_type=TIMESTAMP)

    # The worker's latest plan for the remaining calls; the intervals are null before its first.
    reserved_call_count: int = 0
    routine_interval: timedelta | None = None
    refresh_interval: timedelta | None = None
