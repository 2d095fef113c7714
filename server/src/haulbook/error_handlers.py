"""Renders every failure as an `ErrorResponse`."""

import logging
from collections.abc import Mapping, Sequence
from typing import Any

from asgi_correlation_id import correlation_id
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from haulbook.database import DatabaseUnavailableError
from haulbook.errors import ApiError, ErrorCode
from haulbook.schemas import ErrorResponse

logger = logging.getLogger(__name__)

DEADLOCK_SQLSTATE = "40P01"
MAX_DESCRIBED_ERROR_COUNT = 5
FRAMEWORK_ERROR_CODES = {
    401: ErrorCode.UNAUTHENTICATED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def render_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, detail=error.detail)
    return JSONResponse(body.model_dump(), error.code.status, error.headers)


def _describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name each field and its rule. The input is omitted: it can be a password, or NaN, which JSON lacks."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg']}" for error in errors[:MAX_DESCRIBED_ERROR_COUNT]
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        return render_error(ApiError(ErrorCode.VALIDATION_ERROR, _describe_validation_errors(error.errors())))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> Response:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.VALIDATION_ERROR)
        return render_error(ApiError(code, error.detail, headers=error.headers))

    @app.exception_handler(DatabaseUnavailableError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_unavailable_database(request: Request, error: Exception) -> Response:
        logger.error("Database is unavailable: %s", error)
        return render_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable"))

    @app.exception_handler(DBAPIError)
    async def handle_transient_database_error(request: Request, error: DBAPIError) -> Response:
        if getattr(error.orig, "sqlstate", None) == DEADLOCK_SQLSTATE:
            logger.warning("Transaction was rolled back after a deadlock")
            return render_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE, "deadlock; retry the request"))
        if not error.connection_invalidated:
            raise error
        return await handle_unavailable_database(request, DatabaseUnavailableError("connection was lost"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        return render_error(
            ApiError(ErrorCode.INTERNAL_ERROR, f"see request_id={correlation_id.get()} in the log")
        )
