from uuid import UUID

from sqlalchemy import Select, select
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.members.models import Member
from haulbook.record_filter import build_filter_conditions
from haulbook.shifts.current_distance import CURRENT_DISTANCE_KM
from haulbook.shifts.duties import group_duties_by_driver
from haulbook.shifts.models import Shift
from haulbook.summaries.schemas import DriverMonthSummary, MonthSummaryQuery, VehicleMonthSummary
from haulbook.vehicles.models import Vehicle

# The condition on `company_id` keeps each join from reading the rows of other companies.
SELECT_DRIVER_TOTALS: Select[UUID, str, int, float, int, int] = (
    select(
        col(Member.id).label("driver_id"),
        col(Member.display_name).label("driver_name"),
        func.count().label("shift_count"),
        func.sum(CURRENT_DISTANCE_KM).label("distance_km"),
        func.sum(Shift.break_minutes).label("break_minutes"),
        func.sum(Shift.waiting_minutes).label("waiting_minutes"),
    )
    .join_from(Shift, Member)
    .where(col(Member.company_id) == Shift.company_id)
    .group_by(col(Member.id))
    .order_by(col(Member.display_name), col(Member.id))
)
SELECT_VEHICLE_TOTALS: Select[UUID, str, str, int, float, float] = (
    select(
        col(Vehicle.id).label("vehicle_id"),
        col(Vehicle.plate).label("vehicle_plate"),
        col(Vehicle.name).label("vehicle_name"),
        func.count(col(Shift.date).distinct()).label("used_day_count"),
        func.sum(CURRENT_DISTANCE_KM).label("distance_km"),
        func.sum(Shift.fuel_litres).label("fuel_litres"),
    )
    .join_from(Shift, Vehicle)
    .where(col(Vehicle.company_id) == Shift.company_id)
    .group_by(col(Vehicle.id))
    .order_by(col(Vehicle.plate))
)
# A smaller amount is a typo, and would give a meaningless or infinite fuel economy.
MIN_FUEL_LITRES = 1


async def summarize_drivers(
    session: AsyncSession, member: Member, query: MonthSummaryQuery
) -> list[DriverMonthSummary]:
    connection = await session.connection()
    conditions = build_filter_conditions(Shift, member, query.record_filter)
    rows = (await connection.execute(SELECT_DRIVER_TOTALS.where(*conditions))).all()
    duties_by_driver_id = await group_duties_by_driver(
        session, [row.driver_id for row in rows], start_date=query.start_date, end_date=query.end_date
    )
    return [
        DriverMonthSummary(
            **row._asdict(),
            duty_span_minutes=sum(duty.span_minutes for duty in duties_by_driver_id[row.driver_id]),
        )
        for row in rows
    ]


async def summarize_vehicles(
    session: AsyncSession, member: Member, query: MonthSummaryQuery
) -> list[VehicleMonthSummary]:
    connection = await session.connection()
    conditions = build_filter_conditions(Shift, member, query.record_filter)
    return [
        VehicleMonthSummary(
            **row._asdict(),
            km_per_litre=row.distance_km / row.fuel_litres if row.fuel_litres >= MIN_FUEL_LITRES else None,
        )
        for row in await connection.execute(SELECT_VEHICLE_TOTALS.where(*conditions))
    ]
