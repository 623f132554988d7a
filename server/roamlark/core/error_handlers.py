"""Converts exceptions into `ErrorRead` responses."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from redis.exceptions import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from roamlark.core.errors import AppError, InvalidRequestError, UnavailableError
from roamlark.core.schemas import ErrorRead

STORAGE_ERRORS = (OperationalError, PoolTimeoutError, RedisError)

logger = structlog.get_logger()


def build_error_response(error: AppError) -> JSONResponse:
    params = {to_camel(name): value for name, value in error.params.items()}
    body = ErrorRead(code=error.code, detail=error.detail, params=params)
    return JSONResponse(body.model_dump(), status_code=error.status_code)


def log_storage_error(error: Exception) -> None:
    """Omit the stack: during an outage every request fails, and formatting it is slow."""
    error_type = type(getattr(error, "orig", error))
    logger.error("storage_unavailable", error_type=f"{error_type.__module__}.{error_type.__name__}")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> JSONResponse:
        if isinstance(error, UnavailableError):
            logger.warning("service_unavailable", code=error.code, detail=error.detail)
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI's own handler echoes the input, which can contain unmasked text.
        causes = [f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors()]
        return build_error_response(InvalidRequestError("; ".join(causes)))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        # The name of status 413 differs between Python versions.
        code = "body_too_large" if status == 413 else status.name.lower()
        body = ErrorRead(code=code, detail=error.detail, params={})
        return JSONResponse(body.model_dump(), status_code=status, headers=error.headers)

    async def handle_storage_error(request: Request, error: Exception) -> JSONResponse:
        log_storage_error(error)
        return build_error_response(UnavailableError("PostgreSQL or Redis is unavailable"))

    for error_type in STORAGE_ERRORS:
        app.add_exception_handler(error_type, handle_storage_error)
