from collections.abc import Sequence

from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.domain.alcohol_block import RollCallType
from haulbook.exports.csv_format import Label
from haulbook.exports.dataset import Columns, Dataset
from haulbook.roll_calls.models import Health, RollCall, RollCallMethod
from haulbook.roll_calls.service import ROLL_CALL_SORT_FIELDS

TYPE_LABELS = {
    RollCallType.PRE: Label("Pre-duty", "業務前点呼"),
    RollCallType.POST: Label("Post-duty", "業務後点呼"),
}
METHOD_LABELS = {
    RollCallMethod.IN_PERSON: Label("In person", "対面"),
    RollCallMethod.PHONE: Label("Phone", "電話"),
    RollCallMethod.OTHER: Label("Other", "その他"),
}
HEALTH_LABELS = {Health.GOOD: Label("Good", "良好"), Health.UNWELL: Label("Unwell", "不良")}


async def _list_details(_session: AsyncSession, roll_calls: Sequence[RollCall]) -> list[list[RollCall]]:
    return [[roll_call] for roll_call in roll_calls]


COLUMNS: Columns[RollCall] = {
    Label("Roll-call", "区分"): lambda row: TYPE_LABELS[row.type],
    Label("Time", "点呼日時"): lambda row: row.at,
    Label("Checker", "点呼執行者"): lambda row: row.checker_name,
    Label("Method", "点呼方法"): lambda row: row.method and METHOD_LABELS[row.method],
    Label("Method detail", "点呼方法の詳細"): lambda row: row.method_detail,
    Label("Detector used", "検知器の使用"): lambda row: row.detector_used,
    Label("Alcohol (mg/L)", "アルコール測定値（mg/L）"): lambda row: row.alcohol_mg_l,
    Label("Health", "健康状態"): lambda row: HEALTH_LABELS[row.health],
    Label("Symptoms", "症状"): lambda row: row.symptoms,
    Label("Sleep sufficient", "睡眠は十分"): lambda row: row.sleep_ok,
    Label("Instructions", "指示事項"): lambda row: row.instructions,
    Label("Vehicle, road and trip report", "車両・道路・運行の状況"): lambda row: row.duty_report,
    Label("Handover note", "交替運転者への通告"): lambda row: row.handover_note,
    Label("Flagged", "要注意"): lambda row: row.flagged,
    Label("Reviewed by", "対応者"): lambda row: row.review.reviewed_by_name if row.review else None,
    Label("Reviewed at", "対応日時"): lambda row: row.review.reviewed_at if row.review else None,
    Label("Review note", "対応内容"): lambda row: row.review.note if row.review else None,
    Label("Re-test allowed", "再測定の許可"): lambda row: row.review.retest_allowed if row.review else None,
    Label("Confirmed by", "確認者"): lambda row: (
        row.confirmation.confirmed_by_name if row.confirmation else None
    ),
    Label("Confirmed at", "確認日時"): lambda row: (
        row.confirmation.confirmed_at if row.confirmation else None
    ),
    Label("Received at", "受信日時"): lambda row: row.received_at,
    Label("Report ID", "日報ID"): lambda row: row.shift_id,
}

DATASET = Dataset(RollCall, ROLL_CALL_SORT_FIELDS, _list_details, COLUMNS)
