from typing import Annotated, Any, Literal
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse
from sqlmodel import select

from haulbook.auth.dependencies import CurrentCompany, CurrentMember
from haulbook.database import AppSessionFactory
from haulbook.exports import events, inspections, roll_calls, shifts, stops
from haulbook.exports.csv_format import CsvFormat
from haulbook.exports.dataset import Dataset
from haulbook.exports.streaming import stream_csv
from haulbook.record_filter import RecordFilter, build_filter_conditions

DatasetName = Literal["shifts", "events", "roll-calls", "inspections", "stops"]

DATASETS: dict[DatasetName, Dataset[Any, Any]] = {
    "shifts": shifts.DATASET,
    "events": events.DATASET,
    "roll-calls": roll_calls.DATASET,
    "inspections": inspections.DATASET,
    "stops": stops.DATASET,
}

router = APIRouter(prefix="/exports", tags=["month-end"])


@router.get(
    "/{dataset}.csv",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_csv(
    dataset: DatasetName,
    record_filter: Annotated[RecordFilter, Query()],
    member: CurrentMember,
    company: CurrentCompany,
    session_factory: AppSessionFactory,
) -> StreamingResponse:
    """Stream the records oldest first, in the company's language and time zone."""
    table = DATASETS[dataset].table
    statement = select(table).where(*build_filter_conditions(table, member, record_filter))
    csv_format = CsvFormat(company.language, ZoneInfo(company.time_zone))
    return StreamingResponse(
        stream_csv(session_factory, DATASETS[dataset], statement, csv_format),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{dataset}.csv"'},
    )
