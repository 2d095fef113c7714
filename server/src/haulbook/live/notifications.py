"""Notifies open live maps of a change. Nothing is published unless the session commits."""

from uuid import UUID

from sqlalchemy import event
from sqlalchemy.orm import sessionmaker
from sqlmodel import Session
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.database import SessionFactory
from haulbook.live.broker import AccessChanged, DriverChanged, LiveBroker, Notification

PENDING_NOTIFICATIONS_KEY = "pending_live_notifications"


def publish_on_commit(session_factory: SessionFactory, broker: LiveBroker) -> None:
    """Make each session of `session_factory` pass its notifications to `broker`."""
    sync_session_factory = sessionmaker(class_=Session)
    session_factory.configure(sync_session_class=sync_session_factory)

    @event.listens_for(sync_session_factory, "before_commit")
    def publish_pending_notifications(session: Session) -> None:
        # The event also fires for a savepoint.
        if PENDING_NOTIFICATIONS_KEY in session.info and not session.in_nested_transaction():
            broker.publish(session, session.info.pop(PENDING_NOTIFICATIONS_KEY))


def queue_notification(session: AsyncSession, notification: Notification) -> None:
    pending_notifications = session.info.setdefault(PENDING_NOTIFICATIONS_KEY, [])
    if notification not in pending_notifications:
        pending_notifications.append(notification)


def notify_shift_changed(session: AsyncSession, *, company_id: UUID, driver_id: UUID, shift_id: UUID) -> None:
    queue_notification(session, DriverChanged(company_id=company_id, driver_id=driver_id, shift_id=shift_id))


def notify_driver_changed(session: AsyncSession, *, company_id: UUID, driver_id: UUID) -> None:
    queue_notification(session, DriverChanged(company_id=company_id, driver_id=driver_id))


def notify_access_changed(session: AsyncSession, *, company_id: UUID) -> None:
    """Make the company's sockets authenticate again. One that is refused closes."""
    queue_notification(session, AccessChanged(company_id=company_id))
