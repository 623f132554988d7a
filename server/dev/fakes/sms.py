from dev.controls import Control
from dev.fakes.mail import record_one_time_code
from dev.store import DevStore
from roamlark.adapters.sms import SmsDeliveryError

SMS_CONTROL = Control("sms", "SMS delivery", ("deliver", "fail"))
CONTROLS = [SMS_CONTROL]


class FakeSmsSender:
    def __init__(self, store: DevStore) -> None:
        self._store = store

    async def send_sms(self, *, phone_number: str, text: str) -> None:
        if SMS_CONTROL.get_value(self._store) == "fail":
            raise SmsDeliveryError("control sms is set to fail")
        record_one_time_code(self._store, address=phone_number, message=text)
