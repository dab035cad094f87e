"""Errors that reach the client as `{code, message}`."""


class ApiError(Exception):
    """A refused request. The app maps `code` to its own text; `message` is for developers."""

    status_code = 400

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The row is missing, or the caller may not know that it exists."""

    status_code = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} {resource_id} was not found")


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class UnsupportedMediaError(ApiError):
    status_code = 415


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429
