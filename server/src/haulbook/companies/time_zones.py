from functools import cache
from importlib.resources import files

ZONE_NAME_COLUMN = 2


@cache
def list_selectable_time_zones() -> list[str]:
    """Return each country's zones from `zone.tab`, which omits legacy names such as `Japan`."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8").splitlines()
    names = [line.split("\t")[ZONE_NAME_COLUMN] for line in lines if not line.startswith("#")]
    return sorted([*names, "UTC"])
