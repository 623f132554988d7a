from roamlark.core.errors import ConflictError, InvalidRequestError, NotFoundError


class PlanNotFoundError(NotFoundError):
    code = "plan_not_found"


class ItemNotFoundError(NotFoundError):
    code = "plan_item_not_found"


class InvitationNotFoundError(NotFoundError):
    code = "invitation_not_found"


class InvalidDatesError(InvalidRequestError):
    code = "plan_dates_invalid"


class DayOutOfRangeError(ConflictError):
    code = "plan_day_out_of_range"


class ItemLimitError(ConflictError):
    code = "plan_item_limit_reached"


class GuestLimitError(ConflictError):
    code = "guest_limit_reached"


class InvitationUsedError(ConflictError):
    code = "invitation_used"
