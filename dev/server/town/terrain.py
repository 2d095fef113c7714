"""The demo town's sea, rivers, piers and forests, in plan coordinates (km)."""

from math import cos, sin, tau
from random import Random

import numpy as np
import shapely

REGION_RADIUS_KM = 96
BLOCK_SIZE_KM = 1.5


def build_curve(*control_points: tuple[float, float]) -> shapely.LineString:
    """Smooth a polyline with Chaikin's corner cutting. Its endpoints stay fixed."""
    points = np.array(control_points, dtype=float)
    for _ in range(4):
        starts, ends = points[:-1], points[1:]
        cut_points = np.stack([0.75 * starts + 0.25 * ends, 0.25 * starts + 0.75 * ends], axis=1)
        points = np.vstack([points[:1], cut_points.reshape(-1, 2), points[-1:]])
    return shapely.LineString(points)


def _build_forests() -> list[shapely.Geometry]:
    random = Random("forests")
    discs = []
    for _ in range(700):
        angle, distance_km = random.uniform(0, tau), random.triangular(26, REGION_RADIUS_KM + 20, 100)
        center = shapely.Point(distance_km * cos(angle) - 6, distance_km * sin(angle))
        discs.append(center.buffer(random.uniform(0.02, 0.07) * distance_km))
    forests = shapely.union_all(discs).buffer(1.5).buffer(-2).buffer(0.5).simplify(0.03)
    return list(shapely.get_parts(forests.difference(SEA)))


PIERS = [
    shapely.box(3.4, 6.8, 6.6, 8.3),
    shapely.box(1.7, 2.3, 4.9, 3.6),
    shapely.box(0.9, -0.7, 3.5, 0.7),
    shapely.box(-0.6, -8.1, 4.1, -5.3),
    shapely.box(-2.8, -12.6, 0.8, -11.3),
    shapely.box(-4.7, -15.9, 0.4, -14.2),
    shapely.box(-8.2, -23.2, -4.1, -20.3),
]

_coastline = build_curve(
    (-300, -90), (-60, -52), (-22, -62), (-4, -44), (-9, -27), (-4, -15), (1, -6), (1.5, 3), (6, 12),
    (18, 16), (34, 19), (43, 6), (30, -12), (17, -27), (20, -48), (12, -80), (70, -70), (110, 10), (300, 60),
)  # fmt: skip
SEA = shapely.Polygon([*_coastline.coords, (300, -300), (-300, -300)]).difference(shapely.union_all(PIERS))

RIVERS = [
    build_curve(
        (-90, 30), (-58, 13), (-42, 16), (-30, 1), (-20, 3), (-14, -1.5), (-8, 0.5), (-4, -4.5), (2, -3)
    ).buffer(0.2),
    build_curve((-40, 92), (-31, 52), (-10, 42), (-8, 25), (3, 24), (8, 19), (8.5, 11)).buffer(0.24),
    build_curve((-34, -9), (-26, -16), (-18, -13), (-13, -19), (-9, -17.5), (-4, -19)).buffer(0.11),
]  # fmt: skip

URBAN_AREA = shapely.Point(-6, 0).buffer(36).difference(SEA.buffer(0.15))
FORESTS = _build_forests()
