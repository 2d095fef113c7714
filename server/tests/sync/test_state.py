from datetime import timedelta

import pytest

from haulbook.clock import get_current_time
from tests.phone import build_added_event

pytestmark = pytest.mark.usefixtures("clock_at_noon")


async def fetch_state(phone):
    response = await phone.client.get("/sync/state", headers=phone.actor.auth_headers)
    return response.raise_for_status().json()


async def fetch_revision(phone):
    return (await phone.fetch_report())["revision"]


def get_past_time(day_count):
    return get_current_time() - timedelta(days=day_count)


def list_ids(records):
    return [record["id"] for record in records]


async def test_state_holds_only_the_lists_of_the_company(phone, other_company_phone):
    await other_company_phone.save_inspection(result="ng", note="Low")

    state = await fetch_state(phone)

    assert list_ids(state["vehicles"]) == [str(phone.vehicle.id)]
    assert list_ids(state["inspectionItems"]) == [str(phone.inspection_item.id)]
    assert state["openDefects"] == []


async def test_state_holds_a_defect_that_another_driver_reported(phone, other_driver_phone):
    await other_driver_phone.save_inspection(result="ng", note="Low")

    [defect] = (await fetch_state(phone))["openDefects"]

    assert defect["vehicleId"] == str(other_driver_phone.vehicle.id)


async def test_state_holds_the_roll_calls_of_the_caller_since_yesterday(phone, other_driver_phone):
    await phone.save_roll_call(get_past_time(2))
    roll_call_id = await phone.save_roll_call(get_past_time(1))
    await other_driver_phone.save_roll_call(get_current_time())

    assert list_ids((await fetch_state(phone))["rollCalls"]) == [roll_call_id]


async def test_state_holds_the_recent_inspections_of_the_caller(phone, other_driver_phone):
    await phone.save_inspection(get_past_time(2))
    inspection_id = await phone.save_inspection(get_current_time())
    await other_driver_phone.save_inspection(get_current_time())

    assert list_ids((await fetch_state(phone))["inspections"]) == [inspection_id]


async def test_state_lists_the_shifts_of_the_last_90_days(phone):
    await phone.work_shift(get_past_time(92), get_past_time(91))
    shift_id = await phone.work_shift(get_past_time(89), get_past_time(88))

    state = await fetch_state(phone)

    assert state["shifts"] == [{"id": shift_id, "state": "closed", "revision": await fetch_revision(phone)}]


async def test_state_lists_an_unclosed_shift_of_any_age(phone):
    shift_id = await phone.start_shift(get_past_time(200))

    assert list_ids((await fetch_state(phone))["shifts"]) == [shift_id]


REPORT_CHANGES = {
    "event": lambda phone: phone.record_event("refuel", "07:00"),
    "correction": lambda phone: phone.correct_shift(build_added_event("refuel", "07:00")),
    "odometer": lambda phone: phone.send_operation("shift.update", shiftId=phone.shift_id, startOdometerKm=1),
    "roll-call": lambda phone: phone.save_roll_call(type="post", shiftId=phone.shift_id),
    "manual close": lambda phone: phone.close_shift_manually("15:00"),
}


@pytest.mark.parametrize("change_name", REPORT_CHANGES)
async def test_revision_increases_with_a_change_to_the_report(on_duty_phone, change_name):
    revision = await fetch_revision(on_duty_phone)

    await REPORT_CHANGES[change_name](on_duty_phone)

    assert await fetch_revision(on_duty_phone) > revision


async def test_revision_increases_with_a_confirmation(on_duty_phone, manager_client):
    report = await on_duty_phone.fetch_report()

    await manager_client.post("/roll-calls/confirm", json={"rollCallIds": list_ids(report["rollCalls"])})

    assert await fetch_revision(on_duty_phone) > report["revision"]


async def test_revision_ignores_points_of_an_unclosed_shift(on_duty_phone):
    revision = await fetch_revision(on_duty_phone)

    await on_duty_phone.record_track("07:00", 1)

    assert await fetch_revision(on_duty_phone) == revision


async def test_revision_increases_with_late_points_of_a_closed_shift(phone):
    await phone.work_shift()
    revision = await fetch_revision(phone)

    await phone.record_track("07:00", 1)

    assert await fetch_revision(phone) > revision
