from datetime import timedelta

import pytest
from sqlmodel import func, select

from haulbook.clock import get_current_time
from haulbook.live.models import LivePosition
from tests.phone import build_added_event, expect_rejection, format_local_time, generate_id, get_local_time


async def close_as_manager(manager_client, phone, clock_time):
    body = {"endedAt": format_local_time(clock_time), "reason": "Phone was lost"}
    return await manager_client.post(f"/reports/{phone.shift_id}/close", json=body)


async def count_live_positions(session):
    return await session.scalar(select(func.count()).select_from(LivePosition))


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


async def test_manual_close_records_who_closed_the_shift_and_why(on_duty_phone, manager_client):
    shift = (await close_as_manager(manager_client, on_duty_phone, "15:00")).json()["shift"]

    assert (shift["state"], shift["endedAt"]) == ("closed", format_local_time("15:00"))
    assert shift["manualClose"].items() >= {"closedByName": "Mika Tanaka", "reason": "Phone was lost"}.items()


async def test_manual_close_invents_no_event_or_roll_call(on_duty_phone):
    await on_duty_phone.close_shift_manually("15:00")

    assert await on_duty_phone.fetch_active_event_types() == ["start"]
    assert (await on_duty_phone.fetch_shift())["postRollCallId"] is None


async def test_manual_close_refuses_an_end_before_the_last_event(on_duty_phone, manager_client):
    await on_duty_phone.record_event("arriveLoad", "09:00")

    response = await close_as_manager(manager_client, on_duty_phone, "08:59")

    assert response.json()["code"] == "end_before_last_event"


async def test_manual_close_refuses_a_future_end(on_duty_phone, manager_client):
    body = {"endedAt": (get_current_time() + timedelta(minutes=5)).isoformat(), "reason": "Abandoned"}

    response = await manager_client.post(f"/reports/{on_duty_phone.shift_id}/close", json=body)

    assert response.json()["code"] == "time_in_future"


async def test_manual_close_refuses_a_closed_shift(phone, manager_client):
    await phone.work_shift()

    assert (await close_as_manager(manager_client, phone, "16:00")).json()["code"] == "shift_closed"


async def test_queued_manual_close_supersedes_the_end_time_of_a_manager(on_duty_phone, manager_client):
    await close_as_manager(manager_client, on_duty_phone, "15:00")

    await on_duty_phone.close_shift_manually("16:00")

    assert (await on_duty_phone.fetch_shift())["endedAt"] == format_local_time("16:00")


async def test_superseded_manual_close_stays_in_the_reason(on_duty_phone, manager_client):
    await close_as_manager(manager_client, on_duty_phone, "15:00")

    await on_duty_phone.close_shift_manually("16:00")

    reason = (await on_duty_phone.fetch_shift())["manualClose"]["reason"]
    assert reason == "Forgot\n(Also closed by Mika Tanaka, ending 2025-06-10 15:00: Phone was lost)"


async def test_queued_manual_close_that_precedes_an_event_enters_only_the_reason(
    on_duty_phone, manager_client
):
    await on_duty_phone.record_event("arriveDelivery", "14:00")
    await close_as_manager(manager_client, on_duty_phone, "15:00")

    await on_duty_phone.close_shift_manually("13:00")

    shift = await on_duty_phone.fetch_shift()
    assert shift["endedAt"] == format_local_time("15:00")
    assert "Ken Sato, ending 2025-06-10 13:00: Forgot" in shift["manualClose"]["reason"]


async def test_queued_manual_close_after_a_roll_call_enters_only_the_history(phone):
    await phone.work_shift("06:00", "15:00")

    await phone.close_shift_manually("13:00")

    shift = await phone.fetch_shift()
    assert shift["endedAt"] == format_local_time("15:00")
    assert shift["manualClose"]["endedAt"] == format_local_time("13:00")


async def test_late_end_supersedes_a_manual_close_that_stays_on_record(on_duty_phone, manager_client):
    await close_as_manager(manager_client, on_duty_phone, "10:00")

    await on_duty_phone.record_break("12:00", "13:00")
    await on_duty_phone.end_shift("15:00")

    shift = await on_duty_phone.fetch_shift()
    assert (shift["endedAt"], shift["breakMinutes"]) == (format_local_time("15:00"), 60)
    assert shift["manualClose"]["endedAt"] == format_local_time("10:00")


async def test_work_resumed_offline_is_accepted_after_a_manual_close(on_duty_phone, manager_client):
    await close_as_manager(manager_client, on_duty_phone, "10:00")

    await on_duty_phone.delete_event(await on_duty_phone.record_event("end", "14:00"))
    await on_duty_phone.end_shift("15:00")

    assert (await on_duty_phone.fetch_shift())["endedAt"] == format_local_time("15:00")


async def test_deactivation_closes_the_shift_at_its_last_record(on_duty_phone, driver, manager_client):
    await on_duty_phone.record_track("07:00", 5)

    await manager_client.patch(f"/members/{driver.member.id}", json={"active": False})

    shift = (await manager_client.get(f"/reports/{on_duty_phone.shift_id}")).json()["shift"]
    assert (shift["state"], shift["endedAt"]) == ("closed", format_local_time("07:05"))


async def test_end_of_work_deletes_the_live_position(session, on_duty_phone):
    await on_duty_phone.send_live_position()

    await on_duty_phone.record_event("end", "15:00")

    assert await count_live_positions(session) == 0


async def test_manual_close_deletes_the_live_position(session, on_duty_phone, manager_client):
    await on_duty_phone.send_live_position()

    await close_as_manager(manager_client, on_duty_phone, "15:00")

    assert await count_live_positions(session) == 0


async def test_correcting_an_earlier_shift_keeps_the_live_position(session, phone, manager_client):
    earlier_shift_id = await phone.work_shift("01:00", "05:00")
    await phone.start_shift("06:00")
    await phone.send_live_position()
    body = {"reason": "Forgot", "changes": [build_added_event("refuel", "02:00")]}

    (await manager_client.post(f"/reports/{earlier_shift_id}/corrections", json=body)).raise_for_status()

    assert await count_live_positions(session) == 1
