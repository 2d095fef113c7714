from datetime import timedelta
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from haulbook.auth.access import Membership, require_same_company
from haulbook.domain.alcohol_block import RollCallType
from haulbook.domain.time import get_calendar_date
from haulbook.errors import ApiError, ErrorCode
from haulbook.live import notifications as live
from haulbook.mail.alerts import queue_alcohol_alert
from haulbook.members.models import Member
from haulbook.paging import fetch_page
from haulbook.record_filter import RecordFilter, build_filter_conditions, require_driver_access
from haulbook.record_insert import insert_record
from haulbook.roll_calls.models import NEEDS_REVIEW, Health, RollCall
from haulbook.roll_calls.schemas import RollCallCreate, RollCallPage, RollCallQuery
from haulbook.shifts.changes import publish_shift_change
from haulbook.shifts.models import Shift
from haulbook.shifts.queries import lock_own_shift
from haulbook.vehicles.service import get_vehicle

ROLL_CALL_SORT_FIELDS = ("date", "at", "id")
# A pre-duty roll-call precedes its shift's date only when the start was corrected.
PRE_DUTY_DATE_MARGIN = timedelta(days=7)


def _is_flagged(answers: RollCallCreate) -> bool:
    return (
        answers.alcohol_mg_l > 0
        or answers.health == Health.UNWELL
        or not answers.sleep_ok
        or not answers.detector_used
    )


def link_roll_call(roll_call: RollCall, shift: Shift) -> None:
    roll_call.shift_id = shift.id
    shift.has_flagged_roll_call = shift.has_flagged_roll_call or roll_call.flagged


async def lock_ended_shift(session: AsyncSession, driver: Member, payload: RollCallCreate) -> Shift | None:
    """Return the shift that a post-duty roll-call ends, if it is stored."""
    if payload.type != RollCallType.POST or payload.shift_id is None:
        return None
    shift = await session.get(Shift, payload.shift_id)
    return await lock_own_shift(session, driver, shift.id) if shift else None


async def create_roll_call(session: AsyncSession, membership: Membership, payload: RollCallCreate) -> None:
    driver, company = membership.member, membership.company
    vehicle = await get_vehicle(session, driver, payload.vehicle_id)
    roll_call = await insert_record(
        session,
        RollCall(
            **payload.model_dump(exclude={"shift_id"}),
            company_id=company.id,
            driver_id=driver.id,
            driver_name=driver.display_name,
            vehicle_plate=vehicle.plate,
            date=get_calendar_date(payload.at, company.time_zone),
            flagged=_is_flagged(payload),
        ),
    )

    # The reading must reach the managers even when its shift was rejected. `shift.close` links it later.
    if shift := await lock_ended_shift(session, driver, payload):
        link_roll_call(roll_call, shift)
        publish_shift_change(session, shift)

    live.notify_driver_changed(session, company_id=company.id, driver_id=driver.id)
    if roll_call.alcohol_mg_l > 0:
        await queue_alcohol_alert(session, company, roll_call)


async def get_readable_roll_call(session: AsyncSession, member: Member, roll_call_id: UUID) -> RollCall:
    roll_call = await session.get(RollCall, roll_call_id)
    if roll_call is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"roll_call_id={roll_call_id} does not exist")
    require_same_company(member, roll_call.company_id)
    require_driver_access(member, roll_call.driver_id)
    return roll_call


def _select_by_shift_date(member: Member, query: RollCallQuery) -> SelectOfScalar[RollCall]:
    undated_filter = RecordFilter(driver_id=query.driver_id, vehicle_id=query.vehicle_id)
    shift_date = func.coalesce(Shift.date, RollCall.date)
    statement = (
        select(RollCall)
        .outerjoin(Shift, col(Shift.id) == RollCall.shift_id)
        .where(*build_filter_conditions(RollCall, member, undated_filter))
    )
    if query.start_date:
        # The bound on `RollCall.date` ends the index scan.
        earliest_date = query.start_date - PRE_DUTY_DATE_MARGIN
        statement = statement.where(shift_date >= query.start_date, RollCall.date >= earliest_date)
    if query.end_date:
        statement = statement.where(shift_date <= query.end_date)
    return statement


async def list_roll_calls(session: AsyncSession, member: Member, query: RollCallQuery) -> RollCallPage:
    if query.by_shift_date:
        statement = _select_by_shift_date(member, query)
    else:
        statement = select(RollCall).where(*build_filter_conditions(RollCall, member, query))
    if query.needs_review:
        statement = statement.where(NEEDS_REVIEW)
    page = await fetch_page(session, statement, ROLL_CALL_SORT_FIELDS, cursor=query.cursor, limit=query.limit)
    return RollCallPage.from_record_page(page)
