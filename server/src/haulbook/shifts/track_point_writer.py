from collections.abc import Awaitable, Callable, Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.shifts.schemas import TrackPointCreate

# Stores the points of one shift, skipping those whose time is already stored.
TrackPointWriter = Callable[[AsyncSession, UUID, Sequence[TrackPointCreate]], Awaitable[None]]

POINTS_ADAPTER = TypeAdapter(list[TrackPointCreate])
# The points are one JSON parameter, which costs a worker less to encode than one array per column.
INSERT_POINTS_SQL = """
    INSERT INTO track_point (shift_id, at, lat, lon, accuracy_m, speed_kmh)
    SELECT :shift_id, CAST(to_timestamp(at) AS timestamptz(3)), lat, lon, accuracy_m, speed_kmh
    FROM json_to_recordset(:points)
        AS point (at float8, lat float8, lon float8, accuracy_m float8, speed_kmh float8)
"""
INSERT_TRACK_POINTS = text(f"{INSERT_POINTS_SQL} ON CONFLICT DO NOTHING")


def serialize_points(points: Sequence[TrackPointCreate]) -> str:
    return POINTS_ADAPTER.dump_json(list(points)).decode()


async def insert_track_points(
    session: AsyncSession, shift_id: UUID, points: Sequence[TrackPointCreate]
) -> None:
    connection = await session.connection()
    await connection.execute(INSERT_TRACK_POINTS, {"shift_id": shift_id, "points": serialize_points(points)})
