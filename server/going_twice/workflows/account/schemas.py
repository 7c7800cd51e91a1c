from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator
from pydantic.json_schema import SkipJsonSchema

from going_twice.accounts.locales import normalize_language_tag
from going_twice.accounts.timezones import normalize_timezone_name
from going_twice.marketplace.schemas import MarketplaceLinkResponse
from going_twice.schemas import RequestModel, ResponseModel

TimezoneName = Annotated[str, AfterValidator(normalize_timezone_name)]
LanguageTag = Annotated[str, AfterValidator(normalize_language_tag)]


class AccountResponse(ResponseModel):
    id: UUID
    email: str
    created_at: datetime
    timezone: str
    locale: str
    marketplace_link: MarketplaceLinkResponse | None


class AccountUpdateRequest(RequestModel):
    timezone: TimezoneName | SkipJsonSchema[None] = None
    locale: LanguageTag | SkipJsonSchema[None] = None
