import pytest

from tests.geocoding.map_files import (
    build_admin_area,
    build_census_town,
    build_country,
    build_house,
    build_locality,
    build_square,
    build_street,
)

MAIN_STREET = build_street("Main Street")
SPRINGFIELD = [build_country("US"), build_admin_area("Springfield")]


@pytest.mark.parametrize(
    ("country_code", "expected_address"),
    [("LI", "Main Street 42, Springfield"), ("MC", "42 Main Street, Springfield")],
)
async def test_orders_the_house_number_by_country(import_osm, find_address, country_code, expected_address):
    house = build_house("42", "Main Street", north_m=15)
    await import_osm(MAIN_STREET, house, build_admin_area("Springfield"), build_country(country_code))

    assert await find_address() == expected_address


async def test_takes_the_country_from_the_gazetteer_when_the_extract_has_none(import_osm, find_address):
    await import_osm(build_street("第一京浜"), build_admin_area("川崎市", 7), build_admin_area("神奈川県", 4))

    assert await find_address() == "神奈川県川崎市 第一京浜"


async def test_names_the_nearest_street(import_osm, find_address):
    await import_osm(MAIN_STREET, build_street("Back Lane", north_m=40), *SPRINGFIELD)

    assert await find_address(north_m=25) == "Back Lane, Springfield"


@pytest.mark.parametrize(
    ("north_m", "expected_address"), [(74, "Main Street, Springfield"), (76, "Springfield")]
)
async def test_names_a_street_only_within_75_m(import_osm, find_address, north_m, expected_address):
    await import_osm(MAIN_STREET, *SPRINGFIELD)

    assert await find_address(north_m=north_m) == expected_address


async def test_ignores_a_street_whose_search_bounds_alone_are_near(import_osm, find_address):
    await import_osm(MAIN_STREET, *SPRINGFIELD)

    assert await find_address(east_m=560, north_m=60) == "Springfield"


async def test_omits_the_house_number_of_another_street(import_osm, find_address):
    await import_osm(MAIN_STREET, build_house("7", "Back Lane", north_m=15), *SPRINGFIELD)

    assert await find_address() == "Main Street, Springfield"


async def test_names_a_large_building_from_beside_its_wall(import_osm, find_address):
    warehouse = build_square(100, north_m=300), {"addr:housenumber": "9", "addr:street": "Dock Road"}
    await import_osm(MAIN_STREET, warehouse, *SPRINGFIELD)

    assert await find_address(north_m=190) == "9 Dock Road, Springfield"


async def test_names_the_street_of_a_site_without_a_house_number(import_osm, find_address):
    await import_osm(
        MAIN_STREET, (build_square(100, north_m=300), {"addr:street": "Dock Road"}), *SPRINGFIELD
    )

    assert await find_address(north_m=300) == "Dock Road, Springfield"


@pytest.mark.parametrize(
    ("area_tags", "expected_address"), [({"area": "yes"}, "The Quay, Springfield"), ({}, "Springfield")]
)
async def test_a_closed_street_covers_its_inside_only_as_an_area(
    import_osm, find_address, area_tags, expected_address
):
    await import_osm(
        (build_square(100), {"highway": "service", "name": "The Quay", **area_tags}), *SPRINGFIELD
    )

    assert await find_address() == expected_address


async def test_names_an_unnamed_road_by_its_number(import_osm, find_address):
    await import_osm(MAIN_STREET, build_street("", north_m=300, highway="motorway", ref="I 65"), *SPRINGFIELD)

    assert await find_address(north_m=300) == "I 65, Springfield"


async def test_prefers_a_street_name_to_a_road_number(import_osm, find_address):
    await import_osm(MAIN_STREET, build_street("", north_m=30, highway="motorway", ref="I 65"), *SPRINGFIELD)

    assert await find_address(north_m=20) == "Main Street, Springfield"


async def test_prefers_the_address_of_a_house_that_is_nearer_than_the_street(import_osm, find_address):
    await import_osm(MAIN_STREET, build_house("7", "Back Lane", north_m=15), *SPRINGFIELD)

    assert await find_address(north_m=12) == "7 Back Lane, Springfield"


async def test_ignores_a_proposed_road(import_osm, find_address):
    await import_osm(MAIN_STREET, build_street("Bypass", north_m=10, highway="proposed"), *SPRINGFIELD)

    assert await find_address(north_m=10) == "Main Street, Springfield"


async def test_prefers_the_containing_municipality_to_a_nearer_locality(import_osm, find_address):
    await import_osm(MAIN_STREET, build_locality("Shelbyville"), *SPRINGFIELD)

    assert await find_address() == "Main Street, Springfield"


async def test_recognizes_a_city_that_is_its_own_state(import_osm, find_address):
    berlin = [build_admin_area("Berlin", 4), build_locality("Berlin", "city", east_m=1500)]
    await import_osm(MAIN_STREET, build_locality("Eiche", "village"), *berlin, build_country("DE"))

    assert await find_address() == "Main Street, Berlin"


async def test_uses_the_nearest_locality_without_a_boundary(import_osm, find_address):
    await import_osm(MAIN_STREET, build_locality("Shelbyville", east_m=900))

    assert await find_address() == "Main Street, Shelbyville"


async def test_adds_the_gazetteer_town_to_a_street_without_a_locality(import_osm, find_address):
    await import_osm(MAIN_STREET)

    assert await find_address() == "Main Street, near Kawasaki"


async def test_marks_a_locality_without_a_street_as_approximate(import_osm, find_address):
    await import_osm(MAIN_STREET, build_locality("Shelbyville"))

    assert await find_address(north_m=900) == "Near Shelbyville"


async def test_prefers_the_census_town_to_a_street(import_osm, import_census, find_address):
    await import_osm(MAIN_STREET)
    await import_census(build_census_town("平和島五丁目"))

    assert await find_address() == "東京都大田区平和島五丁目"


async def test_names_the_enclave_inside_a_census_town(import_census, find_address):
    surrounding_town = build_census_town("東海一丁目", [build_square(900), build_square(300)[::-1]])
    await import_census(surrounding_town, build_census_town("平和島五丁目"))

    assert await find_address(north_m=290) == "東京都大田区平和島五丁目"


async def test_names_the_city_of_an_unnamed_census_area(import_census, find_address):
    await import_census(build_census_town(""))

    assert await find_address() == "東京都大田区"


async def test_ignores_a_census_water_area(import_census, find_address):
    land = build_census_town("平和島五丁目", [build_square(300, east_m=2000)])
    await import_census(land, build_census_town("東京港", hcode=8154))

    assert await find_address() == "Near Kawasaki"
