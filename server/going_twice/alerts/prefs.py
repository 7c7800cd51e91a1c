from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.alerts.models import AlertPrefs


async def load_prefs(session: AsyncSession, user_id: UUID) -> AlertPrefs:
    """Return the user's stored preferences, or unsaved defaults before their first edit."""
    return await session.get(AlertPrefs, user_id) or AlertPrefs(user_id=user_id)
