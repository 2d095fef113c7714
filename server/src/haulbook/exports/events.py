from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.corrections.models import Correction, CorrectionKind
from haulbook.corrections.service import list_corrections
from haulbook.domain.shift_event import ShiftEventType
from haulbook.exports.csv_format import Label
from haulbook.exports.dataset import Columns, Dataset
from haulbook.exports.event_query import ExportedEvent, group_events_by_shift
from haulbook.shifts.models import Shift
from haulbook.shifts.queries import SHIFT_SORT_FIELDS

EVENT_TYPE_LABELS = {
    ShiftEventType.START: Label("Start work", "業務開始"),
    ShiftEventType.ARRIVE_LOAD: Label("Arrive loading", "積地到着"),
    ShiftEventType.LOAD_START: Label("Start loading", "積込開始"),
    ShiftEventType.LOAD_DONE: Label("Loading done", "積込完了"),
    ShiftEventType.DEPART_LOAD: Label("Depart loading", "積地出発"),
    ShiftEventType.ARRIVE_DELIVERY: Label("Arrive delivery", "納品先到着"),
    ShiftEventType.DELIVERY_START: Label("Start unloading", "荷卸し開始"),
    ShiftEventType.DELIVERY_DONE: Label("Delivery done", "納品完了"),
    ShiftEventType.DEPART_DELIVERY: Label("Depart delivery", "納品先出発"),
    ShiftEventType.BREAK_START: Label("Start break", "休憩開始"),
    ShiftEventType.BREAK_END: Label("End break", "休憩終了"),
    ShiftEventType.REFUEL: Label("Refuel", "給油"),
    ShiftEventType.INCIDENT: Label("Incident", "事故・異常"),
    ShiftEventType.END: Label("End work", "業務終了"),
}
CORRECTION_KIND_LABELS = {
    CorrectionKind.ADD_EVENT: Label("Entered later", "後から入力"),
    CorrectionKind.TIME: Label("Time corrected", "時刻訂正"),
    CorrectionKind.LOCATION: Label("Location typed", "場所を手入力"),
}


class EventRow(NamedTuple):
    event: ExportedEvent
    corrections: list[Correction]


def _find_original_time(corrections: Sequence[Correction]) -> datetime | None:
    return next((correction.previous_at for correction in corrections if correction.previous_at), None)


async def _list_details(session: AsyncSession, shifts: Sequence[Shift]) -> list[list[EventRow]]:
    events_by_shift_id = await group_events_by_shift(session, shifts)
    corrections_by_event_id = defaultdict(list)
    for correction in await list_corrections(session, shifts):
        corrections_by_event_id[correction.event_id].append(correction)
    return [
        [EventRow(event, corrections_by_event_id[event.id]) for event in events_by_shift_id[shift.id]]
        for shift in shifts
    ]


COLUMNS: Columns[EventRow] = {
    Label("Event", "記録"): lambda row: EVENT_TYPE_LABELS[row.event.type],
    Label("Time", "時刻"): lambda row: row.event.at,
    Label("Address", "住所"): lambda row: row.event.address,
    Label("Latitude", "緯度"): lambda row: row.event.lat,
    Label("Longitude", "経度"): lambda row: row.event.lon,
    Label("Note", "メモ"): lambda row: row.event.note,
    Label("Fuel (L)", "給油量（L）"): lambda row: row.event.fuel_litres,
    Label("Deleted", "削除済み"): lambda row: row.event.deleted,
    Label("Reason for deleting", "削除の理由"): lambda row: row.event.delete_reason,
    Label("Original time", "訂正前の時刻"): lambda row: _find_original_time(row.corrections),
    Label("Correction", "訂正内容"): lambda row: [
        CORRECTION_KIND_LABELS[entry.kind] for entry in row.corrections
    ],
    Label("Corrected to", "訂正後"): lambda row: [entry.at or entry.address for entry in row.corrections],
    Label("Reason for correction", "訂正の理由"): lambda row: [entry.reason for entry in row.corrections],
    Label("Corrected by", "訂正者"): lambda row: [entry.corrected_by_name for entry in row.corrections],
    Label("Corrected at", "訂正日時"): lambda row: [entry.corrected_at for entry in row.corrections],
    Label("Received at", "受信日時"): lambda row: row.event.received_at,
    Label("Report ID", "日報ID"): lambda row: row.event.shift_id,
}

DATASET = Dataset(Shift, SHIFT_SORT_FIELDS, _list_details, COLUMNS)
