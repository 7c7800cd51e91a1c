from datetime import datetime

from pydantic import Field

from going_twice.marketplace.models import LinkStatus
from going_twice.schemas import RequestModel, ResponseModel


class AuthorizationResponse(ResponseModel):
    authorization_url: str
    state: str


class LinkRequest(RequestModel):
    code: str = Field(min_length=1, max_length=1024)
    state: str = Field(min_length=1, max_length=128)


class MarketplaceLinkResponse(ResponseModel):
    status: LinkStatus
    username: str
    last_sync_at: datetime | None
    last_sync_error: str | None
