"""Resolves a token to its caller, and checks what the caller may access."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.models import AuthSession
from haulbook.auth.tokens import TokenClaims
from haulbook.companies.models import Company
from haulbook.errors import ApiError, ErrorCode
from haulbook.members.models import Member

# Built once, because every request runs it.
SELECT_CALLER = (
    select(AuthSession.user_id, Member, Company)
    .select_from(AuthSession)
    .outerjoin(Member, col(Member.user_id) == AuthSession.user_id)
    .outerjoin(Company, col(Company.id) == Member.company_id)
    .where(AuthSession.id == bindparam("auth_session_id"))
)
# PostgreSQL cannot lock the nullable side of an outer join, so this is a separate statement.
SELECT_LOCKED_MEMBERSHIP = (
    select(Member, Company)
    .join(Company)
    .join(AuthSession, col(AuthSession.user_id) == Member.user_id)
    .where(AuthSession.id == bindparam("auth_session_id"))
    .with_for_update(key_share=True, of=Member)
)


@dataclass(frozen=True)
class Membership:
    member: Member
    company: Company


@dataclass(frozen=True)
class Caller:
    auth_session_id: UUID
    token_expires_at: datetime
    user_id: UUID
    membership: Membership | None


async def load_caller(session: AsyncSession, claims: TokenClaims) -> Caller:
    result = await session.exec(SELECT_CALLER, params={"auth_session_id": claims.auth_session_id})
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "token is revoked")
    user_id, member, company = row
    membership = Membership(member, company) if member else None
    return Caller(claims.auth_session_id, claims.expires_at, user_id, membership)


async def lock_membership(session: AsyncSession, claims: TokenClaims) -> Membership:
    """Load and lock the caller's member, active or deactivated, in one query."""
    params = {"auth_session_id": claims.auth_session_id}
    if row := (await session.exec(SELECT_LOCKED_MEMBERSHIP, params=params)).one_or_none():
        return Membership(*row)
    caller = await load_caller(session, claims)
    raise ApiError(ErrorCode.MEMBERSHIP_REQUIRED, f"user_id={caller.user_id} has no company")


def require_membership(caller: Caller) -> Membership:
    if caller.membership is None:
        raise ApiError(ErrorCode.MEMBERSHIP_REQUIRED, f"user_id={caller.user_id} has no company")
    return caller.membership


def require_active_member(caller: Caller) -> Member:
    membership = require_membership(caller)
    if not membership.company.active:
        raise ApiError(ErrorCode.COMPANY_DEACTIVATED, f"company_id={membership.company.id} is deactivated")
    if not membership.member.active:
        raise ApiError(ErrorCode.MEMBER_DEACTIVATED, f"member_id={membership.member.id} is deactivated")
    return membership.member


def require_manager(caller: Caller) -> Member:
    member = require_active_member(caller)
    if not member.is_manager:
        raise ApiError(ErrorCode.FORBIDDEN, f"member_id={member.id} is not a manager")
    return member


def require_same_company(member: Member, company_id: UUID) -> None:
    if member.company_id != company_id:
        raise ApiError(ErrorCode.FORBIDDEN, f"record is outside the company of member_id={member.id}")
