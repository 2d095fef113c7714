from fastapi import APIRouter

from haulbook.auth import password_reset, service
from haulbook.auth.dependencies import CurrentCaller
from haulbook.auth.passwords import hash_password
from haulbook.auth.schemas import (
    PasswordResetConfirmation,
    PasswordResetRequest,
    SignInRequest,
    SignUpRequest,
    TokenResponse,
)
from haulbook.database import DatabaseSession
from haulbook.errors import ApiError, ErrorCode
from haulbook.rate_limits.dependencies import RequestRateLimiter
from haulbook.rate_limits.limits import RESET_CONFIRM_LIMIT, RESET_REQUEST_LIMIT, SIGN_IN_LIMIT, SIGN_UP_LIMIT
from haulbook.settings import AppSettings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/sign-up", status_code=201)
async def sign_up(
    body: SignUpRequest, limiter: RequestRateLimiter, session: DatabaseSession, settings: AppSettings
) -> TokenResponse:
    await limiter.count_attempt(SIGN_UP_LIMIT, body.email)
    password_hash = await hash_password(body.password, settings.bcrypt_rounds)
    user = await service.create_user(session, body.email, password_hash)
    return service.start_auth_session(session, user.id, settings.secret_key)


@router.post("/sign-in")
async def sign_in(
    body: SignInRequest, limiter: RequestRateLimiter, session: DatabaseSession, settings: AppSettings
) -> TokenResponse:
    # In this order, the limiter's commit frees the connection for the duration of the password check.
    user = await service.find_user(session, body.email)
    await limiter.count_attempt(SIGN_IN_LIMIT, body.email)
    user = await service.verify_credentials(session, user, body.password, settings.bcrypt_rounds)
    await limiter.reset_attempts(SIGN_IN_LIMIT, body.email)
    return service.start_auth_session(session, user.id, settings.secret_key)


@router.post("/renew")
async def renew_token(
    caller: CurrentCaller, session: DatabaseSession, settings: AppSettings
) -> TokenResponse:
    """The previous token stays valid until its own expiry, so a lost response signs nobody out."""
    return await service.renew_auth_session(session, caller, settings.secret_key)


@router.post("/sign-out", status_code=204)
async def sign_out(caller: CurrentCaller, session: DatabaseSession) -> None:
    await service.end_auth_session(session, caller)


@router.post("/password-reset", status_code=204)
async def request_password_reset(
    body: PasswordResetRequest, limiter: RequestRateLimiter, session: DatabaseSession, settings: AppSettings
) -> None:
    """Mails a code. An unknown address gets the same response."""
    await limiter.count_attempt(RESET_REQUEST_LIMIT, body.email)
    if user := await service.find_user(session, body.email):
        await password_reset.issue_reset_code(session, user, body.language, settings.secret_key)


@router.post("/password-reset/confirm")
async def confirm_password_reset(
    body: PasswordResetConfirmation,
    limiter: RequestRateLimiter,
    session: DatabaseSession,
    settings: AppSettings,
) -> TokenResponse:
    """Sets the password, revokes every token and signs the user in."""
    await limiter.count_attempt(RESET_CONFIRM_LIMIT, body.email)
    user = await service.find_user(session, body.email)
    if not (user and await password_reset.verify_reset_code(session, user, body.code, settings.secret_key)):
        # The error would otherwise roll back the code's attempt count.
        await session.commit()
        raise ApiError(ErrorCode.INVALID_RESET_CODE, "code is wrong, used or expired")

    password_hash = await hash_password(body.new_password, settings.bcrypt_rounds)
    await service.replace_password(session, user, password_hash)
    await limiter.reset_attempts(SIGN_IN_LIMIT, body.email)
    return service.start_auth_session(session, user.id, settings.secret_key)
