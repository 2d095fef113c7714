from typing import Annotated

from fastapi import APIRouter, Query

from haulbook.audit import service
from haulbook.audit.schemas import AuditCheck
from haulbook.auth.dependencies import CurrentCompany, CurrentManager
from haulbook.database import DatabaseSession
from haulbook.month import MonthQuery

router = APIRouter(tags=["month-end"])


@router.get("/audit-check")
async def get_audit_check(
    query: Annotated[MonthQuery, Query()],
    manager: CurrentManager,
    company: CurrentCompany,
    session: DatabaseSession,
) -> AuditCheck:
    """List what is missing or inconsistent in the month's records."""
    return await service.run_audit_check(session, manager, company, query)
