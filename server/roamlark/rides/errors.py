from roamlark.core.errors import ConflictError, ForbiddenError, InvalidRequestError


class PickupInPastError(InvalidRequestError):
    code = "ride_pickup_in_past"


class PickupTooFarAheadError(InvalidRequestError):
    code = "ride_pickup_too_far_ahead"


class SameLocationError(InvalidRequestError):
    code = "ride_same_location"


class RideAlreadyBookedError(ConflictError):
    code = "ride_already_booked"


class NoRideProviderError(ConflictError):
    code = "ride_provider_missing"


class InvalidSignatureError(ForbiddenError):
    code = "invalid_signature"
