import hmac
import secrets
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.models import PasswordResetCode, User
from haulbook.clock import get_current_time
from haulbook.companies.models import Language
from haulbook.mail.outbox import queue_mail
from haulbook.mail.templates import RESET_CODE_TEMPLATES
from haulbook.members.queries import find_user_company

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPTS_PER_CODE = 5


def _hash_reset_code(code: str, secret_key: SecretStr) -> str:
    return hmac.new(secret_key.get_secret_value().encode(), code.encode(), "sha256").hexdigest()


async def issue_reset_code(
    session: AsyncSession, user: User, fallback_language: Language, secret_key: SecretStr
) -> None:
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    lifetime = timedelta(minutes=CODE_LIFETIME_MINUTES)
    values = {
        "code_hash": _hash_reset_code(code, secret_key),
        "attempt_count": 0,
        "expires_at": get_current_time() + lifetime,
    }
    await session.exec(
        insert(PasswordResetCode)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )

    company = await find_user_company(session, user.id)
    template = RESET_CODE_TEMPLATES[company.language if company else fallback_language]
    queue_mail(session, user.id, template.format(code=code, minutes=CODE_LIFETIME_MINUTES), lifetime)


async def verify_reset_code(session: AsyncSession, user: User, code: str, secret_key: SecretStr) -> bool:
    """Count one attempt, and return whether `code` is the user's current code."""
    reset_code = await session.get(PasswordResetCode, user.id, with_for_update=True)
    if reset_code is None or reset_code.expires_at <= get_current_time():
        return False
    reset_code.attempt_count += 1
    if reset_code.attempt_count > MAX_ATTEMPTS_PER_CODE:
        return False
    return hmac.compare_digest(reset_code.code_hash, _hash_reset_code(code, secret_key))
