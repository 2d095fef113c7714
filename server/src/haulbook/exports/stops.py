from collections.abc import Sequence

from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.domain.stops import LONG_WAIT_MINUTES, Stop, list_stops
from haulbook.exports.csv_format import Label
from haulbook.exports.dataset import Columns, Dataset
from haulbook.exports.event_query import ExportedEvent, group_events_by_shift
from haulbook.shifts.models import Shift
from haulbook.shifts.queries import SHIFT_SORT_FIELDS

STOP_KIND_LABELS = {"load": Label("Loading", "積込"), "delivery": Label("Delivery", "納品")}


def _is_long_wait(stop: Stop[ExportedEvent]) -> bool | None:
    return None if stop.waiting_minutes is None else stop.waiting_minutes >= LONG_WAIT_MINUTES


async def _list_details(session: AsyncSession, shifts: Sequence[Shift]) -> list[list[Stop[ExportedEvent]]]:
    events_by_shift_id = await group_events_by_shift(session, shifts)
    return [list_stops(events_by_shift_id[shift.id]) for shift in shifts]


COLUMNS: Columns[Stop[ExportedEvent]] = {
    Label("Stop", "区分"): lambda stop: STOP_KIND_LABELS[stop.kind],
    Label("Customer", "荷主・納品先"): lambda stop: stop.arrival.customer,
    Label("Address", "住所"): lambda stop: stop.arrival.address,
    Label("Appointed time", "指定時刻"): lambda stop: stop.arrival.appointed_at,
    Label("Arrival", "到着"): lambda stop: stop.start_at,
    Label("Handling start", "荷役開始"): lambda stop: stop.handling_started_at,
    Label("Handling end", "荷役終了"): lambda stop: stop.handling_ended_at,
    Label("Departure", "出発"): lambda stop: stop.departed_at,
    Label("At stop (min)", "滞在（分）"): lambda stop: stop.stop_minutes,
    Label("Waiting (min)", "荷待ち（分）"): lambda stop: stop.waiting_minutes,
    Label("Handling (min)", "荷役（分）"): lambda stop: stop.handling_minutes,
    Label("Waited 30 min or more", "荷待ち30分以上"): _is_long_wait,
    Label("Cargo", "品名"): lambda stop: stop.arrival.cargo,
    Label("Weight (kg)", "重量（kg）"): lambda stop: stop.arrival.weight_kg,
    Label("Report ID", "日報ID"): lambda stop: stop.arrival.shift_id,
}

DATASET = Dataset(Shift, SHIFT_SORT_FIELDS, _list_details, COLUMNS)
