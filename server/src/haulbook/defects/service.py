from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from haulbook.auth.access import require_same_company
from haulbook.clock import get_current_time
from haulbook.companies.models import Company
from haulbook.defects.models import IS_OPEN, Defect, DefectOccurrence, DefectState
from haulbook.defects.schemas import DefectCloseRequest, DefectPage, DefectQuery, DefectResponse
from haulbook.domain.time import get_start_of_date
from haulbook.errors import ApiError, ErrorCode
from haulbook.inspections.models import Inspection, InspectionResult
from haulbook.inspections.schemas import PhotoAttachment
from haulbook.members.models import Member
from haulbook.paging import fetch_page

DEFECT_SORT_FIELDS = ("opened_date", "opened_at", "id")


async def _open_or_join_defect(
    session: AsyncSession, inspection: Inspection, result: InspectionResult
) -> Defect:
    # One upsert, so that two drivers who report the same item at once share one defect.
    statement = (
        insert(Defect)
        .values(
            id=uuid4(),
            company_id=inspection.company_id,
            vehicle_id=inspection.vehicle_id,
            item_id=result.item_id,
            label=result.label,
            opened_date=inspection.date,
            opened_at=inspection.at,
        )
        .on_conflict_do_update(
            index_elements=["company_id", "vehicle_id", "item_id"],
            index_where=IS_OPEN,
            # Changes nothing, but returns the open defect. Shifts acknowledge it by its first label.
            set_={"label": Defect.label},
        )
        .returning(Defect)
    )
    defect: Defect = (await session.exec(statement)).scalar_one()
    # An offline phone can report an earlier occurrence late.
    if inspection.at < defect.opened_at:
        defect.opened_date = inspection.date
        defect.opened_at = inspection.at
    return defect


async def record_defects(session: AsyncSession, inspection: Inspection) -> None:
    for result in inspection.ng_results:
        defect = await _open_or_join_defect(session, inspection, result)
        session.add(
            DefectOccurrence(
                defect_id=defect.id,
                inspection_id=inspection.id,
                at=inspection.at,
                driver_name=inspection.driver_name,
                note=result.note or "",
                photo_key=result.photo_key,
            )
        )


async def attach_occurrence_photo(session: AsyncSession, attachment: PhotoAttachment) -> None:
    statement = update(DefectOccurrence).where(
        col(DefectOccurrence.inspection_id) == attachment.inspection_id,
        col(DefectOccurrence.defect_id) == Defect.id,
        col(Defect.item_id) == attachment.item_id,
    )
    await session.exec(statement.values(photo_key=attachment.photo_key))


async def _build_defect_responses(session: AsyncSession, defects: Sequence[Defect]) -> list[DefectResponse]:
    statement = (
        select(DefectOccurrence)
        .where(col(DefectOccurrence.defect_id).in_([defect.id for defect in defects]))
        .order_by(col(DefectOccurrence.at))
    )
    occurrences_by_defect_id = defaultdict(list)
    for occurrence in await session.exec(statement):
        occurrences_by_defect_id[occurrence.defect_id].append(occurrence)
    return [
        DefectResponse.model_validate({**dict(defect), "occurrences": occurrences_by_defect_id[defect.id]})
        for defect in defects
    ]


async def list_open_defects(session: AsyncSession, company_id: UUID) -> list[DefectResponse]:
    statement = select(Defect).where(Defect.company_id == company_id, IS_OPEN).order_by(col(Defect.opened_at))
    return await _build_defect_responses(session, (await session.exec(statement)).all())


def select_defects(company: Company, query: DefectQuery) -> SelectOfScalar[Defect]:
    statement = select(Defect).where(Defect.company_id == company.id)
    if query.vehicle_id:
        statement = statement.where(Defect.vehicle_id == query.vehicle_id)
    if query.state:
        statement = statement.where(Defect.state == query.state)
    if query.start_date:
        start_at = get_start_of_date(query.start_date, company.time_zone)
        statement = statement.where(or_(col(Defect.closed_at).is_(None), col(Defect.closed_at) >= start_at))
    if query.end_date:
        statement = statement.where(Defect.opened_date <= query.end_date)
    return statement


async def list_defects(session: AsyncSession, company: Company, query: DefectQuery) -> DefectPage:
    statement = select_defects(company, query)
    page = await fetch_page(session, statement, DEFECT_SORT_FIELDS, cursor=query.cursor, limit=query.limit)
    return DefectPage(items=await _build_defect_responses(session, page.items), next_cursor=page.next_cursor)


async def close_defect(
    session: AsyncSession, manager: Member, defect_id: UUID, request: DefectCloseRequest
) -> DefectResponse:
    defect = await session.get(Defect, defect_id, with_for_update={"key_share": True})
    if defect is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"defect_id={defect_id} does not exist")
    require_same_company(manager, defect.company_id)
    if defect.state != DefectState.OPEN:
        raise ApiError(ErrorCode.DEFECT_CLOSED, f"defect_id={defect_id} is already closed")

    defect.state = request.state
    defect.closed_at = get_current_time()
    defect.closed_by_name = manager.display_name
    defect.close_note = request.note
    [response] = await _build_defect_responses(session, [defect])
    return response
