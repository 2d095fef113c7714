from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.members.models import Member
from haulbook.paging import fetch_page
from haulbook.record_filter import RecordFilter, build_filter_conditions
from haulbook.reports.schemas import (
    DayTotals,
    ReportSummaryPage,
    ReportSummaryQuery,
    ReportTotals,
)
from haulbook.shifts.current_distance import CURRENT_DISTANCE_KM, load_current_distances
from haulbook.shifts.models import Shift
from haulbook.shifts.queries import SHIFT_SORT_FIELDS


async def list_report_summaries(
    session: AsyncSession, member: Member, query: ReportSummaryQuery
) -> ReportSummaryPage:
    statement = select(Shift).where(*build_filter_conditions(Shift, member, query))
    page = await fetch_page(session, statement, SHIFT_SORT_FIELDS, cursor=query.cursor, limit=query.limit)
    await load_current_distances(session, page.items)
    return ReportSummaryPage.from_record_page(page)


async def compute_report_totals(
    session: AsyncSession, member: Member, record_filter: RecordFilter
) -> ReportTotals:
    statement = (
        select(col(Shift.date), func.count(), func.sum(CURRENT_DISTANCE_KM))
        .where(*build_filter_conditions(Shift, member, record_filter))
        .group_by(col(Shift.date))
        .order_by(col(Shift.date))
    )
    days = [
        DayTotals(date=date, shift_count=shift_count, distance_km=distance_km)
        for date, shift_count, distance_km in await session.exec(statement)
    ]
    return ReportTotals(
        shift_count=sum(day.shift_count for day in days),
        distance_km=sum(day.distance_km for day in days),
        days=days,
    )
