import pytest

from tests.phone import expect_rejection, format_local_time, generate_id, get_local_time


async def test_shift_stays_open_until_its_post_duty_roll_call(on_duty_phone):
    await on_duty_phone.record_event("end", "15:00")

    shift = await on_duty_phone.fetch_shift()
    assert (shift["state"], shift["endedAt"]) == ("open", None)


async def test_closed_shift_ends_at_its_end_event(on_duty_phone):
    await on_duty_phone.record_event("end", "15:00")

    await on_duty_phone.close_shift("15:20")

    shift = await on_duty_phone.fetch_shift()
    assert (shift["state"], shift["endedAt"]) == ("closed", format_local_time("15:00"))


async def test_night_shift_keeps_the_date_of_its_start(phone):
    await phone.work_shift("22:00", get_local_time("05:00", day=11))

    assert (await phone.fetch_shift())["date"] == "2025-06-10"


async def test_close_requires_an_end_event(on_duty_phone):
    with expect_rejection("shift_not_ended"):
        await on_duty_phone.close_shift("15:00")


@pytest.mark.parametrize("field", ["preRollCallId", "postRollCallId"])
async def test_close_rejects_a_roll_call_of_an_earlier_shift(phone, field):
    await phone.work_shift("06:00", "10:00")
    roll_call_id = (await phone.fetch_shift())[field]
    await phone.start_shift("12:00")
    await phone.record_event("end", "15:00")

    with expect_rejection("roll_call_required"):
        await phone.send_operation("shift.close", shiftId=phone.shift_id, postRollCallId=roll_call_id)


async def test_close_links_a_roll_call_that_arrived_before_its_shift(phone):
    shift_id = generate_id()
    roll_call_id = await phone.save_roll_call("15:00", type="post", shiftId=shift_id)
    await phone.start_shift(id=shift_id)
    await phone.record_event("end", "15:00")

    await phone.send_operation("shift.close", shiftId=shift_id, postRollCallId=roll_call_id)

    assert (await phone.fetch_report())["rollCalls"][1]["id"] == roll_call_id


async def test_close_from_a_second_phone_keeps_both_roll_calls(phone):
    await phone.work_shift("06:00", "15:00")

    await phone.close_shift("15:10")

    report = await phone.fetch_report()
    _, first_roll_call, _ = report["rollCalls"]
    assert report["shift"]["postRollCallId"] == first_roll_call["id"]
