import pytest

from tests.factories import update_record
from tests.phone import build_added_event, format_local_time, generate_id
from tests.responses import get_error

REPORT_REQUESTS = [
    ("GET", "", None),
    ("POST", "/corrections", {"reason": "Forgot", "changes": [build_added_event("refuel", "07:00")]}),
    ("POST", "/close", {"reason": "Forgot", "endedAt": format_local_time("15:00")}),
    ("PATCH", "/odometer", {"startOdometerKm": 1000}),
]


@pytest.fixture(params=REPORT_REQUESTS, ids=lambda request: request[0] + request[1])
def request_report(request, client, on_duty_phone):
    method, path_suffix, body = request.param
    url = f"/reports/{on_duty_phone.shift_id}{path_suffix}"
    return lambda actor: client.request(method, url, json=body, headers=actor.auth_headers)


async def test_driver_can_read_and_change_their_own_report(request_report, driver):
    assert (await request_report(driver)).status_code == 200


async def test_another_driver_cannot_read_or_change_a_report(request_report, other_driver):
    assert get_error(await request_report(other_driver)) == (403, "forbidden")


async def test_another_company_cannot_read_or_change_a_report(request_report, other_manager):
    assert get_error(await request_report(other_manager)) == (403, "forbidden")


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
