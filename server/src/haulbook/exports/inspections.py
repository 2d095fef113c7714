from collections.abc import Sequence
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.exports.csv_format import Label
from haulbook.exports.dataset import Columns, Dataset
from haulbook.inspections.models import Inspection, InspectionOutcome, InspectionResult
from haulbook.inspections.service import INSPECTION_SORT_FIELDS

OUTCOME_LABELS = {
    InspectionOutcome.OK: Label("OK", "良"),
    InspectionOutcome.NG: Label("NG", "否"),
    InspectionOutcome.NOT_APPLICABLE: Label("Not applicable", "該当なし"),
}


class ResultRow(NamedTuple):
    inspection: Inspection
    item: InspectionResult


async def _list_rows(
    _session: AsyncSession, inspections: Sequence[Inspection]
) -> list[tuple[Inspection, ResultRow]]:
    return [
        (inspection, ResultRow(inspection, item)) for inspection in inspections for item in inspection.results
    ]


COLUMNS: Columns[ResultRow] = {
    Label("Vehicle", "車両名"): lambda row: row.inspection.vehicle_name,
    Label("Time", "点検日時"): lambda row: row.inspection.at,
    Label("Item", "点検項目"): lambda row: row.item.label,
    Label("Result", "結果"): lambda row: OUTCOME_LABELS[row.item.result],
    Label("Note", "メモ"): lambda row: row.item.note,
    Label("Photo", "写真"): lambda row: row.item.photo_key is not None,
}

DATASET = Dataset(Inspection, INSPECTION_SORT_FIELDS, _list_rows, COLUMNS)
