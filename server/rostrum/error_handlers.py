"""Converts every exception to the `{code, message}` response."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from rostrum.database import UNAVAILABILITY_ERRORS, is_unavailability_error
from rostrum.errors import ApiError
from rostrum.logs import log_error
from rostrum.schemas import ErrorResponse

DATA_EXCEPTION_CLASS = "22"
FOREIGN_KEY_VIOLATION = "23503"


def describe_error(error: Exception) -> tuple[int, ErrorResponse]:
    """Return the HTTP status and body for `error`. Socket events use the same body."""
    if isinstance(error, ApiError):
        body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
        return error.status_code, body
    if isinstance(error, RequestValidationError | ValidationError):
        fields = {
            ".".join(str(part) for part in issue["loc"] if part != "body"): issue["msg"]
            for issue in error.errors()
        }
        return 422, ErrorResponse(code="invalid_input", message="Validation failed", fields=fields)
    if isinstance(error, HTTPException):
        code = "too_large" if error.status_code == 413 else HTTPStatus(error.status_code).name
        return error.status_code, ErrorResponse(code=code.lower(), message=error.detail)
    if isinstance(error, DBAPIError):
        sql_state = getattr(error.orig, "sqlstate", None) or ""
        if sql_state.startswith(DATA_EXCEPTION_CLASS):
            return 422, ErrorResponse(code="invalid_input", message="A value cannot be stored")
        if sql_state == FOREIGN_KEY_VIOLATION:
            return 404, ErrorResponse(code="not_found", message="A referenced row was deleted")
    log_error(error)
    if is_unavailability_error(error):
        return 503, ErrorResponse(
            code="server_error", message="The database or disk is unavailable"
        )
    return 500, ErrorResponse(code="server_error", message="Internal server error")


def build_error_response(error: Exception) -> JSONResponse:
    status_code, body = describe_error(error)
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


async def handle_error(request: Request, error: Exception) -> JSONResponse:
    return build_error_response(error)


def add_error_handlers(app: FastAPI) -> None:
    # Starlette raises again after the handler for `Exception`, so known classes are listed too.
    known_classes = (
        ApiError,
        RequestValidationError,
        HTTPException,
        DBAPIError,
        *UNAVAILABILITY_ERRORS,
    )
    for error_class in (*known_classes, Exception):
        app.add_exception_handler(error_class, handle_error)
