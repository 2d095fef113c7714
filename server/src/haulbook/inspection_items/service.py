from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.access import require_same_company
from haulbook.companies.lock import lock_company
from haulbook.errors import ApiError, ErrorCode
from haulbook.inspection_items.models import InspectionItem
from haulbook.inspection_items.schemas import InspectionItemResponse, InspectionItemUpdate
from haulbook.members.models import Member

MAX_ACTIVE_ITEM_COUNT = 200


async def _load_items(session: AsyncSession, company_id: UUID) -> Sequence[InspectionItem]:
    result = await session.exec(
        select(InspectionItem)
        .where(InspectionItem.company_id == company_id)
        .order_by(col(InspectionItem.order))
    )
    return result.all()


def _validate_active_item_count(items: Sequence[InspectionItem]) -> None:
    active_count = sum(not item.archived for item in items)
    if active_count == 0:
        raise ApiError(ErrorCode.LAST_INSPECTION_ITEM, "active_count=0 is below the minimum of 1")
    if active_count > MAX_ACTIVE_ITEM_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_INSPECTION_ITEMS,
            f"active_count={active_count} exceeds {MAX_ACTIVE_ITEM_COUNT}",
        )


async def list_inspection_items(session: AsyncSession, company_id: UUID) -> list[InspectionItemResponse]:
    return [InspectionItemResponse.model_validate(item) for item in await _load_items(session, company_id)]


async def create_inspection_item(
    session: AsyncSession, company_id: UUID, label: str
) -> InspectionItemResponse:
    await lock_company(session, company_id)
    items = await _load_items(session, company_id)
    new_item = InspectionItem(company_id=company_id, label=label, order=items[-1].order + 1 if items else 0)
    _validate_active_item_count([*items, new_item])
    session.add(new_item)
    return InspectionItemResponse.model_validate(new_item)


async def update_inspection_item(
    session: AsyncSession, manager: Member, item_id: UUID, body: InspectionItemUpdate
) -> InspectionItemResponse:
    await lock_company(session, manager.company_id)
    item = await session.get(InspectionItem, item_id)
    if item is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"item_id={item_id} does not exist")
    require_same_company(manager, item.company_id)

    item.sqlmodel_update(body.get_changes())
    _validate_active_item_count(await _load_items(session, item.company_id))
    return InspectionItemResponse.model_validate(item)


async def reorder_inspection_items(session: AsyncSession, company_id: UUID, item_ids: list[UUID]) -> None:
    await lock_company(session, company_id)
    items = await _load_items(session, company_id)
    index_by_id = {item_id: index for index, item_id in enumerate(item_ids)}
    if unknown_ids := index_by_id.keys() - {item.id for item in items}:
        raise ApiError(ErrorCode.NOT_FOUND, f"item_id={min(unknown_ids)} is not in company_id={company_id}")

    sorted_items = sorted(items, key=lambda item: index_by_id.get(item.id, len(item_ids)))
    for index, item in enumerate(sorted_items):
        item.order = index
