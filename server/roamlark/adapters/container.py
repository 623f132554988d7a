from dataclasses import dataclass

from roamlark.adapters.ai import AiProvider
from roamlark.adapters.apple_tokens import AppleTokenClient
from roamlark.adapters.entitlement import EntitlementVerifier
from roamlark.adapters.esim import EsimProvisioner
from roamlark.adapters.identity import IdentityPlatform
from roamlark.adapters.mail import MailSender
from roamlark.adapters.ocr import ReceiptReader
from roamlark.adapters.payment import PaymentProcessor
from roamlark.adapters.ride import RideProvider
from roamlark.adapters.sms import SmsSender
from roamlark.auth.models import IdentityProvider
from roamlark.core.clock import Clock


@dataclass(frozen=True)
class Adapters:
    """The server's external systems. `None` means not configured.

    An adapter keeps no async client between calls, because each Celery task has its own event loop.
    """

    clock: Clock
    mail_sender: MailSender | None
    sms_sender: SmsSender | None
    identity_platforms: dict[IdentityProvider, IdentityPlatform]
    apple_token_client: AppleTokenClient | None
    ai_provider: AiProvider
    ride_provider: RideProvider | None
    receipt_reader: ReceiptReader
    payment_processor: PaymentProcessor | None
    esim_provisioner: EsimProvisioner | None
    entitlement_verifier: EntitlementVerifier | None
