import pytest

from haulbook.geocoding.importer import ESTAT_FORMAT, OSM_FORMAT, import_map_file
from tests.geocoding.map_files import convert_to_lon_lat, write_census_archive, write_extract


@pytest.fixture
def import_file(session_factory):
    async def run_import(path, map_format):
        async with session_factory.begin() as session:
            return await import_map_file(session, path, map_format)

    return run_import


@pytest.fixture
def import_osm(import_file, tmp_path):
    def run_import(*elements, file_name="kanto.osm.pbf"):
        return import_file(write_extract(tmp_path / file_name, *elements), OSM_FORMAT)

    return run_import


@pytest.fixture
def import_census(import_file, tmp_path):
    def run_import(*towns, **options):
        return import_file(write_census_archive(tmp_path / "census.zip", *towns, **options), ESTAT_FORMAT)

    return run_import


@pytest.fixture
def find_address(services, session_factory):
    async def run_lookup(east_m=0, north_m=0):
        lon, lat = convert_to_lon_lat(east_m, north_m)
        async with session_factory() as session:
            return await services.geocoder.find_address(session, lat, lon)

    return run_lookup
