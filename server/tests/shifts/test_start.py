from datetime import datetime

import pytest

from tests.factories import create_vehicle, update_record
from tests.phone import expect_rejection, format_local_time, generate_id, get_local_time


async def test_start_opens_a_shift_dated_in_its_time_zone(phone):
    await phone.start_shift("00:05")

    shift = await phone.fetch_shift()
    assert (shift["state"], shift["date"], shift["startedAt"]) == (
        "open",
        "2025-06-10",
        "2025-06-09T15:05:00.000Z",
    )


async def test_start_links_its_roll_call(on_duty_phone):
    [roll_call] = (await on_duty_phone.fetch_report())["rollCalls"]

    assert roll_call["shiftId"] == on_duty_phone.shift_id


@pytest.mark.parametrize(
    ("field", "expected_code"),
    [
        ("preRollCallId", "roll_call_required"),
        ("inspectionId", "inspection_required"),
        ("vehicleId", "vehicle_not_found"),
    ],
)
async def test_start_rejects_an_unknown_reference(phone, field, expected_code):
    with expect_rejection(expected_code):
        await phone.start_shift(**{field: generate_id()})


async def test_roll_call_before_midnight_does_not_serve_a_start_after_it(phone):
    roll_call_id = await phone.save_roll_call(get_local_time("23:55", day=9))

    with expect_rejection("roll_call_required"):
        await phone.start_shift("00:05", preRollCallId=roll_call_id)


async def test_inspection_before_midnight_does_not_serve_a_start_after_it(phone):
    inspection_id = await phone.save_inspection(get_local_time("23:55", day=9))

    with expect_rejection("inspection_required"):
        await phone.start_shift("00:05", inspectionId=inspection_id)


async def test_post_duty_roll_call_does_not_serve_a_start(phone):
    roll_call_id = await phone.save_roll_call(type="post")

    with expect_rejection("roll_call_required"):
        await phone.start_shift(preRollCallId=roll_call_id)


async def test_roll_call_of_another_driver_does_not_serve_a_start(phone, other_driver_phone):
    roll_call_id = await other_driver_phone.save_roll_call(vehicleId=phone.vehicle.id)

    with expect_rejection("roll_call_required"):
        await phone.start_shift(preRollCallId=roll_call_id)


async def test_inspection_of_another_vehicle_does_not_serve_a_start(session, company, phone):
    inspection_id = await phone.save_inspection()
    phone.vehicle = await create_vehicle(session, company)

    with expect_rejection("inspection_required"):
        await phone.start_shift(inspectionId=inspection_id)


async def test_roll_call_serves_one_shift(phone):
    await phone.work_shift("06:00", "10:00")
    first_shift = await phone.fetch_shift()

    with expect_rejection("roll_call_required"):
        await phone.start_shift("12:00", preRollCallId=first_shift["preRollCallId"])


async def test_inspection_serves_all_day(phone):
    await phone.work_shift("06:00", "10:00")
    first_shift = await phone.fetch_shift()

    await phone.start_shift("12:00", inspectionId=first_shift["inspectionId"])

    assert (await phone.fetch_shift())["state"] == "open"


async def test_second_unclosed_shift_is_rejected(on_duty_phone):
    with expect_rejection("shift_already_open"):
        await on_duty_phone.start_shift("07:00")


async def test_second_phone_can_reuse_the_roll_call_once_the_first_shift_is_closed(on_duty_phone):
    roll_call_id = (await on_duty_phone.fetch_shift())["preRollCallId"]
    await on_duty_phone.close_shift_manually("06:00", closed_at="09:00")

    await on_duty_phone.start_shift("07:00", preRollCallId=roll_call_id)

    [roll_call] = (await on_duty_phone.fetch_report())["rollCalls"]
    assert roll_call["id"] == roll_call_id


async def test_vehicle_archived_while_offline_can_start(session, phone, vehicle):
    await update_record(session, vehicle, archived=True)

    await phone.start_shift("06:00")

    assert (await phone.fetch_shift())["startedAt"] == format_local_time("06:00")


async def test_flagged_roll_call_without_alcohol_does_not_block(phone):
    roll_call_id = await phone.save_roll_call(
        health="unwell", symptoms="Cough", sleepOk=False, detectorUsed=False
    )

    await phone.start_shift(preRollCallId=roll_call_id)

    assert (await phone.fetch_shift())["state"] == "open"


async def test_break_across_a_daylight_saving_change_counts_elapsed_time(session, company, phone):
    await update_record(session, company, time_zone="Europe/Berlin")
    await phone.start_shift(datetime.fromisoformat("2025-03-30T00:30+01:00"), timeZone="Europe/Berlin")

    await phone.record_break(
        datetime.fromisoformat("2025-03-30T01:45+01:00"), datetime.fromisoformat("2025-03-30T03:15+02:00")
    )

    assert (await phone.fetch_shift())["breakMinutes"] == 30


async def test_zone_that_the_company_never_had_does_not_make_an_old_check_current(phone):
    roll_call_id = await phone.save_roll_call(get_local_time("23:55", day=9))

    with expect_rejection("roll_call_required"):
        await phone.start_shift("00:05", preRollCallId=roll_call_id, timeZone="UTC")


async def test_zone_that_the_company_never_had_is_replaced(phone):
    await phone.start_shift("06:00", timeZone="UTC")

    shift = await phone.fetch_shift()
    assert (shift["timeZone"], shift["date"]) == ("Asia/Tokyo", "2025-06-10")


async def test_shift_begun_offline_keeps_the_earlier_zone_of_the_company(phone, manager_client):
    await manager_client.patch("/company", json={"timeZone": "UTC"})

    await phone.start_shift("09:05", preRollCallId=await phone.save_roll_call("08:55"), timeZone="Asia/Tokyo")

    assert (await phone.fetch_shift())["timeZone"] == "Asia/Tokyo"
