from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from roamlark.core.errors import UnavailableError
from roamlark.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(UnavailableError):
    code = "mail_delivery_failed"


class MailSender(Protocol):
    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message. Raise `MailDeliveryError` if it is not accepted."""


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.smtp_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value(),
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from error


def create_mail_sender(settings: Settings) -> MailSender | None:
    return SmtpMailSender(settings) if settings.smtp_host else None
