"""Maps the town's plan, a square grid in kilometres, onto the Earth."""

from math import cos, radians, sin

import numpy as np
import shapely
from numpy.typing import NDArray

from dev.server.demo_config import DEPOT_LAT, DEPOT_LON
from dev.server.town.sites import DEPOT
from haulbook.geocoding.features import METERS_PER_DEGREE_LAT, compute_meters_per_degree_lon

Coordinates = NDArray[np.float64]

GRID_ANGLE = radians(-13)
ROTATION_MATRIX: Coordinates = np.array(
    [[cos(GRID_ANGLE), sin(GRID_ANGLE)], [-sin(GRID_ANGLE), cos(GRID_ANGLE)]]
)
KM_PER_DEGREE = np.array([compute_meters_per_degree_lon(DEPOT_LAT), METERS_PER_DEGREE_LAT]) / 1000
MAX_SEGMENT_KM = 0.375


def project_to_lon_lat(plan_geometry: shapely.Geometry) -> shapely.Geometry:
    return shapely.transform(
        shapely.segmentize(plan_geometry, MAX_SEGMENT_KM),
        lambda coordinates: (
            (_distort_coordinates(coordinates) - _DEPOT_KM) / KM_PER_DEGREE + (DEPOT_LON, DEPOT_LAT)
        ),
    )


def _distort_coordinates(coordinates: Coordinates) -> Coordinates:
    """Bend and rotate the plan, so that its streets do not form a regular grid."""
    x, y = coordinates.T
    x_offset = 1.5 * np.sin(y / 8 + x / 19) + 0.35 * np.sin(y / 2.3 - x / 3.7 + 1)
    y_offset = 1.4 * np.sin(x / 7 - y / 17 + 2) + 0.35 * np.sin(x / 2.1 + y / 4.1)
    bent_coordinates: Coordinates = np.column_stack([x + x_offset, y + y_offset])
    return bent_coordinates @ ROTATION_MATRIX


_DEPOT_KM = _distort_coordinates(shapely.get_coordinates(DEPOT.position))
