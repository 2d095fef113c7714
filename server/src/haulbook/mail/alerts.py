from collections.abc import Mapping
from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.clock import format_local_datetime
from haulbook.companies.models import Company, Language
from haulbook.domain.alcohol_block import RollCallType
from haulbook.inspections.models import Inspection
from haulbook.mail.outbox import queue_mail
from haulbook.mail.templates import (
    LONG_SHIFT_TEMPLATES,
    NG_ITEM_TEMPLATES,
    POST_DUTY_ALCOHOL_TEMPLATES,
    PRE_DUTY_ALCOHOL_TEMPLATES,
    MailText,
)
from haulbook.members.queries import list_active_managers
from haulbook.roll_calls.models import RollCall
from haulbook.shifts.models import LONG_SHIFT_HOURS, Shift

ALERT_LIFETIME = timedelta(days=3)
MIN_DISPLAYED_READING_MG_L = 0.001


def format_alcohol_reading(alcohol_mg_l: float) -> str:
    """Write a positive reading with two or three decimals, and never as zero."""
    return f"{max(alcohol_mg_l, MIN_DISPLAYED_READING_MG_L):.3f}".removesuffix("0")


async def _queue_manager_alert(
    session: AsyncSession,
    company: Company,
    templates: Mapping[Language, MailText],
    record: RollCall | Inspection | Shift,
    *,
    at: datetime,
    **values: object,
) -> None:
    text = templates[company.language].format(
        driver_name=record.driver_name,
        vehicle_plate=record.vehicle_plate,
        time=format_local_datetime(at, company.time_zone),
        **values,
    )
    for manager in await list_active_managers(session, company.id):
        if manager.user_id:
            queue_mail(session, manager.user_id, text, ALERT_LIFETIME)


async def queue_alcohol_alert(session: AsyncSession, company: Company, roll_call: RollCall) -> None:
    is_pre_duty = roll_call.type == RollCallType.PRE
    templates = PRE_DUTY_ALCOHOL_TEMPLATES if is_pre_duty else POST_DUTY_ALCOHOL_TEMPLATES
    reading = format_alcohol_reading(roll_call.alcohol_mg_l)
    await _queue_manager_alert(session, company, templates, roll_call, at=roll_call.at, reading=reading)


async def queue_ng_alert(session: AsyncSession, company: Company, inspection: Inspection) -> None:
    items = "\n".join(f"- {result.label}: {result.note}" for result in inspection.ng_results)
    await _queue_manager_alert(session, company, NG_ITEM_TEMPLATES, inspection, at=inspection.at, items=items)


async def queue_long_shift_alert(session: AsyncSession, company: Company, shift: Shift) -> None:
    await _queue_manager_alert(
        session, company, LONG_SHIFT_TEMPLATES, shift, at=shift.started_at, hours=LONG_SHIFT_HOURS
    )
