from roamlark.core.errors import ConflictError


class PlanChangedError(ConflictError):
    code = "trip_plan_changed"


class DayOverError(ConflictError):
    code = "trip_day_over"
