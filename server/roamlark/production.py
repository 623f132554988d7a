"""The production entry point: settings from the environment, and real adapters."""

from pydantic import ValidationError

from roamlark.adapters.apple_tokens import create_apple_token_client
from roamlark.adapters.container import Adapters
from roamlark.adapters.esim import create_esim_provisioner
from roamlark.adapters.identity import create_identity_platforms
from roamlark.adapters.mail import create_mail_sender
from roamlark.adapters.ocr import create_receipt_reader
from roamlark.adapters.payment import create_payment_processor
from roamlark.adapters.ride import create_ride_provider
from roamlark.adapters.sms import create_sms_sender
from roamlark.concierge.providers.factory import create_ai_provider
from roamlark.core.clock import SystemClock
from roamlark.settings import Settings


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        causes = [
            " ".join([*(str(name).upper() for name in item["loc"]), f"({item['msg']})"])
            for item in error.errors()
        ]
        raise SystemExit(f"Invalid settings: {', '.join(causes)}") from None


def create_adapters(settings: Settings) -> Adapters:
    clock = SystemClock()
    return Adapters(
        clock=clock,
        mail_sender=create_mail_sender(settings),
        sms_sender=create_sms_sender(settings),
        identity_platforms=create_identity_platforms(settings, clock),
        apple_token_client=create_apple_token_client(settings, clock),
        ai_provider=create_ai_provider(settings),
        ride_provider=create_ride_provider(settings),
        receipt_reader=create_receipt_reader(settings),
        payment_processor=create_payment_processor(settings),
        esim_provisioner=create_esim_provisioner(settings),
        # No store is connected, so no proof of purchase is accepted.
        entitlement_verifier=None,
    )
