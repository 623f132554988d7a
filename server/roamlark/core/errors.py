"""Errors that services raise. The app translates `code`; the message is for developers."""

from typing import ClassVar


class AppError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, detail: str, **params: str | int | float) -> None:
        """`params` are values for the app's translated message, such as a limit or a distance."""
        super().__init__(detail)
        self.detail = detail
        self.params = params


class UnauthorizedError(AppError):
    """A missing or invalid session token. The app signs out on status 401."""

    status_code = 401
    code = "unauthorized"


class ForbiddenError(AppError):
    status_code = 403
    code = "forbidden"


class NotFoundError(AppError):
    status_code = 404
    code = "not_found"


class ConflictError(AppError):
    status_code = 409
    code = "conflict"


class InvalidRequestError(AppError):
    status_code = 422
    code = "invalid_request"


class RateLimitError(AppError):
    status_code = 429
    code = "rate_limited"


class InternalError(AppError):
    status_code = 500
    code = "internal_error"


class UnavailableError(AppError):
    status_code = 503
    code = "unavailable"
