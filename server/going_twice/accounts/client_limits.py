"""Rate limits per client IP address, for the routes that need no session."""

from dataclasses import dataclass
from datetime import timedelta

from fastapi import Request

from going_twice.accounts.rate_limits import RateLimit, enforce_rate_limit
from going_twice.dependencies import CurrentTimeDependency, SessionFactoryDependency

WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class ClientRateLimiter:
    """A route dependency. Behind a trusted proxy, uvicorn supplies the forwarded address."""

    rate_limit: RateLimit

    async def __call__(
        self,
        request: Request,
        session_factory: SessionFactoryDependency,
        current_time: CurrentTimeDependency,
    ) -> None:
        client_address = request.client.host if request.client else "unknown"
        await enforce_rate_limit(session_factory, self.rate_limit, client_address, current_time)


# Mobile carriers put many phones behind one address, so these exceed the per-account limits.
SIGN_UP_LIMITER = ClientRateLimiter(RateLimit("sign_up", max_requests=30, window=WINDOW))
SIGN_IN_LIMITER = ClientRateLimiter(RateLimit("sign_in", max_requests=100, window=WINDOW))
FORGOT_PASSWORD_LIMITER = ClientRateLimiter(RateLimit("forgot", max_requests=30, window=WINDOW))
RESET_PASSWORD_LIMITER = ClientRateLimiter(RateLimit("reset", max_requests=60, window=WINDOW))
