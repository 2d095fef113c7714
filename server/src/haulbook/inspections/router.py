from typing import Annotated

from fastapi import APIRouter, Query

from haulbook.auth.dependencies import CurrentMember
from haulbook.database import DatabaseSession
from haulbook.inspections import service
from haulbook.inspections.schemas import InspectionPage, InspectionQuery

router = APIRouter(prefix="/inspections", tags=["inspections"])


@router.get("")
async def list_inspections(
    query: Annotated[InspectionQuery, Query()], member: CurrentMember, session: DatabaseSession
) -> InspectionPage:
    return await service.list_inspections(session, member, query)
