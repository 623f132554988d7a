from dev.controls import Control
from dev.store import DevStore
from roamlark.adapters.esim import EsimProvisioner
from roamlark.core.clock import Clock
from roamlark.settings import Settings

CONTROLS: list[Control] = []


def create_fake_esim_provisioner(
    settings: Settings, store: DevStore, clock: Clock
) -> EsimProvisioner:
    return None
