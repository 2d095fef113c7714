import pytest

from tests.phone import expect_rejection, format_local_time, generate_id

LOCATION = {
    "lat": 35.58,
    "lon": 139.74,
    "accuracyM": 8,
    "address": "1 Test Street",
    "addressState": "resolved",
}


async def test_break_start_puts_the_shift_on_break(on_duty_phone):
    await on_duty_phone.record_event("breakStart", "09:00")

    assert (await on_duty_phone.fetch_shift())["state"] == "onBreak"


async def test_break_end_reopens_the_shift_and_counts_the_break(on_duty_phone):
    await on_duty_phone.record_break("09:00", "09:05")

    shift = await on_duty_phone.fetch_shift()
    assert (shift["state"], shift["breakMinutes"]) == ("open", 5)


@pytest.mark.parametrize("event_type", ["arriveLoad", "departDelivery", "end"])
async def test_work_event_during_a_break_is_rejected(on_duty_phone, event_type):
    await on_duty_phone.record_event("breakStart", "09:00")

    with expect_rejection("event_during_break"):
        await on_duty_phone.record_event(event_type, "09:10")


async def test_event_before_the_start_is_rejected(on_duty_phone):
    with expect_rejection("event_outside_shift"):
        await on_duty_phone.record_event("arriveLoad", "05:59")


async def test_event_after_the_end_is_rejected(phone):
    await phone.work_shift("06:00", "15:00")

    with expect_rejection("event_outside_shift"):
        await phone.record_event("arriveLoad", "15:01")


async def test_events_with_an_equal_time_keep_their_order(on_duty_phone):
    event_types = ["breakStart", "breakEnd", "arriveLoad", "departLoad", "end"]

    await on_duty_phone.send_batch([on_duty_phone.build_event_item(name, "06:00") for name in event_types])

    assert await on_duty_phone.fetch_active_event_types() == ["start", *event_types]


async def test_event_with_one_coordinate_is_rejected(on_duty_phone):
    with expect_rejection("validation_error"):
        await on_duty_phone.record_event("arriveLoad", "07:00", lat=35.58)


async def test_update_changes_only_the_fields_that_it_names(on_duty_phone):
    event_id = await on_duty_phone.record_event("arriveLoad", "07:00", note="Gate 3")
    original_event = await on_duty_phone.fetch_event("arriveLoad")

    await on_duty_phone.send_operation("event.update", id=event_id, **LOCATION)

    assert await on_duty_phone.fetch_event("arriveLoad") == original_event | LOCATION


async def test_update_clears_a_note_with_null(on_duty_phone):
    event_id = await on_duty_phone.record_event("arriveLoad", "07:00", note="Gate 3")

    await on_duty_phone.send_operation("event.update", id=event_id, note=None)

    assert (await on_duty_phone.fetch_event("arriveLoad"))["note"] is None


async def test_update_marks_a_pending_address_as_failed(on_duty_phone):
    event_id = await on_duty_phone.record_event("arriveLoad", "07:00")

    await on_duty_phone.send_operation("event.update", id=event_id, addressState="failed")

    assert (await on_duty_phone.fetch_event("arriveLoad"))["addressState"] == "failed"


async def test_update_never_removes_a_recorded_location(on_duty_phone):
    event_id = await on_duty_phone.record_event("arriveLoad", "07:00", **LOCATION)
    empty_location = dict.fromkeys(LOCATION) | {"addressState": "failed"}

    await on_duty_phone.send_operation("event.update", id=event_id, **empty_location)

    assert (await on_duty_phone.fetch_event("arriveLoad")).items() >= LOCATION.items()


async def test_update_cannot_change_the_time(on_duty_phone):
    event_id = await on_duty_phone.record_event("arriveLoad", "07:00")

    await on_duty_phone.send_operation("event.update", id=event_id, at=format_local_time("08:00"))

    assert (await on_duty_phone.fetch_event("arriveLoad"))["at"] == format_local_time("07:00")


