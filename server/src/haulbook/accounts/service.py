from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.accounts.schemas import MeResponse, UserResponse
from haulbook.auth.access import Membership
from haulbook.auth.models import User
from haulbook.auth.passwords import verify_password
from haulbook.companies.lock import lock_company
from haulbook.companies.service import build_company_response, deactivate_company
from haulbook.errors import ApiError, ErrorCode
from haulbook.live import notifications as live
from haulbook.members.models import Member
from haulbook.members.queries import list_members
from haulbook.members.schemas import MemberResponse
from haulbook.members.service import deactivate_member, require_remaining_manager


def build_me_response(user: User, membership: Membership | None) -> MeResponse:
    return MeResponse(
        user=UserResponse.model_validate(user),
        member=MemberResponse.model_validate(membership.member) if membership else None,
        company=build_company_response(membership.company, membership.member) if membership else None,
    )


def rename_member(session: AsyncSession, member: Member, display_name: str) -> None:
    member.display_name = display_name
    live.notify_driver_changed(session, company_id=member.company_id, driver_id=member.id)


async def require_password(user: User, password: str) -> None:
    if not await verify_password(password, user.password_hash):
        raise ApiError(ErrorCode.WRONG_PASSWORD, f"password of user_id={user.id} is wrong")


async def _leave_company(session: AsyncSession, membership: Membership) -> None:
    member, company = membership.member, membership.company
    await lock_company(session, company.id)
    await deactivate_member(session, company, member, actor=member)

    members = await list_members(session, company.id)
    if not any(other_member.active for other_member in members):
        # Otherwise the invite code would admit drivers to a company that has no manager.
        await deactivate_company(session, company.id)
    if company.active:
        await require_remaining_manager(session, company.id)

    live.notify_access_changed(session, company_id=company.id)
    live.notify_driver_changed(session, company_id=company.id, driver_id=member.id)


async def delete_account(session: AsyncSession, user: User, membership: Membership | None) -> None:
    """Delete the user and, by cascade, their sessions, reset code and unsent mail."""
    if membership:
        await _leave_company(session, membership)
    await session.delete(user)
