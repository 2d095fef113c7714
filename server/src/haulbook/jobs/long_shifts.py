from datetime import timedelta

from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.clock import get_current_time
from haulbook.companies.models import Company
from haulbook.jobs.models import LongShiftAlert
from haulbook.mail.alerts import queue_long_shift_alert
from haulbook.shifts.models import IS_UNCLOSED, LONG_SHIFT_HOURS, Shift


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
        await queue_long_shift_alert(session, company, shift)
