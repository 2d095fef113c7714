from collections.abc import Awaitable, Callable, Sequence
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.shifts.schemas import TrackPointCreate

# Stores the points of one shift, skipping those whose time is already stored.
TrackPointWriter = Callable[[AsyncSession, UUID, Sequence[TrackPointCreate]], Awaitable[None]]

# One array per column makes this one statement for any number of points. It needs PostgreSQL.
INSERT_TRACK_POINTS = text("""
    INSERT INTO track_point (shift_id, at, lat, lon, accuracy_m, speed_kmh)
    SELECT :shift_id, CAST(at AS timestamptz(3)), lat, lon, accuracy_m, speed_kmh
    FROM unnest(
        CAST(:at AS timestamptz[]),
        CAST(:lat AS float8[]),
        CAST(:lon AS float8[]),
        CAST(:accuracy_m AS float8[]),
        CAST(:speed_kmh AS float8[])
    ) AS point (at, lat, lon, accuracy_m, speed_kmh)
    ON CONFLICT DO NOTHING
""")


async def insert_track_points(
    session: AsyncSession, shift_id: UUID, points: Sequence[TrackPointCreate]
) -> None:
    connection = await session.connection()
    await connection.execute(
        INSERT_TRACK_POINTS,
        {
            "shift_id": shift_id,
            "at": [point.at for point in points],
            "lat": [point.lat for point in points],
            "lon": [point.lon for point in points],
            "accuracy_m": [point.accuracy_m for point in points],
            "speed_kmh": [point.speed_kmh for point in points],
        },
    )
