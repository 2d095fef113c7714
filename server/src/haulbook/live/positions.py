from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.clock import get_current_time
from haulbook.domain.shift_totals import ShiftState
from haulbook.errors import ApiError, ErrorCode
from haulbook.live.broker import PositionChanged
from haulbook.live.models import LivePosition
from haulbook.live.notifications import queue_notification
from haulbook.live.schemas import LivePositionFields, LivePositionResponse, LivePositionUpdate
from haulbook.members.models import Member
from haulbook.shifts.models import Shift

MAX_FIX_AGE = timedelta(days=365)

# The statements are built once, because every truck runs them every minute.
# The shared lock stops a position from being stored after a concurrent close has deleted it.
SELECT_SHIFT_STATE = (
    select(Shift.driver_id, Shift.state, Shift.work_ended_at)
    .where(Shift.id == bindparam("shift_id"))
    .with_for_update(read=True)
)
INSERT_POSITION = insert(LivePosition)
UPSERT_NEWER_POSITION = INSERT_POSITION.on_conflict_do_update(
    index_elements=["driver_id"],
    set_={name: INSERT_POSITION.excluded[name] for name in LivePositionFields.model_fields},
    where=col(LivePosition.at) <= INSERT_POSITION.excluded.at,
).returning(col(LivePosition.driver_id))


def _convert_to_server_time(update: LivePositionUpdate) -> datetime:
    """The phone's clock can be wrong, but the age of the fix on that clock is right."""
    fix_age = update.sent_at - update.at
    return get_current_time() - min(max(fix_age, timedelta()), MAX_FIX_AGE)


async def _is_shift_tracked(session: AsyncSession, member: Member, shift_id: UUID) -> bool:
    """False for a shift that is not yet synced, or whose work has ended but can still resume."""
    row = (await session.exec(SELECT_SHIFT_STATE, params={"shift_id": shift_id})).one_or_none()
    if row is None:
        return False
    driver_id, state, work_ended_at = row
    if driver_id != member.id:
        raise ApiError(ErrorCode.FORBIDDEN, f"shift_id={shift_id} belongs to another driver")
    if state == ShiftState.CLOSED:
        raise ApiError(ErrorCode.SHIFT_CLOSED, f"shift_id={shift_id} is already closed")
    return work_ended_at is None


async def store_live_position(session: AsyncSession, member: Member, update: LivePositionUpdate) -> None:
    fields = update.model_dump(exclude={"sent_at"}) | {"at": _convert_to_server_time(update)}
    if not await _is_shift_tracked(session, member, update.shift_id):
        return
    connection = await session.connection()
    result = await connection.execute(
        UPSERT_NEWER_POSITION, {"driver_id": member.id, "company_id": member.company_id, **fields}
    )
    if result.first():
        position = LivePositionResponse(driver_id=member.id, **fields)
        queue_notification(session, PositionChanged(company_id=member.company_id, position=position))


async def delete_live_position(session: AsyncSession, driver_id: UUID) -> None:
    await session.exec(delete(LivePosition).where(col(LivePosition.driver_id) == driver_id))
