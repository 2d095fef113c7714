import math
from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.clock import get_current_time
from haulbook.errors import ApiError, ErrorCode
from haulbook.rate_limits.limits import RateLimit
from haulbook.rate_limits.models import RateLimitCounter


def _build_counter_key(limit: RateLimit, subject: str | UUID) -> str:
    """Hash the subject, so that the table lists no email or IP address."""
    return sha256(f"{limit.action}:{subject}".encode()).hexdigest()


@dataclass(frozen=True)
class RateLimiter:
    session: AsyncSession
    client_network: str
    max_attempts_per_ip: int

    async def count_attempt(self, limit: RateLimit, subject: str | UUID) -> None:
        """Count one attempt for the client's IP address and one for `subject`, and refuse past either limit.

        This commits the session, because a failed attempt must count. Call it before any other write.
        """
        ip_limit = RateLimit(f"{limit.action}_per_ip", self.max_attempts_per_ip)
        await self._increment_counter(ip_limit, self.client_network)
        await self._increment_counter(limit, subject)

    async def reset_attempts(self, limit: RateLimit, subject: str | UUID) -> None:
        key = _build_counter_key(limit, subject)
        await self.session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.key) == key))

    async def _increment_counter(self, limit: RateLimit, subject: str | UUID) -> None:
        now = get_current_time()
        is_expired = col(RateLimitCounter.expires_at) <= now
        result = await self.session.exec(
            insert(RateLimitCounter)
            .values(key=_build_counter_key(limit, subject), attempt_count=1, expires_at=now + limit.window)
            .on_conflict_do_update(
                index_elements=["key"],
                set_={
                    "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                    "expires_at": case((is_expired, now + limit.window), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(col(RateLimitCounter.attempt_count), col(RateLimitCounter.expires_at))
        )
        attempt_count, expires_at = result.one()
        await self.session.commit()

        if attempt_count > limit.max_attempts:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"action={limit.action} exceeds max_attempts={limit.max_attempts}",
                headers={"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
            )
