"""Distributes the broker's notifications to the sockets of this process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from enum import Enum, auto
from uuid import UUID

from haulbook.companies.models import Company
from haulbook.database import SessionFactory
from haulbook.live.broker import AccessChanged, DriverChanged, LiveBroker, Notification, PositionChanged
from haulbook.live.schemas import DriverMessage, PositionMessage
from haulbook.live.snapshot import build_snapshot

MAX_QUEUED_MESSAGE_COUNT = 1000

logger = logging.getLogger(__name__)


class SocketCommand(Enum):
    CHECK_ACCESS = auto()
    SEND_SNAPSHOT = auto()
    CLOSE = auto()


# A `str` is a message, serialized once for all the sockets of its company.
SocketItem = str | SocketCommand
SocketQueue = asyncio.Queue[SocketItem]


def _enqueue_item(queue: SocketQueue, item: SocketItem) -> None:
    """Replace the backlog of a client that reads too slowly with one snapshot."""
    if queue.qsize() < MAX_QUEUED_MESSAGE_COUNT:
        queue.put_nowait(item)
        return
    while not queue.empty():
        queue.get_nowait()
    queue.put_nowait(SocketCommand.SEND_SNAPSHOT)


class LiveHub:
    def __init__(self, session_factory: SessionFactory, broker: LiveBroker) -> None:
        self.session_factory = session_factory
        self.broker = broker
        self.queues_by_company_id: dict[UUID, set[SocketQueue]] = {}

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        notifications: asyncio.Queue[Notification] = asyncio.Queue()
        async with asyncio.TaskGroup() as tasks:
            listener = tasks.create_task(self.broker.listen(notifications.put_nowait, self.resend_snapshots))
            dispatcher = tasks.create_task(self.dispatch_notifications(notifications))
            yield
            listener.cancel()
            dispatcher.cancel()

    @contextmanager
    def subscribe(self, company_id: UUID) -> Iterator[SocketQueue]:
        queue = SocketQueue()
        queues = self.queues_by_company_id.setdefault(company_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self.queues_by_company_id[company_id]

    def broadcast_item(self, company_id: UUID, item: SocketItem) -> None:
        for queue in self.queues_by_company_id.get(company_id, ()):
            _enqueue_item(queue, item)

    def resend_snapshots(self) -> None:
        for company_id in self.queues_by_company_id:
            self.broadcast_item(company_id, SocketCommand.SEND_SNAPSHOT)

    async def dispatch_notifications(self, notifications: asyncio.Queue[Notification]) -> None:
        """Handle one notification at a time, so that sockets receive changes in commit order."""
        while True:
            notification = await notifications.get()
            if notification.company_id not in self.queues_by_company_id:
                continue
            try:
                item = await self.build_item(notification)
            except Exception:
                logger.exception("Cannot load the live update for company_id=%s", notification.company_id)
                item = SocketCommand.SEND_SNAPSHOT
            self.broadcast_item(notification.company_id, item)

    async def build_item(self, notification: Notification) -> SocketItem:
        match notification:
            case PositionChanged():
                return PositionMessage(position=notification.position).model_dump_json(by_alias=True)
            case DriverChanged():
                return (await self.load_driver_message(notification)).model_dump_json(by_alias=True)
            case AccessChanged():
                return SocketCommand.CHECK_ACCESS

    async def load_driver_message(self, change: DriverChanged) -> DriverMessage:
        async with self.session_factory() as session:
            company = await session.get_one(Company, change.company_id)
            snapshot = await build_snapshot(session, company, change.driver_id)
        driver = next(iter(snapshot.drivers), None)
        return DriverMessage(driver_id=change.driver_id, driver=driver, shift_id=change.shift_id)
