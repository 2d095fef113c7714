import pytest

from tests.exports.csv_files import fetch_csv_rows, set_records_per_page
from tests.phone import MONTH, get_local_time
from tests.responses import get_error


async def fetch_summary(client, **params):
    return (await client.get("/month-summary", params={"month": MONTH} | params)).raise_for_status().json()


async def work_day(phone, day):
    """20 km and 5 litres, with 40 minutes of waiting, a break of 15 and a duty span of 560."""
    roll_call_id = await phone.save_roll_call(get_local_time("05:50", day))
    await phone.start_shift(get_local_time("06:00", day), preRollCallId=roll_call_id)
    await phone.record_track(get_local_time("07:00", day), 20)
    arrival_id = await phone.record_event("arriveLoad", get_local_time("08:00", day))
    await phone.record_break(get_local_time("09:10", day), get_local_time("09:25", day))
    await phone.record_event("loadStart", get_local_time("09:55", day))
    await phone.record_event("refuel", get_local_time("14:00", day), fuelLitres=5)
    await phone.record_event("end", get_local_time("15:00", day))
    await phone.close_shift(get_local_time("15:10", day))
    await phone.send_operation("event.update", id=arrival_id, appointedAt=get_local_time("09:00", day))


async def test_driver_summary_totals_the_shifts_dated_in_the_month(phone, driver, manager_client):
    for day in [0, 1, 30, 31]:
        await work_day(phone, day)

    assert (await fetch_summary(manager_client))["drivers"] == [
        {
            "driverId": str(driver.member.id),
            "driverName": "Ken Sato",
            "shiftCount": 2,
            "distanceKm": pytest.approx(40),
            "dutySpanMinutes": 1120,
            "breakMinutes": 30,
            "waitingMinutes": 80,
        }
    ]


async def test_vehicle_summary_counts_a_shared_day_once(phone, other_driver_phone, vehicle, manager_client):
    other_driver_phone.vehicle = vehicle
    await work_day(phone, 10)
    await other_driver_phone.work_shift("16:00", "20:00")

    assert (await fetch_summary(manager_client))["vehicles"] == [
        {
            "vehicleId": str(vehicle.id),
            "vehiclePlate": vehicle.plate,
            "vehicleName": vehicle.name,
            "usedDayCount": 1,
            "distanceKm": pytest.approx(20),
            "fuelLitres": 5,
            "kmPerLitre": pytest.approx(4),
        }
    ]


async def test_deleted_refuel_gives_no_fuel_economy(on_duty_phone, manager_client):
    await on_duty_phone.delete_event(await on_duty_phone.record_event("refuel", "07:00", fuelLitres=50))

    [summary] = (await fetch_summary(manager_client))["vehicles"]

    assert (summary["fuelLitres"], summary["kmPerLitre"]) == (0, None)


async def test_duty_span_includes_a_short_interval_between_two_shifts(phone, manager_client):
    await phone.work_shift("06:00", "10:00")
    await phone.work_shift("12:00", "16:00")

    [summary] = (await fetch_summary(manager_client))["drivers"]

    assert summary["dutySpanMinutes"] == 600


@pytest.mark.usefixtures("on_duty_phone")
async def test_unclosed_shift_counts_but_has_no_duty_span(manager_client):
    [summary] = (await fetch_summary(manager_client))["drivers"]

    assert (summary["shiftCount"], summary["dutySpanMinutes"]) == (1, 0)


async def test_driver_sees_only_their_own_figures(client, driver, on_duty_phone, other_driver_phone):
    await other_driver_phone.start_shift()
    client.headers.update(driver.auth_headers)

    summary = await fetch_summary(client)

    assert [row["driverName"] for row in summary["drivers"]] == ["Ken Sato"]
    assert [row["vehiclePlate"] for row in summary["vehicles"]] == [on_duty_phone.vehicle.plate]


@pytest.mark.usefixtures("on_duty_phone")
async def test_manager_can_select_one_driver(other_driver, other_driver_phone, manager_client):
    await other_driver_phone.start_shift()

    summary = await fetch_summary(manager_client, driverId=str(other_driver.member.id))

    assert [row["driverName"] for row in summary["drivers"]] == ["Aya Mori"]


async def test_summary_omits_another_company(other_company_phone, manager_client):
    await other_company_phone.work_shift()

    assert await fetch_summary(manager_client) == {"drivers": [], "vehicles": []}


@pytest.mark.parametrize("month", ["2025-13", "2025-6", "0000-01", "2025-06\n"])
async def test_invalid_month_is_refused(manager_client, month):
    response = await manager_client.get("/month-summary", params={"month": month})

    assert get_error(response) == (422, "validation_error")


async def test_totals_agree_between_the_list_the_summary_and_the_csv(
    phone, other_driver_phone, manager_client, monkeypatch
):
    # Pages of two split the duty of day 10 between two pages.
    set_records_per_page(monkeypatch, "shifts", 2)
    await work_day(other_driver_phone, 9)
    await work_day(phone, 10)
    await phone.work_shift("22:00", get_local_time("03:00", day=11))
    await work_day(phone, 11)
    dates = {"startDate": f"{MONTH}-01", "endDate": f"{MONTH}-30"}

    totals = (await manager_client.get("/reports/totals", params=dates)).json()
    drivers = (await fetch_summary(manager_client))["drivers"]
    csv_rows = await fetch_csv_rows(manager_client, "shifts", **dates)

    assert totals["shiftCount"] == sum(row["shiftCount"] for row in drivers) == len(csv_rows) == 4
    assert totals["distanceKm"] == pytest.approx(sum(row["distanceKm"] for row in drivers))
    for field, heading in [
        ("distanceKm", "Distance (km)"),
        ("dutySpanMinutes", "Duty span (min)"),
        ("breakMinutes", "Break (min)"),
        ("waitingMinutes", "Waiting (min)"),
    ]:
        csv_total = sum(float(row[heading] or 0) for row in csv_rows)
        assert csv_total == pytest.approx(sum(row[field] for row in drivers))
