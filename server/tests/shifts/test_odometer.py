import asyncio
from uuid import UUID

from haulbook.shifts.models import Shift
from haulbook.shifts.odometer import update_odometer
from haulbook.shifts.schemas import OdometerUpdate
from tests.databases import has_blocked_query
from tests.server_process import wait_until


async def fetch_last_odometer_km(manager_client):
    [vehicle] = (await manager_client.get("/vehicles")).json()
    return vehicle["lastOdometerKm"]


async def test_start_reading_becomes_the_last_reading_of_the_vehicle(phone, manager_client):
    await phone.start_shift(startOdometerKm=1000)

    assert await fetch_last_odometer_km(manager_client) == 1000


async def test_end_reading_becomes_the_last_reading_of_the_vehicle(phone, manager_client):
    await phone.start_shift(startOdometerKm=1000)

    await phone.end_shift(end_odometer_km=1120)

    assert await fetch_last_odometer_km(manager_client) == 1120


async def test_correcting_a_typo_lowers_the_last_reading(phone, manager_client):
    shift_id = await phone.start_shift(startOdometerKm=10_000)

    await phone.send_operation("shift.update", shiftId=shift_id, startOdometerKm=1000)

    assert await fetch_last_odometer_km(manager_client) == 1000


async def test_reading_of_an_earlier_shift_does_not_replace_the_last_one(phone, manager_client):
    earlier_shift_id = await phone.work_shift("01:00", "05:00")
    await phone.start_shift("06:00", startOdometerKm=1000)

    await phone.send_operation("shift.update", shiftId=earlier_shift_id, endOdometerKm=990)

    assert await fetch_last_odometer_km(manager_client) == 1000


async def test_update_keeps_an_absent_reading(phone, manager_client):
    shift_id = await phone.start_shift(startOdometerKm=1000)

    response = await manager_client.patch(f"/reports/{shift_id}/odometer", json={"endOdometerKm": 1120})

    assert response.json()["shift"].items() >= {"startOdometerKm": 1000, "endOdometerKm": 1120}.items()


async def test_update_clears_a_reading_with_null(phone, manager_client):
    shift_id = await phone.start_shift(startOdometerKm=1000)

    await manager_client.patch(f"/reports/{shift_id}/odometer", json={"startOdometerKm": None})

    assert await fetch_last_odometer_km(manager_client) is None


async def test_concurrent_reading_of_an_earlier_shift_does_not_replace_the_last_one(
    session, engine, phone, manager_client
):
    earlier_shift_id = await phone.work_shift("01:00", "05:00")
    last_shift = await session.get_one(Shift, UUID(await phone.start_shift("06:00")))
    await update_odometer(session, last_shift, OdometerUpdate(start_odometer_km=1000))

    upload = asyncio.create_task(
        phone.send_operation("shift.update", shiftId=earlier_shift_id, endOdometerKm=990)
    )
    await wait_until(lambda: has_blocked_query(engine))
    await session.commit()
    await upload

    assert await fetch_last_odometer_km(manager_client) == 1000
