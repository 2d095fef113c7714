from dataclasses import replace

import pytest

from haulbook.clock import get_current_time
from tests.factories import update_record
from tests.phone import format_local_time, get_local_time

pytestmark = pytest.mark.usefixtures("clock_at_noon")


async def test_snapshot_has_the_server_time(client, manager):
    response = await client.get("/live", headers=manager.auth_headers)

    assert response.json()["serverTime"] == format_local_time("12:00")


async def test_snapshot_returns_403_for_a_driver(client, driver):
    response = await client.get("/live", headers=driver.auth_headers)

    assert response.status_code == 403


async def test_snapshot_omits_the_drivers_of_another_company(client, on_duty_phone, other_manager):
    response = await client.get("/live", headers=other_manager.auth_headers)

    assert response.json()["drivers"] == []


async def test_driver_without_a_shift_has_not_started(fetch_live_driver):
    assert (await fetch_live_driver())["status"] == "notStarted"


async def test_driver_without_a_position_is_on_duty(on_duty_phone, fetch_live_driver):
    live_driver = await fetch_live_driver()

    assert (live_driver["status"], live_driver["position"]) == ("onDuty", None)


@pytest.mark.parametrize(("event_type", "status"), [("breakStart", "onBreak"), ("end", "awaitingRollCall")])
async def test_status_follows_the_events(on_duty_phone, fetch_live_driver, event_type, status):
    await on_duty_phone.record_event(event_type, "11:00")

    assert (await fetch_live_driver())["status"] == status


async def test_last_event_skips_a_deleted_event(on_duty_phone, fetch_live_driver):
    await on_duty_phone.record_event("arriveLoad", "07:00")
    await on_duty_phone.delete_event(await on_duty_phone.record_event("arriveDelivery", "07:01"))

    assert (await fetch_live_driver())["lastEvent"] == {
        "type": "arriveLoad",
        "at": format_local_time("07:00"),
    }


async def test_unclosed_shift_is_listed_whatever_its_date(phone, fetch_live_driver):
    shift_id = await phone.start_shift(get_local_time("06:00", day=3))

    assert (await fetch_live_driver())["shift"]["id"] == shift_id


async def test_night_shift_that_ended_today_is_finished(phone, fetch_live_driver):
    await phone.work_shift(get_local_time("21:00", day=9), "05:00")

    assert (await fetch_live_driver())["status"] == "finished"


async def test_shift_that_ended_yesterday_does_not_count(phone, fetch_live_driver):
    await phone.work_shift(get_local_time("06:00", day=9), get_local_time("15:00", day=9))

    assert (await fetch_live_driver())["status"] == "notStarted"


async def test_second_shift_of_the_day_replaces_the_first(phone, fetch_live_driver):
    await phone.work_shift("03:00", "05:00")
    shift_id = await phone.start_shift("10:00")

    assert (await fetch_live_driver())["shift"]["id"] == shift_id


async def test_positive_reading_blocks_the_driver(phone, fetch_live_driver):
    roll_call_id = await phone.save_roll_call("06:00", alcoholMgL=0.1)

    live_driver = await fetch_live_driver()

    assert (live_driver["status"], live_driver["blockingRollCall"]["id"]) == ("blocked", roll_call_id)


async def test_expired_block_does_not_count(phone, fetch_live_driver):
    await phone.save_roll_call(get_local_time("06:00", day=9), alcoholMgL=0.1)

    assert (await fetch_live_driver())["status"] == "notStarted"


async def test_manager_who_does_not_drive_is_omitted(driver, fetch_live_drivers):
    assert list(await fetch_live_drivers()) == ["Ken Sato"]


async def test_manager_who_drives_is_listed(phone, manager, fetch_live_drivers):
    await replace(phone, actor=manager).start_shift()

    assert (await fetch_live_drivers())["Mika Tanaka"]["status"] == "onDuty"


async def test_deactivated_driver_is_omitted(session, driver, fetch_live_drivers):
    await update_record(session, driver.member, deactivated_at=get_current_time())

    assert await fetch_live_drivers() == {}
