from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.domain.alcohol_block import RollCallType
from haulbook.domain.shift_event import ShiftEventType, find_event_time
from haulbook.errors import ApiError, ErrorCode
from haulbook.members.models import Member
from haulbook.roll_calls.models import RollCall
from haulbook.roll_calls.service import link_roll_call
from haulbook.shifts.changes import recompute_shift
from haulbook.shifts.models import Shift
from haulbook.shifts.odometer import update_last_odometer
from haulbook.shifts.queries import list_events, lock_own_shift
from haulbook.shifts.schemas import ShiftClose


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
