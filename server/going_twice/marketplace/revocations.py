"""Revokes refresh tokens in the background, so that an unlink succeeds while eBay is down."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import datetime, timedelta

from cryptography.fernet import InvalidToken
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.clock import Clock
from going_twice.database import SessionFactory
from going_twice.marketplace.client import InvalidGrantError, MarketplaceClient, MarketplaceError
from going_twice.marketplace.encryption import TokenCipher
from going_twice.marketplace.models import TokenRevocation

RETRY_INTERVAL = timedelta(minutes=1)
RETRY_PERIOD = timedelta(hours=24)
BATCH_SIZE = 20

logger = logging.getLogger(__name__)


def queue_revocation(
    session: AsyncSession, refresh_token_encrypted: str, current_time: datetime
) -> None:
    session.add(
        TokenRevocation(
            refresh_token_encrypted=refresh_token_encrypted,
            next_attempt_at=current_time,
            expires_at=current_time + RETRY_PERIOD,
        )
    )


async def revoke_due_tokens(
    session_factory: SessionFactory, client: MarketplaceClient, cipher: TokenCipher, clock: Clock
) -> None:
    async def revoke_token(revocation: TokenRevocation) -> None:
        try:
            await client.revoke_token(cipher.decrypt_token(revocation.refresh_token_encrypted))
        except InvalidGrantError:
            logger.info("The token of revocation_id=%s was already invalid", revocation.id)
        except (MarketplaceError, InvalidToken) as error:
            logger.warning("Revocation failed for revocation_id=%s: %r", revocation.id, error)
            return
        async with session_factory.begin() as session:
            await session.exec(delete(TokenRevocation).filter_by(id=revocation.id))

    async with session_factory.begin() as session:
        revocations = await _claim_revocations(session, clock.get_current_time())
    await asyncio.gather(*map(revoke_token, revocations))


async def _claim_revocations(
    session: AsyncSession, current_time: datetime
) -> Sequence[TokenRevocation]:
    is_expired = col(TokenRevocation.expires_at) <= current_time
    await session.exec(delete(TokenRevocation).where(is_expired))
    result = await session.exec(
        select(TokenRevocation)
        .where(TokenRevocation.next_attempt_at <= current_time)
        .order_by(col(TokenRevocation.next_attempt_at))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    revocations = result.all()
    for revocation in revocations:
        revocation.next_attempt_at = current_time + RETRY_INTERVAL
    return revocations
