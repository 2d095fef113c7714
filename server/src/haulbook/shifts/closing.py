from collections.abc import Sequence
from datetime import datetime

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.clock import get_current_time
from haulbook.domain.alcohol_block import RollCallType
from haulbook.domain.shift_event import ShiftEventType, find_event_time, list_active_events
from haulbook.domain.shift_totals import ShiftState
from haulbook.errors import ApiError, ErrorCode
from haulbook.members.models import Member
from haulbook.roll_calls.models import RollCall
from haulbook.roll_calls.service import link_roll_call
from haulbook.shifts.changes import publish_shift_change, recompute_shift
from haulbook.shifts.models import ManualClose, Shift, ShiftEvent, TrackPoint
from haulbook.shifts.odometer import update_last_odometer
from haulbook.shifts.queries import list_events, lock_own_shift, lock_unclosed_shift
from haulbook.shifts.schemas import ManualCloseRequest, QueuedManualClose, ShiftClose


async def _require_post_roll_call(session: AsyncSession, shift: Shift, payload: ShiftClose) -> RollCall:
    roll_call = await session.get(RollCall, payload.post_roll_call_id)
    if (
        roll_call is None
        or roll_call.driver_id != shift.driver_id
        or roll_call.type != RollCallType.POST
        or roll_call.shift_id not in {None, shift.id}
    ):
        raise ApiError(
            ErrorCode.ROLL_CALL_REQUIRED,
            f"post_roll_call_id={payload.post_roll_call_id} does not serve shift_id={shift.id}",
        )
    return roll_call


async def close_shift(session: AsyncSession, driver: Member, payload: ShiftClose) -> None:
    """When two phones close one shift, the first roll-call closes it and both stay in its report."""
    shift = await lock_own_shift(session, driver, payload.shift_id)
    roll_call = await _require_post_roll_call(session, shift, payload)
    events = await list_events(session, shift)
    if find_event_time(events, ShiftEventType.END) is None:
        raise ApiError(ErrorCode.SHIFT_NOT_ENDED, f"shift_id={shift.id} has no end event")

    link_roll_call(roll_call, shift)
    if shift.post_roll_call_id is None:
        shift.post_roll_call_id = roll_call.id
        shift.post_roll_call_at = roll_call.at
    if payload.end_odometer_km is not None:
        shift.end_odometer_km = payload.end_odometer_km
        await update_last_odometer(session, shift)
    await recompute_shift(session, shift, events)


def _get_last_event_time(shift: Shift, events: Sequence[ShiftEvent]) -> datetime:
    return max((event.at for event in list_active_events(events)), default=shift.started_at)


async def close_shift_manually(
    session: AsyncSession,
    shift: Shift,
    request: ManualCloseRequest,
    *,
    closed_by: Member,
    closed_at: datetime,
) -> None:
    if shift.state == ShiftState.CLOSED:
        raise ApiError(ErrorCode.SHIFT_CLOSED, f"shift_id={shift.id} is already closed")
    if request.ended_at > closed_at:
        raise ApiError(ErrorCode.TIME_IN_FUTURE, f"ended_at={request.ended_at} is after {closed_at}")
    events = await list_events(session, shift)
    if request.ended_at < _get_last_event_time(shift, events):
        raise ApiError(ErrorCode.END_BEFORE_LAST_EVENT, f"ended_at={request.ended_at} precedes an event")

    shift.manual_close = ManualClose(
        ended_at=request.ended_at,
        reason=request.reason,
        closed_at=closed_at,
        closed_by_name=closed_by.display_name,
    )
    await recompute_shift(session, shift, events)


async def apply_queued_manual_close(
    session: AsyncSession, driver: Member, payload: QueuedManualClose
) -> None:
    shift = await lock_own_shift(session, driver, payload.shift_id)
    if shift.state == ShiftState.CLOSED:
        # A rejection would have no remedy. The earlier close stands, and the phone downloads it.
        publish_shift_change(session, shift)
    else:
        await close_shift_manually(session, shift, payload, closed_by=driver, closed_at=payload.closed_at)


async def close_unclosed_shift(
    session: AsyncSession, *, driver: Member, closed_by: Member, reason: str
) -> None:
    """End the driver's shift, if any, at its last event or track point: no later time is on record."""
    shift = await lock_unclosed_shift(session, driver)
    if shift is None:
        return
    events = await list_events(session, shift)
    last_point_at = await session.scalar(
        select(func.max(TrackPoint.at)).where(TrackPoint.shift_id == shift.id)
    )
    shift.manual_close = ManualClose(
        ended_at=max(_get_last_event_time(shift, events), last_point_at or shift.started_at),
        reason=reason,
        closed_at=get_current_time(),
        closed_by_name=closed_by.display_name,
    )
    await recompute_shift(session, shift, events)
