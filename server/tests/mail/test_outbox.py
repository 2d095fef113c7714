from datetime import timedelta

import pytest

from haulbook.mail.outbox import queue_mail
from haulbook.mail.templates import MailText


@pytest.fixture(autouse=True)
async def queued_mail(session, manager):
    queue_mail(session, manager.user.id, MailText("Subject", "Body"), lifetime=timedelta(days=1))
    await session.commit()


@pytest.fixture
def fail_delivery(services, deliver_mail):
    async def fail_delivery():
        services.mail_sender.is_available = False
        await deliver_mail()
        services.mail_sender.is_available = True

    return fail_delivery


async def test_message_is_sent_once(deliver_mail, manager):
    await deliver_mail()

    assert [message["To"] for message in await deliver_mail()] == [manager.user.email]


async def test_failed_message_is_retried_after_30_seconds(fail_delivery, deliver_mail, advance_clock):
    await fail_delivery()

    advance_clock(timedelta(seconds=30))

    assert len(await deliver_mail()) == 1


async def test_second_retry_waits_longer(fail_delivery, deliver_mail, advance_clock):
    for _ in range(2):
        await fail_delivery()
        advance_clock(timedelta(seconds=30))

    assert await deliver_mail() == []


async def test_retry_delay_is_at_most_15_minutes(fail_delivery, deliver_mail, advance_clock):
    for _ in range(10):
        await fail_delivery()
        advance_clock(timedelta(minutes=15))

    assert len(await deliver_mail()) == 1


async def test_unsendable_message_does_not_block_the_others(session, manager, deliver_mail):
    queue_mail(session, manager.user.id, MailText("Invalid\nheader", "Body"), lifetime=timedelta(days=1))
    await session.commit()

    assert [message["Subject"] for message in await deliver_mail()] == ["Subject"]


async def test_expired_message_is_not_sent(deliver_mail, advance_clock):
    advance_clock(timedelta(days=1))

    assert await deliver_mail() == []
