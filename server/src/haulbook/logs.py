"""Log output that carries the request id and none of the request's data."""

import logging
import time
import traceback
from types import TracebackType

from asgi_correlation_id import CorrelationIdFilter
from starlette.types import ASGIApp, Message, Receive, Scope, Send

access_logger = logging.getLogger("haulbook.access")

ExceptionInfo = tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, because those of PostgreSQL and Pydantic quote the rejected values."""

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        sections = []
        _, error, _ = exception_info
        while error is not None:
            frames = "".join(traceback.format_tb(error.__traceback__))
            sections.append(f"{type(error).__module__}.{type(error).__qualname__}\n{frames}")
            error = error.__cause__
        return "Caused by ".join(sections).rstrip()


LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"request_id": {"()": CorrelationIdFilter, "default_value": "-"}},
    "formatters": {
        "redacting": {
            "()": RedactingFormatter,
            "fmt": "%(asctime)s %(levelname)s %(name)s request_id=%(correlation_id)s %(message)s",
        }
    },
    "handlers": {
        "stderr": {"class": "logging.StreamHandler", "filters": ["request_id"], "formatter": "redacting"}
    },
    "loggers": {"haulbook": {"level": "INFO"}, "uvicorn": {"level": "INFO"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
}


class AccessLogMiddleware:
    """Logs the route's template in place of the URL, whose query or tile index holds a location."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            route_path = scope["route"].path if "route" in scope else "-"
            duration_ms = (time.perf_counter() - start_time) * 1000
            access_logger.info("%s %s %d %.0fms", scope["method"], route_path, status, duration_ms)
