from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.access import Membership
from haulbook.domain.time import get_calendar_date
from haulbook.errors import ApiError, ErrorCode
from haulbook.members.models import Member
from haulbook.record_insert import insert_record
from haulbook.shifts.changes import publish_shift_change
from haulbook.shifts.models import Shift
from haulbook.shifts.odometer import update_last_odometer, update_odometer
from haulbook.shifts.queries import lock_own_shift, lock_unclosed_shift
from haulbook.shifts.schemas import ShiftStart, ShiftUpdate
from haulbook.shifts.start_checks import require_inspection, require_pre_roll_call
from haulbook.vehicles.service import get_vehicle


async def start_shift(session: AsyncSession, membership: Membership, payload: ShiftStart) -> None:
    driver, company = membership.member, membership.company
    # An offline phone can still use an earlier zone of the company. No other zone may define "today".
    if payload.time_zone not in company.previous_time_zones:
        payload = payload.model_copy(update={"time_zone": company.time_zone})

    vehicle = await get_vehicle(session, driver, payload.vehicle_id)
    if unclosed_shift := await lock_unclosed_shift(session, driver):
        raise ApiError(ErrorCode.SHIFT_ALREADY_OPEN, f"shift_id={unclosed_shift.id} is not closed")
    roll_call = await require_pre_roll_call(session, membership, payload)
    inspection = await require_inspection(session, driver, payload)

    shift = await insert_record(
        session,
        Shift(
            **payload.model_dump(),
            company_id=driver.company_id,
            driver_id=driver.id,
            driver_name=driver.display_name,
            vehicle_plate=vehicle.plate,
            vehicle_name=vehicle.name,
            date=get_calendar_date(payload.started_at, payload.time_zone),
            pre_roll_call_at=roll_call.at,
            has_flagged_roll_call=roll_call.flagged,
            inspection_at=inspection.at,
            ng_count=len(inspection.ng_results),
        ),
    )
    roll_call.shift_id = roll_call.shift_id or shift.id
    publish_shift_change(session, shift)
    if shift.start_odometer_km is not None:
        await update_last_odometer(session, shift)


async def update_shift(session: AsyncSession, driver: Member, payload: ShiftUpdate) -> None:
    shift = await lock_own_shift(session, driver, payload.shift_id)
    if payload.location_restricted:
        shift.location_restricted = True
        publish_shift_change(session, shift)
    await update_odometer(session, shift, payload)
