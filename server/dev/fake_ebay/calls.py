"""What the routes share."""

import asyncio
from typing import Annotated

from fastapi import Depends, HTTPException, Request

from dev.fake_ebay.faults import HTTP_STATUS_BY_ERROR, CallScope
from dev.fake_ebay.state import FakeEbay


async def get_fake_ebay(request: Request) -> FakeEbay:
    fake_ebay: FakeEbay = request.app.state.fake_ebay
    return fake_ebay


FakeEbayDependency = Annotated[FakeEbay, Depends(get_fake_ebay)]


async def simulate_transport(fake_ebay: FakeEbay, call: CallScope) -> None:
    """Count `call`, then apply the latency and the HTTP error that the controls set for it."""
    fake_ebay.call_counts[call.endpoint] += 1
    error = fake_ebay.errors.get_fault(call)
    await asyncio.sleep(fake_ebay.latencies.get_fault(call) or 0)
    if error in HTTP_STATUS_BY_ERROR:
        raise HTTPException(HTTP_STATUS_BY_ERROR[error])
