"""Replacements for the services that need PostgreSQL or an SMTP server."""

import asyncio
from collections.abc import Callable, Sequence
from email.message import EmailMessage
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.dialects import sqlite
from sqlalchemy.orm import Session
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.live.broker import Notification, NotificationHandler
from haulbook.shifts.models import TrackPoint
from haulbook.shifts.schemas import TrackPointCreate


class FakeGeocoder:
    async def find_address(self, session: AsyncSession, lat: float, lon: float) -> str:
        return "1 Test Street"


class FakeMailSender:
    """Prints each message to the console, and keeps it for `GET /dev/mail`."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def send(self, message: EmailMessage) -> None:
        self.messages.append(message)
        print(f"--- Mail to {message['To']}: {message['Subject']}\n{message.get_content()}---", flush=True)


class FakeJobLock:
    async def try_acquire(self, session: AsyncSession, job_name: str) -> bool:
        return True


class InMemoryLiveBroker:
    def __init__(self) -> None:
        self._queue: asyncio.Queue[Notification] = asyncio.Queue()

    def publish(self, session: Session, notifications: Sequence[Notification]) -> None:
        @event.listens_for(session, "after_commit", once=True)
        def enqueue_notifications(_session: Session) -> None:
            for notification in notifications:
                self._queue.put_nowait(notification)

    async def listen(self, on_notification: NotificationHandler, on_connect: Callable[[], None]) -> None:
        on_connect()
        while True:
            on_notification(await self._queue.get())


async def insert_sqlite_track_points(
    session: AsyncSession, shift_id: UUID, points: Sequence[TrackPointCreate]
) -> None:
    if rows := [{"shift_id": shift_id, **point.model_dump()} for point in points]:
        await session.exec(sqlite.insert(TrackPoint).on_conflict_do_nothing(), params=rows)
