from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.companies.models import Company, Language
from haulbook.mail.outbox import queue_mail
from haulbook.mail.templates import (
    NG_ITEM_TEMPLATES,
    POST_DUTY_ALCOHOL_TEMPLATES,
    PRE_DUTY_ALCOHOL_TEMPLATES,
    MailText,
)
from haulbook.members.queries import list_active_managers

ALERT_LIFETIME = timedelta(days=3)
MIN_DISPLAYED_READING_MG_L = 0.001


def format_alcohol_reading(alcohol_mg_l: float) -> str:
    """Write a positive reading with two or three decimals, and never as zero."""
    return f"{max(alcohol_mg_l, MIN_DISPLAYED_READING_MG_L):.3f}".removesuffix("0")


async def queue_manager_alert(
    session: AsyncSession,
    company: Company,
    templates: Mapping[Language, MailText],
    *,
    at: datetime,
    **values: object,
) -> None:
    local_time = at.astimezone(ZoneInfo(company.time_zone))
    text = templates[company.language].format(time=f"{local_time:%Y-%m-%d %H:%M}", **values)
    for manager in await list_active_managers(session, company.id):
        if manager.user_id:
            queue_mail(session, manager.user_id, text, ALERT_LIFETIME)


async def queue_alcohol_alert(
    session: AsyncSession,
    company: Company,
    *,
    driver_name: str,
    vehicle_plate: str,
    at: datetime,
    alcohol_mg_l: float,
    is_pre_duty: bool,
) -> None:
    await queue_manager_alert(
        session,
        company,
        PRE_DUTY_ALCOHOL_TEMPLATES if is_pre_duty else POST_DUTY_ALCOHOL_TEMPLATES,
        at=at,
        driver_name=driver_name,
        vehicle_plate=vehicle_plate,
        reading=format_alcohol_reading(alcohol_mg_l),
    )


async def queue_ng_alert(
    session: AsyncSession,
    company: Company,
    *,
    driver_name: str,
    vehicle_plate: str,
    at: datetime,
    ng_items: Sequence[tuple[str, str | None]],
) -> None:
    """`ng_items` holds the label and the note of each NG result."""
    await queue_manager_alert(
        session,
        company,
        NG_ITEM_TEMPLATES,
        at=at,
        driver_name=driver_name,
        vehicle_plate=vehicle_plate,
        items="\n".join(f"- {label}: {note}" for label, note in ng_items),
    )
