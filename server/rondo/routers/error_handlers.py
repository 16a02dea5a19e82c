from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException

from rondo.database_errors import is_transient_database_error
from rondo.errors import RondoError
from rondo.routers.request_logging import REQUEST_ID_HEADER
from rondo.schemas.base import ErrorResponse

HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "payload_too_large"}
RETRY_AFTER_SECONDS = 2

logger = structlog.get_logger()


def build_error_response(status_code: int, body: ErrorResponse) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(RondoError)
    async def handle_refusal(_request: Request, error: RondoError) -> JSONResponse:
        return build_error_response(error.status_code, ErrorResponse.model_validate(error))

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # Only locations and types are reported: the rejected input may be a password or a card.
        fields = {str(issue["loc"][-1]): issue["type"] for issue in error.errors()}
        message = ", ".join(f"{name}: {code}" for name, code in fields.items())
        body = ErrorResponse(code="validation_failed", message=message, fields=fields)
        return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
        response = build_error_response(
            error.status_code, ErrorResponse(code=code, message=error.detail)
        )
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(SQLAlchemyError)
    @app.exception_handler(OSError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        if not is_transient_database_error(error):
            raise error
        logger.warning("service_unavailable", exc_info=error)
        body = ErrorResponse(code="service_unavailable", message="Temporary failure; retry")
        response = build_error_response(HTTPStatus.SERVICE_UNAVAILABLE, body)
        response.headers["Retry-After"] = str(RETRY_AFTER_SECONDS)
        return response

    # Runs outside every middleware. Starlette then raises the error again, and Uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
        body = ErrorResponse(code="internal_error", message="Unexpected server error")
        response = build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
        response.headers[REQUEST_ID_HEADER] = request.state.request_id
        return response
