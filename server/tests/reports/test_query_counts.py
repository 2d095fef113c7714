import pytest
from sqlalchemy import event

from tests.phone import MONTH, build_added_event, build_track, get_local_time


@pytest.fixture
def count_queries(engine):
    async def count_queries(request):
        statements = []

        def record_statement(statement, **_):
            statements.append(statement)

        event.listen(engine.sync_engine, "before_cursor_execute", record_statement, named=True)
        try:
            await request
        finally:
            event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_queries


async def record_shift_with_findings(phone, day):
    start_at = get_local_time("06:00", day)
    await phone.start_shift(
        start_at, inspectionId=await phone.save_inspection(start_at, result="ng", note="Low")
    )
    await phone.correct_shift(build_added_event("arriveLoad", start_at))
    await phone.end_shift(get_local_time("22:00", day), sleepOk=False)


@pytest.mark.parametrize(
    "path",
    [
        "/reports",
        "/roll-calls",
        "/inspections",
        "/defects",
        "/sync/state",
        f"/month-summary?month={MONTH}",
        f"/audit-check?month={MONTH}",
        "/exports/shifts.csv",
        "/exports/events.csv",
    ],
)
async def test_query_count_does_not_grow_with_the_row_count(
    phone, other_driver_phone, manager_client, count_queries, path
):
    await record_shift_with_findings(phone, 8)
    (await manager_client.get(path)).raise_for_status()
    expected_count = await count_queries(manager_client.get(path))

    await record_shift_with_findings(other_driver_phone, 9)

    assert await count_queries(manager_client.get(path)) == expected_count


async def test_backlog_of_track_points_needs_no_more_queries_than_two_items(on_duty_phone, count_queries):
    items = [on_duty_phone.build_points_item([point]) for point in build_track("07:00", 50)]
    expected_count = await count_queries(on_duty_phone.send_batch(items[:2]))

    assert await count_queries(on_duty_phone.send_batch(items[2:])) == expected_count


async def test_one_item_of_track_points_needs_one_query(on_duty_phone, count_queries):
    assert await count_queries(on_duty_phone.record_track("07:00", 2)) == 1
