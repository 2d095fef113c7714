"""What lies between the demo town's through roads: parks, side streets and buildings (plan km)."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import product
from random import Random

import numpy as np
import shapely

from dev.server.town.roads import RAILWAYS, ROADS
from dev.server.town.terrain import BLOCK_SIZE_KM, FORESTS, RIVERS, URBAN_AREA

PARK_SHARE = 0.16
MAX_LOT_SIZE_KM = 0.3
MAX_BUILDING_SIZE_KM = 0.085
BUILDING_SETBACK_KM = 0.009

Bounds = tuple[float, float, float, float]

_corridors = [*RAILWAYS, *(road.line for road in ROADS if road.road_class == "motorway")]
_BUILDABLE_AREA = URBAN_AREA.difference(
    shapely.union_all(shapely.buffer([*RIVERS, *FORESTS, *_corridors], 0.03, quad_segs=1))
)
shapely.prepare(_BUILDABLE_AREA)


@dataclass(frozen=True)
class Block:
    outline: shapely.Polygon
    park: shapely.Geometry
    """Empty in a block without a park."""

    def build_side_streets(self) -> shapely.Geometry:
        lot_edges = shapely.union_all([shapely.box(*lot).boundary for lot in self._list_lots()])
        return shapely.line_merge(lot_edges).intersection(_BUILDABLE_AREA).difference(self.park)

    def build_buildings(self) -> shapely.Geometry:
        random = Random(self.outline.wkt)
        plots = [
            plot for lot in self._list_lots() for plot in _split_bounds(lot, MAX_BUILDING_SIZE_KM, random)
        ]
        built_plots = np.array(random.sample(plots, k=len(plots) * 3 // 4))
        footprints = shapely.box(*(built_plots + np.array([1, 1, -1, -1]) * BUILDING_SETBACK_KM).T)
        is_buildable = shapely.contains(_BUILDABLE_AREA, footprints) & shapely.disjoint(self.park, footprints)
        return shapely.MultiPolygon(list(footprints[is_buildable]))

    def _list_lots(self) -> list[Bounds]:
        return list(_split_bounds(self.outline.bounds, MAX_LOT_SIZE_KM, Random(self.outline.wkt)))


def _split_bounds(bounds: Bounds, max_size_km: float, random: Random) -> Iterator[Bounds]:
    """Cut a rectangle across its longer side until no side exceeds `max_size_km`."""
    west, south, east, north = bounds
    width, height = east - west, north - south
    if max(width, height) <= max_size_km:
        yield bounds
    elif width > height:
        cut = west + width * random.uniform(0.35, 0.65)
        yield from _split_bounds((west, south, cut, north), max_size_km, random)
        yield from _split_bounds((cut, south, east, north), max_size_km, random)
    else:
        cut = south + height * random.uniform(0.35, 0.65)
        yield from _split_bounds((west, south, east, cut), max_size_km, random)
        yield from _split_bounds((west, cut, east, north), max_size_km, random)


def _generate_blocks() -> Iterator[Block]:
    random = Random("blocks")
    min_column, min_row, max_column, max_row = (int(km // BLOCK_SIZE_KM) for km in URBAN_AREA.bounds)
    for column, row in product(range(min_column, max_column + 1), range(min_row, max_row + 1)):
        west, south = column * BLOCK_SIZE_KM, row * BLOCK_SIZE_KM
        outline = shapely.box(west, south, west + BLOCK_SIZE_KM, south + BLOCK_SIZE_KM)
        if not _BUILDABLE_AREA.intersects(outline):
            continue
        if random.random() < PARK_SHARE:
            park_bounds = random.choice(list(_split_bounds(outline.bounds, BLOCK_SIZE_KM * 0.7, random)))
            yield Block(outline, shapely.box(*park_bounds).intersection(_BUILDABLE_AREA))
        else:
            yield Block(outline, shapely.Polygon())


BLOCKS = list(_generate_blocks())
