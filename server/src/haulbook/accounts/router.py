from fastapi import APIRouter

from haulbook.accounts import service
from haulbook.accounts.schemas import AccountDeletion, MeResponse, PasswordChange, ProfileUpdate
from haulbook.auth.dependencies import CurrentCaller, CurrentMember, CurrentUser
from haulbook.auth.passwords import hash_password
from haulbook.auth.service import replace_password
from haulbook.database import DatabaseSession
from haulbook.rate_limits.dependencies import RequestRateLimiter
from haulbook.rate_limits.limits import PASSWORD_CHECK_LIMIT
from haulbook.settings import AppSettings

router = APIRouter(prefix="/me", tags=["accounts"])


@router.get("")
async def get_me(caller: CurrentCaller, user: CurrentUser) -> MeResponse:
    """Also answers a deactivated member, whose app explains the state and offers account deletion."""
    return service.build_me_response(user, caller.membership)


@router.patch("")
async def update_me(
    body: ProfileUpdate,
    caller: CurrentCaller,
    user: CurrentUser,
    member: CurrentMember,
    session: DatabaseSession,
) -> MeResponse:
    service.rename_member(session, member, body.display_name)
    return service.build_me_response(user, caller.membership)


@router.post("/password", status_code=204)
async def change_password(
    body: PasswordChange,
    caller: CurrentCaller,
    user: CurrentUser,
    limiter: RequestRateLimiter,
    session: DatabaseSession,
    settings: AppSettings,
) -> None:
    """Revokes the tokens of the user's other sign-ins."""
    await limiter.count_attempt(PASSWORD_CHECK_LIMIT, user.id)
    await service.require_password(user, body.current_password)
    password_hash = await hash_password(body.new_password, settings.bcrypt_rounds)
    await replace_password(session, user, password_hash, kept_auth_session_id=caller.auth_session_id)


@router.delete("", status_code=204)
async def delete_me(
    body: AccountDeletion,
    caller: CurrentCaller,
    user: CurrentUser,
    limiter: RequestRateLimiter,
    session: DatabaseSession,
) -> None:
    """Deletes the email address and credentials. The company keeps the member's name and work records."""
    await limiter.count_attempt(PASSWORD_CHECK_LIMIT, user.id)
    await service.require_password(user, body.password)
    await service.delete_account(session, user, caller.membership)
