"""Limits concurrent batches, so that many phones uploading a backlog leave connections for other requests."""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Request

from haulbook.errors import ApiError, ErrorCode
from haulbook.settings import DatabaseSettings

# Leaves time to apply the batch within the app's request timeout of 15 s.
ACQUIRE_TIMEOUT_SECONDS = 10


def create_batch_semaphore(settings: DatabaseSettings) -> asyncio.Semaphore:
    return asyncio.Semaphore(max(1, settings.database_pool_size // 2))


async def limit_concurrent_batches(request: Request) -> AsyncIterator[None]:
    """Must run before authentication, which takes a connection."""
    semaphore: asyncio.Semaphore = request.app.state.batch_semaphore
    try:
        async with asyncio.timeout(ACQUIRE_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "too many concurrent batches; retry later") from error
    try:
        yield
    finally:
        semaphore.release()
