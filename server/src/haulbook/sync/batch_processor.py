import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from http import HTTPStatus

from haulbook.auth.access import lock_membership
from haulbook.auth.tokens import TokenClaims
from haulbook.database import SessionFactory
from haulbook.errors import ApiError, ErrorCode
from haulbook.services import Services
from haulbook.settings import DatabaseSettings
from haulbook.sync.batch import apply_batch
from haulbook.sync.items import InvalidItem, SyncItem
from haulbook.sync.schemas import SyncResult

# Leaves time to apply the batch within the app's request timeout of 15 s.
ACQUIRE_TIMEOUT_SECONDS = 10


class BatchProcessor:
    def __init__(
        self, settings: DatabaseSettings, services: Services, session_factory: SessionFactory
    ) -> None:
        self.services = services
        self.session_factory = session_factory
        # Many phones that upload a backlog must leave connections for other requests.
        self.semaphore = asyncio.Semaphore(settings.database_pool_size // 2)

    async def process_batch(
        self, claims: TokenClaims, items: Sequence[SyncItem | InvalidItem]
    ) -> list[SyncResult]:
        """Authenticate the caller, apply `items` and commit."""
        async with self._limit_concurrency():
            fast_path = self.services.sync_fast_path
            if fast_path and await fast_path.try_store_batch(claims.auth_session_id, items):
                return [
                    SyncResult(client_id=item.client_id, status=HTTPStatus.OK, code=None) for item in items
                ]

            async with self.session_factory.begin() as session:
                # One batch per member runs at a time, so the rules see all that their other phone sent.
                membership = await lock_membership(session, claims)
                return await apply_batch(session, membership, items, self.services.track_point_writer)

    @asynccontextmanager
    async def _limit_concurrency(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(ACQUIRE_TIMEOUT_SECONDS):
                await self.semaphore.acquire()
        except TimeoutError as error:
            raise ApiError(
                ErrorCode.SERVICE_UNAVAILABLE, "too many concurrent batches; retry later"
            ) from error
        try:
            yield
        finally:
            self.semaphore.release()
