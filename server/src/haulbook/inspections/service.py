from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.access import Membership
from haulbook.defects.service import attach_occurrence_photo, record_defects
from haulbook.domain.time import get_calendar_date
from haulbook.errors import ApiError, ErrorCode
from haulbook.inspection_items.models import InspectionItem
from haulbook.inspections.models import Inspection
from haulbook.inspections.schemas import InspectionCreate, InspectionPage, InspectionQuery, PhotoAttachment
from haulbook.mail.alerts import queue_ng_alert
from haulbook.media.service import require_photo
from haulbook.members.models import Member
from haulbook.paging import fetch_page
from haulbook.record_filter import build_filter_conditions
from haulbook.record_insert import insert_record
from haulbook.shifts.changes import increment_revisions
from haulbook.shifts.models import Shift
from haulbook.vehicles.service import get_vehicle

INSPECTION_SORT_FIELDS = ("date", "at", "id")


async def _require_company_references(
    session: AsyncSession, driver: Member, payload: InspectionCreate
) -> None:
    """Archived items count, and missing ones are allowed, because an offline phone holds an older list."""
    statement = select(InspectionItem.id).where(InspectionItem.company_id == driver.company_id)
    company_item_ids = set(await session.exec(statement))
    for result in payload.results:
        if result.item_id not in company_item_ids:
            raise ApiError(
                ErrorCode.NOT_FOUND, f"item_id={result.item_id} is not in company_id={driver.company_id}"
            )
        if result.photo_key:
            await require_photo(session, driver.company_id, result.photo_key)


async def create_inspection(session: AsyncSession, membership: Membership, payload: InspectionCreate) -> None:
    driver, company = membership.member, membership.company
    vehicle = await get_vehicle(session, driver, payload.vehicle_id)
    await _require_company_references(session, driver, payload)
    inspection = await insert_record(
        session,
        Inspection(
            **dict(payload),
            company_id=company.id,
            driver_id=driver.id,
            driver_name=driver.display_name,
            vehicle_plate=vehicle.plate,
            vehicle_name=vehicle.name,
            date=get_calendar_date(payload.at, company.time_zone),
        ),
    )
    if not inspection.all_ok:
        await record_defects(session, inspection)
        await queue_ng_alert(session, company, inspection)


async def attach_photo(session: AsyncSession, driver: Member, payload: PhotoAttachment) -> None:
    inspection = await session.get(Inspection, payload.inspection_id)
    if inspection is None:
        raise ApiError(
            ErrorCode.INSPECTION_NOT_FOUND, f"inspection_id={payload.inspection_id} does not exist"
        )
    if inspection.driver_id != driver.id:
        raise ApiError(ErrorCode.FORBIDDEN, f"inspection_id={inspection.id} belongs to another driver")
    await require_photo(session, driver.company_id, payload.photo_key)

    results_by_item_id = {result.item_id: result for result in inspection.results}
    result = results_by_item_id.get(payload.item_id)
    if result is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"inspection_id={inspection.id} has no item_id={payload.item_id}")
    if result.photo_key not in {None, payload.photo_key}:
        raise ApiError(ErrorCode.ID_CONFLICT, f"item_id={payload.item_id} already has another photo")

    results_by_item_id[payload.item_id] = result.model_copy(update={"photo_key": payload.photo_key})
    inspection.results = list(results_by_item_id.values())
    await attach_occurrence_photo(session, payload)
    await increment_revisions(session, col(Shift.inspection_id) == inspection.id)


async def list_inspections(session: AsyncSession, member: Member, query: InspectionQuery) -> InspectionPage:
    statement = select(Inspection).where(*build_filter_conditions(Inspection, member, query))
    page = await fetch_page(
        session, statement, INSPECTION_SORT_FIELDS, cursor=query.cursor, limit=query.limit
    )
    return InspectionPage.from_record_page(page)
