"""The records that Start work requires."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.access import Membership
from haulbook.domain.alcohol_block import RollCallType, blocks_start
from haulbook.domain.time import get_calendar_date
from haulbook.errors import ApiError, ErrorCode
from haulbook.inspections.models import Inspection
from haulbook.members.models import Member
from haulbook.roll_calls.models import RollCall
from haulbook.shifts.models import Shift
from haulbook.shifts.schemas import ShiftStart

# Longer than an alcohol block plus any difference between time zones.
READING_SEARCH_MARGIN = timedelta(days=3)


def _matches_start(check: RollCall | Inspection, driver: Member, start: ShiftStart) -> bool:
    start_date = get_calendar_date(start.started_at, start.time_zone)
    return (
        check.driver_id == driver.id
        and check.vehicle_id == start.vehicle_id
        and get_calendar_date(check.at, start.time_zone) == start_date
    )


async def _list_positive_readings(
    session: AsyncSession, driver: Member, until: datetime
) -> Sequence[RollCall]:
    statement = select(RollCall).where(
        RollCall.driver_id == driver.id,
        RollCall.date >= (until - READING_SEARCH_MARGIN).date(),
        RollCall.at <= until,
        RollCall.type == RollCallType.PRE,
        RollCall.alcohol_mg_l > 0,
    )
    return (await session.exec(statement)).all()


def _is_voided_by(roll_call: RollCall, positive_reading: RollCall, started_at: datetime) -> bool:
    """A reading from before a positive one cannot serve as its re-test.

    A manager's decision made after the start accepts it, because a rejected shift has no other remedy.
    """
    review = positive_reading.review
    is_accepted = review is not None and review.retest_allowed and review.reviewed_at > started_at
    return roll_call.at < positive_reading.at and not is_accepted


async def _has_served_a_shift(session: AsyncSession, roll_call: RollCall, started_at: datetime) -> bool:
    """Two phones can start from one roll-call, so a shift still unclosed at `started_at` does not count."""
    for shift in await session.exec(select(Shift).where(col(Shift.pre_roll_call_id) == roll_call.id)):
        closed_at = shift.manual_close.closed_at if shift.manual_close else shift.post_roll_call_at
        if closed_at and closed_at <= started_at:
            return True
    return False


async def require_pre_roll_call(session: AsyncSession, membership: Membership, start: ShiftStart) -> RollCall:
    driver, company = membership.member, membership.company
    positive_readings = await _list_positive_readings(session, driver, start.started_at)
    if any(blocks_start(reading, start.started_at, company.time_zone) for reading in positive_readings):
        raise ApiError(ErrorCode.ALCOHOL_BLOCKED, f"shift_id={start.id} may not start")

    roll_call = await session.get(RollCall, start.pre_roll_call_id)
    if (
        roll_call is None
        or roll_call.type != RollCallType.PRE
        or roll_call.alcohol_mg_l > 0
        or not _matches_start(roll_call, driver, start)
        or any(_is_voided_by(roll_call, reading, start.started_at) for reading in positive_readings)
        or await _has_served_a_shift(session, roll_call, start.started_at)
    ):
        raise ApiError(
            ErrorCode.ROLL_CALL_REQUIRED,
            f"pre_roll_call_id={start.pre_roll_call_id} does not serve shift_id={start.id}",
        )
    return roll_call


async def require_inspection(session: AsyncSession, driver: Member, start: ShiftStart) -> Inspection:
    inspection = await session.get(Inspection, start.inspection_id)
    if inspection is None or not _matches_start(inspection, driver, start):
        raise ApiError(
            ErrorCode.INSPECTION_REQUIRED,
            f"inspection_id={start.inspection_id} does not serve shift_id={start.id}",
        )
    return inspection
