"""Writes an address in the order of its country."""

from haulbook.geocoding.address_parts import AddressParts
from haulbook.geocoding.gazetteer import Town

APPROXIMATE_ADDRESS_PREFIX = "Near "

# Countries that write the largest area first, with the separator between the parts.
LARGEST_FIRST_SEPARATORS = {"CN": "", "JP": "", "KR": " ", "TW": ""}

# Countries that write "Austrasse 42". All others write "36 Quai Albert 1er".
STREET_FIRST_COUNTRIES = frozenset({
    "AD", "AL", "AR", "AT", "BA", "BE", "BG", "BO", "BR", "BY", "CH", "CL", "CO", "CR", "CU", "CY", "CZ",
    "DE", "DK", "DO", "EC", "EE", "ES", "FI", "FO", "GR", "GT", "HN", "HR", "HU", "ID", "IL", "IS", "IT",
    "KZ", "LI", "LT", "LV", "MD", "ME", "MK", "MX", "NI", "NL", "NO", "PA", "PE", "PL", "PT", "PY", "RO",
    "RS", "RU", "SE", "SI", "SK", "SM", "SV", "TR", "UA", "UY", "VA", "VE", "XK",
})  # fmt: skip


def format_address(parts: AddressParts, nearest_town: Town | None) -> str | None:
    """`nearest_town` supplies the country and the locality where the imported data has neither."""
    if parts.census_town:
        return parts.census_town

    country_code = parts.country_code or (nearest_town.country_code if nearest_town else "")
    street_line = _format_street_line(parts, country_code)

    if country_code in LARGEST_FIRST_SEPARATORS and parts.admin_areas:
        areas = LARGEST_FIRST_SEPARATORS[country_code].join(parts.admin_areas)
        return _join_non_empty(" ", areas, street_line)

    if street_line:
        approximate_locality = f"near {nearest_town.name}" if nearest_town else None
        locality = parts.municipality or parts.nearest_locality or approximate_locality
        return _join_non_empty(", ", street_line, locality)

    if parts.municipality:
        return parts.municipality

    town_name = parts.nearest_locality or (nearest_town.name if nearest_town else None)
    return APPROXIMATE_ADDRESS_PREFIX + town_name if town_name else None


def _format_street_line(parts: AddressParts, country_code: str) -> str:
    if country_code in STREET_FIRST_COUNTRIES or country_code in LARGEST_FIRST_SEPARATORS:
        return _join_non_empty(" ", parts.street, parts.house_number)
    return _join_non_empty(" ", parts.house_number, parts.street)


def _join_non_empty(separator: str, *values: str | None) -> str:
    return separator.join(filter(None, values))
