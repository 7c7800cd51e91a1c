"""Exposes the controls of `FakeEbay` over HTTP, with camelCase JSON names."""

from dataclasses import asdict
from typing import Literal

from fastapi import APIRouter, HTTPException
from pydantic import JsonValue, ValidationError, validate_call
from pydantic.alias_generators import to_camel, to_snake
from pydantic_core import to_jsonable_python

from dev.fake_ebay.calls import FakeEbayDependency

ControlName = Literal[
    "create_account",
    "watch_item",
    "unwatch_item",
    "place_bid",
    "set_price",
    "end_listing",
    "extend_listing",
    "revoke_token",
    "set_latency",
    "set_error_response",
]

router = APIRouter()


@router.post("/controls/{control_name}")
async def run_control(
    control_name: ControlName, body: dict[str, JsonValue], fake_ebay: FakeEbayDependency
) -> dict[str, JsonValue]:
    control = validate_call(getattr(fake_ebay, control_name))
    try:
        result = control(**{to_snake(name): value for name, value in body.items()})
    except ValidationError as error:
        raise HTTPException(422, str(error)) from error
    except KeyError as error:
        raise HTTPException(404, f"No account or listing {error}") from error
    if result is None:
        return {}
    return {to_camel(name): to_jsonable_python(value) for name, value in asdict(result).items()}
