"""Refuses an oversized request body before it is buffered."""

from fastapi import Request
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_MAX_BODY_BYTES = 1024 * 1024
BODY_LIMIT_SCOPE_KEY = "promyk.body_limit_bytes"


def set_body_limit(request: Request, limit_bytes: int) -> None:
    """Replace the default limit for this request. Call it before the body is read."""
    request.scope[BODY_LIMIT_SCOPE_KEY] = limit_bytes


def check_body_size(scope: Scope, size_bytes: int) -> None:
    limit_bytes = scope.get(BODY_LIMIT_SCOPE_KEY, DEFAULT_MAX_BODY_BYTES)
    if size_bytes > limit_bytes:
        # FastAPI turns any other exception raised while it reads the body into a 400.
        raise HTTPException(413, f"The request body exceeds {limit_bytes} bytes")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(scope, int(Headers(scope=scope).get("content-length", "0")))

            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(scope, received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
