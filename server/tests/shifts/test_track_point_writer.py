from datetime import datetime, timedelta, timezone

import pytest

from tests.phone import build_track


async def store_point(phone, point):
    await phone.send_item(phone.build_points_item([point]))
    [stored_point] = (await phone.fetch_report())["trackPoints"]
    return stored_point


@pytest.mark.parametrize("offset_hours", [-23, 0, 9, 23])
async def test_point_keeps_its_time_at_any_utc_offset(on_duty_phone, offset_hours):
    [point] = build_track("07:00:00.123", 0)
    at = point["at"].astimezone(timezone(timedelta(hours=offset_hours)))

    stored_point = await store_point(on_duty_phone, point | {"at": at.isoformat()})

    assert datetime.fromisoformat(stored_point["at"]) == at


@pytest.mark.parametrize("speed_kmh", [None, 5e-324, 42.123456789012345, 1.7976931348623157e308])
async def test_point_keeps_the_exact_value_of_a_number(on_duty_phone, speed_kmh):
    [point] = build_track("07:00", 0)

    stored_point = await store_point(on_duty_phone, point | {"speedKmh": speed_kmh})

    assert stored_point["speedKmh"] == speed_kmh
