from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

SMTP_TIMEOUT_SECONDS = 15


class MailSender(Protocol):
    async def send(self, message: EmailMessage) -> None:
        """Raise an exception unless the message was accepted."""


class SmtpMailSender:
    def __init__(self, smtp_url: AnyUrl) -> None:
        self._url = smtp_url

    async def send(self, message: EmailMessage) -> None:
        url = self._url
        # A password requires TLS. Without one, `start_tls=None` uses TLS if the server offers it.
        requires_start_tls = url.scheme == "smtp" and url.username is not None
        await aiosmtplib.send(
            message,
            hostname=url.host,
            port=url.port,
            username=unquote(url.username) if url.username else None,
            password=unquote(url.password) if url.password else None,
            use_tls=url.scheme == "smtps",
            start_tls=True if requires_start_tls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
