from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from rondo.errors import RondoError
from rondo.schemas.base import ErrorResponse

HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "payload_too_large"}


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

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        body = ErrorResponse(code="internal_error", message="Unexpected server error")
        return build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
