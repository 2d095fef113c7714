"""Builds small map files. Positions are metres east and north of ORIGIN, the centre of Kawasaki."""

from io import BytesIO
from zipfile import ZipFile

import shapefile

from dev.server.osm_writer import write_osm_extract
from haulbook.geocoding.features import METERS_PER_DEGREE_LAT, compute_meters_per_degree_lon

ORIGIN_LON, ORIGIN_LAT = 139.7173, 35.5206


def convert_to_lon_lat(east_m=0, north_m=0):
    lon = ORIGIN_LON + east_m / compute_meters_per_degree_lon(ORIGIN_LAT)
    return lon, ORIGIN_LAT + north_m / METERS_PER_DEGREE_LAT


def build_square(radius_m, east_m=0, north_m=0):
    """The ring is clockwise, which a shapefile reads as an outer ring."""
    corners = [(-1, -1), (-1, 1), (1, 1), (1, -1), (-1, -1)]
    return [convert_to_lon_lat(east_m + x * radius_m, north_m + y * radius_m) for x, y in corners]


def build_street(name, north_m=0, **tags):
    return [convert_to_lon_lat(-500, north_m), convert_to_lon_lat(500, north_m)], {
        "highway": "residential",
        "name": name,
        **tags,
    }


def build_house(number, street, east_m=0, north_m=0):
    return [convert_to_lon_lat(east_m, north_m)], {"addr:housenumber": number, "addr:street": street}


def build_locality(name, place="town", east_m=0):
    return [convert_to_lon_lat(east_m)], {"place": place, "name": name}


def build_admin_area(name, admin_level=8, **tags):
    return build_square(2000), {
        "boundary": "administrative",
        "admin_level": str(admin_level),
        "name": name,
        **tags,
    }


def build_country(code):
    return build_admin_area("Country", 2, **{"ISO3166-1": code})


def write_extract(path, *elements):
    write_osm_extract(path, lambda: elements)
    return path


def build_census_town(name, rings=None, hcode=8101):
    return rings or [build_square(300)], {
        "PREF_NAME": "東京都",
        "CITY_NAME": "大田区",
        "S_NAME": name,
        "HCODE": hcode,
    }


def write_census_archive(path, *towns, stem="r2ka13111"):
    files = {extension: BytesIO() for extension in ("shp", "shx", "dbf")}
    with shapefile.Writer(**files, encoding="cp932") as writer:
        for field_name, value in towns[0][1].items():
            writer.field(field_name, "N" if isinstance(value, int) else "C")
        for rings, record in towns:
            writer.poly(rings)
            writer.record(**record)

    with ZipFile(path, "w") as archive:
        for extension, file in files.items():
            archive.writestr(f"{stem}.{extension}", file.getvalue())
    return path
