from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from haulbook.error_handlers import render_error
from haulbook.errors import ApiError, ErrorCode

MAX_BODY_BYTES = 2 * 1024 * 1024


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text 413 replaced by an `ErrorResponse`.

    A route overrides the limit with `max_body_size`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            if message["type"] == "http.response.start":
                is_too_large = message["status"] == ErrorCode.BODY_TOO_LARGE.status
            if not is_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_too_large:
            response = render_error(ApiError(ErrorCode.BODY_TOO_LARGE, "body exceeds the route's size limit"))
            await response(scope, receive, send)
