from dataclasses import dataclass, field
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.domain.shift_totals import ShiftState
from haulbook.members.models import Member
from haulbook.shifts.changes import publish_shift_change, update_route_totals
from haulbook.shifts.models import Shift
from haulbook.shifts.queries import lock_own_shift
from haulbook.shifts.schemas import TrackPointCreate, TrackPointsAppend
from haulbook.shifts.track_point_writer import TrackPointWriter


@dataclass
class PendingPoints:
    shift: Shift
    points: list[TrackPointCreate] = field(default_factory=list)


class TrackPointBuffer:
    """Collects consecutive `trackPoints.append` items, so that a backlog costs one insert per shift."""

    def __init__(self, session: AsyncSession, driver: Member, write_points: TrackPointWriter) -> None:
        self._session = session
        self._driver = driver
        self._write_points = write_points
        self._pending_by_shift_id: dict[UUID, PendingPoints] = {}

    async def append(self, payload: TrackPointsAppend) -> None:
        if payload.shift_id not in self._pending_by_shift_id:
            shift = await lock_own_shift(self._session, self._driver, payload.shift_id)
            self._pending_by_shift_id[shift.id] = PendingPoints(shift)
        self._pending_by_shift_id[payload.shift_id].points += payload.accurate_points

    async def flush(self) -> None:
        for pending in self._pending_by_shift_id.values():
            if not pending.points:
                continue
            await self._write_points(self._session, pending.shift.id, pending.points)
            if pending.shift.state == ShiftState.CLOSED:
                await update_route_totals(self._session, pending.shift)
                publish_shift_change(self._session, pending.shift)
        self._pending_by_shift_id.clear()
