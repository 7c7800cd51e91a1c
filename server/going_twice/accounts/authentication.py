"""The dependency that authenticates a request."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from going_twice.accounts.models import UserSession
from going_twice.accounts.sessions import verify_session
from going_twice.accounts.tokens import decode_token
from going_twice.dependencies import (
    CurrentTimeDependency,
    SessionFactoryDependency,
    SettingsDependency,
)
from going_twice.errors import InvalidSessionError

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    settings: SettingsDependency,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> UserSession:
    if credentials is None:
        raise InvalidSessionError
    claims = decode_token(credentials.credentials, settings.jwt_secret)
    return await verify_session(session_factory, claims.session_id, current_time)


CurrentSession = Annotated[UserSession, Depends(authenticate_request)]
