from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.access import require_same_company
from haulbook.errors import ApiError, ErrorCode
from haulbook.members.models import Member
from haulbook.record_filter import require_driver_access
from haulbook.shifts.models import IS_UNCLOSED, Shift, ShiftEvent

SHIFT_SORT_FIELDS = ("date", "started_at", "id")

# Every change to a shift holds its row lock, so that rules and totals see all of its records.
SELECT_LOCKED_SHIFTS = select(Shift).with_for_update(key_share=True).execution_options(populate_existing=True)
# Built once, because every upload of track points runs it.
SELECT_LOCKED_SHIFT_BY_ID = SELECT_LOCKED_SHIFTS.where(Shift.id == bindparam("shift_id"))


def _require_access(member: Member, shift_id: UUID, shift: Shift | None) -> Shift:
    if shift is None:
        raise ApiError(ErrorCode.SHIFT_NOT_FOUND, f"shift_id={shift_id} does not exist")
    require_same_company(member, shift.company_id)
    require_driver_access(member, shift.driver_id)
    return shift


async def get_readable_shift(session: AsyncSession, member: Member, shift_id: UUID) -> Shift:
    return _require_access(member, shift_id, await session.get(Shift, shift_id))


async def lock_drivers(session: AsyncSession, driver_ids: Iterable[UUID]) -> None:
    """A sync batch locks its driver first. Every other change does the same, so the two cannot deadlock."""
    statement = select(Member.id).where(col(Member.id).in_(set(driver_ids))).order_by(col(Member.id))
    await session.exec(statement.with_for_update(key_share=True))


async def lock_editable_shift(session: AsyncSession, member: Member, shift_id: UUID) -> Shift:
    shift = await get_readable_shift(session, member, shift_id)
    await lock_drivers(session, [shift.driver_id])
    return (await session.exec(SELECT_LOCKED_SHIFT_BY_ID, params={"shift_id": shift_id})).one()


async def lock_own_shift(session: AsyncSession, driver: Member, shift_id: UUID) -> Shift:
    result = await session.exec(SELECT_LOCKED_SHIFT_BY_ID, params={"shift_id": shift_id})
    shift = _require_access(driver, shift_id, result.one_or_none())
    if shift.driver_id != driver.id:
        raise ApiError(ErrorCode.FORBIDDEN, f"shift_id={shift_id} belongs to another driver")
    return shift


async def lock_unclosed_shift(session: AsyncSession, driver: Member) -> Shift | None:
    statement = SELECT_LOCKED_SHIFTS.where(
        Shift.company_id == driver.company_id, Shift.driver_id == driver.id, IS_UNCLOSED
    )
    return (await session.exec(statement)).one_or_none()


async def list_events(session: AsyncSession, shift: Shift) -> list[ShiftEvent]:
    """Return the events in order of creation, which the rules keep for events with an equal time."""
    statement = select(ShiftEvent).where(ShiftEvent.shift_id == shift.id)
    return list(await session.exec(statement.order_by(col(ShiftEvent.sequence_number))))


def get_event(events: Sequence[ShiftEvent], event_id: UUID) -> ShiftEvent:
    for event in events:
        if event.id == event_id:
            return event
    raise ApiError(ErrorCode.EVENT_NOT_FOUND, f"event_id={event_id} is not an event of the shift")
