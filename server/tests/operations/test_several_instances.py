from pydantic import AnyUrl
from sqlmodel import select

from haulbook.mail.models import OutboxMessage
from tests.auth.requests import sign_in
from tests.mail.smtp_server import run_smtp_server
from tests.server_process import ServerProcess, wait_until


async def test_rate_limit_holds_across_processes(client, settings):
    for _ in range(10):
        await sign_in(client)

    async with ServerProcess(settings) as server:
        assert (await sign_in(server.client)).status_code == 429


async def test_two_workers_send_an_alert_once(settings, session, manager, phone):
    async def is_outbox_empty():
        return await session.scalar(select(OutboxMessage.id)) is None

    await phone.save_roll_call(alcoholMgL=0.1)

    with run_smtp_server() as mailbox:
        settings.smtp_url = AnyUrl(f"smtp://127.0.0.1:{mailbox.port}")
        async with ServerProcess(settings, worker_count=2):
            await wait_until(is_outbox_empty)

    assert [message["To"] for message in mailbox.messages] == [manager.user.email]
