import pytest

from dev.settings import load_dev_settings
from roamlark.adapters.mail import MailDeliveryError, SmtpMailSender
from tests.fixtures.smtp import Inbox, serve_smtp


async def send_test_mail(inbox, *, security="none"):
    async with serve_smtp(inbox) as port:
        settings = load_dev_settings(
            smtp_host="127.0.0.1",
            smtp_port=port,
            smtp_security=security,
            smtp_sender="Roamlark <hello@roamlark.example>",
        )
        await SmtpMailSender(settings).send_mail(
            recipient="ana@example.com", subject="Your code", body="It is 123456."
        )


async def test_message_reaches_the_recipient():
    inbox = Inbox()

    await send_test_mail(inbox)

    assert (inbox.messages[0]["To"], inbox.get_last_code()) == ("ana@example.com", "123456")


async def test_refusal_raises_a_delivery_error():
    with pytest.raises(MailDeliveryError):
        await send_test_mail(Inbox(reply="554 Transaction failed"))


async def test_starttls_does_not_fall_back_to_plain_text():
    with pytest.raises(MailDeliveryError):
        await send_test_mail(Inbox(), security="starttls")
