from datetime import timedelta

from haulbook.clock import get_current_time
from tests.phone import format_local_time


async def close_as_manager(manager_client, phone, clock_time):
    body = {"endedAt": format_local_time(clock_time), "reason": "Phone was lost"}
    return await manager_client.post(f"/reports/{phone.shift_id}/close", json=body)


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
