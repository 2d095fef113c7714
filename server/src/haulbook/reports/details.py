"""Builds whole reports, with the same number of queries for one shift or a page of them."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

import sqlalchemy
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.corrections.service import group_corrections_by_shift
from haulbook.domain.route import RoutePoint, build_route
from haulbook.domain.shift_totals import ShiftState
from haulbook.inspections.models import Inspection
from haulbook.reports.schemas import Report
from haulbook.roll_calls.models import RollCall
from haulbook.shifts.changes import IS_POINT_OF_SHIFT
from haulbook.shifts.models import Shift, TrackPoint
from haulbook.shifts.queries import group_events_by_shift
from haulbook.shifts.schemas import TrackPointResponse


async def _group_points_by_shift(
    session: AsyncSession, shifts: Sequence[Shift]
) -> dict[UUID, list[TrackPointResponse]]:
    # Plain rows, because an ORM instance per point costs several times more than the query.
    statement = (
        sqlalchemy.select(*sqlalchemy.inspect(TrackPoint).columns)
        .join(Shift, IS_POINT_OF_SHIFT)
        .where(col(Shift.id).in_([shift.id for shift in shifts]))
        .order_by(col(TrackPoint.at))
    )
    connection = await session.connection()
    points_by_shift_id = defaultdict(list)
    for row in (await connection.execute(statement)).mappings():
        points_by_shift_id[row["shift_id"]].append(TrackPointResponse.model_validate(dict(row)))
    return points_by_shift_id


async def _list_roll_calls(session: AsyncSession, shifts: Sequence[Shift]) -> Sequence[RollCall]:
    # A pre-duty roll-call that served two phones' shifts has only the first as its `shift_id`.
    is_linked = col(RollCall.shift_id).in_([shift.id for shift in shifts])
    is_pre_duty = col(RollCall.id).in_([shift.pre_roll_call_id for shift in shifts])
    statement = select(RollCall).where(or_(is_linked, is_pre_duty)).order_by(col(RollCall.at))
    return (await session.exec(statement)).all()


async def _map_inspections_by_id(session: AsyncSession, shifts: Sequence[Shift]) -> dict[UUID, Inspection]:
    statement = select(Inspection).where(col(Inspection.id).in_([shift.inspection_id for shift in shifts]))
    return {inspection.id: inspection for inspection in await session.exec(statement)}


def _apply_current_route(report: Report) -> None:
    """The stored totals of an unclosed shift lack the points appended since its last event."""
    route = build_route([RoutePoint(point.at, point.lat, point.lon) for point in report.track_points])
    report.shift.distance_km = route.distance_km
    report.shift.route_incomplete = report.shift.location_restricted or route.has_gap


async def build_reports(
    session: AsyncSession, shifts: Sequence[Shift], *, include_track_points: bool = True
) -> list[Report]:
    events_by_shift_id = await group_events_by_shift(session, shifts)
    corrections_by_shift_id = await group_corrections_by_shift(session, shifts)
    points_by_shift_id = await _group_points_by_shift(session, shifts) if include_track_points else {}
    inspections_by_id = await _map_inspections_by_id(session, shifts)
    roll_calls = await _list_roll_calls(session, shifts)

    reports = [
        Report.model_validate(
            {
                "revision": shift.revision,
                "shift": shift,
                "events": events_by_shift_id[shift.id],
                "roll_calls": [
                    roll_call
                    for roll_call in roll_calls
                    if roll_call.shift_id == shift.id or roll_call.id == shift.pre_roll_call_id
                ],
                "inspection": inspections_by_id[shift.inspection_id],
                "corrections": corrections_by_shift_id[shift.id],
                "track_points": points_by_shift_id.get(shift.id, []),
            }
        )
        for shift in shifts
    ]
    for report in reports:
        if include_track_points and report.shift.state != ShiftState.CLOSED:
            _apply_current_route(report)
    return reports


async def build_report(session: AsyncSession, shift: Shift, *, include_track_points: bool = True) -> Report:
    [report] = await build_reports(session, [shift], include_track_points=include_track_points)
    return report
