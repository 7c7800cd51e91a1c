"""Codes and tokens in eBay's format. Each describes itself, so a link survives a restart."""

import re
import secrets
from collections.abc import Mapping
from typing import Literal

from dev.fake_ebay.models import Account
from going_twice.clock import Clock

TokenKind = Literal["code", "access", "refresh"]

LIFETIME_SECONDS: dict[TokenKind, int] = {"code": 299, "access": 7_200, "refresh": 47_304_000}
APPLICATION_TOKEN = "v^1.1#application"
TOKEN_PATTERN = re.compile(
    r"v\^1\.1#(?P<kind>\w+)#(?P<username>[^#]+)#(?P<generation>\d+)#(?P<expiry>\d+)#\w+\+/="
)


class TokenIssuer:
    def __init__(self, clock: Clock, accounts: Mapping[str, Account]) -> None:
        self._clock = clock
        self._accounts = accounts
        self._invalidated_tokens: set[str] = set()

    def issue_token(self, kind: TokenKind, username: str) -> str:
        generation = self._accounts[username].token_generation
        expiry = int(self._clock.get_current_time().timestamp()) + LIFETIME_SECONDS[kind]
        return f"v^1.1#{kind}#{username}#{generation}#{expiry}#{secrets.token_hex(12)}+/="

    def invalidate_token(self, token: str) -> None:
        self._invalidated_tokens.add(token)

    def find_account(self, kind: TokenKind, token: str) -> Account | None:
        """Return the account of `token`, or None unless it is a valid token of `kind`."""
        match = TOKEN_PATTERN.fullmatch(token)
        if match is None or match["kind"] != kind or token in self._invalidated_tokens:
            return None
        if int(match["expiry"]) <= self._clock.get_current_time().timestamp():
            return None
        account = self._accounts.get(match["username"])
        if account is None or int(match["generation"]) < account.token_generation:
            return None
        return account
