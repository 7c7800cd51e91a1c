"""HTTP requests to eBay, bounded in duration and in response size."""

import asyncio
from typing import NamedTuple, TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from going_twice.marketplace.client import MarketplaceError

# A full page of 200 watched items and 200 bids is under 1 MiB.
MAX_RESPONSE_BYTES = 16 * 1024 * 1024

Body = TypeVar("Body", bound=BaseModel)


class EbayResponse(NamedTuple):
    status_code: int
    content: bytes

    def raise_for_status(self) -> None:
        if not httpx.codes.is_success(self.status_code):
            raise MarketplaceError(f"eBay returned HTTP {self.status_code}")

    def parse_json(self, model: type[Body]) -> Body:
        try:
            return model.model_validate_json(self.content)
        except ValidationError:
            # The validation error quotes the response, which can hold a token.
            raise MarketplaceError(
                f"eBay's HTTP {self.status_code} response is not a valid {model.__name__}"
            ) from None


class EbayTransport:
    def __init__(self, http_client: httpx.AsyncClient, timeout_seconds: float) -> None:
        self._http_client = http_client
        self._timeout_seconds = timeout_seconds

    async def send_request(
        self, method: str, url: str, headers: dict[str, str], content: str | None = None
    ) -> EbayResponse:
        try:
            # httpx's own timeouts restart with each chunk, so a slow response would never expire.
            async with (
                asyncio.timeout(self._timeout_seconds),
                self._http_client.stream(
                    method, url, headers=headers, content=content, timeout=None
                ) as response,
            ):
                return EbayResponse(response.status_code, await _read_content(response))
        except (TimeoutError, httpx.HTTPError) as error:
            raise MarketplaceError(f"{method} {url} failed: {type(error).__name__}") from error


async def _read_content(response: httpx.Response) -> bytes:
    content = bytearray()
    async for chunk in response.aiter_bytes():
        content += chunk
        if len(content) > MAX_RESPONSE_BYTES:
            raise MarketplaceError(f"eBay's response exceeds {MAX_RESPONSE_BYTES} bytes")
    return bytes(content)
