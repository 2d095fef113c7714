"""The distance that lists and totals show.

Before End work, `Shift.distance_km` is updated only at arrivals, because an update per upload would slow
every upload. `LivePosition.distance_km` includes the distance since then, and is never written to the shift.
"""

from collections.abc import Sequence

from sqlalchemy.orm.attributes import set_committed_value
from sqlmodel import case, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.live.models import LivePosition
from haulbook.shifts.models import Shift

SELECT_RUNNING_DISTANCE = select(LivePosition.distance_km).where(
    LivePosition.driver_id == Shift.driver_id,
    LivePosition.shift_id == Shift.id,
    col(LivePosition.distance_km) > Shift.distance_km,
)
CURRENT_DISTANCE_KM = func.coalesce(
    case((col(Shift.work_ended_at).is_(None), SELECT_RUNNING_DISTANCE.scalar_subquery())), Shift.distance_km
)


async def load_current_distances(session: AsyncSession, shifts: Sequence[Shift]) -> None:
    """Set each `distance_km` to its current value, without marking the shift as changed."""
    working_shifts = {shift.id: shift for shift in shifts if shift.work_ended_at is None}
    if not working_shifts:
        return
    statement = select(Shift.id, CURRENT_DISTANCE_KM).where(col(Shift.id).in_(working_shifts.keys()))
    for shift_id, distance_km in await session.exec(statement):
        set_committed_value(working_shifts[shift_id], "distance_km", distance_km)
