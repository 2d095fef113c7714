from datetime import timedelta

import pytest

from haulbook.clock import get_current_time
from tests.phone import (
    build_added_event,
    build_location_change,
    build_time_change,
    expect_rejection,
    format_local_time,
    get_local_time,
)


@pytest.fixture
def correct_as_manager(manager_client, phone):
    async def correct_as_manager(*changes):
        body = {"reason": "Checked with the customer", "changes": changes}
        return await manager_client.post(f"/reports/{phone.shift_id}/corrections", json=body)

    return correct_as_manager


@pytest.fixture
async def arrival_id(on_duty_phone):
    """An `arriveLoad` event at 07:00 with no address."""
    return await on_duty_phone.record_event("arriveLoad", "07:00")


async def test_break_added_to_a_closed_shift_counts(phone):
    await phone.work_shift()

    await phone.correct_shift(
        build_added_event("breakStart", "12:00"), build_added_event("breakEnd", "12:45")
    )

    assert (await phone.fetch_shift())["breakMinutes"] == 45


async def test_time_correction_keeps_the_original_with_who_changed_it(arrival_id, correct_as_manager):
    report = (await correct_as_manager(build_time_change(arrival_id, "07:30"))).json()

    [correction] = report["corrections"]
    assert report["events"][1]["at"] == correction["at"] == format_local_time("07:30")
    assert correction["previousAt"] == format_local_time("07:00")
    assert (correction["correctedByName"], correction["reason"]) == (
        "Mika Tanaka",
        "Checked with the customer",
    )


async def test_start_and_date_follow_a_corrected_start_event(on_duty_phone):
    event = await on_duty_phone.fetch_event("start")

    await on_duty_phone.correct_shift(build_time_change(event["id"], get_local_time("23:50", day=9)))

    shift = await on_duty_phone.fetch_shift()
    assert (shift["startedAt"], shift["date"]) == (format_local_time("23:50", day=9), "2025-06-09")


async def test_end_and_distance_follow_a_corrected_end_event(on_duty_phone):
    await on_duty_phone.record_track("14:00", 30)
    await on_duty_phone.end_shift("15:00")
    event = await on_duty_phone.fetch_event("end")

    await on_duty_phone.correct_shift(build_time_change(event["id"], "14:10"))

    shift = await on_duty_phone.fetch_shift()
    assert (shift["endedAt"], shift["distanceKm"]) == (format_local_time("14:10"), pytest.approx(10))


@pytest.mark.parametrize(
    ("added_events", "expected_code"),
    [
        ([("breakStart", "11:30"), ("breakEnd", "12:30")], "overlapping_breaks"),
        ([("breakEnd", "10:00")], "break_not_started"),
        ([("arriveLoad", "12:30")], "event_during_break"),
        ([("arriveLoad", "05:00")], "event_outside_shift"),
        ([("arriveLoad", "15:01")], "event_outside_shift"),
        ([("end", "14:00")], "validation_error"),
    ],
)
async def test_impossible_order_is_refused_with_its_cause(
    on_duty_phone, correct_as_manager, added_events, expected_code
):
    await on_duty_phone.record_break("12:00", "13:00")
    await on_duty_phone.close_shift_manually("15:00")

    response = await correct_as_manager(*(build_added_event(*event) for event in added_events))

    assert response.json()["code"] == expected_code


async def test_future_time_is_refused(arrival_id, correct_as_manager):
    response = await correct_as_manager(
        build_time_change(arrival_id, get_current_time() + timedelta(minutes=5))
    )

    assert response.json()["code"] == "time_in_future"


async def test_rejected_correction_applies_none_of_its_changes(phone, arrival_id):
    expected_report = await phone.fetch_report()

    with expect_rejection("break_not_started"):
        await phone.correct_shift(
            build_time_change(arrival_id, "07:30"), build_added_event("breakEnd", "08:00")
        )

    assert await phone.fetch_report() == expected_report


