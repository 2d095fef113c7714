import pytest

from tests.phone import build_added_event
from tests.responses import get_error


async def delete_as_manager(manager_client, shift_id, event_id):
    path = f"/reports/{shift_id}/events/{event_id}/delete"
    return await manager_client.post(path, json={"deleteReason": "Added twice"})


async def test_reason_names_the_manager_who_deleted_the_event(on_duty_phone, manager_client):
    event_id = await on_duty_phone.record_event("arriveLoad", "07:00")

    response = await delete_as_manager(manager_client, on_duty_phone.shift_id, event_id)

    _, event = response.json()["events"]
    assert (event["deleted"], event["deleteReason"]) == (True, "Added twice (Mika Tanaka)")


@pytest.mark.parametrize("event_type", ["end", "breakStart"])
async def test_event_that_sets_the_current_state_cannot_be_deleted(on_duty_phone, manager_client, event_type):
    event_id = await on_duty_phone.record_event(event_type, "15:00")

    response = await delete_as_manager(manager_client, on_duty_phone.shift_id, event_id)

    assert get_error(response) == (409, "event_not_deletable")
    assert await on_duty_phone.fetch_active_event_types() == ["start", event_type]


async def test_deletion_cannot_reach_an_event_of_another_shift(
    on_duty_phone, other_company_phone, manager_client
):
    await other_company_phone.start_shift()
    event_id = await other_company_phone.record_event("arriveLoad", "07:00")

    response = await delete_as_manager(manager_client, on_duty_phone.shift_id, event_id)

    assert get_error(response) == (404, "event_not_found")


async def test_rejected_break_syncs_after_the_overlapping_break_is_deleted(on_duty_phone, manager_client):
    added_events = [build_added_event("breakStart", "12:00"), build_added_event("breakEnd", "13:00")]
    body = {"reason": "Missed", "changes": added_events}
    await manager_client.post(f"/reports/{on_duty_phone.shift_id}/corrections", json=body)
    queued_items = [
        on_duty_phone.build_event_item("breakStart", "12:05"),
        on_duty_phone.build_event_item("breakEnd", "12:50"),
    ]
    assert (await on_duty_phone.send_batch(queued_items))[0]["code"] == "overlapping_breaks"

    await delete_as_manager(manager_client, on_duty_phone.shift_id, added_events[0]["eventId"])
    await on_duty_phone.send_batch(queued_items)

    assert (await on_duty_phone.fetch_shift())["breakMinutes"] == 45
