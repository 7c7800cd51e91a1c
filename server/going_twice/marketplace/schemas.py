from datetime import datetime

from pydantic import Field

from going_twice.marketplace.models import LinkStatus
from going_twice.schemas import RequestModel, ResponseModel

PRINTABLE_ASCII_PATTERN = r"^[ -~]+$"


class AuthorizationResponse(ResponseModel):
    authorization_url: str
    state: str


class LinkRequest(RequestModel):
    code: str = Field(max_length=1024, pattern=PRINTABLE_ASCII_PATTERN)
    state: str = Field(max_length=128, pattern=PRINTABLE_ASCII_PATTERN)


class MarketplaceLinkResponse(ResponseModel):
    status: LinkStatus
    username: str
    last_sync_at: datetime | None
    last_sync_error: str | None


class ChallengeResponse(ResponseModel):
    challenge_response: str
