"""Loads a file of map data as one region."""

from collections import Counter
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession
from tqdm import tqdm

from haulbook.geocoding.estat import derive_estat_region, read_estat_features
from haulbook.geocoding.feature_store import replace_region
from haulbook.geocoding.features import Feature, FeatureKind, MapDataError
from haulbook.geocoding.osm import derive_osm_region, read_osm_features

PROGRESS_DELAY_SECONDS = 2


@dataclass(frozen=True)
class MapFormat:
    derive_region: Callable[[Path], str]
    read_features: Callable[[Path], Iterator[Feature]]
    required_kind: FeatureKind


OSM_FORMAT = MapFormat(derive_osm_region, read_osm_features, FeatureKind.STREET)
ESTAT_FORMAT = MapFormat(derive_estat_region, read_estat_features, FeatureKind.CENSUS_TOWN)


@dataclass(frozen=True)
class ImportResult:
    region: str
    row_counts: Counter[FeatureKind]


async def import_map_file(session: AsyncSession, path: Path, map_format: MapFormat) -> ImportResult:
    """On a `MapDataError` the caller rolls back, which keeps the region's previous data."""
    if not path.is_file():  # noqa: ASYNC240 - an import blocks its own process by design
        raise MapDataError(f"{path} is not an existing file")

    region = map_format.derive_region(path)
    features = map_format.read_features(path)
    with tqdm(features, desc=region, unit=" features", delay=PROGRESS_DELAY_SECONDS, leave=False) as progress:
        row_counts = await replace_region(session, region, progress)

    if map_format.required_kind not in row_counts:
        raise MapDataError(f"{path} contains no {map_format.required_kind} feature")
    return ImportResult(region, row_counts)
