"""What each driver of a company is doing now. The query count does not depend on the driver count."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, true
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.clock import get_current_time
from haulbook.companies.models import Company
from haulbook.domain.alcohol_block import blocks_start
from haulbook.domain.shift_totals import ShiftState
from haulbook.domain.time import get_calendar_date, get_start_of_date
from haulbook.live.models import LivePosition
from haulbook.live.schemas import LiveDriver, LiveSnapshot, LiveStatus
from haulbook.members.models import Member
from haulbook.roll_calls.models import RollCall
from haulbook.shifts.models import IS_UNCLOSED, Shift, ShiftEvent


@dataclass(frozen=True)
class SnapshotScope:
    company: Company
    driver_id: UUID | None
    now: datetime = field(default_factory=get_current_time)

    def match_records(self, table: type[Shift | RollCall]) -> ColumnElement[bool]:
        is_driver = col(table.driver_id) == self.driver_id if self.driver_id else true()
        return and_(col(table.company_id) == self.company.id, is_driver)

    def match_records_since_yesterday(self, table: type[Shift | RollCall]) -> ColumnElement[bool]:
        yesterday = get_calendar_date(self.now, self.company.time_zone) - timedelta(days=1)
        return and_(self.match_records(table), col(table.date) >= yesterday)


@dataclass(frozen=True)
class ShiftActivity:
    shift: Shift | None = None
    last_event: ShiftEvent | None = None
    position: LivePosition | None = None


async def _load_unclosed_shifts(session: AsyncSession, scope: SnapshotScope) -> dict[UUID, ShiftActivity]:
    event = aliased(ShiftEvent)
    last_event_id = (
        select(event.id)
        .where(event.shift_id == Shift.id, ~col(event.deleted))
        .order_by(col(event.at).desc(), col(event.sequence_number).desc())
        .limit(1)
        .correlate(Shift)
        .scalar_subquery()
    )
    rows = await session.exec(
        select(Shift, ShiftEvent, LivePosition)
        .select_from(Shift)
        .outerjoin(ShiftEvent, col(ShiftEvent.id) == last_event_id)
        .outerjoin(LivePosition, col(LivePosition.driver_id) == Shift.driver_id)
        .where(scope.match_records(Shift), IS_UNCLOSED)
    )
    return {shift.driver_id: ShiftActivity(shift, event, position) for shift, event, position in rows}


async def _load_shifts_ended_today(session: AsyncSession, scope: SnapshotScope) -> dict[UUID, ShiftActivity]:
    time_zone = scope.company.time_zone
    start_of_today = get_start_of_date(get_calendar_date(scope.now, time_zone), time_zone)
    shifts = await session.exec(
        select(Shift)
        .where(scope.match_records_since_yesterday(Shift), col(Shift.ended_at) >= start_of_today)
        .order_by(col(Shift.started_at))
    )
    return {shift.driver_id: ShiftActivity(shift) for shift in shifts}


async def _load_blocking_roll_calls(session: AsyncSession, scope: SnapshotScope) -> dict[UUID, RollCall]:
    roll_calls = await session.exec(
        select(RollCall)
        .where(scope.match_records_since_yesterday(RollCall), RollCall.alcohol_mg_l > 0)
        .order_by(col(RollCall.at))
    )
    return {
        roll_call.driver_id: roll_call
        for roll_call in roll_calls
        if blocks_start(roll_call, scope.now, scope.company.time_zone)
    }


def _get_live_status(shift: Shift | None, *, is_blocked: bool) -> LiveStatus:
    if shift and shift.state != ShiftState.CLOSED:
        if shift.work_ended_at:
            return LiveStatus.AWAITING_ROLL_CALL
        return LiveStatus.ON_BREAK if shift.state == ShiftState.ON_BREAK else LiveStatus.ON_DUTY
    if is_blocked:
        return LiveStatus.BLOCKED
    return LiveStatus.FINISHED if shift else LiveStatus.NOT_STARTED


def _build_live_driver(member: Member, activity: ShiftActivity, roll_call: RollCall | None) -> LiveDriver:
    return LiveDriver.model_validate(
        {
            "driver_id": member.id,
            "display_name": member.display_name,
            "status": _get_live_status(activity.shift, is_blocked=roll_call is not None),
            "shift": activity.shift,
            "last_event": activity.last_event,
            "position": activity.position,
            "blocking_roll_call": roll_call,
        }
    )


async def build_snapshot(
    session: AsyncSession, company: Company, driver_id: UUID | None = None
) -> LiveSnapshot:
    """List every active driver, and each manager who drives today. `driver_id` selects one of them."""
    scope = SnapshotScope(company, driver_id)
    unclosed_shifts = await _load_unclosed_shifts(session, scope)
    activities = await _load_shifts_ended_today(session, scope) | unclosed_shifts
    roll_calls = await _load_blocking_roll_calls(session, scope)
    members = await session.exec(
        select(Member).where(
            Member.company_id == company.id,
            col(Member.id) == driver_id if driver_id else true(),
            col(Member.deactivated_at).is_(None),
        )
    )
    drivers = [
        _build_live_driver(member, activities.get(member.id, ShiftActivity()), roll_calls.get(member.id))
        for member in members
        if not member.is_manager or member.id in activities or member.id in roll_calls
    ]
    return LiveSnapshot(server_time=scope.now, drivers=drivers)
