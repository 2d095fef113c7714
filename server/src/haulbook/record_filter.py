from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col

from haulbook.errors import ApiError, ErrorCode
from haulbook.fields import CalendarDate
from haulbook.inspections.models import Inspection
from haulbook.members.models import Member
from haulbook.roll_calls.models import RollCall
from haulbook.schemas import ApiSchema
from haulbook.shifts.models import Shift


class RecordFilter(ApiSchema):
    """Both dates are inclusive and in the company's time zone."""

    driver_id: UUID | None = None
    vehicle_id: UUID | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None


def require_driver_access(member: Member, driver_id: UUID) -> None:
    if not member.is_manager and driver_id != member.id:
        raise ApiError(ErrorCode.FORBIDDEN, f"member_id={member.id} may access only their own records")


def build_filter_conditions(
    table: type[Shift | RollCall | Inspection], member: Member, record_filter: RecordFilter
) -> list[ColumnElement[bool]]:
    """Match `record_filter` within what `member` may read: a manager's company, or a driver's own records."""
    conditions = [col(table.company_id) == member.company_id]
    if record_filter.driver_id:
        require_driver_access(member, record_filter.driver_id)
        conditions.append(col(table.driver_id) == record_filter.driver_id)
    elif not member.is_manager:
        conditions.append(col(table.driver_id) == member.id)
    if record_filter.vehicle_id:
        conditions.append(col(table.vehicle_id) == record_filter.vehicle_id)
    if record_filter.start_date:
        conditions.append(col(table.date) >= record_filter.start_date)
    if record_filter.end_date:
        conditions.append(col(table.date) <= record_filter.end_date)
    return conditions
