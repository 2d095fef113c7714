import codecs
from collections.abc import AsyncIterator, Iterator, Sequence

import anyio
from sqlmodel.sql.expression import SelectOfScalar

from haulbook.database import SessionFactory
from haulbook.exports.csv_format import CsvFormat, encode_rows
from haulbook.exports.dataset import COMMON_COLUMNS, Columns, Dataset, DetailT, RecordT
from haulbook.paging import fetch_page


def _format_rows(
    dataset: Dataset[RecordT, DetailT],
    records: Sequence[RecordT],
    details: list[list[DetailT]],
    csv_format: CsvFormat,
) -> Iterator[list[str]]:
    record_columns: Columns[RecordT] = {**COMMON_COLUMNS, **dataset.record_columns}
    for record, record_details in zip(records, details, strict=True):
        record_cells = csv_format.format_cells([get_cell(record) for get_cell in record_columns.values()])
        for detail in record_details:
            detail_cells = [get_cell(detail) for get_cell in dataset.detail_columns.values()]
            yield record_cells + csv_format.format_cells(detail_cells)


async def stream_csv(
    session_factory: SessionFactory,
    dataset: Dataset[RecordT, DetailT],
    statement: SelectOfScalar[RecordT],
    csv_format: CsvFormat,
) -> AsyncIterator[bytes]:
    """Yield one page at a time, holding no database connection while the client reads it."""
    header = csv_format.format_cells([*COMMON_COLUMNS, *dataset.record_columns, *dataset.detail_columns])
    # Without the byte order mark, Excel decodes the file in the system's legacy encoding.
    yield codecs.BOM_UTF8 + encode_rows([header])

    cursor = None
    while True:
        # An aborted download cancels this generator, and cancelling a query would break its connection.
        with anyio.CancelScope(shield=True):
            async with session_factory() as session:
                page = await fetch_page(
                    session,
                    statement,
                    dataset.sort_fields,
                    cursor=cursor,
                    limit=dataset.records_per_page,
                    oldest_first=True,
                )
                details = await dataset.list_details(session, page.items) if page.items else []

        yield encode_rows(_format_rows(dataset, page.items, details, csv_format))
        cursor = page.next_cursor
        if cursor is None:
            return
