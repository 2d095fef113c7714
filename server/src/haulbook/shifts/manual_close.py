"""Closes a shift without a post-duty roll-call."""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.access import Membership
from haulbook.clock import format_local_datetime, get_current_time
from haulbook.companies.models import Company, Language
from haulbook.domain.shift_event import list_active_events
from haulbook.domain.shift_totals import ShiftState
from haulbook.errors import ApiError, ErrorCode
from haulbook.members.models import Member
from haulbook.shifts.changes import recompute_shift
from haulbook.shifts.models import ManualClose, Shift, ShiftEvent, TrackPoint
from haulbook.shifts.queries import list_events, lock_own_shift, lock_unclosed_shift
from haulbook.shifts.schemas import ManualCloseRequest, QueuedManualClose

SUPERSEDED_CLOSE_TEMPLATES = {
    Language.EN: "(Also closed by {name}, ending {end_time}: {reason})",
    Language.JA: "（{name}さんも終了日時 {end_time} で手動終了：{reason}）",
}


def _get_last_event_time(shift: Shift, events: Sequence[ShiftEvent]) -> datetime:
    return max((event.at for event in list_active_events(events)), default=shift.started_at)


def _build_close(request: ManualCloseRequest, closed_by: Member, closed_at: datetime) -> ManualClose:
    if request.ended_at > closed_at:
        raise ApiError(ErrorCode.TIME_IN_FUTURE, f"ended_at={request.ended_at} is after {closed_at}")
    return ManualClose(
        ended_at=request.ended_at,
        reason=request.reason,
        closed_at=closed_at,
        closed_by_name=closed_by.display_name,
    )


def _merge_closes(close: ManualClose, superseded_close: ManualClose, company: Company) -> ManualClose:
    """A shift stores one close, so the other is appended to its reason."""
    description = SUPERSEDED_CLOSE_TEMPLATES[company.language].format(
        name=superseded_close.closed_by_name,
        end_time=format_local_datetime(superseded_close.ended_at, company.time_zone),
        reason=superseded_close.reason,
    )
    return close.model_copy(update={"reason": f"{close.reason}\n{description}"})


async def _store_first_close(session: AsyncSession, shift: Shift, close: ManualClose) -> None:
    events = await list_events(session, shift)
    if close.ended_at < _get_last_event_time(shift, events):
        raise ApiError(ErrorCode.END_BEFORE_LAST_EVENT, f"ended_at={close.ended_at} precedes an event")
    shift.manual_close = close
    await recompute_shift(session, shift, events)


async def _store_late_close(
    session: AsyncSession, shift: Shift, close: ManualClose, company: Company
) -> None:
    """Like a late `end` event, `close` supersedes a stored manual close, unless it precedes an event."""
    events = await list_events(session, shift)
    if shift.manual_close is None:
        # Another phone closed the shift with a roll-call, and its `end` event still sets the end.
        shift.manual_close = close
    elif close.ended_at < _get_last_event_time(shift, events):
        shift.manual_close = _merge_closes(shift.manual_close, close, company)
    else:
        shift.manual_close = _merge_closes(close, shift.manual_close, company)
    await recompute_shift(session, shift, events)


async def apply_online_manual_close(
    session: AsyncSession, member: Member, shift: Shift, request: ManualCloseRequest
) -> None:
    if shift.state == ShiftState.CLOSED:
        raise ApiError(ErrorCode.SHIFT_CLOSED, f"shift_id={shift.id} is already closed")
    await _store_first_close(session, shift, _build_close(request, member, get_current_time()))


async def apply_queued_manual_close(
    session: AsyncSession, membership: Membership, payload: QueuedManualClose
) -> None:
    """A closed shift accepts it too, because a rejection would have no remedy."""
    shift = await lock_own_shift(session, membership.member, payload.shift_id)
    close = _build_close(payload, membership.member, payload.closed_at)
    if shift.state == ShiftState.CLOSED:
        await _store_late_close(session, shift, close, membership.company)
    else:
        await _store_first_close(session, shift, close)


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
