from datetime import timedelta

from tests.phone import MONTH, get_local_time

BREAK_INTERVAL = timedelta(hours=4)


async def work_with_breaks(phone, start_time, end_time, day=10):
    """Work one shift within the continuous-driving limit."""
    start_at, end_at = get_local_time(start_time, day), get_local_time(end_time, day)
    await phone.start_shift(start_at)
    break_end_at = start_at + BREAK_INTERVAL
    while break_end_at < end_at:
        await phone.record_break(break_end_at - timedelta(minutes=30), break_end_at)
        break_end_at += BREAK_INTERVAL
    await phone.end_shift(end_at)
    return phone.shift_id


async def work_with_odometer(phone, start_km, end_km, day):
    await phone.start_shift(get_local_time("06:00", day), startOdometerKm=start_km)
    await phone.end_shift(get_local_time("07:00", day), end_odometer_km=end_km)
    return phone.shift_id


async def confirm_roll_calls(manager_client):
    roll_calls = (await manager_client.get("/roll-calls?limit=200")).json()["items"]
    body = {"rollCallIds": [roll_call["id"] for roll_call in roll_calls]}
    (await manager_client.post("/roll-calls/confirm", json=body)).raise_for_status()


async def fetch_findings(manager_client, month=MONTH):
    return (await manager_client.get(f"/audit-check?month={month}")).raise_for_status().json()["findings"]


async def audit_confirmed_month(manager_client):
    """Confirm every roll-call, then return the kinds of the remaining findings."""
    await confirm_roll_calls(manager_client)
    return [finding["kind"] for finding in await fetch_findings(manager_client)]
