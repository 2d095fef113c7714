from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.exports.csv_format import Cell, Label
from haulbook.inspections.models import Inspection
from haulbook.paging import SortFields
from haulbook.roll_calls.models import RollCall
from haulbook.shifts.models import Shift

RecordT = TypeVar("RecordT", Shift, RollCall, Inspection)
DetailT = TypeVar("DetailT")

Columns = Mapping[Label, Callable[[DetailT], Cell]]

# Every CSV starts with these.
COMMON_COLUMNS: Columns[Shift | RollCall | Inspection] = {
    Label("Date", "日付"): lambda record: record.date,
    Label("Driver", "運転者"): lambda record: record.driver_name,
    Label("Plate", "車両番号"): lambda record: record.vehicle_plate,
}


@dataclass(frozen=True)
class Dataset(Generic[RecordT, DetailT]):
    """One CSV. Each row has a record of `table` and one of that record's details, such as an event."""

    table: type[RecordT]
    sort_fields: SortFields
    # Returns one list of details for each record.
    list_details: Callable[[AsyncSession, Sequence[RecordT]], Awaitable[list[list[DetailT]]]]
    detail_columns: Columns[DetailT]
    # These follow `COMMON_COLUMNS` and precede `detail_columns`.
    record_columns: Columns[RecordT] = field(default_factory=dict)
    records_per_page: int = 200
