from fastapi import APIRouter

from going_twice.accounts.authentication import CurrentSession
from going_twice.dependencies import CurrentTimeDependency, SessionFactoryDependency
from going_twice.devices.registration import register_device, unregister_device
from going_twice.devices.schemas import DeviceUpdateRequest

router = APIRouter(tags=["device"])


@router.put("/device", status_code=204)
async def update_device(
    body: DeviceUpdateRequest,
    user_session: CurrentSession,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> None:
    async with session_factory.begin() as session:
        await register_device(session, user_session, body, current_time)


@router.delete("/device", status_code=204)
async def delete_device(
    user_session: CurrentSession, session_factory: SessionFactoryDependency
) -> None:
    async with session_factory.begin() as session:
        await unregister_device(session, user_session.id)
