from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.access import require_same_company
from haulbook.clock import get_current_time
from haulbook.companies.lock import lock_company
from haulbook.companies.models import Company, Language
from haulbook.errors import ApiError, ErrorCode
from haulbook.live import notifications as live
from haulbook.members.models import Member
from haulbook.members.queries import count_active_managers
from haulbook.members.schemas import MemberUpdate
from haulbook.shifts.manual_close import close_unclosed_shift

SHIFT_CLOSE_REASONS = {Language.EN: "Member deactivated", Language.JA: "メンバーの利用停止"}


async def require_remaining_manager(session: AsyncSession, company_id: UUID) -> None:
    """Call this under `lock_company`, after the change. The error rolls the change back."""
    if await count_active_managers(session, company_id) == 0:
        raise ApiError(ErrorCode.LAST_MANAGER, f"company_id={company_id} must keep an active manager")


async def deactivate_member(
    session: AsyncSession, company: Company, member: Member, *, actor: Member
) -> None:
    if not member.active:
        return
    member.deactivated_at = get_current_time()
    # The update waits for a running sync batch of this member, which can still start a shift.
    await session.flush()
    reason = SHIFT_CLOSE_REASONS[company.language]
    await close_unclosed_shift(session, driver=member, closed_by=actor, reason=reason)


def _reactivate_member(member: Member) -> None:
    if member.user_id is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, f"member_id={member.id} has no account")
    member.deactivated_at = None


async def update_member(
    session: AsyncSession, manager: Member, company: Company, member_id: UUID, body: MemberUpdate
) -> Member:
    await lock_company(session, company.id)
    member = await session.get(Member, member_id)
    if member is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"member_id={member_id} does not exist")
    require_same_company(manager, member.company_id)

    if body.role is not None:
        member.role = body.role
    if body.active is True:
        _reactivate_member(member)
    if body.active is False:
        await deactivate_member(session, company, member, actor=manager)
    await require_remaining_manager(session, company.id)

    live.notify_access_changed(session, company_id=company.id)
    live.notify_driver_changed(session, company_id=company.id, driver_id=member.id)
    return member
