"""Streams the address features of an OpenStreetMap extract."""

import re
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium
import shapely
from osmium.osm import Area, Node, TagList, Way

from haulbook.geocoding.features import LOCALITY_KINDS, Feature, FeatureKind, MapDataError, subdivide_area

ADDRESS_KEYS = ("addr:street", "addr:place")
COUNTRY_ADMIN_LEVEL = "2"
ADDRESS_ADMIN_LEVELS = {str(level) for level in range(4, 11)}
NON_STREET_HIGHWAYS = {"proposed", "construction", "platform", "bus_stop", "elevator", "corridor", "raceway"}

_wkb_factory = osmium.geom.WKBFactory()


def derive_osm_region(path: Path) -> str:
    """Return `kanto` for `kanto.osm.pbf`, `kanto-latest.osm.pbf` and `kanto-270109.osm.pbf`."""
    return re.sub(r"(-latest|-\d{6})?(\.(osm|pbf|bz2|gz))+$", "", path.name)


def read_osm_features(path: Path) -> Iterator[Feature]:
    with TemporaryDirectory(prefix="haulbook-osm-") as index_directory:
        try:
            processor = (
                osmium.FileProcessor(path)
                .with_locations(f"sparse_file_array,{index_directory}/node-locations")
                .with_areas(osmium.filter.KeyFilter("highway", "admin_level", *ADDRESS_KEYS))
                .with_filter(osmium.filter.KeyFilter("name", "ref", *ADDRESS_KEYS))
                .with_filter(osmium.filter.KeyFilter("highway", "place", "admin_level", *ADDRESS_KEYS))
            )
            for entity in processor:
                if isinstance(entity, Node):
                    yield from _convert_node(entity)
                elif isinstance(entity, Way):
                    yield from _convert_way(entity)
                elif isinstance(entity, Area):
                    yield from _convert_area(entity)
        except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
            raise MapDataError(f"{path} is not a complete OpenStreetMap extract: {error}") from error


def _convert_node(node: Node) -> Iterator[Feature]:
    point = shapely.from_wkb(_wkb_factory.create_point(node))
    yield from _convert_house(node.tags, point)

    if node.tags.get("place") in LOCALITY_KINDS and "name" in node.tags:
        yield Feature(FeatureKind(node.tags["place"]), node.tags["name"], point)


def _convert_way(way: Way) -> Iterator[Feature]:
    if "highway" in way.tags and (line := _build_line(way)):
        yield from _convert_street(way.tags, line)


def _build_line(way: Way) -> shapely.Geometry | None:
    """Return None for a way that has no length, or whose nodes a clipped extract omits."""
    with suppress(osmium.InvalidLocationError, RuntimeError):
        return shapely.from_wkb(_wkb_factory.create_linestring(way))
    return None


def _convert_area(area: Area) -> Iterator[Feature]:
    outer_ring_count, _ = area.num_rings()
    # osmium emits an area without rings when its outline is open or intersects itself.
    if outer_ring_count == 0:
        return

    tags = area.tags
    polygon = shapely.from_wkb(_wkb_factory.create_multipolygon(area))
    yield from _convert_house(tags, polygon)

    # A square or a quay. A closed way without `area=yes` is a loop road, whose inside is no street.
    if "highway" in tags and (tags.get("area") == "yes" or not area.from_way()):
        yield from _convert_street(tags, polygon)

    if tags.get("boundary") != "administrative" or "name" not in tags:
        return
    if tags.get("admin_level") == COUNTRY_ADMIN_LEVEL and "ISO3166-1" in tags:
        for part in subdivide_area(polygon):
            yield Feature(FeatureKind.COUNTRY, tags["ISO3166-1"], part)
    elif tags.get("admin_level") in ADDRESS_ADMIN_LEVELS:
        for part in subdivide_area(polygon):
            yield Feature(FeatureKind.ADMIN_AREA, tags["name"], part, admin_level=int(tags["admin_level"]))


def _convert_house(tags: TagList, geometry: shapely.Geometry) -> Iterator[Feature]:
    """A number without a street is skipped: joining it to the nearest street could invent an address."""
    if street := tags.get("addr:street") or tags.get("addr:place"):
        yield Feature(FeatureKind.HOUSE, street, geometry, house_number=tags.get("addr:housenumber"))


def _convert_street(tags: TagList, geometry: shapely.Geometry) -> Iterator[Feature]:
    if tags["highway"] in NON_STREET_HIGHWAYS:
        return
    if name := tags.get("name"):
        yield Feature(FeatureKind.STREET, name, geometry)
    elif road_number := tags.get("ref"):
        yield Feature(FeatureKind.NUMBERED_ROAD, road_number, geometry)
