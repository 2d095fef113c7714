from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.clock import get_current_time
from haulbook.companies.models import Company
from haulbook.defects.service import list_open_defects
from haulbook.domain.time import get_calendar_date
from haulbook.inspection_items.service import list_inspection_items
from haulbook.inspections.models import Inspection
from haulbook.members.models import Member
from haulbook.roll_calls.models import RollCall
from haulbook.shifts.models import IS_UNCLOSED, Shift
from haulbook.sync.schemas import SyncState
from haulbook.vehicles.service import list_vehicles

# An alcohol block from yesterday can still be in force.
CHECK_HISTORY = timedelta(days=1)
# The phone deletes older shifts.
SHIFT_HISTORY = timedelta(days=90)


async def build_sync_state(session: AsyncSession, member: Member, company: Company) -> SyncState:
    today = get_calendar_date(get_current_time(), company.time_zone)
    first_check_date, first_shift_date = today - CHECK_HISTORY, today - SHIFT_HISTORY

    roll_calls = select(RollCall).where(RollCall.driver_id == member.id, RollCall.date >= first_check_date)
    inspections = select(Inspection).where(
        Inspection.driver_id == member.id, Inspection.date >= first_check_date
    )
    shifts = select(Shift.id, Shift.state, Shift.revision).where(Shift.driver_id == member.id)
    recent_shifts = shifts.where(Shift.date >= first_shift_date).order_by(col(Shift.started_at))
    abandoned_shift = shifts.where(Shift.date < first_shift_date, Shift.company_id == company.id, IS_UNCLOSED)

    return SyncState.model_validate(
        {
            "vehicles": await list_vehicles(session, company.id),
            "inspection_items": await list_inspection_items(session, company.id),
            "open_defects": await list_open_defects(session, company.id),
            "roll_calls": (await session.exec(roll_calls.order_by(col(RollCall.at)))).all(),
            "inspections": (await session.exec(inspections.order_by(col(Inspection.at)))).all(),
            "shifts": [*await session.exec(abandoned_shift), *await session.exec(recent_shifts)],
        }
    )
