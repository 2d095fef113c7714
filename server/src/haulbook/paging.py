"""Keyset paging: a page starts after the sort key of the previous page, so its cost ignores its depth."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from haulbook.errors import ApiError, ErrorCode
from haulbook.fields import CalendarDate, Timestamp
from haulbook.schemas import ApiSchema

RecordT = TypeVar("RecordT")
# The names of a table's date, time and id columns.
SortFields = tuple[str, str, str]

SORT_KEY_ADAPTER = TypeAdapter(tuple[CalendarDate, Timestamp, UUID])


class PageQuery(ApiSchema):
    cursor: str | None = None
    limit: int = Field(default=50, ge=1, le=200)


@dataclass(frozen=True)
class RecordPage(Generic[RecordT]):
    items: Sequence[RecordT]
    next_cursor: str | None


def _encode_cursor(record: object, sort_fields: SortFields) -> str:
    sort_key = ",".join(str(getattr(record, field)) for field in sort_fields)
    return urlsafe_b64encode(sort_key.encode()).decode()


def _decode_cursor(cursor: str) -> tuple[date, datetime, UUID]:
    try:
        return SORT_KEY_ADAPTER.validate_python(urlsafe_b64decode(cursor).decode().split(","))
    except ValueError as error:
        raise ApiError(ErrorCode.VALIDATION_ERROR, "cursor is not the nextCursor of a page") from error


async def fetch_page(
    session: AsyncSession,
    statement: SelectOfScalar[RecordT],
    sort_fields: SortFields,
    *,
    cursor: str | None,
    limit: int,
    oldest_first: bool = False,
) -> RecordPage[RecordT]:
    sort_columns = [statement.selected_columns[field] for field in sort_fields]
    if cursor is not None:
        sort_key, cursor_key = tuple_(*sort_columns), _decode_cursor(cursor)
        statement = statement.where(sort_key > cursor_key if oldest_first else sort_key < cursor_key)
    ordering = [column.asc() if oldest_first else column.desc() for column in sort_columns]

    records = (await session.exec(statement.order_by(*ordering).limit(limit + 1))).all()
    next_cursor = _encode_cursor(records[limit - 1], sort_fields) if len(records) > limit else None
    return RecordPage(records[:limit], next_cursor)
