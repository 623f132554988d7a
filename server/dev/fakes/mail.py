import re

import structlog

from dev.controls import Control
from dev.store import DevStore
from roamlark.adapters.mail import MailDeliveryError

MAIL_CONTROL = Control("mail", "E-mail delivery", ("deliver", "fail"))
CONTROLS = [MAIL_CONTROL]
LAST_CODE_KEY = "last_code"

logger = structlog.get_logger()


def record_one_time_code(store: DevStore, *, address: str, message: str) -> None:
    """Log the code in `message` and keep it for the preview's panel."""
    if match := re.search(r"\b\d{6}\b", message):
        store.set_value(LAST_CODE_KEY, {"address": address, "code": match[0]})
        logger.info("one_time_code", address=address, code=match[0])


class FakeMailSender:
    def __init__(self, store: DevStore) -> None:
        self._store = store

    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        if MAIL_CONTROL.get_value(self._store) == "fail":
            raise MailDeliveryError("control mail is set to fail")
        record_one_time_code(self._store, address=recipient, message=body)
