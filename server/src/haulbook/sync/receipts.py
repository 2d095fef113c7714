from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.members.models import Member
from haulbook.sync.models import SyncReceipt

# Built once and run on the connection, without the ORM, because every upload needs both.
SELECT_APPLIED_CLIENT_IDS = select(SyncReceipt.client_id).where(
    SyncReceipt.member_id == bindparam("member_id"), col(SyncReceipt.client_id).in_(bindparam("client_ids"))
)
INSERT_RECEIPT = insert(SyncReceipt)


async def find_applied_client_ids(session: AsyncSession, member: Member, client_ids: list[UUID]) -> set[UUID]:
    connection = await session.connection()
    parameters = {"member_id": member.id, "client_ids": client_ids}
    return set(await connection.scalars(SELECT_APPLIED_CLIENT_IDS, parameters))


async def save_receipts(session: AsyncSession, member: Member, client_ids: Collection[UUID]) -> None:
    if client_ids:
        connection = await session.connection()
        rows = [{"member_id": member.id, "client_id": client_id} for client_id in client_ids]
        await connection.execute(INSERT_RECEIPT, rows)
