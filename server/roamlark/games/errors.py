from roamlark.core.errors import ConflictError, ForbiddenError, InvalidRequestError, NotFoundError


class RoomNotFoundError(NotFoundError):
    code = "room_not_found"


class RoomFullError(ConflictError):
    code = "room_full"


class RoomStartedError(ConflictError):
    code = "room_started"


class SeatRemovedError(ForbiddenError):
    code = "seat_removed"


class ConnectionReplacedError(ConflictError):
    code = "connection_replaced"


class StaleTurnError(ConflictError):
    code = "stale_turn"


class NotYourTurnError(ConflictError):
    code = "not_your_turn"


class IllegalActionError(ConflictError):
    code = "illegal_action"


class NotHostError(ForbiddenError):
    code = "not_host"


class InvalidMessageError(InvalidRequestError):
    code = "invalid_message"