async def test_correction_requires_a_reason(on_duty_phone, manager_client):
    body = {"reason": " ", "changes": [build_added_event("refuel", "07:00")]}

    response = await manager_client.post(f"/reports/{on_duty_phone.shift_id}/corrections", json=body)

    assert response.status_code == 422


async def test_correction_cannot_reach_an_event_of_another_shift(arrival_id, other_company_phone):
    await other_company_phone.start_shift()

    with expect_rejection("event_not_found"):
        await other_company_phone.correct_shift(build_time_change(arrival_id, "07:30"))


async def test_typed_location_resolves_the_address(phone, arrival_id):
    await phone.correct_shift(build_location_change(arrival_id, "Pier 4"))

    event = await phone.fetch_event("arriveLoad")
    assert (event["address"], event["addressState"]) == ("Pier 4", "resolved")


async def test_recorded_address_cannot_be_corrected(on_duty_phone, correct_as_manager):
    event_id = await on_duty_phone.record_event("arriveLoad", "07:00", address="1 Test Street")

    response = await correct_as_manager(build_location_change(event_id, "Pier 4"))

    assert response.json()["code"] == "location_already_recorded"


async def test_queued_update_keeps_a_corrected_address(phone, arrival_id, correct_as_manager):
    await correct_as_manager(build_location_change(arrival_id, "Pier 4"))

    await phone.send_operation("event.update", id=arrival_id, address="1 Test Street", note="Gate 3")

    event = await phone.fetch_event("arriveLoad")
    assert (event["address"], event["note"]) == ("Pier 4", "Gate 3")


async def test_older_queued_time_correction_enters_only_the_history(phone, arrival_id, correct_as_manager):
    await correct_as_manager(build_time_change(arrival_id, "07:30"))

    await phone.correct_shift(build_time_change(arrival_id, "07:10"), corrected_at="08:00")

    report = await phone.fetch_report()
    assert (report["events"][1]["at"], len(report["corrections"])) == (format_local_time("07:30"), 2)


async def test_older_queued_location_correction_keeps_the_newer_address(
    phone, arrival_id, correct_as_manager
):
    await correct_as_manager(build_location_change(arrival_id, "Pier 4"))

    await phone.correct_shift(build_location_change(arrival_id, "Pier 5"), corrected_at="08:00")

    assert (await phone.fetch_event("arriveLoad"))["address"] == "Pier 4"


async def test_corrections_of_one_phone_apply_in_order_when_its_clock_is_set_back(phone, arrival_id):
    await phone.correct_shift(build_time_change(arrival_id, "07:10"), corrected_at="10:00")

    await phone.correct_shift(build_time_change(arrival_id, "07:20"), corrected_at="09:00")

    assert (await phone.fetch_event("arriveLoad"))["at"] == format_local_time("07:20")


async def test_manager_can_correct_after_a_phone_whose_clock_runs_ahead(
    phone, arrival_id, correct_as_manager
):
    tomorrow = get_current_time() + timedelta(days=1)
    await phone.correct_shift(build_time_change(arrival_id, "07:10"), corrected_at=tomorrow)

    await correct_as_manager(build_time_change(arrival_id, "07:30"))

    assert (await phone.fetch_event("arriveLoad"))["at"] == format_local_time("07:30")


async def test_queued_location_enters_only_the_history_once_the_address_is_found(on_duty_phone):
    event_id = await on_duty_phone.record_event("arriveLoad", "07:00", address="1 Test Street")

    await on_duty_phone.correct_shift(build_location_change(event_id, "Pier 4"))

    report = await on_duty_phone.fetch_report()
    assert (report["events"][1]["address"], report["corrections"][0]["address"]) == (
        "1 Test Street",
        "Pier 4",
    )


async def test_start_cannot_move_into_the_previous_shift(phone, correct_as_manager):
    await phone.work_shift("06:00", "10:00")
    await phone.start_shift("13:00")
    event = await phone.fetch_event("start")

    response = await correct_as_manager(build_time_change(event["id"], "09:59"))

    assert response.json()["code"] == "overlapping_shifts"
