import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from aiosmtplib import SMTPConnectError, SMTPException
from pydantic import AnyUrl

from haulbook.mail.models import OutboxMessage
from haulbook.mail.outbox import build_email
from haulbook.mail.sender import SmtpMailSender
from tests.mail.smtp_server import run_smtp_server
from tests.server_process import find_free_port


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose certificate this process trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"mail@example.com", b"pass/word"), handled=False)


async def send_mail(smtp_url):
    message = OutboxMessage(subject="日常点検でNG", body="ブレーキ液の量")
    email = build_email(message, "Haulbook <haulbook@example.com>", "mika@example.com")
    await SmtpMailSender(AnyUrl(smtp_url)).send(email)


async def test_japanese_text_arrives_unchanged():
    with run_smtp_server() as mailbox:
        await send_mail(f"smtp://127.0.0.1:{mailbox.port}")

    [message] = mailbox.messages
    assert (message["Subject"], message.get_content().strip()) == ("日常点検でNG", "ブレーキ液の量")


async def test_smtp_url_authenticates_over_starttls(tls_context):
    with run_smtp_server(
        tls_context=tls_context, authenticator=check_credentials, auth_required=True
    ) as mailbox:
        await send_mail(f"smtp://mail%40example.com:pass%2Fword@127.0.0.1:{mailbox.port}")

    assert len(mailbox.messages) == 1


async def test_smtps_url_connects_with_tls(tls_context):
    with run_smtp_server(ssl_context=tls_context) as mailbox:
        await send_mail(f"smtps://127.0.0.1:{mailbox.port}")

    assert len(mailbox.messages) == 1


async def test_password_is_never_sent_without_tls():
    with (
        run_smtp_server(authenticator=check_credentials, auth_require_tls=False) as mailbox,
        pytest.raises(SMTPException, match="STARTTLS"),
    ):
        await send_mail(f"smtp://mail%40example.com:pass%2Fword@127.0.0.1:{mailbox.port}")


async def test_unreachable_server_fails_the_delivery():
    with pytest.raises(SMTPConnectError):
        await send_mail(f"smtp://127.0.0.1:{find_free_port()}")
