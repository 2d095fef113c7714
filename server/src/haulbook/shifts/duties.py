from collections import defaultdict
from collections.abc import Collection
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.domain.duty_span import Duty, DutyTimes, list_duties
from haulbook.shifts.models import Shift

SELECT_DUTY_TIMES = (
    select(
        col(Shift.driver_id),
        col(Shift.id),
        col(Shift.date),
        col(Shift.started_at),
        col(Shift.ended_at),
        col(Shift.pre_roll_call_at),
        col(Shift.inspection_at),
        col(Shift.post_roll_call_at),
    )
    .where(col(Shift.ended_at).is_not(None))
    .order_by(col(Shift.started_at))
)


async def group_duties_by_driver(
    session: AsyncSession, driver_ids: Collection[UUID], *, start_date: date, end_date: date
) -> dict[UUID, list[Duty]]:
    """Unclosed shifts do not count, because their end is not on record."""
    statement = SELECT_DUTY_TIMES.where(
        col(Shift.driver_id).in_(driver_ids),
        # The previous day's duty decides whether a check counts toward the first duty of the range.
        col(Shift.date).between(start_date - timedelta(days=1), end_date),
    )
    connection = await session.connection()
    times_by_driver_id = defaultdict(list)
    for driver_id, *times in (await connection.execute(statement)).all():
        times_by_driver_id[driver_id].append(DutyTimes._make(times))
    return {
        driver_id: [duty for duty in list_duties(times_by_driver_id[driver_id]) if duty.date >= start_date]
        for driver_id in driver_ids
    }
