from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.companies.models import Company


async def lock_company(session: AsyncSession, company_id: UUID) -> None:
    """Serialize the changes whose rule spans several of a company's rows, until the transaction ends.

    `key_share` selects FOR NO KEY UPDATE, which does not block inserts that refer to the company.
    """
    await session.exec(select(Company.id).where(Company.id == company_id).with_for_update(key_share=True))
