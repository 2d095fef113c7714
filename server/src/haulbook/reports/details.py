from collections.abc import Sequence

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.corrections.service import list_corrections
from haulbook.domain.route import RoutePoint, build_route
from haulbook.domain.shift_totals import ShiftState
from haulbook.inspections.models import Inspection
from haulbook.plain_rows import select_fields
from haulbook.reports.schemas import Report
from haulbook.roll_calls.models import RollCall
from haulbook.shifts.changes import build_point_conditions
from haulbook.shifts.models import Shift, TrackPoint
from haulbook.shifts.queries import list_events
from haulbook.shifts.schemas import TrackPointResponse

SELECT_POINT_ROWS = select_fields(TrackPoint, TrackPointResponse).order_by(col(TrackPoint.at))


async def _list_track_points(session: AsyncSession, shift: Shift) -> list[TrackPointResponse]:
    connection = await session.connection()
    rows = await connection.execute(SELECT_POINT_ROWS.where(*build_point_conditions(shift)))
    return [TrackPointResponse(*row) for row in rows.all()]


async def _list_roll_calls(session: AsyncSession, shift: Shift) -> Sequence[RollCall]:
    # A pre-duty roll-call that served two phones' shifts has only the first as its `shift_id`.
    statement = select(RollCall).where(
        or_(RollCall.shift_id == shift.id, RollCall.id == shift.pre_roll_call_id)
    )
    return (await session.exec(statement.order_by(col(RollCall.at)))).all()


def _apply_current_route(report: Report) -> None:
    """The stored totals of an unclosed shift lack the points appended since its last arrival."""
    route = build_route([RoutePoint(point.at, point.lat, point.lon) for point in report.track_points])
    report.shift.distance_km = route.distance_km
    report.shift.route_incomplete = report.shift.location_restricted or route.has_gap


async def build_report(session: AsyncSession, shift: Shift, *, include_track_points: bool = True) -> Report:
    report = Report.model_validate(
        {
            "revision": shift.revision,
            "shift": shift,
            "events": sorted(await list_events(session, shift), key=lambda event: event.at),
            "roll_calls": await _list_roll_calls(session, shift),
            "inspection": await session.get_one(Inspection, shift.inspection_id),
            "corrections": await list_corrections(session, [shift]),
            "track_points": await _list_track_points(session, shift) if include_track_points else [],
        }
    )
    if include_track_points and shift.state != ShiftState.CLOSED:
        _apply_current_route(report)
    return report
