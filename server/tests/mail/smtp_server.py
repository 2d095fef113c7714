from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.server_process import WAIT_TIMEOUT_SECONDS, find_free_port


class Mailbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(**options):
    mailbox = Mailbox()
    controller = Controller(
        mailbox, hostname="127.0.0.1", port=mailbox.port, ready_timeout=WAIT_TIMEOUT_SECONDS, **options
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
