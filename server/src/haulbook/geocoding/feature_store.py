"""Reads and replaces map features in PostgreSQL."""

from collections import Counter
from collections.abc import Iterable, Iterator
from typing import cast

import asyncpg
import shapely
from sqlalchemy import text
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.geocoding.features import (
    METERS_PER_DEGREE_LAT,
    SEARCH_RADIUS_M,
    Feature,
    FeatureKind,
    compute_meters_per_degree_lon,
)
from haulbook.geocoding.models import BoxCorners, MapFeature

SELECT_CANDIDATES = text("""
    SELECT kind, name, geometry, house_number, admin_level
    FROM map_feature
    WHERE search_bounds && box(point(:lon, :lat))
""")
COPY_COLUMNS = ["region", "kind", "name", "geometry", "house_number", "admin_level", "search_bounds"]


async def list_candidate_features(session: AsyncSession, lat: float, lon: float) -> list[Feature]:
    connection = await session.connection()
    rows = await connection.execute(SELECT_CANDIDATES, {"lat": lat, "lon": lon})
    return [
        Feature(FeatureKind(kind), name, shapely.from_wkb(geometry), house_number, admin_level)
        for kind, name, geometry, house_number, admin_level in rows
    ]


async def replace_region(
    session: AsyncSession, region: str, features: Iterable[Feature]
) -> Counter[FeatureKind]:
    """Lookups read the region's previous features until the transaction commits."""
    row_counts: Counter[FeatureKind] = Counter()

    def generate_rows() -> Iterator[tuple[object, ...]]:
        for feature in features:
            row_counts[feature.kind] += 1
            yield (
                region,
                feature.kind.value,
                feature.name,
                shapely.to_wkb(feature.geometry),
                feature.house_number,
                feature.admin_level,
                _compute_search_bounds(feature),
            )

    connection = await session.connection()
    # This mode blocks a concurrent import, but no read.
    await connection.execute(text("LOCK TABLE map_feature IN SHARE ROW EXCLUSIVE MODE"))
    await connection.execute(delete(MapFeature).where(col(MapFeature.region) == region))

    driver_connection = cast(asyncpg.Connection, (await connection.get_raw_connection()).driver_connection)
    await driver_connection.copy_records_to_table(
        "map_feature", records=generate_rows(), columns=COPY_COLUMNS
    )
    await connection.execute(text("ANALYZE map_feature"))
    return row_counts


def _compute_search_bounds(feature: Feature) -> BoxCorners:
    west, south, east, north = shapely.bounds(feature.geometry).tolist()
    radius_m = SEARCH_RADIUS_M[feature.kind]
    lat_margin = radius_m / METERS_PER_DEGREE_LAT
    lon_margin = radius_m / compute_meters_per_degree_lon(max(abs(south), abs(north)))
    return (east + lon_margin, north + lat_margin), (west - lon_margin, south - lat_margin)
