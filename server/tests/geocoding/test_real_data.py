"""Compares addresses with reference answers for real extracts, which the repository does not hold."""

import csv
import os
from pathlib import Path
from statistics import mean

import pytest

from haulbook.geocoding.importer import ESTAT_FORMAT, OSM_FORMAT

REAL_DATA_DIRECTORY = os.environ.get("REAL_DATA_DIRECTORY", "")
GEO_DIRECTORY = Path(REAL_DATA_DIRECTORY, "geo")

pytestmark = pytest.mark.skipif(not REAL_DATA_DIRECTORY, reason="REAL_DATA_DIRECTORY is not set")


async def look_up_reference_rows(geocoder, session, region):
    rows = csv.DictReader((GEO_DIRECTORY / f"{region}-expected.csv").read_text(encoding="utf-8").splitlines())
    return [(row, await geocoder.find_address(session, float(row["lat"]), float(row["lon"]))) for row in rows]


@pytest.mark.parametrize(("region", "min_share"), [("liechtenstein", 0.93), ("monaco", 0.90)])
async def test_addresses_contain_the_reference_road(import_file, services, session, region, min_share):
    await import_file(GEO_DIRECTORY / f"{region}.osm.pbf", OSM_FORMAT)

    results = await look_up_reference_rows(services.geocoder, session, region)

    assert mean(row["road"] in address for row, address in results if row["road"]) >= min_share


async def test_census_addresses_equal_the_official_town_names(import_file, services, session):
    await import_file(GEO_DIRECTORY / "estat-ota.zip", ESTAT_FORMAT)

    results = await look_up_reference_rows(services.geocoder, session, "ota")

    assert mean(row["address"] == address for row, address in results) >= 0.96
