from datetime import timedelta

from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.clock import get_current_time
from haulbook.companies.models import Company
from haulbook.jobs.models import LongShiftAlert
from haulbook.mail.alerts import queue_manager_alert
from haulbook.mail.templates import LONG_SHIFT_TEMPLATES
from haulbook.shifts.models import IS_UNCLOSED, Shift

LONG_SHIFT_HOURS = 16


async def queue_long_shift_alerts(session: AsyncSession) -> None:
    long_shifts = await session.exec(
        select(Shift, Company)
        .join(Company)
        .where(
            IS_UNCLOSED,
            Shift.started_at < get_current_time() - timedelta(hours=LONG_SHIFT_HOURS),
            col(Company.deactivated_at).is_(None),
            ~exists().where(col(LongShiftAlert.shift_id) == Shift.id),
        )
    )
    for shift, company in long_shifts:
        session.add(LongShiftAlert(shift_id=shift.id))
        await queue_manager_alert(
            session,
            company,
            LONG_SHIFT_TEMPLATES,
            at=shift.started_at,
            driver_name=shift.driver_name,
            vehicle_plate=shift.vehicle_plate,
            hours=LONG_SHIFT_HOURS,
        )
