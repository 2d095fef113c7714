"""Keeps a shift's derived columns, its revision and the live map consistent with its records."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.domain.continuous_driving import compute_max_continuous_driving_minutes
from haulbook.domain.route import RoutePoint, build_route
from haulbook.domain.shift_event import ShiftEventType, list_active_events
from haulbook.domain.shift_totals import derive_shift_progress, find_work_end
from haulbook.domain.stops import list_stops
from haulbook.domain.time import TimeInterval
from haulbook.live import notifications as live
from haulbook.live.positions import delete_live_position
from haulbook.shifts.models import Shift, ShiftEvent, TrackPoint
from haulbook.shifts.queries import lock_drivers


def build_point_conditions(shift: Shift) -> list[ColumnElement[bool]]:
    """Points before the start or after the end of work stay stored, but are neither counted nor shown."""
    conditions = [col(TrackPoint.shift_id) == shift.id, col(TrackPoint.at) >= shift.started_at]
    if shift.work_ended_at:
        conditions.append(col(TrackPoint.at) <= shift.work_ended_at)
    return conditions


def update_event_totals(shift: Shift, events: Sequence[ShiftEvent]) -> None:
    progress = derive_shift_progress(shift, events)
    shift.state = progress.state
    shift.ended_at = progress.ended_at
    shift.break_minutes = progress.break_minutes
    shift.work_ended_at = find_work_end(shift, events)

    stops = list_stops(events)
    shift.stop_count = len(stops)
    shift.waiting_minutes = sum(stop.waiting_minutes or 0 for stop in stops)

    refuels = [event for event in list_active_events(events) if event.type == ShiftEventType.REFUEL]
    shift.fuel_litres = sum(refuel.fuel_litres or 0 for refuel in refuels)

    finished_work = TimeInterval(shift.started_at, shift.work_ended_at or shift.started_at)
    shift.max_continuous_driving_minutes = compute_max_continuous_driving_minutes(finished_work, events)


async def update_route_totals(session: AsyncSession, shift: Shift) -> None:
    statement = (
        select(TrackPoint.at, TrackPoint.lat, TrackPoint.lon)
        .where(*build_point_conditions(shift))
        .order_by(col(TrackPoint.at))
    )
    route = build_route([RoutePoint(*row) for row in await session.exec(statement)])
    shift.distance_km = route.distance_km
    shift.route_has_gap = route.has_gap


def publish_shift_change(session: AsyncSession, shift: Shift) -> None:
    shift.revision += 1
    live.notify_shift_changed(
        session, company_id=shift.company_id, driver_id=shift.driver_id, shift_id=shift.id
    )


async def recompute_shift(session: AsyncSession, shift: Shift, events: Sequence[ShiftEvent]) -> None:
    """Call after a change to the shift's start, end or event times."""
    was_working, previous_stop_count = shift.work_ended_at is None, shift.stop_count
    update_event_totals(shift, events)
    publish_shift_change(session, shift)
    # This reads every track point, so before End work it runs only when `stop_count` changes.
    if shift.work_ended_at or shift.stop_count != previous_stop_count:
        await update_route_totals(session, shift)
    # The position is keyed by driver, so a change to an earlier shift must not delete it.
    if was_working and shift.work_ended_at:
        await delete_live_position(session, shift.driver_id)


async def increment_revisions(session: AsyncSession, shift_condition: ColumnElement[bool]) -> None:
    """Make phones download the reports of the shifts that match `shift_condition`."""
    await lock_drivers(session, await session.exec(select(Shift.driver_id).where(shift_condition)))
    await session.exec(update(Shift).where(shift_condition).values(revision=Shift.revision + 1))
