from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.audit import hour_limits, shift_findings
from haulbook.audit.schemas import (
    AuditCheck,
    AuditFinding,
    HourLimitFinding,
    UnconfirmedRollCallsFinding,
    UnreviewedRollCallFinding,
)
from haulbook.audit.shift_query import AuditedShift, list_shifts_with_previous_odometer
from haulbook.companies.hour_limits import HourLimits
from haulbook.companies.models import Company
from haulbook.defects.models import Defect
from haulbook.defects.schemas import DefectQuery
from haulbook.defects.service import select_defects
from haulbook.members.models import Member
from haulbook.month import MonthQuery
from haulbook.record_filter import build_filter_conditions
from haulbook.roll_calls.models import NEEDS_REVIEW, RollCall
from haulbook.shifts.duties import group_duties_by_driver

# A month's first rest can follow a shift of several days. Its last 24-hour window reaches the next day.
MARGIN_BEFORE_MONTH = timedelta(days=7)
MARGIN_AFTER_MONTH = timedelta(days=1)


async def _group_defects_by_vehicle(
    session: AsyncSession, company: Company, query: MonthQuery
) -> dict[UUID, list[Defect]]:
    statement = select_defects(company, DefectQuery(start_date=query.start_date, end_date=query.end_date))
    defects_by_vehicle_id = defaultdict(list)
    for defect in await session.exec(statement.order_by(col(Defect.opened_at))):
        defects_by_vehicle_id[defect.vehicle_id].append(defect)
    return defects_by_vehicle_id


async def _check_roll_calls(session: AsyncSession, manager: Member, query: MonthQuery) -> list[AuditFinding]:
    conditions = build_filter_conditions(RollCall, manager, query.record_filter)
    unreviewed = select(RollCall).where(*conditions, NEEDS_REVIEW)
    findings: list[AuditFinding] = [
        UnreviewedRollCallFinding(
            kind="unreviewedRollCall",
            date=roll_call.date,
            roll_call_id=roll_call.id,
            roll_call_type=roll_call.type,
            driver_id=roll_call.driver_id,
            driver_name=roll_call.driver_name,
        )
        for roll_call in await session.exec(unreviewed.order_by(col(RollCall.at)))
    ]

    unconfirmed = select(col(RollCall.date), RollCall.id).where(
        *conditions, col(RollCall.confirmation).is_(None)
    )
    unconfirmed_ids_by_date = defaultdict(list)
    for date, roll_call_id in await session.exec(unconfirmed.order_by(col(RollCall.at))):
        unconfirmed_ids_by_date[date].append(roll_call_id)
    for date, ids in unconfirmed_ids_by_date.items():
        findings.append(
            UnconfirmedRollCallsFinding(kind="unconfirmedRollCalls", date=date, roll_call_ids=ids)
        )
    return findings


async def _check_hour_limits(
    session: AsyncSession, query: MonthQuery, shifts: Sequence[AuditedShift], limits: HourLimits
) -> list[HourLimitFinding]:
    shifts_by_id = {shift.id: shift for shift in shifts}
    duties_by_driver_id = await group_duties_by_driver(
        session,
        {shift.driver_id for shift in shifts},
        start_date=query.start_date - MARGIN_BEFORE_MONTH,
        end_date=query.end_date + MARGIN_AFTER_MONTH,
    )

    violations = [
        violation for shift in shifts for violation in hour_limits.check_continuous_driving(shift, limits)
    ]
    for duties in duties_by_driver_id.values():
        month_duties = [duty for duty in duties if duty.first_shift_id in shifts_by_id]
        violations += hour_limits.check_duties(month_duties, limits)
    return [
        HourLimitFinding(
            **shift_findings.build_shift_reference(shifts_by_id[violation.shift_id]),
            kind=violation.kind,
            actual_minutes=violation.actual_minutes,
            limit_minutes=violation.limit_minutes,
        )
        for violation in violations
    ]


async def run_audit_check(
    session: AsyncSession, manager: Member, company: Company, query: MonthQuery
) -> AuditCheck:
    shift_rows = await list_shifts_with_previous_odometer(session, manager, query)
    defects_by_vehicle_id = await _group_defects_by_vehicle(session, company, query)

    findings = await _check_roll_calls(session, manager, query)
    for shift, previous_end_km in shift_rows:
        findings += shift_findings.check_completion(shift)
        findings += shift_findings.check_defects(shift, defects_by_vehicle_id[shift.vehicle_id])
        findings += shift_findings.check_odometer(shift, previous_end_km)
    shifts = [shift for shift, _ in shift_rows]
    findings += await _check_hour_limits(session, query, shifts, company.hour_limits)
    return AuditCheck(shift_count=len(shifts), findings=sorted(findings, key=lambda finding: finding.date))
