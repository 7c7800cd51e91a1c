"""Sends generated requests, valid and invalid, to each operation of the OpenAPI document."""

import asyncio

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings
from schemathesis import GenerationMode

from dev.live_server import serve_on_loopback
from going_twice.main import define_api
from tests.support.clock import START_TIME
from tests.support.ebay import link_account
from tests.support.users import create_bearer_headers
from tests.support.watchlist import create_item

EXAMPLES_PER_OPERATION = 30
SCHEMA = schemathesis.openapi.from_dict(define_api().openapi())
OPERATIONS = [SCHEMA[path][method] for path in SCHEMA for method in SCHEMA[path]]
CHECKS = [
    schemathesis.checks.not_a_server_error,
    schemathesis.checks.status_code_conformance,
    schemathesis.checks.content_type_conformance,
    schemathesis.checks.response_schema_conformance,
]


def check_operation(operation, base_url, token, item_id):
    strategy = operation.as_strategy(GenerationMode.POSITIVE)
    if operation.body or operation.query:
        strategy |= operation.as_strategy(GenerationMode.NEGATIVE)

    @seed(1)
    @settings(
        max_examples=EXAMPLES_PER_OPERATION, deadline=None, suppress_health_check=list(HealthCheck)
    )
    @given(strategy)
    def check_case(case):
        # A generated id would stop every edit at 404.
        case.path_parameters = dict.fromkeys(case.path_parameters, str(item_id))
        case.call_and_validate(
            base_url, headers=create_bearer_headers(token), checks=CHECKS, allow_redirects=False
        )

    check_case()


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_responses_conform_to_openapi_document(
    app, user, session_factory, fake_ebay, operation
):
    await link_account(user, fake_ebay)
    item = await create_item(session_factory, user.id, START_TIME)

    async with serve_on_loopback(app) as address:
        # Schemathesis blocks, so it cannot share the event loop with the server.
        await asyncio.to_thread(
            check_operation, operation, f"http://{address}", user.token, item.id
        )


def test_only_intended_paths_need_no_session():
    public_paths = {
        path
        for path, operations in define_api().openapi()["paths"].items()
        if any("security" not in operation for operation in operations.values())
    }

    assert public_paths == {
        "/auth/signup",
        "/auth/signin",
        "/auth/forgot",
        "/auth/reset/verify",
        "/auth/reset",
        "/marketplace/callback",
        "/marketplace/account-deletion",
        "/health",
    }
