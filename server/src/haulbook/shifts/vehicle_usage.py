from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.shifts.models import IS_UNCLOSED, Shift


async def list_vehicle_ids_in_use(session: AsyncSession, company_id: UUID) -> set[UUID]:
    return set(
        await session.exec(select(Shift.vehicle_id).where(Shift.company_id == company_id, IS_UNCLOSED))
    )
