from typing import Protocol

from roamlark.settings import Settings


class EsimProvisioner(Protocol):
    pass


def create_esim_provisioner(settings: Settings) -> EsimProvisioner | None:
    return None
