"""The dependencies are `async` even where they await nothing: FastAPI runs a plain function in a thread."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from haulbook.auth import access
from haulbook.auth.access import Caller
from haulbook.auth.models import User
from haulbook.auth.tokens import TokenClaims, decode_token
from haulbook.companies.models import Company
from haulbook.database import DatabaseSession
from haulbook.errors import ApiError, ErrorCode
from haulbook.members.models import Member
from haulbook.settings import get_settings

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def get_token_claims(bearer: BearerCredentials, request: Request) -> TokenClaims:
    settings = await get_settings(request)
    return decode_token(bearer.credentials, settings.secret_key)


# Signed and unexpired, but not yet checked for revocation.
BearerClaims = Annotated[TokenClaims, Depends(get_token_claims)]


async def get_caller(claims: BearerClaims, session: DatabaseSession) -> Caller:
    return await access.load_caller(session, claims)


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def get_user(caller: CurrentCaller, session: DatabaseSession) -> User:
    user = await session.get(User, caller.user_id)
    if user is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"user_id={caller.user_id} is deleted")
    return user


async def get_active_member(caller: CurrentCaller) -> Member:
    return access.require_active_member(caller)


async def get_manager(caller: CurrentCaller) -> Member:
    return access.require_manager(caller)


async def get_active_company(caller: CurrentCaller) -> Company:
    access.require_active_member(caller)
    return access.require_membership(caller).company


async def get_membership(caller: CurrentCaller) -> access.Membership:
    return access.require_membership(caller)


CurrentUser = Annotated[User, Depends(get_user)]
CurrentMember = Annotated[Member, Depends(get_active_member)]
CurrentManager = Annotated[Member, Depends(get_manager)]
CurrentCompany = Annotated[Company, Depends(get_active_company)]
# Uploads use this one, because a phone can hold unsent records from before a deactivation.
ActiveOrDeactivatedMembership = Annotated[access.Membership, Depends(get_membership)]
