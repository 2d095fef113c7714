from typing import Annotated

from fastapi import APIRouter, Query

from haulbook.auth.dependencies import CurrentMember
from haulbook.database import DatabaseSession
from haulbook.summaries import service
from haulbook.summaries.schemas import MonthSummary, MonthSummaryQuery

router = APIRouter(tags=["month-end"])


@router.get("/month-summary")
async def get_month_summary(
    query: Annotated[MonthSummaryQuery, Query()], member: CurrentMember, session: DatabaseSession
) -> MonthSummary:
    """Total the shifts dated in the month. A driver gets only their own."""
    return MonthSummary(
        drivers=await service.summarize_drivers(session, member, query),
        vehicles=await service.summarize_vehicles(session, member, query),
    )
