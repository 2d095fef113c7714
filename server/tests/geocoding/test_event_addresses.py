import pytest

from haulbook.geocoding.event_addresses import refresh_event_addresses
from tests.geocoding.map_files import ORIGIN_LAT, ORIGIN_LON, build_census_town
from tests.phone import build_location_change

LOCATION = {"lat": ORIGIN_LAT, "lon": ORIGIN_LON}
IMPORTED_ADDRESS = "東京都大田区平和島五丁目"


@pytest.fixture
async def refresh_addresses(phone, import_census, session_factory, services):
    await phone.start_shift()
    await import_census(build_census_town("平和島五丁目"))
    return lambda: refresh_event_addresses(session_factory, services.geocoder)


@pytest.mark.parametrize("fields", [{"addressState": "failed"}, {"address": "Near Kawasaki"}])
async def test_resolves_a_failed_or_approximate_address(phone, refresh_addresses, fields):
    await phone.record_event("arriveLoad", "07:00", **LOCATION, **fields)

    await refresh_addresses()

    event = await phone.fetch_event("arriveLoad")
    assert (event["address"], event["addressState"]) == (IMPORTED_ADDRESS, "resolved")


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({**LOCATION, "address": "1 Dock Road"}, id="street address"),
        pytest.param({"addressState": "failed"}, id="no location"),
        pytest.param({"lat": 30, "lon": -150, "addressState": "failed"}, id="nothing near"),
    ],
)
async def test_leaves_an_event_that_a_lookup_cannot_improve(phone, refresh_addresses, fields):
    await phone.record_event("arriveLoad", "07:00", **fields)
    report = await phone.fetch_report()

    await refresh_addresses()

    assert await phone.fetch_report() == report


async def test_keeps_a_typed_location(phone, refresh_addresses):
    event_id = await phone.record_event("arriveLoad", "07:00", **LOCATION, addressState="failed")
    await phone.correct_shift(build_location_change(event_id, "Near the east gate"))

    await refresh_addresses()

    assert (await phone.fetch_event("arriveLoad"))["address"] == "Near the east gate"


async def test_increments_the_revision_so_that_the_phone_downloads_the_address(phone, refresh_addresses):
    await phone.record_event("arriveLoad", "07:00", **LOCATION, addressState="failed")
    revision = (await phone.fetch_report())["revision"]

    await refresh_addresses()

    assert (await phone.fetch_report())["revision"] > revision
