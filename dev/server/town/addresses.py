"""The demo town's addresses, as text and as OpenStreetMap elements."""

from collections.abc import Iterator
from functools import cache

import shapely

from dev.server.osm_writer import OsmElement
from dev.server.town.projection import project_to_lon_lat
from dev.server.town.roads import ROADS, find_nearest_road
from dev.server.town.sites import DISTRICTS, SITES, Site, find_district
from dev.server.town.terrain import URBAN_AREA

# The street names are English, so a user-assigned ISO code keeps them out of the Japanese address order.
COUNTRY_TAGS = {"boundary": "administrative", "admin_level": "2", "name": "Demo", "ISO3166-1": "XZ"}


@cache
def locate_site(site: Site) -> tuple[float, float]:
    """Return (lon, lat)."""
    return _list_locations(site.position)[0]


@cache
def format_site_address(site: Site) -> str:
    return f"{site.house_number} {find_nearest_road(site.position).name}, {find_district(site.position)}"


def generate_osm_elements() -> Iterator[OsmElement]:
    yield _list_locations(URBAN_AREA.envelope), COUNTRY_TAGS

    for name, position in DISTRICTS.items():
        yield _list_locations(position), {"place": "city", "name": name}

    for site in SITES:
        street = find_nearest_road(site.position).name
        yield [locate_site(site)], {"addr:housenumber": site.house_number, "addr:street": street}

    for road in ROADS:
        for line in shapely.get_parts(URBAN_AREA.intersection(road.line)):
            yield _list_locations(line), {"highway": road.road_class, "name": road.name}


def _list_locations(plan_geometry: shapely.Geometry) -> list[tuple[float, float]]:
    return [(lon, lat) for lon, lat in shapely.get_coordinates(project_to_lon_lat(plan_geometry)).tolist()]
