from dev.fakes import ai, entitlement, esim, identity, mail, ocr, payment, ride, sms
from dev.fakes.clock import OffsetClock
from dev.store import DevStore
from roamlark.adapters.container import Adapters
from roamlark.core.clock import Clock
from roamlark.settings import Settings

CONTROLS = [
    *mail.CONTROLS,
    *sms.CONTROLS,
    *ai.CONTROLS,
    *ride.CONTROLS,
    *ocr.CONTROLS,
    *payment.CONTROLS,
    *esim.CONTROLS,
    *entitlement.CONTROLS,
]


def create_fake_adapters(settings: Settings, clock: Clock | None = None) -> Adapters:
    store = DevStore(settings)
    clock = clock or OffsetClock(store)
    return Adapters(
        clock=clock,
        mail_sender=mail.FakeMailSender(store),
        sms_sender=sms.FakeSmsSender(store),
        identity_platforms=identity.create_fake_identity_platforms(store),
        apple_token_client=identity.FakeAppleTokenClient(store),
        ai_provider=ai.create_controlled_ai_provider(settings, store),
        ride_provider=ride.create_fake_ride_provider(settings, store, clock),
        receipt_reader=ocr.create_fake_receipt_reader(settings, store, clock),
        payment_processor=payment.create_fake_payment_processor(settings, store, clock),
        esim_provisioner=esim.create_fake_esim_provisioner(settings, store, clock),
        entitlement_verifier=entitlement.FakeEntitlementVerifier(store),
    )
