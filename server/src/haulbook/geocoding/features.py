"""The map features that importers produce and address lookups read."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from math import cos, radians

import shapely

METERS_PER_DEGREE_LAT = 111_195
MAX_AREA_VERTEX_COUNT = 128


class MapDataError(Exception):
    """An input file cannot be imported. The message is one line that names the cause."""


class FeatureKind(StrEnum):
    CENSUS_TOWN = "census_town"
    HOUSE = "house"
    STREET = "street"
    NUMBERED_ROAD = "numbered_road"
    HAMLET = "hamlet"
    VILLAGE = "village"
    TOWN = "town"
    CITY = "city"
    ADMIN_AREA = "admin_area"
    COUNTRY = "country"


LOCALITY_KINDS = (FeatureKind.HAMLET, FeatureKind.VILLAGE, FeatureKind.TOWN, FeatureKind.CITY)

# The stored `search_bounds` include these radii, so a larger value takes effect after the next import.
SEARCH_RADIUS_M = {
    FeatureKind.CENSUS_TOWN: 50,
    FeatureKind.HOUSE: 50,
    # Measured to the centre line. In Liechtenstein, 99.5% of the addressed buildings are this near a street.
    FeatureKind.STREET: 75,
    FeatureKind.NUMBERED_ROAD: 75,
    FeatureKind.HAMLET: 500,
    FeatureKind.VILLAGE: 2_000,
    FeatureKind.TOWN: 4_000,
    FeatureKind.CITY: 15_000,
    FeatureKind.ADMIN_AREA: 0,
    FeatureKind.COUNTRY: 0,
}


@dataclass(frozen=True, slots=True)
class Feature:
    """`name` is the street name for a house, and the ISO 3166-1 code for a country."""

    kind: FeatureKind
    name: str
    geometry: shapely.Geometry
    house_number: str | None = None
    admin_level: int | None = None


def compute_meters_per_degree_lon(lat: float) -> float:
    return METERS_PER_DEGREE_LAT * cos(radians(lat))


def subdivide_area(area: shapely.Geometry) -> Iterator[shapely.Geometry]:
    """Split `area` into small polygons, so that a lookup never reads a whole boundary."""
    for polygon in shapely.get_parts(area):
        if shapely.get_num_coordinates(polygon) <= MAX_AREA_VERTEX_COUNT:
            yield polygon
            continue

        west, south, east, north = polygon.bounds
        if east - west > north - south:
            middle = (west + east) / 2
            halves = [(west, south, middle, north), (middle, south, east, north)]
        else:
            middle = (south + north) / 2
            halves = [(west, south, east, middle), (west, middle, east, north)]
        for half in halves:
            yield from subdivide_area(shapely.clip_by_rect(polygon, *half))
