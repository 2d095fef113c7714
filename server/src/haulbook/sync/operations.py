"""Routes each kind of queue item to its service function."""

from collections.abc import Sequence
from datetime import datetime
from typing import assert_never
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.access import Membership
from haulbook.corrections.service import apply_queued_correction
from haulbook.domain.shift_event import ShiftEventType
from haulbook.errors import ApiError, ErrorCode
from haulbook.inspections.service import attach_photo, create_inspection
from haulbook.roll_calls.service import create_roll_call, lock_ended_shift
from haulbook.shifts.closing import close_shift
from haulbook.shifts.events import apply_queued_event_delete, create_event, update_event
from haulbook.shifts.manual_close import apply_queued_manual_close
from haulbook.shifts.schemas import EventCreate
from haulbook.shifts.service import start_shift, update_shift
from haulbook.sync.items import EventCreateItem, InvalidItem, RecordItem, SyncItem


def _require_active_at(membership: Membership, at: datetime) -> None:
    """After a deactivation, only earlier records and the shifts begun before it are accepted."""
    member, company = membership.member, membership.company
    if company.deactivated_at and at > company.deactivated_at:
        raise ApiError(ErrorCode.COMPANY_DEACTIVATED, f"company_id={company.id} was deactivated before {at}")
    if member.deactivated_at and at > member.deactivated_at:
        raise ApiError(ErrorCode.MEMBER_DEACTIVATED, f"member_id={member.id} was deactivated before {at}")


def _find_break_end(items: Sequence[SyncItem | InvalidItem], shift_id: UUID) -> EventCreate | None:
    for event in (item.payload for item in items if isinstance(item, EventCreateItem)):
        if event.shift_id == shift_id and event.type == ShiftEventType.BREAK_END:
            return event
    return None


async def apply_record_item(
    session: AsyncSession,
    membership: Membership,
    item: RecordItem,
    later_items: Sequence[SyncItem | InvalidItem],
) -> None:
    driver = membership.member
    match item.kind:
        case "rollCall.create":
            if await lock_ended_shift(session, driver, item.payload) is None:
                _require_active_at(membership, item.payload.at)
            await create_roll_call(session, membership, item.payload)
        case "inspection.create":
            _require_active_at(membership, item.payload.at)
            await create_inspection(session, membership, item.payload)
        case "inspection.attachPhoto":
            await attach_photo(session, driver, item.payload)
        case "shift.start":
            _require_active_at(membership, item.payload.started_at)
            await start_shift(session, membership, item.payload)
        case "shift.update":
            await update_shift(session, driver, item.payload)
        case "shift.close":
            await close_shift(session, driver, item.payload)
        case "shift.closeManually":
            await apply_queued_manual_close(session, membership, item.payload)
        case "event.create":
            break_end = _find_break_end(later_items, item.payload.shift_id)
            await create_event(session, membership, item.payload, next_break_end=break_end)
        case "event.update":
            await update_event(session, driver, item.payload)
        case "event.delete":
            await apply_queued_event_delete(session, driver, item.payload)
        case "correction.create":
            await apply_queued_correction(session, driver, item.payload)
        case _:
            assert_never(item)
