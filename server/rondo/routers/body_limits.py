from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from rondo.routers.error_handlers import build_error_response
from rondo.schemas.base import ErrorResponse

# An upload route overrides it with `max_body_size`: its file's limit plus the overhead.
MAX_BODY_BYTES = 64 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def is_plain_text_refusal(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        and Headers(scope=message)["content-type"].startswith("text/plain")
    )


class BodyLimitMiddleware:
    """Starlette's body limit, with the API's error body in place of its plain-text one."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_refusal(message):
                is_replaced = True
                body = ErrorResponse(code="payload_too_large", message="The body is too large")
                await build_error_response(message["status"], body)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)
