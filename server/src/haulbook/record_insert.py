from functools import cache
from typing import TypeVar

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql.dml import ReturningInsert
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.errors import ApiError, ErrorCode

RecordT = TypeVar("RecordT", bound=SQLModel)


@cache
def _build_insert(table: type[SQLModel]) -> ReturningInsert[SQLModel]:
    return insert(table).on_conflict_do_nothing().returning(table).execution_options(render_nulls=True)


async def insert_record(session: AsyncSession, record: RecordT) -> RecordT:
    """Insert a record whose id the client chose, and return the session's instance of it."""
    table, values = type(record), dict(record)
    result = await session.exec(_build_insert(table), params=values)
    stored_record: RecordT | None = result.scalar()
    if stored_record is None:
        raise ApiError(ErrorCode.ID_CONFLICT, f"{table.__name__} id={values['id']} already exists")
    return stored_record
