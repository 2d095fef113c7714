"""The demo town's through roads and railways, in plan coordinates (km)."""

from collections.abc import Iterator
from dataclasses import dataclass
from random import Random
from typing import Literal

import shapely

from dev.server.town.sites import SITES
from dev.server.town.terrain import BLOCK_SIZE_KM, REGION_RADIUS_KM, SEA, URBAN_AREA, build_curve

RoadClass = Literal["motorway", "primary", "secondary"]

BLOCKS_PER_PRIMARY_ROAD = 4
OMITTED_SECTION_SHARE = 0.25
ROAD_NAMES = [
    "Harbor", "Canal", "Wharf", "Lighthouse", "Sakura", "Ginkgo", "Zelkova", "Camellia", "Market", "Station",
    "Temple", "Foundry", "Willow", "Cedar", "Plum", "Wisteria", "Fujimi", "Asahi", "Midori", "Sakae",
    "Showa", "Daikoku", "Maple", "Bamboo", "Castle", "Orchard", "Chuo", "Terminal", "Tokai", "Meadow", "Pine",
]  # fmt: skip


@dataclass(frozen=True)
class Road:
    name: str
    road_class: RoadClass
    line: shapely.Geometry


def _build_secondary_line(full_line: shapely.LineString, random: Random) -> shapely.Geometry:
    """Omit random sections between primary roads, except those that serve a site."""
    vertices = shapely.get_coordinates(full_line.segmentize(BLOCK_SIZE_KM * BLOCKS_PER_PRIMARY_ROAD))
    sections = [shapely.LineString(vertices[index : index + 2]) for index in range(len(vertices) - 1)]
    kept_sections = [
        section
        for section in sections
        if random.random() > OMITTED_SECTION_SHARE or section.dwithin(_SITE_POSITIONS, 0.1)
    ]
    return shapely.line_merge(shapely.MultiLineString(kept_sections)).intersection(URBAN_AREA)


def _generate_grid_roads() -> Iterator[Road]:
    random = Random("roads")
    coastal_strip = SEA.buffer(0.15)
    line_count = int(REGION_RADIUS_KM / BLOCK_SIZE_KM)
    for index in range(-line_count, line_count + 1):
        offset_km = index * BLOCK_SIZE_KM
        lines_by_suffix = {
            "Avenue": shapely.LineString([(offset_km, -REGION_RADIUS_KM), (offset_km, REGION_RADIUS_KM)]),
            "Street": shapely.LineString([(-REGION_RADIUS_KM, offset_km), (REGION_RADIUS_KM, offset_km)]),
        }
        for suffix, line in lines_by_suffix.items():
            name = f"{ROAD_NAMES[index % len(ROAD_NAMES)]} {suffix}"
            if index % BLOCKS_PER_PRIMARY_ROAD == 0:
                yield Road(name, "primary", line.difference(coastal_strip))
            elif line.intersects(URBAN_AREA):
                yield Road(name, "secondary", _build_secondary_line(line, random))


_SITE_POSITIONS = shapely.MultiPoint([site.position for site in SITES])

_MOTORWAY_LINES = {
    "Bayshore Expressway": build_curve(
        (-24, -54), (-9, -41), (-12, -27), (-6.7, -14), (-1.1, -5), (-0.6, 4), (4, 14), (18, 19), (38, 23),
        (96, 44),
    ),
    "Ring Expressway": build_curve(
        (-7, -21.4), (-17, -19), (-22, -6), (-20, 11), (-9, 22), (7, 24), (16, 16.5)
    ),
    "Western Expressway": build_curve((0.2, -1.1), (-9, -5), (-20, -7.5), (-36, -21), (-60, -26), (-96, -50)),
    "Central Expressway": build_curve((2, 6.8), (-8, 5), (-18, 8.5), (-34, 6.5), (-60, 21), (-96, 14)),
    "Northern Expressway": build_curve((1.7, 8), (-4, 16), (-1, 29), (-9, 52), (2, 96)),
}  # fmt: skip

ROADS = [
    *(road for road in _generate_grid_roads() if not shapely.is_empty(road.line)),
    *(Road(name, "motorway", line) for name, line in _MOTORWAY_LINES.items()),
]

RAILWAYS = [
    build_curve((-70, -48), (-22, -36), (-9, -16), (-3.5, -6), (-2, 3), (1, 13), (9, 38), (22, 96)),
    build_curve((-96, 34), (-43, 20), (-25, 10), (-12, 11), (1, 14), (14, 21), (35, 27), (80, 10)),
]

_road_index = shapely.STRtree([road.line for road in ROADS])


def find_nearest_road(position: shapely.Geometry) -> Road:
    return ROADS[int(_road_index.query_nearest(position)[0])]
