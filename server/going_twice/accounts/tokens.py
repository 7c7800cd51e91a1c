"""Session tokens. A token only names a session row, which decides whether it is still valid."""

from dataclasses import dataclass
from uuid import UUID

import jwt
from pydantic import SecretStr

from going_twice.accounts.models import UserSession
from going_twice.errors import InvalidSessionError

ALGORITHM = "HS256"


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID


def load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_token(user_session: UserSession, secret: SecretStr) -> str:
    payload = {"sub": str(user_session.user_id), "sid": str(user_session.id)}
    return jwt.encode(payload, load_key(secret), ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> SessionClaims:
    try:
        payload = jwt.decode(
            token, load_key(secret), [ALGORITHM], options={"require": ["sub", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError from error
    return SessionClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))
