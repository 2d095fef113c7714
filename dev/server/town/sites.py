"""The districts of the demo town and the sites that its trucks visit, in plan coordinates (km)."""

from dataclasses import dataclass

import shapely

DISTRICTS = {
    "Katsushima": shapely.Point(-1.2, 1.6),
    "Heiwajima": shapely.Point(-2.2, -6.6),
    "Tsurumi": shapely.Point(-8.2, -15.8),
    "Honmoku": shapely.Point(-12.6, -26.2),
    "Shibaura": shapely.Point(2.2, 11.2),
    "Kasai": shapely.Point(14.2, 19.0),
    "Itabashi": shapely.Point(-6.8, 20.2),
    "Takaido": shapely.Point(-12.8, 9.8),
    "Nakahara": shapely.Point(-12.8, -3.8),
    "Tsuzuki": shapely.Point(-21.8, -11.2),
    "Fuchu": shapely.Point(-24.8, 5.2),
    "Atsugi": shapely.Point(-40, -22),
    "Ome": shapely.Point(-43, 20),
    "Kawagoe": shapely.Point(-20, 37),
    "Koshigaya": shapely.Point(9, 38),
    "Narashino": shapely.Point(35, 26),
}


def find_district(position: shapely.Point) -> str:
    return min(DISTRICTS, key=lambda name: DISTRICTS[name].distance(position))


@dataclass(frozen=True)
class Site:
    name: str
    house_number: str
    x: float
    y: float
    cargo: str | None = None

    @property
    def position(self) -> shapely.Point:
        return shapely.Point(self.x, self.y)


DEPOT = Site("Keihin Freight depot", "1-8", 0.04, 0.6)

SHIPPERS = [
    Site("Heiwajima Cold Storage", "5-1", 2.4, -5.96, "Frozen food"),
    Site("Daikoku Logistics Centre", "2-4", -1.0, -14.96, "Car parts"),
    Site("Shibaura Paper", "3-12", 5.3, 7.54, "Printing paper"),
    Site("Tamagawa Beverages", "7-2", -9.04, -2.4, "Bottled drinks"),
]

CONSIGNEES = [
    Site("Maruya Supermarket", "4-16", -11.96, 8.2),
    Site("Kita Wholesale Market", "6-1", -5.2, 18.04),
    Site("Asahi Home Centre", "2-9", -19.54, -9.8),
    Site("Musashi Distribution", "1-22", -22.46, 3.7),
    Site("Kasai Truck Terminal", "4-3", 11.2, 18.04),
    Site("Minato Trading", "8-5", -11.3, -23.96),
    Site("Kosugi Works", "3-7", -14.2, -5.96),
    Site("Sakura Drugstore", "5-14", -3.04, 9.8),
]

REST_AREAS = [
    Site("Riverside rest area", "9-1", -14.96, 0.8),
    Site("Northern rest area", "2-30", -5.96, 12.8),
    Site("Southern rest area", "6-18", -11.96, -13.0),
]

FUEL_STATION = Site("Fuel station", "3-2", -2.2, 0.04)

SITES = [DEPOT, *SHIPPERS, *CONSIGNEES, *REST_AREAS, FUEL_STATION]
