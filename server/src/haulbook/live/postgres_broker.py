import asyncio
import logging
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field

import asyncpg
from pydantic import TypeAdapter
from sqlalchemy import text
from sqlalchemy.orm import Session

from haulbook.database import CONNECT_TIMEOUT_SECONDS
from haulbook.live.broker import Notification, NotificationHandler, PositionChanged

CHANNEL = "live_updates"
LISTENER_APPLICATION_NAME = "haulbook-live-listener"
KEEPALIVE_INTERVAL_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1

NOTIFY = text("SELECT pg_notify(:channel, :payload)")
# NOTIFY serializes commits, so a position, which the next one replaces, does not wait for the disk.
NOTIFY_WITH_ASYNCHRONOUS_COMMIT = text(
    "SELECT pg_notify(:channel, :payload), set_config('synchronous_commit', 'off', true)"
)
NOTIFICATION_ADAPTER: TypeAdapter[Notification] = TypeAdapter(Notification)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PostgresLiveBroker:
    """Uses LISTEN/NOTIFY, with one listening connection per process outside the pool."""

    database_url: str = field(repr=False)

    def publish(self, session: Session, notifications: Sequence[Notification]) -> None:
        for notification in notifications:
            is_position = isinstance(notification, PositionChanged)
            session.connection().execute(
                NOTIFY_WITH_ASYNCHRONOUS_COMMIT if is_position else NOTIFY,
                {"channel": CHANNEL, "payload": notification.model_dump_json()},
            )

    async def listen(self, on_notification: NotificationHandler, on_connect: Callable[[], None]) -> None:
        while True:
            try:
                await self.listen_until_disconnected(on_notification, on_connect)
            except Exception as error:
                logger.warning("Live update listener has no database connection: %r", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(
        self, on_notification: NotificationHandler, on_connect: Callable[[], None]
    ) -> None:
        def handle_payload(_connection: object, _pid: int, _channel: str, payload: object) -> None:
            on_notification(NOTIFICATION_ADAPTER.validate_json(str(payload)))

        connection = await asyncpg.connect(
            self.database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"application_name": LISTENER_APPLICATION_NAME},
        )
        disconnected = asyncio.Event()
        connection.add_termination_listener(lambda _connection: disconnected.set())
        try:
            await connection.add_listener(CHANNEL, handle_payload)
            on_connect()
            while not disconnected.is_set():
                try:
                    await asyncio.wait_for(disconnected.wait(), KEEPALIVE_INTERVAL_SECONDS)
                except TimeoutError:
                    # Only a query reveals a connection that the network dropped without closing it.
                    await connection.execute("SELECT 1")
        finally:
            connection.terminate()
