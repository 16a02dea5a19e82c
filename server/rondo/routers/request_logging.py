import re
from http import HTTPStatus
from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "X-Request-ID"
# The ids of common proxies: a UUID, with or without hyphens.
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f-]{32,36}")

logger = structlog.get_logger()


def get_request_id(scope: Scope) -> str:
    proxy_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid4().hex


class RequestLoggingMiddleware:
    """Logs one line per request, and adds its id to the response and to every other line."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = get_request_id(scope)
        scope.setdefault("state", {})["request_id"] = request_id
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = perf_counter()
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request_finished",
                method=scope["method"],
                # The template, not the URL, which may hold a calendar token or a client's name.
                route=scope["route"].path if "route" in scope else None,
                status_code=status_code,
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
            )
