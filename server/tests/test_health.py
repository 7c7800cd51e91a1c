from datetime import datetime, timedelta


async def test_health_reports_no_age_without_due_alert(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok", "oldestDueAlertAgeSeconds": None}


async def test_health_reports_age_of_undispatched_alert(client, user, clock):
    alert = (await user.client.post("/alerts/test")).json()
    clock.set_time(datetime.fromisoformat(alert["fireAt"]) + timedelta(seconds=42))

    response = await client.get("/health")

    assert response.json()["oldestDueAlertAgeSeconds"] == 42


async def test_health_answers_head_request(client):
    response = await client.head("/health")

    assert response.status_code == 200
