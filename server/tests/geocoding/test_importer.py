import pytest
import shapely

from haulbook.geocoding.features import MAX_AREA_VERTEX_COUNT, MapDataError, subdivide_area
from haulbook.geocoding.importer import ESTAT_FORMAT, OSM_FORMAT, import_map_file
from tests.geocoding.map_files import (
    build_census_town,
    build_house,
    build_locality,
    build_square,
    build_street,
    write_census_archive,
    write_extract,
)

OLD_STREET = build_street("Old Street")
OLD_ADDRESS = "Old Street, near Kawasaki"


def truncate_file(path):
    path.write_bytes(path.read_bytes()[:-30])
    return path


async def test_counts_the_rows_of_each_kind(import_osm):
    result = await import_osm(OLD_STREET, build_house("1", "Old Street"), build_house("2", "Old Street"))

    assert result.row_counts == {"street": 1, "house": 2}


async def test_a_newer_extract_replaces_its_region(import_osm, find_address):
    await import_osm(OLD_STREET, file_name="kanto-260101.osm.pbf")

    await import_osm(build_street("New Street", north_m=30), file_name="kanto-latest.osm.pbf")

    assert await find_address() == "New Street, near Kawasaki"


async def test_a_later_census_replaces_its_region(import_census, find_address):
    await import_census(build_census_town("旧町"), stem="r2ka13111")

    await import_census(build_census_town("新町", [build_square(300, east_m=2000)]), stem="r7ka13111")

    assert await find_address() == "Near Kawasaki"


async def test_another_region_keeps_the_first(import_osm, find_address):
    await import_osm(OLD_STREET, file_name="kanto.osm.pbf")

    await import_osm(build_street("Far Street", north_m=9000), file_name="chubu.osm.pbf")

    assert await find_address() == OLD_ADDRESS


async def test_lookups_read_the_old_data_until_the_commit(import_osm, find_address, session, tmp_path):
    await import_osm(OLD_STREET)
    path = write_extract(tmp_path / "kanto.osm.pbf", build_street("New Street"))

    await import_map_file(session, path, OSM_FORMAT)

    assert await find_address() == OLD_ADDRESS


async def test_skips_a_street_whose_nodes_a_clipped_extract_omits(import_file, tmp_path):
    path = tmp_path / "clipped.opl"
    path.write_text(
        "n1 x1 y1\nn2 x1 y2\nw1 Thighway=primary,name=A Nn1,n2\nw2 Thighway=primary,name=B Nn2,n3\n"
    )

    result = await import_file(path, OSM_FORMAT)

    assert result.row_counts == {"street": 1}


async def test_a_truncated_extract_keeps_the_old_data(import_osm, import_file, find_address, tmp_path):
    await import_osm(OLD_STREET)
    path = truncate_file(write_extract(tmp_path / "kanto.osm.pbf", build_street("New Street")))

    with pytest.raises(MapDataError, match="not a complete OpenStreetMap extract"):
        await import_file(path, OSM_FORMAT)

    assert await find_address() == OLD_ADDRESS


async def test_an_extract_without_streets_keeps_the_old_data(import_osm, find_address):
    await import_osm(OLD_STREET)

    with pytest.raises(MapDataError, match="contains no street"):
        await import_osm(build_locality("Springfield"))

    assert await find_address() == OLD_ADDRESS


@pytest.mark.parametrize("map_format", [OSM_FORMAT, ESTAT_FORMAT])
async def test_refuses_a_missing_file(import_file, tmp_path, map_format):
    with pytest.raises(MapDataError, match="not an existing file"):
        await import_file(tmp_path / "missing", map_format)


async def test_refuses_a_census_archive_as_an_extract(import_file, tmp_path):
    path = write_census_archive(tmp_path / "census.zip", build_census_town("平和島五丁目"))

    with pytest.raises(MapDataError, match="not a complete OpenStreetMap extract"):
        await import_file(path, OSM_FORMAT)


async def test_refuses_a_truncated_census_archive(import_file, tmp_path):
    path = truncate_file(write_census_archive(tmp_path / "census.zip", build_census_town("平和島五丁目")))

    with pytest.raises(MapDataError, match="not a complete e-Stat zip archive"):
        await import_file(path, ESTAT_FORMAT)


async def test_refuses_a_shapefile_without_the_census_fields(import_census):
    with pytest.raises(MapDataError, match="lacks CITY_NAME, HCODE, S_NAME"):
        await import_census(([build_square(300)], {"PREF_NAME": "東京都"}))


async def test_refuses_a_census_archive_in_plane_coordinates(import_census):
    ring_in_metres = [(-9000, -47000), (-9000, -46000), (-8000, -46000), (-9000, -47000)]

    with pytest.raises(MapDataError, match="not in latitude and longitude"):
        await import_census(build_census_town("平和島五丁目", [ring_in_metres]))


def test_subdivide_area_limits_the_vertex_count():
    parts = list(subdivide_area(shapely.Point(0, 0).buffer(1, quad_segs=500)))

    assert shapely.get_num_coordinates(parts).max() <= MAX_AREA_VERTEX_COUNT


def test_subdivide_area_preserves_a_polygon_with_a_hole():
    ring = shapely.Point(0, 0).buffer(2, quad_segs=500) - shapely.Point(0, 0).buffer(1, quad_segs=500)

    assert (shapely.union_all(list(subdivide_area(ring))) ^ ring).area == pytest.approx(0)
