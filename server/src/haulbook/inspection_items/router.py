from uuid import UUID

from fastapi import APIRouter

from haulbook.auth.dependencies import CurrentManager, CurrentMember
from haulbook.database import DatabaseSession
from haulbook.inspection_items import service
from haulbook.inspection_items.schemas import (
    InspectionItemCreate,
    InspectionItemOrder,
    InspectionItemResponse,
    InspectionItemUpdate,
)

router = APIRouter(prefix="/inspection-items", tags=["inspection-items"])


@router.get("")
async def list_inspection_items(
    member: CurrentMember, session: DatabaseSession
) -> list[InspectionItemResponse]:
    """In checklist order. Includes archived items."""
    return await service.list_inspection_items(session, member.company_id)


@router.post("", status_code=201)
async def create_inspection_item(
    body: InspectionItemCreate, manager: CurrentManager, session: DatabaseSession
) -> InspectionItemResponse:
    return await service.create_inspection_item(session, manager.company_id, body.label)


@router.put("/order")
async def reorder_inspection_items(
    body: InspectionItemOrder, manager: CurrentManager, session: DatabaseSession
) -> list[InspectionItemResponse]:
    """Items that `itemIds` omits follow the listed ones, in their previous order."""
    await service.reorder_inspection_items(session, manager.company_id, body.item_ids)
    return await service.list_inspection_items(session, manager.company_id)


@router.patch("/{item_id}")
async def update_inspection_item(
    item_id: UUID, body: InspectionItemUpdate, manager: CurrentManager, session: DatabaseSession
) -> InspectionItemResponse:
    return await service.update_inspection_item(session, manager, item_id, body)
