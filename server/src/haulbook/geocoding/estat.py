"""Streams the census town polygons (小地域境界) of an e-Stat shapefile archive."""

import re
import struct
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from zipfile import BadZipFile, ZipFile

import shapefile
import shapely
from shapely.geometry import shape

from haulbook.geocoding.features import Feature, FeatureKind, MapDataError, subdivide_area

NAME_FIELDS = ["PREF_NAME", "CITY_NAME", "S_NAME"]
REQUIRED_FIELDS = [*NAME_FIELDS, "HCODE"]
WATER_HCODE = 8154
JAPAN_BOUNDS = shapely.box(122, 20, 155, 46)


def derive_estat_region(path: Path) -> str:
    """Return `estat-13111` for an archive of `r2ka13111.shp`, so that a later census replaces it."""
    with _translate_read_errors(path), ZipFile(path) as archive:
        stems = [Path(name).stem for name in archive.namelist() if name.endswith(".shp")]
    if len(stems) != 1:
        raise MapDataError(f"{path} must contain exactly one .shp file, but contains {len(stems)}")
    return "estat-" + re.sub(r"^[a-z]\d+ka", "", stems[0])


def read_estat_features(path: Path) -> Iterator[Feature]:
    with _translate_read_errors(path), shapefile.Reader(path, encoding="cp932") as reader:
        _validate_shapefile(path, reader)
        for town in reader.iterShapeRecords(fields=REQUIRED_FIELDS):
            if town.record["HCODE"] == WATER_HCODE or town.shape.shapeType == shapefile.NULL:
                continue
            name = "".join(town.record[field] for field in NAME_FIELDS)
            polygon = shapely.make_valid(shape(town.shape), method="structure", keep_collapsed=False)
            for part in subdivide_area(polygon):
                yield Feature(FeatureKind.CENSUS_TOWN, name, part)


def _validate_shapefile(path: Path, reader: shapefile.Reader) -> None:
    missing_fields = sorted(set(REQUIRED_FIELDS) - {field.name for field in reader.fields})
    if missing_fields:
        raise MapDataError(
            f"{path} is not an e-Stat town boundary file: it lacks {', '.join(missing_fields)}"
        )
    if not JAPAN_BOUNDS.covers(shapely.box(*reader.bbox)):
        raise MapDataError(
            f"{path} is not in latitude and longitude: download the 世界測地系緯度経度 shapefile"
        )


@contextmanager
def _translate_read_errors(path: Path) -> Iterator[None]:
    try:
        yield
    except (BadZipFile, zlib.error, struct.error, UnicodeDecodeError, shapefile.ShapefileException) as error:
        raise MapDataError(f"{path} is not a complete e-Stat zip archive: {error}") from error
