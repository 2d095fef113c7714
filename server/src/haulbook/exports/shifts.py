from collections.abc import Sequence
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.domain.duty_span import Duty
from haulbook.domain.time import TimeInterval, round_to_minutes
from haulbook.exports.csv_format import Label
from haulbook.exports.dataset import Columns, Dataset
from haulbook.shifts.current_distance import load_current_distances
from haulbook.shifts.duties import group_duties_by_driver
from haulbook.shifts.models import ManualClose, Shift
from haulbook.shifts.queries import SHIFT_SORT_FIELDS


class ShiftRow(NamedTuple):
    shift: Shift
    # Set on a duty's first shift only, so that the column adds up to the month's duty span.
    duty: Duty | None
    manual_close: ManualClose | None


def _compute_driving_minutes(shift: Shift) -> int | None:
    if shift.ended_at is None:
        return None
    return round_to_minutes(TimeInterval(shift.started_at, shift.ended_at).duration) - shift.break_minutes


async def _list_details(session: AsyncSession, shifts: Sequence[Shift]) -> list[list[ShiftRow]]:
    await load_current_distances(session, shifts)
    duties_by_driver_id = await group_duties_by_driver(
        session, {shift.driver_id for shift in shifts}, start_date=shifts[0].date, end_date=shifts[-1].date
    )
    duties_by_shift_id = {
        duty.first_shift_id: duty for duties in duties_by_driver_id.values() for duty in duties
    }
    return [[ShiftRow(shift, duties_by_shift_id.get(shift.id), shift.manual_close)] for shift in shifts]


COLUMNS: Columns[ShiftRow] = {
    Label("Vehicle", "車両名"): lambda row: row.shift.vehicle_name,
    Label("Start", "業務開始"): lambda row: row.shift.started_at,
    Label("End", "業務終了"): lambda row: row.shift.ended_at,
    # To the metre, because a sum of values rounded to 0.1 km would differ from the app's totals.
    Label("Distance (km)", "走行距離（km）"): lambda row: round(row.shift.distance_km, 3),
    Label("Break (min)", "休憩（分）"): lambda row: row.shift.break_minutes,
    Label("Driving (min)", "実働（分）"): lambda row: _compute_driving_minutes(row.shift),
    Label("Waiting (min)", "荷待ち（分）"): lambda row: row.shift.waiting_minutes,
    Label("Duty start", "拘束開始"): lambda row: row.duty.start_at if row.duty else None,
    Label("Duty end", "拘束終了"): lambda row: row.duty.end_at if row.duty else None,
    Label("Duty span (min)", "拘束時間（分）"): lambda row: row.duty.span_minutes if row.duty else None,
    Label("Stops", "立寄件数"): lambda row: row.shift.stop_count,
    Label("Start odometer (km)", "出庫メーター（km）"): lambda row: row.shift.start_odometer_km,
    Label("End odometer (km)", "帰庫メーター（km）"): lambda row: row.shift.end_odometer_km,
    Label("Fuel (L)", "給油量（L）"): lambda row: round(row.shift.fuel_litres, 3),
    Label("Route incomplete", "経路に欠落あり"): lambda row: row.shift.route_incomplete,
    Label("Post-duty roll-call missing", "業務後点呼未実施"): lambda row: row.shift.is_post_roll_call_missing,
    Label("Closed by", "手動終了者"): lambda row: (
        row.manual_close.closed_by_name if row.manual_close else None
    ),
    Label("Reason for closing", "手動終了の理由"): lambda row: (
        row.manual_close.reason if row.manual_close else None
    ),
    Label("Driver ID", "運転者ID"): lambda row: row.shift.driver_id,
    Label("Report ID", "日報ID"): lambda row: row.shift.id,
}

# Each page also reads the previous day's shifts, so it should span several days of a large fleet.
DATASET = Dataset(Shift, SHIFT_SORT_FIELDS, _list_details, COLUMNS, records_per_page=1000)
