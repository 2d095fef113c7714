from collections.abc import Sequence
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.access import Membership
from haulbook.companies.models import Language
from haulbook.domain.event_deletion import list_events_to_delete
from haulbook.domain.event_order import find_event_order_error
from haulbook.domain.shift_event import ShiftEventType
from haulbook.errors import ApiError, ErrorCode
from haulbook.members.models import Member
from haulbook.record_insert import insert_record
from haulbook.shifts.changes import publish_shift_change, recompute_shift, update_event_totals
from haulbook.shifts.models import AddressState, Shift, ShiftEvent
from haulbook.shifts.queries import get_event, list_events, lock_own_shift
from haulbook.shifts.schemas import EventCreate, EventDelete, EventUpdate

ADDRESS_FIELDS = {"address", "address_state"}
LOCATION_FIELDS = {"lat", "lon", "accuracy_m"}
SECOND_END_REASONS = {
    Language.EN: "Work was already ended on another phone",
    Language.JA: "別の端末で業務終了済み",
}


def require_valid_event_order(shift: Shift, events: Sequence[ShiftEvent]) -> None:
    if error_code := find_event_order_error(shift.started_at, events):
        raise ApiError(error_code, f"the events of shift_id={shift.id} would be in an invalid order")


def _apply_address(event: ShiftEvent, payload: EventUpdate) -> None:
    """An event is `resolved` exactly when it has an address, and it never loses that address."""
    if event.address_corrected:
        return
    if payload.address:
        event.address = payload.address
        event.address_state = AddressState.RESOLVED
    elif event.address is None and payload.address_state and payload.address_state != AddressState.RESOLVED:
        event.address_state = payload.address_state


async def _lock_shift_of_event(session: AsyncSession, driver: Member, event_id: UUID) -> Shift:
    shift_id = await session.scalar(select(ShiftEvent.shift_id).where(ShiftEvent.id == event_id))
    if shift_id is None:
        raise ApiError(ErrorCode.EVENT_NOT_FOUND, f"event_id={event_id} does not exist")
    return await lock_own_shift(session, driver, shift_id)


def _build_event(payload: EventCreate, sequence_number: int) -> ShiftEvent:
    fields = payload.model_dump(exclude=ADDRESS_FIELDS)
    event = ShiftEvent(**fields, sequence_number=sequence_number, address_state=AddressState.PENDING)
    _apply_address(event, payload)
    return event


def _is_valid_with_break_end(
    shift: Shift, events: Sequence[ShiftEvent], break_end: EventCreate | None
) -> bool:
    """A break that syncs after later events encloses them until its end is stored too."""
    if break_end is None:
        return False
    return find_event_order_error(shift.started_at, [*events, _build_event(break_end, len(events))]) is None


async def create_event(
    session: AsyncSession, membership: Membership, payload: EventCreate, *, next_break_end: EventCreate | None
) -> None:
    """A closed shift accepts events too, because a phone can send them late.

    `next_break_end` is the shift's next `breakEnd` event in the same batch.
    """
    shift = await lock_own_shift(session, membership.member, payload.shift_id)
    events = await list_events(session, shift)
    event = _build_event(payload, len(events))
    # The first `end` event can no longer be deleted, so rejecting a second would have no remedy.
    if event.type == ShiftEventType.END and shift.post_roll_call_id and not event.deleted:
        event.deleted = True
        event.delete_reason = SECOND_END_REASONS[membership.company.language]

    events.append(await insert_record(session, event))
    if not _is_valid_with_break_end(shift, events, next_break_end):
        require_valid_event_order(shift, events)
    await recompute_shift(session, shift, events)


async def update_event(session: AsyncSession, driver: Member, payload: EventUpdate) -> None:
    shift = await _lock_shift_of_event(session, driver, payload.id)
    events = await list_events(session, shift)
    event = get_event(events, payload.id)

    # Null clears a note or a stop detail, but never a recorded location.
    ignored_fields = ADDRESS_FIELDS | LOCATION_FIELDS if payload.lat is None else ADDRESS_FIELDS
    event.sqlmodel_update(payload.model_dump(exclude=ignored_fields, exclude_unset=True))
    _apply_address(event, payload)
    update_event_totals(shift, events)
    publish_shift_change(session, shift)


async def _delete_event(session: AsyncSession, shift: Shift, event_id: UUID, reason: str) -> None:
    events = await list_events(session, shift)
    target_event = get_event(events, event_id)
    if target_event.deleted:
        return

    # A manual close does not count, because an offline phone that resumes work cannot know of it.
    is_shift_closed = shift.post_roll_call_id is not None
    events_to_delete = list_events_to_delete(events, target_event, is_shift_closed=is_shift_closed)
    if not events_to_delete:
        raise ApiError(ErrorCode.EVENT_NOT_DELETABLE, f"event_id={event_id} cannot be deleted")
    for event in events_to_delete:
        event.deleted = True
        event.delete_reason = reason
    await recompute_shift(session, shift, events)


async def apply_online_event_delete(
    session: AsyncSession, member: Member, shift: Shift, event_id: UUID, reason: str
) -> None:
    """Only the driver's phone may undo End work or change whether the driver is on a break.

    Otherwise its queued records would be rejected, and it would resume tracking a driver who is off duty.
    """
    if member.id != shift.driver_id:
        # An event stores no author, so the deletion would read as the driver's own.
        reason = f"{reason} ({member.display_name})"
    previous_state, previous_work_end = shift.state, shift.work_ended_at
    await _delete_event(session, shift, event_id, reason)
    if shift.state != previous_state or shift.work_ended_at != previous_work_end:
        raise ApiError(ErrorCode.EVENT_NOT_DELETABLE, f"event_id={event_id} sets the shift's current state")


async def apply_queued_event_delete(session: AsyncSession, driver: Member, payload: EventDelete) -> None:
    shift = await _lock_shift_of_event(session, driver, payload.id)
    await _delete_event(session, shift, payload.id, payload.delete_reason)
