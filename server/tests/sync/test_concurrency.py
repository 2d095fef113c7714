import asyncio

from tests.phone import TIME_ZONE, build_item, build_track, format_local_time, generate_id
from tests.responses import get_error


async def build_start_items(phone):
    fields = {
        "vehicleId": phone.vehicle.id,
        "startedAt": format_local_time("06:00"),
        "timeZone": TIME_ZONE,
        "preRollCallId": await phone.save_roll_call(),
        "inspectionId": await phone.save_inspection(),
    }
    return [build_item("shift.start", id=generate_id(), **fields) for _ in range(2)]


async def send_concurrently(phone, items):
    batch_results = await asyncio.gather(*(phone.send_batch([item]) for item in items))
    return {result["code"] for [result] in batch_results}


async def test_batch_sent_eight_times_at_once_is_acknowledged_each_time_and_stored_once(on_duty_phone):
    items = [on_duty_phone.build_event_item("refuel", f"07:{minute:02}") for minute in range(20)]

    batch_results = await asyncio.gather(*(on_duty_phone.send_batch(items) for _ in range(8)))

    assert [result["status"] for results in batch_results for result in results] == [200] * 160
    assert await on_duty_phone.fetch_active_event_types() == ["start"] + ["refuel"] * 20


async def test_two_phones_that_start_at_once_open_one_shift(phone):
    codes = await send_concurrently(phone, await build_start_items(phone))

    assert codes == {None, "shift_already_open"}


async def test_two_phones_that_start_a_break_at_once_store_one(on_duty_phone):
    items = [on_duty_phone.build_event_item("breakStart", "07:00") for _ in range(2)]

    assert await send_concurrently(on_duty_phone, items) == {None, "overlapping_breaks"}


async def test_points_sent_during_a_manual_close_count_toward_the_distance(on_duty_phone, manager_client):
    body = {"endedAt": format_local_time("15:00"), "reason": "Abandoned"}

    await asyncio.gather(
        on_duty_phone.send_item(on_duty_phone.build_points_item(build_track("07:00", 5))),
        manager_client.post(f"/reports/{on_duty_phone.shift_id}/close", json=body),
    )

    shift = await on_duty_phone.fetch_shift()
    assert (shift["state"], round(shift["distanceKm"], 1)) == ("closed", 5)


async def test_two_drivers_who_report_one_item_at_once_share_a_defect(
    phone, other_driver_phone, manager_client
):
    other_driver_phone.vehicle = phone.vehicle

    await asyncio.gather(
        phone.save_inspection(result="ng", note="Low"),
        other_driver_phone.save_inspection(result="ng", note="Low"),
    )

    [defect] = (await manager_client.get("/defects")).json()["items"]
    assert len(defect["occurrences"]) == 2


async def test_batch_that_waits_too_long_for_other_batches_gets_503(app, client, driver, monkeypatch):
    monkeypatch.setattr("haulbook.sync.batch_processor.ACQUIRE_TIMEOUT_SECONDS", 0)
    app.state.batch_processor.semaphore = asyncio.Semaphore(0)

    response = await client.post("/sync/batch", json={"items": []}, headers=driver.auth_headers)

    assert get_error(response) == (503, "service_unavailable")


async def test_blocked_batches_leave_a_connection_for_a_read(
    session, settings, phone, driver, manager_client
):
    await session.refresh(driver.member, with_for_update=True)
    uploads = asyncio.gather(*(phone.send_batch([]) for _ in range(2 * settings.database_pool_size)))

    # By the end of the first read, each batch has asked for its connection.
    responses = [await manager_client.get("/reports") for _ in range(2)]
    await session.commit()
    await uploads

    assert [response.status_code for response in responses] == [200, 200]


async def test_confirmation_and_a_batch_that_changes_two_shifts_do_not_deadlock(phone, manager_client):
    earlier_shift_id = await phone.work_shift("01:00", "05:00")
    await phone.start_shift("06:00")
    roll_call_ids = [item["id"] for item in (await manager_client.get("/roll-calls")).json()["items"]]
    items = [phone.build_event_item("refuel", "07:00") for _ in range(10)]
    items.append(phone.build_event_item("refuel", "02:00", shiftId=earlier_shift_id))

    results, response = await asyncio.gather(
        phone.send_batch(items),
        manager_client.post("/roll-calls/confirm", json={"rollCallIds": roll_call_ids}),
    )

    assert {response.status_code, *(result["status"] for result in results)} == {200}
