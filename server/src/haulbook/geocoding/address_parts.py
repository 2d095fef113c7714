"""Selects the parts of an address from the features around a position."""

from collections.abc import Sequence
from dataclasses import dataclass

import shapely

from haulbook.geocoding.features import (
    LOCALITY_KINDS,
    METERS_PER_DEGREE_LAT,
    SEARCH_RADIUS_M,
    Feature,
    FeatureKind,
    compute_meters_per_degree_lon,
)


@dataclass(frozen=True)
class AddressParts:
    census_town: str | None = None
    house_number: str | None = None
    street: str | None = None
    municipality: str | None = None
    nearest_locality: str | None = None
    admin_areas: tuple[str, ...] = ()
    """From the largest area that contains the position to the smallest."""
    country_code: str | None = None


def select_address_parts(candidates: Sequence[Feature], lat: float, lon: float) -> AddressParts:
    features = _rank_features(candidates, lat, lon)
    street = _find_street(features)
    house_numbers = (feature.house_number for feature in features if feature.name == street)
    admin_areas_by_level = {
        feature.admin_level: feature.name for feature in features if feature.admin_level is not None
    }
    return AddressParts(
        census_town=_find_name(features, FeatureKind.CENSUS_TOWN),
        house_number=next(filter(None, house_numbers), None),
        street=street,
        municipality=_find_municipality(features, admin_areas_by_level),
        nearest_locality=_find_name(features, *LOCALITY_KINDS),
        admin_areas=tuple(name for _, name in sorted(admin_areas_by_level.items())),
        country_code=_find_name(features, FeatureKind.COUNTRY),
    )


def _rank_features(candidates: Sequence[Feature], lat: float, lon: float) -> list[Feature]:
    """Return the candidates within their search radius, ordered by distance relative to that radius."""
    meters_per_degree = (compute_meters_per_degree_lon(lat), METERS_PER_DEGREE_LAT)
    local_geometries = shapely.transform(
        [feature.geometry for feature in candidates],
        lambda coordinates: (coordinates - (lon, lat)) * meters_per_degree,
    )
    distances_m = shapely.distance(local_geometries, shapely.Point(0, 0)).tolist()

    ranked_features = [
        (distance_m / max(SEARCH_RADIUS_M[feature.kind], 1), feature)
        for feature, distance_m in zip(candidates, distances_m, strict=True)
        if distance_m <= SEARCH_RADIUS_M[feature.kind]
    ]
    return [feature for _, feature in sorted(ranked_features, key=lambda pair: pair[0])]


def _find_name(features: list[Feature], *kinds: FeatureKind) -> str | None:
    return next((feature.name for feature in features if feature.kind in kinds), None)


def _find_street(features: list[Feature]) -> str | None:
    street_name = _find_name(features, FeatureKind.HOUSE, FeatureKind.STREET)
    return street_name or _find_name(features, FeatureKind.NUMBERED_ROAD)


def _find_municipality(features: list[Feature], admin_areas_by_level: dict[int, str]) -> str | None:
    # Most municipalities have admin_level 8 or 7. A city that is its own county or state, such as
    # Munich or Berlin, is recognized by a locality node that has the area's name.
    named_areas = [feature for feature in features if feature.name in admin_areas_by_level.values()]
    return (
        admin_areas_by_level.get(8) or admin_areas_by_level.get(7) or _find_name(named_areas, *LOCALITY_KINDS)
    )
