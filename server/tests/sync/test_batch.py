import json
from datetime import timedelta

import pytest

from haulbook.clock import get_current_time
from haulbook.sync.schemas import MAX_BATCH_ITEM_COUNT
from tests.phone import build_track, expect_rejection, generate_id


async def test_results_name_each_item_in_request_order(phone):
    items = [phone.build_roll_call_item(), phone.build_event_item("start", "06:00", shiftId=generate_id())]

    results = await phone.send_batch(items)

    assert results == [
        {"clientId": items[0]["clientId"], "status": 200, "code": None},
        {"clientId": items[1]["clientId"], "status": 404, "code": "shift_not_found"},
    ]


@pytest.mark.parametrize(
    "invalid_item",
    [None, "text", {}, {"clientId": "1"}, {"clientId": generate_id(), "kind": "unknown", "payload": {}}],
)
async def test_invalid_item_does_not_fail_its_batch(phone, invalid_item):
    results = await phone.send_batch([invalid_item, phone.build_roll_call_item()])

    assert [result["status"] for result in results] == [422, 200]


async def test_rejected_item_leaves_the_items_around_it_stored(on_duty_phone):
    await on_duty_phone.send_batch(
        [
            on_duty_phone.build_points_item(build_track("06:00", 1)),
            on_duty_phone.build_event_item("arriveLoad", "07:00"),
            on_duty_phone.build_event_item("breakEnd", "07:10"),
            on_duty_phone.build_event_item("departLoad", "07:20"),
        ]
    )

    report = await on_duty_phone.fetch_report()
    assert [event["type"] for event in report["events"]] == ["start", "arriveLoad", "departLoad"]
    assert len(report["trackPoints"]) == 2


async def test_repeated_item_is_acknowledged_and_changes_nothing(on_duty_phone):
    item = on_duty_phone.build_event_item("breakStart", "07:00")
    await on_duty_phone.send_item(item)
    expected_report = await on_duty_phone.fetch_report()

    await on_duty_phone.send_item(item)

    assert await on_duty_phone.fetch_report() == expected_report


async def test_item_repeated_within_a_batch_is_acknowledged_twice(on_duty_phone):
    item = on_duty_phone.build_event_item("breakStart", "07:00")

    results = await on_duty_phone.send_batch([item, item])

    assert [result["status"] for result in results] == [200, 200]


async def test_client_id_is_checked_before_validation(phone):
    item = phone.build_roll_call_item()
    await phone.send_item(item)

    [result] = await phone.send_batch([item | {"payload": {}}])

    assert result["status"] == 200


async def test_rejected_item_can_be_retried_with_its_client_id(on_duty_phone):
    break_end = on_duty_phone.build_event_item("breakEnd", "07:30")
    await on_duty_phone.send_batch([break_end])
    await on_duty_phone.record_event("breakStart", "07:00")

    await on_duty_phone.send_item(break_end)

    assert (await on_duty_phone.fetch_shift())["breakMinutes"] == 30


async def test_client_id_of_another_member_is_not_a_repeat(on_duty_phone, other_company_phone):
    other_item = other_company_phone.build_roll_call_item()
    await other_company_phone.send_item(other_item)
    item = on_duty_phone.build_event_item("breakStart", "07:00")

    await on_duty_phone.send_item(item | {"clientId": other_item["clientId"]})

    assert (await on_duty_phone.fetch_shift())["state"] == "onBreak"


async def test_record_cannot_replace_one_with_the_same_id(phone, other_company_phone):
    roll_call_id = await other_company_phone.save_roll_call()

    with expect_rejection("id_conflict"):
        await phone.save_roll_call(id=roll_call_id)


async def test_time_over_a_year_ahead_is_rejected(phone):
    with expect_rejection("time_in_future"):
        await phone.save_roll_call(get_current_time() + timedelta(days=366))


async def test_time_under_a_year_ahead_is_accepted(phone):
    [result] = await phone.send_batch([phone.build_roll_call_item(get_current_time() + timedelta(days=364))])

    assert result["status"] == 200


@pytest.mark.parametrize(
    "fields",
    [
        {"alcoholMgL": float("nan")},
        {"alcoholMgL": float("inf")},
        {"checkerName": "a\0b"},
        {"checkerName": "\ud800"},
        {"at": "0001-01-01T00:00:00+09:00"},
        {"at": "1900-01-01T00:00:00+09:00"},
        {"at": "2025-06-10T06:00:00"},
    ],
    ids=ascii,
)
async def test_value_that_cannot_be_stored_and_read_back_is_rejected(client, driver, phone, fields):
    item = phone.build_roll_call_item()
    item["payload"] |= fields
    headers = driver.auth_headers | {"Content-Type": "application/json"}

    response = await client.post("/sync/batch", content=json.dumps({"items": [item]}), headers=headers)

    assert response.json()["results"][0]["code"] == "validation_error"


async def test_batch_over_the_item_limit_is_refused(client, driver, phone):
    items = [phone.build_roll_call_item()] * (MAX_BATCH_ITEM_COUNT + 1)

    response = await client.post("/sync/batch", json={"items": items}, headers=driver.auth_headers)

    assert response.status_code == 422


async def test_log_of_an_invalid_item_names_the_field_but_not_its_value(phone, caplog):
    await phone.send_batch([phone.build_roll_call_item(health="feverish")])

    assert "health" in caplog.text
    assert "feverish" not in caplog.text
