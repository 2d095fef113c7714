import codecs
from collections.abc import AsyncIterator

import anyio
from sqlmodel.sql.expression import SelectOfScalar

from haulbook.database import SessionFactory
from haulbook.exports.csv_format import CsvFormat
from haulbook.exports.dataset import RECORD_COLUMNS, Dataset, DetailT, RecordT
from haulbook.paging import fetch_page

RECORDS_PER_PAGE = 200


async def stream_csv(
    session_factory: SessionFactory,
    dataset: Dataset[RecordT, DetailT],
    statement: SelectOfScalar[RecordT],
    csv_format: CsvFormat,
) -> AsyncIterator[bytes]:
    """Yield one page at a time, holding no database connection while the client reads it."""
    # Without the byte order mark, Excel decodes the file in the system's legacy encoding.
    yield codecs.BOM_UTF8 + csv_format.encode_rows([[*RECORD_COLUMNS, *dataset.detail_columns]])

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
                    limit=RECORDS_PER_PAGE,
                    oldest_first=True,
                )
                rows = await dataset.list_rows(session, page.items) if page.items else []

        yield csv_format.encode_rows(
            [get_cell(record) for get_cell in RECORD_COLUMNS.values()]
            + [get_cell(detail) for get_cell in dataset.detail_columns.values()]
            for record, detail in rows
        )
        cursor = page.next_cursor
        if cursor is None:
            return
