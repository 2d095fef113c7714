import pytest

from tests.phone import get_local_time
from tests.responses import get_error


async def fetch_page(client, **params):
    return (await client.get("/reports", params=params)).raise_for_status().json()


async def list_shift_ids(client, **params):
    return [summary["id"] for summary in (await fetch_page(client, **params))["items"]]


async def work_day(phone, day, distance_km=0):
    await phone.start_shift(get_local_time("06:00", day))
    await phone.record_track(get_local_time("07:00", day), distance_km)
    await phone.end_shift(get_local_time("15:00", day))
    return phone.shift_id


async def test_manager_lists_the_shifts_of_the_company_newest_first(
    phone, other_driver_phone, other_company_phone, manager_client
):
    newer_id = await work_day(phone, 11)
    older_id = await work_day(other_driver_phone, 10)
    await work_day(other_company_phone, 10)

    assert await list_shift_ids(manager_client) == [newer_id, older_id]


async def test_driver_lists_only_their_own_shifts(client, driver, phone, other_driver_phone):
    shift_id = await phone.start_shift()
    await other_driver_phone.start_shift()
    client.headers.update(driver.auth_headers)

    assert await list_shift_ids(client) == [shift_id]


@pytest.mark.parametrize(
    "path", ["/reports", "/reports/totals", "/roll-calls", "/inspections", "/exports/shifts.csv"]
)
async def test_driver_cannot_filter_by_another_driver(client, driver, other_driver, path):
    response = await client.get(f"{path}?driverId={other_driver.member.id}", headers=driver.auth_headers)

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("field", ["driverId", "vehicleId"])
async def test_filter_selects_one_driver_or_vehicle(on_duty_phone, other_driver_phone, manager_client, field):
    await other_driver_phone.start_shift()
    shift = await on_duty_phone.fetch_shift()

    assert await list_shift_ids(manager_client, **{field: shift[field]}) == [shift["id"]]


@pytest.mark.parametrize("field", ["driverId", "vehicleId"])
async def test_filter_never_reaches_another_company(other_company_phone, manager_client, field):
    await other_company_phone.start_shift()
    shift = await other_company_phone.fetch_shift()

    assert await list_shift_ids(manager_client, **{field: shift[field]}) == []


async def test_date_range_includes_both_bounds(phone, manager_client):
    ids_by_day = {day: await work_day(phone, day) for day in range(9, 13)}

    ids = await list_shift_ids(manager_client, startDate="2025-06-10", endDate="2025-06-11")

    assert ids == [ids_by_day[11], ids_by_day[10]]


async def test_next_page_continues_between_shifts_with_an_equal_start(
    phone, other_driver_phone, manager_client
):
    ids = [await work_day(phone, 10), await work_day(other_driver_phone, 10)]
    first_page = await fetch_page(manager_client, limit=1)
    await work_day(phone, 11)

    second_page = await fetch_page(manager_client, limit=1, cursor=first_page["nextCursor"])

    assert [summary["id"] for summary in first_page["items"] + second_page["items"]] == sorted(
        ids, reverse=True
    )
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["", "not-a-cursor", "カーソル", "YSxiLGM="])
async def test_invalid_cursor_is_refused(manager_client, cursor):
    response = await manager_client.get("/reports", params={"cursor": cursor})

    assert get_error(response) == (422, "validation_error")


async def test_totals_cover_each_day_of_the_filter(
    phone, other_driver_phone, other_company_phone, manager_client
):
    await work_day(phone, 9, distance_km=1)
    await work_day(phone, 10, distance_km=2)
    await work_day(other_driver_phone, 10, distance_km=3)
    await work_day(phone, 11, distance_km=4)
    await work_day(other_company_phone, 11, distance_km=5)

    response = await manager_client.get("/reports/totals?startDate=2025-06-10")

    assert response.json() == {
        "shiftCount": 3,
        "distanceKm": pytest.approx(9),
        "days": [
            {"date": "2025-06-10", "shiftCount": 2, "distanceKm": pytest.approx(5)},
            {"date": "2025-06-11", "shiftCount": 1, "distanceKm": pytest.approx(4)},
        ],
    }


async def test_summary_counts_ng_results_and_undeleted_stops(phone, manager_client):
    await phone.start_shift(inspectionId=await phone.save_inspection(result="ng", note="Low"))
    await phone.record_event("arriveLoad", "07:00")
    await phone.record_event("arriveDelivery", "08:00")
    await phone.delete_event(await phone.record_event("arriveDelivery", "09:00"))

    [summary] = (await fetch_page(manager_client))["items"]

    assert (summary["ngCount"], summary["stopCount"]) == (1, 2)


@pytest.mark.parametrize(("alcohol_mg_l", "expected_flagged"), [(0, False), (0.1, True)])
async def test_positive_post_duty_reading_closes_and_flags_the_shift(
    on_duty_phone, manager_client, alcohol_mg_l, expected_flagged
):
    await on_duty_phone.end_shift(alcoholMgL=alcohol_mg_l)

    [summary] = (await fetch_page(manager_client))["items"]

    assert (summary["state"], summary["flagged"]) == ("closed", expected_flagged)


async def test_flagged_pre_duty_roll_call_flags_the_shift(phone, manager_client):
    await phone.start_shift(preRollCallId=await phone.save_roll_call(sleepOk=False))
    await phone.end_shift()

    [summary] = (await fetch_page(manager_client))["items"]

    assert summary["flagged"] is True


async def test_missing_post_duty_roll_call_flags_the_shift(on_duty_phone, manager_client):
    await on_duty_phone.close_shift_manually("15:00")

    [summary] = (await fetch_page(manager_client))["items"]

    assert summary["flagged"] is True
