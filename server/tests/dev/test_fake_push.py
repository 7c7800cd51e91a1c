from fastapi import FastAPI

from dev.fake_push import create_router
from going_twice.devices.delivery import PushAddress
from tests.support.push import ADDRESS, ALERT_ID, ITEM_ID, create_alert_push
from tests.support.users import create_api_client


async def test_route_lists_deliveries_of_one_token(push_delivery):
    app = FastAPI()
    app.include_router(create_router(push_delivery))
    await push_delivery.send_push(ADDRESS, create_alert_push())
    await push_delivery.send_push(PushAddress("b2b2", ADDRESS.environment), create_alert_push())

    response = await create_api_client(app).get("/dev/push/deliveries?pushToken=a1a1")

    assert response.json()["deliveries"] == [
        {
            "id": ALERT_ID,
            "watchItemId": ITEM_ID,
            "kind": "countdown",
            "title": "2 minutes left · $412.00",
            "body": "Base set — $412.00 — 2 minutes left",
            "isSilent": False,
            "threadId": None,
            "deliveredAt": "2027-01-10T18:00:00Z",
        }
    ]
