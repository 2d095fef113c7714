from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulbook.auth.dependencies import CurrentCompany, CurrentManager
from haulbook.database import DatabaseSession
from haulbook.defects import service
from haulbook.defects.schemas import DefectCloseRequest, DefectPage, DefectQuery, DefectResponse

router = APIRouter(prefix="/defects", tags=["defects"])


@router.get("")
async def list_defects(
    query: Annotated[DefectQuery, Query()], company: CurrentCompany, session: DatabaseSession
) -> DefectPage:
    return await service.list_defects(session, company, query)


@router.post("/{defect_id}/close")
async def close_defect(
    defect_id: UUID, body: DefectCloseRequest, manager: CurrentManager, session: DatabaseSession
) -> DefectResponse:
    return await service.close_defect(session, manager, defect_id, body)
