"""Renders the demo town as vector tiles in the Protomaps basemap schema, on demand."""

import gzip
import threading
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache, lru_cache
from math import tau

import mapbox_vector_tile
import numpy as np
import shapely

from dev.server.town.blocks import BLOCKS
from dev.server.town.projection import Coordinates, project_to_lon_lat
from dev.server.town.roads import RAILWAYS, ROADS
from dev.server.town.sites import DISTRICTS
from dev.server.town.terrain import FORESTS, PIERS, RIVERS, SEA
from haulbook.tiles.source import TileMetadata

TILE_EXTENT = 4096
TILE_MARGIN = 1 / 32
SIDE_STREET_MIN_ZOOM = 12
BUILDING_MIN_ZOOM = 14
MINOR_DISTRICTS = {"Katsushima", "Heiwajima", "Shibaura", "Takaido", "Nakahara", "Tsurumi"}
ROAD_MIN_ZOOMS = {"motorway": 5, "primary": 7, "secondary": 9}

# Tiles are requested from several threads, and concurrent use of a prepared geometry crashes GEOS.
_render_lock = threading.Lock()


@dataclass(frozen=True)
class TileFeature:
    layer: str
    min_zoom: int
    geometry: shapely.Geometry
    """In Web Mercator, scaled so that the world is the unit square."""
    properties: dict[str, str | int]


class DemoTownTileSource:
    metadata = TileMetadata(attribution="Haulbook demo town", max_zoom=BUILDING_MIN_ZOOM)

    def get_tile(self, z: int, x: int, y: int) -> bytes | None:
        with _render_lock:
            return _render_tile(z, x, y)


@lru_cache(maxsize=2048)
def _render_tile(z: int, x: int, y: int) -> bytes:
    west, south = (x - TILE_MARGIN) / 2**z, (y - TILE_MARGIN) / 2**z
    east, north = (x + 1 + TILE_MARGIN) / 2**z, (y + 1 + TILE_MARGIN) / 2**z

    features_by_layer: dict[str, list[dict[str, object]]] = {}
    for feature in _find_features(shapely.box(west, south, east, north), z):
        clipped_geometry = shapely.clip_by_rect(feature.geometry, west, south, east, north)
        geometry = shapely.transform(clipped_geometry, lambda points: (points * 2**z - (x, y)) * TILE_EXTENT)
        features_by_layer.setdefault(feature.layer, []).append(
            {"geometry": shapely.simplify(geometry, 1), "properties": feature.properties}
        )

    layers = [{"name": name, "features": features} for name, features in features_by_layer.items()]
    return gzip.compress(mapbox_vector_tile.encode(layers, default_options={"y_coord_down": True}))


def _find_features(tile_area: shapely.Polygon, zoom: int) -> Iterator[TileFeature]:
    yield TileFeature("earth", 0, tile_area, {"kind": "earth"})

    for feature in _list_overview_features():
        if zoom >= feature.min_zoom and tile_area.intersects(feature.geometry):
            yield feature

    if zoom < SIDE_STREET_MIN_ZOOM:
        return
    for index in _build_block_index().query(tile_area):
        side_streets = BLOCKS[index].build_side_streets()
        yield _build_feature(
            "roads", SIDE_STREET_MIN_ZOOM, side_streets, kind="minor_road", kind_detail="residential"
        )
        if zoom >= BUILDING_MIN_ZOOM:
            yield _build_feature(
                "buildings", BUILDING_MIN_ZOOM, BLOCKS[index].build_buildings(), kind="building"
            )


@cache
def _build_block_index() -> shapely.STRtree:
    return shapely.STRtree([_project_to_mercator(block.outline) for block in BLOCKS])


@cache
def _list_overview_features() -> list[TileFeature]:
    parks = [block.park for block in BLOCKS if not shapely.is_empty(block.park)]
    roads = [
        _build_feature(
            "roads",
            ROAD_MIN_ZOOMS[road.road_class],
            road.line,
            kind="highway" if road.road_class == "motorway" else "major_road",
            kind_detail=road.road_class,
            name=road.name,
        )
        for road in ROADS
    ]
    districts = [
        _build_feature("places", 9 if name in MINOR_DISTRICTS else 7, position, kind="locality", name=name)
        for name, position in DISTRICTS.items()
    ]
    return [
        *(_build_feature("landuse", 5, forest, kind="forest") for forest in FORESTS),
        *(_build_feature("landuse", 8, park, kind="park") for park in parks),
        *(_build_feature("landuse", 8, pier, kind="industrial") for pier in PIERS),
        _build_feature("water", 0, SEA, kind="ocean"),
        _build_feature("water", 7, shapely.Point(13, -4), kind="bay", name="Keihin Bay"),
        *(_build_feature("water", 7, river, kind="water") for river in RIVERS),
        *(_build_feature("roads", 10, railway, kind="rail") for railway in RAILWAYS),
        *roads,
        *districts,
    ]


def _build_feature(
    layer: str, min_zoom: int, plan_geometry: shapely.Geometry, **properties: str | int
) -> TileFeature:
    return TileFeature(
        layer, min_zoom, _project_to_mercator(plan_geometry), {"min_zoom": min_zoom, **properties}
    )


def _project_to_mercator(plan_geometry: shapely.Geometry) -> shapely.Geometry:
    def convert_points(points: Coordinates) -> Coordinates:
        lons, lats = np.radians(points).T
        return np.column_stack([0.5 + lons / tau, 0.5 - np.arcsinh(np.tan(lats)) / tau])

    return shapely.transform(project_to_lon_lat(plan_geometry), convert_points)