async def test_update_of_an_unknown_event_is_rejected(phone):
    with expect_rejection("event_not_found"):
        await phone.send_operation("event.update", id=generate_id(), note="Gate 3")


async def test_deleted_event_stays_in_the_report_with_its_reason(on_duty_phone):
    await on_duty_phone.delete_event(await on_duty_phone.record_event("arriveLoad", "07:00"), "Wrong button")

    event = await on_duty_phone.fetch_event("arriveLoad")
    assert (event["deleted"], event["deleteReason"]) == (True, "Wrong button")


async def test_deletion_requires_a_reason(on_duty_phone):
    event_id = await on_duty_phone.record_event("arriveLoad", "07:00")

    with expect_rejection("validation_error"):
        await on_duty_phone.delete_event(event_id, reason="　")


async def test_event_created_as_deleted_requires_a_reason(on_duty_phone):
    with expect_rejection("validation_error"):
        await on_duty_phone.record_event("arriveLoad", "07:00", deleted=True)


async def test_second_deletion_keeps_the_first_reason(on_duty_phone):
    event_id = await on_duty_phone.record_event("arriveLoad", "07:00")
    await on_duty_phone.delete_event(event_id, "First")

    await on_duty_phone.delete_event(event_id, "Second")

    assert (await on_duty_phone.fetch_event("arriveLoad"))["deleteReason"] == "First"


async def test_deleting_a_break_start_deletes_the_whole_break(on_duty_phone):
    event_id = await on_duty_phone.record_event("breakStart", "09:00")
    await on_duty_phone.record_event("breakEnd", "09:30")

    await on_duty_phone.delete_event(event_id)

    assert await on_duty_phone.fetch_active_event_types() == ["start"]
    assert (await on_duty_phone.fetch_shift())["breakMinutes"] == 0


@pytest.mark.parametrize("event_type", ["start", "end"])
async def test_bounds_of_a_closed_shift_cannot_be_deleted(phone, event_type):
    await phone.work_shift()
    event = await phone.fetch_event(event_type)

    with expect_rejection("event_not_deletable"):
        await phone.delete_event(event["id"])


async def test_deleting_the_end_event_resumes_work(on_duty_phone):
    await on_duty_phone.delete_event(await on_duty_phone.record_event("end", "10:00"))

    await on_duty_phone.record_event("arriveLoad", "10:30")

    assert await on_duty_phone.fetch_active_event_types() == ["start", "arriveLoad"]


async def test_break_that_syncs_after_a_later_event_is_accepted_as_a_pair(on_duty_phone):
    await on_duty_phone.record_event("arriveDelivery", "12:30")

    await on_duty_phone.send_batch(
        [
            on_duty_phone.build_event_item("breakStart", "11:00"),
            on_duty_phone.build_event_item("refuel", "11:10"),
            on_duty_phone.build_event_item("breakEnd", "11:30"),
        ]
    )

    expected_types = ["start", "breakStart", "refuel", "breakEnd", "arriveDelivery"]
    assert await on_duty_phone.fetch_active_event_types() == expected_types


async def test_late_break_around_a_work_event_is_rejected(on_duty_phone):
    await on_duty_phone.record_event("arriveDelivery", "11:15")

    results = await on_duty_phone.send_batch(
        [
            on_duty_phone.build_event_item("breakStart", "11:00"),
            on_duty_phone.build_event_item("breakEnd", "11:30"),
        ]
    )

    assert [result["code"] for result in results] == ["event_during_break", "break_not_started"]


async def test_end_from_a_second_phone_is_kept_as_deleted(phone):
    await phone.work_shift("06:00", "15:00")

    await phone.record_event("end", "15:30")

    report = await phone.fetch_report()
    assert report["events"][-1]["deleteReason"] == "Work was already ended on another phone"
    assert report["shift"]["endedAt"] == format_local_time("15:00")
