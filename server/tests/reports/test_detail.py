from tests.factories import update_record
from tests.phone import generate_id
from tests.responses import get_error


async def test_unknown_report_is_not_found(manager_client):
    assert get_error(await manager_client.get(f"/reports/{generate_id()}")) == (404, "shift_not_found")


async def test_report_keeps_the_names_as_they_were(session, on_duty_phone, driver, vehicle, inspection_item):
    expected_report = await on_duty_phone.fetch_report()

    await update_record(session, driver.member, display_name="Renamed")
    await update_record(session, vehicle, plate="Renamed", name="Renamed")
    await update_record(session, inspection_item, label="Renamed")

    assert await on_duty_phone.fetch_report() == expected_report


async def test_report_can_omit_its_track_points(on_duty_phone, manager_client):
    await on_duty_phone.record_track("07:00", 1)

    response = await manager_client.get(f"/reports/{on_duty_phone.shift_id}?includeTrackPoints=false")

    assert response.json()["trackPoints"] == []
