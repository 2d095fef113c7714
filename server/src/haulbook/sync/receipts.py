from collections.abc import Collection
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.members.models import Member
from haulbook.sync.models import SyncReceipt

# Built once and run on the connection, without the ORM, because every upload needs it.
INSERT_NEW_RECEIPTS = insert(SyncReceipt).on_conflict_do_nothing().returning(col(SyncReceipt.client_id))


async def insert_new_receipts(
    session: AsyncSession, member: Member, client_ids: Collection[UUID]
) -> set[UUID]:
    """Return the `client_ids` that had no receipt, so one statement both checks and stores them."""
    if not client_ids:
        return set()
    connection = await session.connection()
    rows = [{"member_id": member.id, "client_id": client_id} for client_id in client_ids]
    return set(await connection.scalars(INSERT_NEW_RECEIPTS, rows))


async def delete_receipts(session: AsyncSession, member: Member, client_ids: Collection[UUID]) -> None:
    is_listed = col(SyncReceipt.client_id).in_(client_ids)
    await session.exec(delete(SyncReceipt).where(col(SyncReceipt.member_id) == member.id, is_listed))
