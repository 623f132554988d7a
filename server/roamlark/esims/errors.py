from roamlark.core.errors import ConflictError, NotFoundError, UnavailableError


class StoreUnavailableError(UnavailableError):
    code = "esim_store_unavailable"


class PackageNotFoundError(NotFoundError):
    code = "esim_package_not_found"


class PriceChangedError(ConflictError):
    code = "esim_price_changed"


class NotIssuedError(ConflictError):
    code = "esim_not_issued"
