from typing import Protocol
from zlib import crc32

from sqlmodel import BigInteger, cast, func, select
from sqlmodel.ext.asyncio.session import AsyncSession


class JobLock(Protocol):
    async def try_acquire(self, session: AsyncSession, job_name: str) -> bool:
        """Lock `job_name` until the transaction ends, or return False if another worker holds it."""


class PostgresJobLock:
    async def try_acquire(self, session: AsyncSession, job_name: str) -> bool:
        lock_key = cast(crc32(f"haulbook.jobs.{job_name}".encode()), BigInteger)
        return bool(await session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))
