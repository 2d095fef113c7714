"""Mail is stored in the transaction that causes it and sent by a job, so no request waits for SMTP."""

import logging
from datetime import timedelta
from email import policy
from email.message import EmailMessage
from email.utils import parseaddr
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.models import User
from haulbook.clock import get_current_time
from haulbook.mail.models import OutboxMessage
from haulbook.mail.sender import MailSender
from haulbook.mail.templates import MailText

logger = logging.getLogger(__name__)

BATCH_SIZE = 20
FIRST_RETRY_DELAY_SECONDS = 30
MAX_RETRY_DELAY_SECONDS = 15 * 60


def queue_mail(session: AsyncSession, user_id: UUID, text: MailText, lifetime: timedelta) -> None:
    now = get_current_time()
    session.add(
        OutboxMessage(
            user_id=user_id,
            subject=text.subject,
            body=text.body,
            next_attempt_at=now,
            expires_at=now + lifetime,
        )
    )


def build_email(message: OutboxMessage, mail_from: str, recipient: str) -> EmailMessage:
    _, sender_address = parseaddr(mail_from)
    email = EmailMessage(policy.default.clone(cte_type="7bit"))
    email["From"] = mail_from
    email["To"] = recipient
    email["Subject"] = message.subject
    email["Date"] = get_current_time()
    # The id is the same on every attempt, so a mailbox can discard a duplicate.
    email["Message-ID"] = f"<{message.id.hex}@{sender_address.rpartition('@')[2]}>"
    email.set_content(message.body)
    return email


async def _schedule_retry(session: AsyncSession, message: OutboxMessage) -> None:
    delay_seconds = min(FIRST_RETRY_DELAY_SECONDS * 2**message.attempt_count, MAX_RETRY_DELAY_SECONDS)
    await session.exec(
        update(OutboxMessage)
        .where(col(OutboxMessage.id) == message.id)
        .values(
            attempt_count=message.attempt_count + 1,
            next_attempt_at=get_current_time() + timedelta(seconds=delay_seconds),
        )
    )


async def send_due_mail(session: AsyncSession, sender: MailSender, mail_from: str) -> None:
    now = get_current_time()
    due_messages = await session.exec(
        select(OutboxMessage, User.email)
        .join(User)
        .where(OutboxMessage.next_attempt_at <= now, OutboxMessage.expires_at > now)
        .order_by(col(OutboxMessage.attempt_count), col(OutboxMessage.next_attempt_at))
        .limit(BATCH_SIZE)
    )

    sent_ids = []
    failed_messages = []
    for message, recipient in due_messages:
        try:
            await sender.send(build_email(message, mail_from, recipient))
            sent_ids.append(message.id)
        except Exception as error:
            # Whatever its cause, one failure must not roll back the batch and block the other messages.
            logger.warning("Delivery of message_id=%s failed: %r", message.id, error)
            failed_messages.append(message)

    # Rows are written only now, so that no row lock is held while the SMTP server is slow.
    await session.exec(delete(OutboxMessage).where(col(OutboxMessage.id).in_(sent_ids)))
    for message in failed_messages:
        await _schedule_retry(session, message)
