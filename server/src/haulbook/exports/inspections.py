from collections.abc import Sequence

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


async def _list_details(
    _session: AsyncSession, inspections: Sequence[Inspection]
) -> list[list[InspectionResult]]:
    return [inspection.results for inspection in inspections]


INSPECTION_COLUMNS: Columns[Inspection] = {
    Label("Vehicle", "車両名"): lambda inspection: inspection.vehicle_name,
    Label("Time", "点検日時"): lambda inspection: inspection.at,
}
ITEM_COLUMNS: Columns[InspectionResult] = {
    Label("Item", "点検項目"): lambda item: item.label,
    Label("Result", "判定"): lambda item: OUTCOME_LABELS[item.result],
    Label("Note", "メモ"): lambda item: item.note,
    Label("Photo", "写真"): lambda item: item.photo_key is not None,
}

DATASET = Dataset(Inspection, INSPECTION_SORT_FIELDS, _list_details, ITEM_COLUMNS, INSPECTION_COLUMNS)
