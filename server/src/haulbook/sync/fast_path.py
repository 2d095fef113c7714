"""Stores the batch that every truck sends every minute in one round trip to PostgreSQL instead of six.

The fast path never rejects and never waits for a lock. `apply_batch` decides whatever it does not store.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine

from haulbook.shifts.models import IS_UNCLOSED
from haulbook.shifts.track_point_writer import INSERT_POINTS_SQL, serialize_points
from haulbook.sync.items import InvalidItem, SyncItem, TrackPointsItem

STORE_POINTS_ITEM = text(f"""
    WITH own_shift AS (
        SELECT shift.driver_id
        FROM auth_session JOIN member USING (user_id) JOIN shift ON shift.driver_id = member.id
        WHERE auth_session.id = :auth_session_id AND shift.id = :shift_id AND {IS_UNCLOSED}
        FOR NO KEY UPDATE OF member, shift SKIP LOCKED
    ), new_receipt AS (
        INSERT INTO sync_receipt (member_id, client_id) SELECT driver_id, :client_id FROM own_shift
        ON CONFLICT DO NOTHING RETURNING client_id
    ), new_point AS (
        {INSERT_POINTS_SQL} WHERE EXISTS (SELECT FROM new_receipt) ON CONFLICT DO NOTHING
    )
    SELECT EXISTS (SELECT FROM new_receipt)
""")


class PostgresFastPath:
    def __init__(self, engine: AsyncEngine) -> None:
        # One statement is atomic without BEGIN and COMMIT.
        self._engine = engine.execution_options(isolation_level="AUTOCOMMIT")

    async def try_store_batch(self, auth_session_id: UUID, items: Sequence[SyncItem | InvalidItem]) -> bool:
        """Store and commit `items` if they are one new item of points for the caller's own unclosed shift."""
        if len(items) != 1 or not isinstance(item := items[0], TrackPointsItem):
            return False
        parameters = {
            "auth_session_id": auth_session_id,
            "client_id": item.client_id,
            "shift_id": item.payload.shift_id,
            "points": serialize_points(item.payload.accurate_points),
        }
        async with self._engine.connect() as connection:
            return bool(await connection.scalar(STORE_POINTS_ITEM, parameters))
