import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from haulbook.live.models import LivePosition
from tests.live.support import put_position
from tests.phone import build_added_event, format_local_time, generate_id
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("clock_at_noon")


async def test_manager_reads_the_position_that_a_driver_sent(on_duty_phone, driver, fetch_live_driver):
    await put_position(on_duty_phone, lat=35.6, lon=139.7, distanceKm=12.3)

    assert (await fetch_live_driver())["position"] == {
        "driverId": str(driver.member.id),
        "shiftId": on_duty_phone.shift_id,
        "lat": 35.6,
        "lon": 139.7,
        "at": format_local_time("12:00"),
        "status": "onDuty",
        "distanceKm": 12.3,
    }


@pytest.mark.parametrize("clock_error", [timedelta(hours=3), timedelta(days=-400)])
async def test_position_is_dated_on_the_server_clock(on_duty_phone, fetch_live_driver, clock_error):
    await put_position(on_duty_phone, fix_age=timedelta(minutes=2), clock_error=clock_error)

    assert (await fetch_live_driver())["position"]["at"] == format_local_time("11:58")


async def test_position_is_never_dated_in_the_future(on_duty_phone, fetch_live_driver):
    await put_position(on_duty_phone, fix_age=timedelta(hours=-1))

    assert (await fetch_live_driver())["position"]["at"] == format_local_time("12:00")


async def test_extreme_fix_age_does_not_overflow(on_duty_phone):
    response = await put_position(on_duty_phone, at="1900-01-02T00:00:00Z", sentAt="8999-01-01T00:00:00Z")

    assert response.status_code == 204


async def test_newer_position_replaces_the_stored_one(on_duty_phone, fetch_live_driver):
    await put_position(on_duty_phone, lat=35.1, fix_age=timedelta(minutes=1))
    await put_position(on_duty_phone, lat=35.2)

    assert (await fetch_live_driver())["position"]["lat"] == 35.2


async def test_older_position_is_ignored(on_duty_phone, fetch_live_driver):
    await put_position(on_duty_phone, lat=35.2)
    await put_position(on_duty_phone, lat=35.1, fix_age=timedelta(minutes=1))

    assert (await fetch_live_driver())["position"]["lat"] == 35.2


async def test_position_for_a_shift_not_yet_synced_is_ignored(on_duty_phone, fetch_live_driver):
    response = await put_position(on_duty_phone, shiftId=generate_id())

    assert response.status_code == 204
    assert (await fetch_live_driver())["position"] is None


async def test_position_after_end_work_is_ignored(on_duty_phone, fetch_live_driver):
    await on_duty_phone.record_event("end", "11:00")

    response = await put_position(on_duty_phone)

    assert response.status_code == 204
    assert (await fetch_live_driver())["position"] is None


async def test_position_for_a_closed_shift_returns_409(on_duty_phone):
    await on_duty_phone.end_shift("11:00")

    response = await put_position(on_duty_phone)

    assert get_error(response) == (409, "shift_closed")


async def test_position_for_the_shift_of_another_driver_returns_403(on_duty_phone, other_driver):
    response = await put_position(replace(on_duty_phone, actor=other_driver))

    assert response.status_code == 403


@pytest.mark.parametrize("fields", [{"lat": 91}, {"lon": -181}, {"distanceKm": -1}, {"at": "12:00"}])
async def test_invalid_position_returns_422(on_duty_phone, fields):
    response = await put_position(on_duty_phone, **fields)

    assert response.status_code == 422


async def test_delete_removes_the_position(client, on_duty_phone, driver, fetch_live_driver):
    await put_position(on_duty_phone)

    await client.delete("/live-position", headers=driver.auth_headers)

    assert (await fetch_live_driver())["position"] is None


async def test_end_of_work_deletes_the_live_position(session, driver, on_duty_phone):
    await put_position(on_duty_phone)

    await on_duty_phone.record_event("end", "11:00")

    assert await session.get(LivePosition, driver.member.id) is None


async def test_manual_close_deletes_the_live_position(session, driver, on_duty_phone):
    await put_position(on_duty_phone)

    await on_duty_phone.close_shift_manually("11:00")

    assert await session.get(LivePosition, driver.member.id) is None


async def test_correcting_an_earlier_shift_keeps_the_live_position(session, driver, phone, manager_client):
    earlier_shift_id = await phone.work_shift("01:00", "05:00")
    await phone.start_shift("06:00")
    await put_position(phone)
    body = {"reason": "Forgot", "changes": [build_added_event("refuel", "02:00")]}

    (await manager_client.post(f"/reports/{earlier_shift_id}/corrections", json=body)).raise_for_status()

    assert await session.get(LivePosition, driver.member.id) is not None


async def test_positions_sent_during_a_close_are_not_kept(session, on_duty_phone, driver):
    async def put_positions_until_closed():
        while (await put_position(on_duty_phone)).status_code == 204:
            continue

    await asyncio.gather(
        put_positions_until_closed(),
        put_positions_until_closed(),
        on_duty_phone.close_shift_manually("11:00", closed_at="11:30"),
    )

    assert await session.get(LivePosition, driver.member.id) is None
