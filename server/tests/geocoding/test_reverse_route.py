import pytest

from tests.responses import get_error


async def test_answers_the_nearest_town_without_imported_data(client, driver):
    response = await client.get("/geocode/reverse?lat=35.52&lon=139.72", headers=driver.auth_headers)

    assert response.json() == {"address": "Near Kawasaki"}


async def test_answers_404_when_nothing_is_near(client, driver):
    response = await client.get("/geocode/reverse?lat=30&lon=-150", headers=driver.auth_headers)

    assert get_error(response) == (404, "address_not_found")


async def test_answers_404_at_the_pole(client, driver):
    response = await client.get("/geocode/reverse?lat=90&lon=180", headers=driver.auth_headers)

    assert response.status_code == 404


@pytest.mark.parametrize("query", ["lat=91&lon=0", "lat=0&lon=181", "lat=nan&lon=0", "lat=35"])
async def test_refuses_invalid_coordinates(client, driver, query):
    response = await client.get(f"/geocode/reverse?{query}", headers=driver.auth_headers)

    assert response.status_code == 422
