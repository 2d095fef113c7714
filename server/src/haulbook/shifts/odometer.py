from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.shifts.changes import publish_shift_change
from haulbook.shifts.models import Shift
from haulbook.shifts.schemas import OdometerUpdate
from haulbook.vehicles.models import Vehicle


async def update_last_odometer(session: AsyncSession, shift: Shift) -> None:
    """Store the vehicle's latest reading, not its highest, so that correcting a typo corrects it too."""
    # Locking in its own statement lets the next one see a reading that was committed during the wait.
    vehicle = await session.get_one(
        Vehicle, shift.vehicle_id, with_for_update={"key_share": True}, populate_existing=True
    )
    reading = func.coalesce(Shift.end_odometer_km, Shift.start_odometer_km)
    vehicle.last_odometer_km = await session.scalar(
        select(reading)
        .where(Shift.vehicle_id == shift.vehicle_id, reading.is_not(None))
        .order_by(col(Shift.date).desc(), col(Shift.started_at).desc())
        .limit(1)
    )


async def update_odometer(session: AsyncSession, shift: Shift, payload: OdometerUpdate) -> None:
    readings = payload.model_dump(include=set(OdometerUpdate.model_fields), exclude_unset=True)
    if readings:
        shift.sqlmodel_update(readings)
        publish_shift_change(session, shift)
        await update_last_odometer(session, shift)
