from datetime import timedelta

import pytest

from haulbook.clock import get_current_time
from tests.phone import build_track, expect_rejection, format_local_time, get_local_time


async def send_points(phone, points):
    await phone.send_item(phone.build_points_item(points))


async def test_report_of_an_open_shift_has_its_current_distance(on_duty_phone):
    await on_duty_phone.record_track("07:00", 12)

    assert (await on_duty_phone.fetch_shift())["distanceKm"] == pytest.approx(12)


async def test_event_counts_the_points_before_it_in_the_same_batch(on_duty_phone, manager_client):
    await on_duty_phone.send_batch(
        [
            on_duty_phone.build_points_item(build_track("07:00", 12)),
            on_duty_phone.build_event_item("end", "08:00"),
        ]
    )

    assert (await manager_client.get("/reports/totals")).json()["distanceKm"] == pytest.approx(12)


async def test_late_points_update_the_distance_of_a_closed_shift(phone):
    await phone.work_shift()

    await phone.record_track("07:00", 12)

    assert (await phone.fetch_shift())["distanceKm"] == pytest.approx(12)


async def test_points_outside_the_shift_are_neither_counted_nor_shown(phone):
    await phone.work_shift("06:00", "06:01")

    await phone.record_track("05:55", 10)

    report = await phone.fetch_report()
    assert [point["at"] for point in report["trackPoints"]] == [
        format_local_time("06:00"),
        format_local_time("06:01"),
    ]
    assert report["shift"]["distanceKm"] == pytest.approx(1)


async def test_points_sent_twice_and_out_of_order_count_once(on_duty_phone):
    points = build_track("07:00", 10)

    await send_points(on_duty_phone, points[5:])
    await send_points(on_duty_phone, points + points)

    report = await on_duty_phone.fetch_report()
    assert (len(report["trackPoints"]), report["shift"]["distanceKm"]) == (11, pytest.approx(10))


@pytest.mark.parametrize(("accuracy_m", "expected_count"), [(50, 1), (50.1, 0), (-1, 0)])
async def test_point_is_stored_only_with_an_accuracy_within_50_m(on_duty_phone, accuracy_m, expected_count):
    [point] = build_track("07:00", 0)

    await send_points(on_duty_phone, [point | {"accuracyM": accuracy_m}])

    assert len((await on_duty_phone.fetch_report())["trackPoints"]) == expected_count


async def test_item_with_over_500_points_is_rejected(on_duty_phone):
    with expect_rejection("validation_error"):
        await on_duty_phone.record_track("07:00", 500)


async def test_point_over_a_year_ahead_is_rejected(on_duty_phone):
    with expect_rejection("time_in_future"):
        await on_duty_phone.record_track(get_current_time() + timedelta(days=366), 1)


async def test_tracking_gap_marks_the_route_incomplete(on_duty_phone):
    first_point, second_point = build_track("07:00", 1)
    await send_points(on_duty_phone, [first_point, second_point | {"at": get_local_time("07:11")}])

    await on_duty_phone.end_shift()

    assert (await on_duty_phone.fetch_shift())["routeIncomplete"] is True


async def test_restricted_location_marks_the_route_incomplete(on_duty_phone):
    await on_duty_phone.send_operation(
        "shift.update", shiftId=on_duty_phone.shift_id, locationRestricted=True
    )

    assert (await on_duty_phone.fetch_shift())["routeIncomplete"] is True


@pytest.mark.parametrize("at", ["0001-01-01T00:00:00+09:00", "2025-06-10T07:00:00"])
async def test_point_with_an_unusable_time_is_rejected(on_duty_phone, at):
    first_point, second_point = build_track("07:00", 1)

    with expect_rejection("validation_error"):
        await send_points(on_duty_phone, [first_point, second_point | {"at": at}])


async def test_points_within_one_millisecond_are_one_point(on_duty_phone):
    await send_points(on_duty_phone, build_track("07:00:00.0001", 0) + build_track("07:00:00.0002", 0))

    assert len((await on_duty_phone.fetch_report())["trackPoints"]) == 1
