from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.models import AuthSession, PasswordResetCode
from haulbook.clock import get_current_time
from haulbook.mail.models import OutboxMessage
from haulbook.rate_limits.models import RateLimitCounter


async def delete_expired_rows(session: AsyncSession) -> None:
    now = get_current_time()
    for table in (AuthSession, PasswordResetCode, RateLimitCounter, OutboxMessage):
        await session.exec(delete(table).where(col(table.expires_at) <= now))
