"""Stores routine shifts in bulk, because their 3,000 sync items would delay start-up by most of a minute."""

from datetime import datetime
from typing import Any

from sqlalchemy import insert
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.demo.shift_recorder import ShiftRecorder
from haulbook.domain.route import RoutePoint, build_route
from haulbook.domain.time import get_calendar_date
from haulbook.inspections.models import Inspection
from haulbook.roll_calls.models import RollCall
from haulbook.schemas import ApiSchema
from haulbook.shifts.changes import update_event_totals
from haulbook.shifts.events import require_valid_event_order
from haulbook.shifts.models import Shift, ShiftEvent
from haulbook.shifts.odometer import update_last_odometer
from haulbook.shifts.schemas import TrackPointCreate
from haulbook.shifts.track_point_writer import TrackPointWriter
from haulbook.sync.items import SYNC_ITEM_ADAPTER


async def insert_routine_shifts(
    session: AsyncSession, write_points: TrackPointWriter, recorders: list[ShiftRecorder]
) -> None:
    reports = [_build_report(recorder) for recorder in recorders]
    records = [record for shift, related_records, _ in reports for record in (shift, *related_records)]

    connection = await session.connection()
    for table in (RollCall, Inspection, Shift, ShiftEvent):
        await connection.execute(insert(table), [dict(record) for record in records if type(record) is table])
    for shift, _, points in reports:
        await write_points(session, shift.id, points)
    for latest_shift in {shift.vehicle_id: shift for shift, _, _ in reports}.values():
        await update_last_odometer(session, latest_shift)


def _build_report(recorder: ShiftRecorder) -> tuple[Shift, list[SQLModel], list[TrackPointCreate]]:
    """Add the columns that the server copies, and derive the totals with the server's own functions."""
    payloads: list[Any] = [
        SYNC_ITEM_ADAPTER.validate_python(item).payload
        for item in recorder.list_sync_items(until=recorder.at)
    ]
    pre_roll_call, inspection, start, start_event, track, *later_events, post_roll_call, close = payloads

    def build_columns(payload: ApiSchema, at: datetime) -> dict[str, Any]:
        return dict(payload) | {
            "shift_id": recorder.shift_id,
            "company_id": recorder.session.company_id,
            "driver_id": recorder.session.driver_id,
            "driver_name": recorder.session.driver.name,
            "vehicle_plate": recorder.session.driver.plate,
            "vehicle_name": recorder.session.driver.vehicle_name,
            "date": get_calendar_date(at, start.time_zone),
        }

    route = build_route([RoutePoint(point.at, point.lat, point.lon) for point in track.points])
    shift = Shift(
        **build_columns(start, start.started_at) | dict(close),
        pre_roll_call_at=pre_roll_call.at,
        inspection_at=inspection.at,
        post_roll_call_at=post_roll_call.at,
        distance_km=route.distance_km,
        route_has_gap=route.has_gap,
    )
    events = [
        ShiftEvent(**dict(event), sequence_number=index)
        for index, event in enumerate([start_event, *later_events])
    ]
    require_valid_event_order(shift, events)
    update_event_totals(shift, events)

    checks = [
        RollCall(**build_columns(pre_roll_call, pre_roll_call.at)),
        Inspection(**build_columns(inspection, inspection.at)),
        RollCall(**build_columns(post_roll_call, post_roll_call.at)),
    ]
    return shift, [*checks, *events], track.points
