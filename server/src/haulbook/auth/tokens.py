from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from haulbook.auth.models import AuthSession
from haulbook.clock import get_current_time
from haulbook.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)
CACHED_TOKEN_COUNT = 10_000


@dataclass(frozen=True)
class TokenClaims:
    auth_session_id: UUID
    expires_at: datetime


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(auth_session: AuthSession, secret_key: SecretStr) -> str:
    payload = {"sub": str(auth_session.user_id), "sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(payload, load_signing_key(secret_key), ALGORITHM)


# A phone sends one token with every request. `lru_cache` does not store a failure.
@lru_cache(maxsize=CACHED_TOKEN_COUNT)
def _verify_token(token: str, secret_key: SecretStr) -> TokenClaims:
    try:
        payload = jwt.decode(
            token, load_signing_key(secret_key), [ALGORITHM], options={"require": ["exp", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "token is invalid or expired") from error
    return TokenClaims(UUID(payload["sid"]), datetime.fromtimestamp(payload["exp"], UTC))


def decode_token(token: str, secret_key: SecretStr) -> TokenClaims:
    claims = _verify_token(token, secret_key)
    if claims.expires_at <= get_current_time():
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"token expired at {claims.expires_at}")
    return claims
