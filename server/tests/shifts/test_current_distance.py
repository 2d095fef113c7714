from tests.exports.csv_files import fetch_csv_rows
from tests.live.support import put_position
from tests.phone import MONTH


async def fetch_shown_distances(manager_client):
    """Return the distinct figures that the list, its totals, the month summary and the CSV show."""
    [list_row] = (await manager_client.get("/reports")).json()["items"]
    totals = (await manager_client.get("/reports/totals")).json()
    summary = (await manager_client.get(f"/month-summary?month={MONTH}")).json()
    [csv_row] = await fetch_csv_rows(manager_client, "shifts")
    distances = [row["distanceKm"] for row in [list_row, totals, *summary["drivers"], *summary["vehicles"]]]
    return {round(distance_km, 1) for distance_km in [*distances, float(csv_row["Distance (km)"])]}


async def test_open_shift_shows_the_running_distance_of_its_phone(on_duty_phone, manager_client):
    await put_position(on_duty_phone, distanceKm=12.3)

    assert await fetch_shown_distances(manager_client) == {12.3}


async def test_backlog_up_to_an_arrival_replaces_an_older_running_distance(on_duty_phone, manager_client):
    await put_position(on_duty_phone, distanceKm=1)

    await on_duty_phone.record_track("07:00", 20)
    await on_duty_phone.record_event("arriveLoad", "08:00")

    assert await fetch_shown_distances(manager_client) == {20}


async def test_closed_shift_shows_the_distance_of_its_points_only(on_duty_phone, manager_client):
    await on_duty_phone.record_track("07:00", 20)
    await put_position(on_duty_phone, distanceKm=999)

    await on_duty_phone.end_shift()

    assert await fetch_shown_distances(manager_client) == {20}
