from collections.abc import Sequence
from datetime import datetime

from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.clock import get_current_time
from haulbook.corrections.models import Correction, CorrectionKind
from haulbook.corrections.schemas import AddEventChange, CorrectionRequest, LocationChange, QueuedCorrection
from haulbook.domain.shift_event import ShiftEventType, find_event_time
from haulbook.domain.shift_totals import find_work_end
from haulbook.domain.time import get_calendar_date
from haulbook.errors import ApiError, ErrorCode
from haulbook.members.models import Member
from haulbook.record_insert import insert_record
from haulbook.shifts.changes import recompute_shift
from haulbook.shifts.events import require_valid_event_order
from haulbook.shifts.models import AddressState, Shift, ShiftEvent
from haulbook.shifts.queries import get_event, list_events, lock_own_shift


async def list_corrections(session: AsyncSession, shifts: Sequence[Shift]) -> list[Correction]:
    statement = select(Correction).where(col(Correction.shift_id).in_([shift.id for shift in shifts]))
    return list(await session.exec(statement.order_by(col(Correction.sequence_number))))


def _find_newer_correction(history: Sequence[Correction], correction: Correction) -> Correction | None:
    """Find another member's correction of the same field, made while `correction` waited in a queue.

    One member's corrections apply in order of arrival, whatever their phone's clock says.
    """
    for entry in history:
        is_same_field = entry.event_id == correction.event_id and entry.kind == correction.kind
        # A clock that runs ahead must not override the corrections made after the upload.
        is_newer = min(entry.corrected_at, entry.received_at) > correction.corrected_at
        if is_same_field and is_newer and entry.corrected_by_id != correction.corrected_by_id:
            return entry
    return None


def _correct_time(
    event: ShiftEvent, at: datetime, correction: Correction, history: Sequence[Correction]
) -> None:
    if newer_correction := _find_newer_correction(history, correction):
        correction.previous_at = newer_correction.previous_at
    else:
        correction.previous_at = event.at
        event.at = at


def _correct_location(event: ShiftEvent, correction: Correction, history: Sequence[Correction]) -> None:
    if not event.has_recorded_address and _find_newer_correction(history, correction) is None:
        event.address = correction.address
        event.address_state = AddressState.RESOLVED
        event.address_corrected = True


def _build_added_event(shift: Shift, change: AddEventChange, sequence_number: int) -> ShiftEvent:
    return ShiftEvent(
        **change.model_dump(include={"type", "at", "note", "fuel_litres"}),
        id=change.event_id,
        shift_id=shift.id,
        sequence_number=sequence_number,
        address_state=AddressState.FAILED,
    )


def _require_possible_times(
    shift: Shift, events: Sequence[ShiftEvent], request: CorrectionRequest, corrected_at: datetime
) -> None:
    changed_times = [change.at for change in request.changes if not isinstance(change, LocationChange)]
    if any(at > corrected_at for at in changed_times):
        raise ApiError(ErrorCode.TIME_IN_FUTURE, f"a changed time is after corrected_at={corrected_at}")
    work_end = find_work_end(shift, events)
    if work_end and any(at > work_end for at in changed_times):
        raise ApiError(ErrorCode.EVENT_OUTSIDE_SHIFT, f"a changed time is after work_end={work_end}")
    require_valid_event_order(shift, events)


async def _correct_shift(
    session: AsyncSession,
    shift: Shift,
    request: CorrectionRequest,
    *,
    corrected_by: Member,
    corrected_at: datetime,
) -> None:
    """Apply all changes, then validate the result. The caller's rollback undoes a refused request."""
    events = await list_events(session, shift)
    history = await list_corrections(session, [shift])

    for change in request.changes:
        correction = Correction(
            **change.model_dump(include={"id", "event_id", "at", "address"}),
            shift_id=shift.id,
            sequence_number=len(history),
            kind=CorrectionKind(change.kind),
            reason=request.reason,
            corrected_at=corrected_at,
            corrected_by_id=corrected_by.id,
            corrected_by_name=corrected_by.display_name,
        )
        match change.kind:
            case "addEvent":
                events.append(await insert_record(session, _build_added_event(shift, change, len(events))))
            case "time":
                _correct_time(get_event(events, change.event_id), change.at, correction, history)
            case "location":
                _correct_location(get_event(events, change.event_id), correction, history)
        history.append(await insert_record(session, correction))

    shift.started_at = find_event_time(events, ShiftEventType.START) or shift.started_at
    shift.date = get_calendar_date(shift.started_at, shift.time_zone)
    _require_possible_times(shift, events, request, corrected_at)
    await recompute_shift(session, shift, events)


async def _count_overlapping_shifts(session: AsyncSession, shift: Shift) -> int:
    statement = select(func.count()).where(
        Shift.driver_id == shift.driver_id,
        Shift.id != shift.id,
        or_(col(Shift.ended_at).is_(None), col(Shift.ended_at) > shift.started_at),
    )
    if shift.ended_at:
        statement = statement.where(Shift.started_at < shift.ended_at)
    return (await session.exec(statement)).one()


async def apply_online_correction(
    session: AsyncSession, member: Member, shift: Shift, request: CorrectionRequest
) -> None:
    located_ids = {change.event_id for change in request.changes if isinstance(change, LocationChange)}
    for event in await list_events(session, shift):
        if event.id in located_ids and event.has_recorded_address:
            raise ApiError(ErrorCode.LOCATION_ALREADY_RECORDED, f"event_id={event.id} has a recorded address")

    # Shifts from two phones can overlap already, and must stay correctable.
    previous_overlap_count = await _count_overlapping_shifts(session, shift)
    await _correct_shift(session, shift, request, corrected_by=member, corrected_at=get_current_time())
    if await _count_overlapping_shifts(session, shift) > previous_overlap_count:
        raise ApiError(ErrorCode.OVERLAPPING_SHIFTS, f"shift_id={shift.id} would overlap another shift")


async def apply_queued_correction(session: AsyncSession, driver: Member, payload: QueuedCorrection) -> None:
    """A location typed for an event whose address was found meanwhile enters only the history."""
    shift = await lock_own_shift(session, driver, payload.shift_id)
    await _correct_shift(session, shift, payload, corrected_by=driver, corrected_at=payload.corrected_at)
