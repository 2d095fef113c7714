from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class RateLimit:
    action: str
    max_attempts: int
    window: timedelta = timedelta(minutes=15)


# Per email address
SIGN_UP_LIMIT = RateLimit("sign_up", max_attempts=10)
SIGN_IN_LIMIT = RateLimit("sign_in", max_attempts=10)
RESET_REQUEST_LIMIT = RateLimit("reset_request", max_attempts=5, window=timedelta(hours=1))
RESET_CONFIRM_LIMIT = RateLimit("reset_confirm", max_attempts=20, window=timedelta(days=1))

# Per user
PASSWORD_CHECK_LIMIT = RateLimit("password_check", max_attempts=10)
INVITE_CODE_LIMIT = RateLimit("invite_code", max_attempts=10)
