from roamlark.adapters.esim import EsimProvisioner
from roamlark.adapters.payment import PaymentProcessor
from roamlark.core.runtime import Runtime
from roamlark.esims.errors import StoreUnavailableError


def has_esim_store(runtime: Runtime) -> bool:
    return None not in (runtime.adapters.esim_provisioner, runtime.adapters.payment_processor)


def require_esim_store(runtime: Runtime) -> None:
    if not has_esim_store(runtime):
        raise StoreUnavailableError("ESIM_API_URL or PAYMENT_API_URL is not set")


def get_processor(runtime: Runtime) -> PaymentProcessor:
    if runtime.adapters.payment_processor is None:
        raise StoreUnavailableError("PAYMENT_API_URL is not set")
    return runtime.adapters.payment_processor


def get_provisioner(runtime: Runtime) -> EsimProvisioner:
    if runtime.adapters.esim_provisioner is None:
        raise StoreUnavailableError("ESIM_API_URL is not set")
    return runtime.adapters.esim_provisioner
