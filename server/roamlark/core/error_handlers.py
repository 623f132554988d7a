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

logger = structlog.get_logger()


def build_error_response(error: AppError) -> JSONResponse:
    params = {to_camel(name): value for name, value in error.params.items()}
    body = ErrorRead(code=error.code, detail=error.detail, params=params)
    return JSONResponse(body.model_dump(), status_code=error.status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> JSONResponse:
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

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(RedisError)
    async def handle_storage_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("storage_unavailable", exc_info=error)
        return build_error_response(UnavailableError("PostgreSQL or Redis is unavailable"))
