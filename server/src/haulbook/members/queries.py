from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.companies.models import Company
from haulbook.members.models import Member, Role


async def list_members(session: AsyncSession, company_id: UUID) -> Sequence[Member]:
    result = await session.exec(
        select(Member).where(Member.company_id == company_id).order_by(Member.display_name, col(Member.id))
    )
    return result.all()


async def list_active_managers(session: AsyncSession, company_id: UUID) -> Sequence[Member]:
    result = await session.exec(
        select(Member).where(
            Member.company_id == company_id, Member.role == Role.MANAGER, col(Member.deactivated_at).is_(None)
        )
    )
    return result.all()


async def count_active_managers(session: AsyncSession, company_id: UUID) -> int:
    return len(await list_active_managers(session, company_id))


async def find_user_company(session: AsyncSession, user_id: UUID) -> Company | None:
    result = await session.exec(select(Company).join(Member).where(Member.user_id == user_id))
    return result.one_or_none()
