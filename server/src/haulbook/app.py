from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from importlib.metadata import version

from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from fastapi.middleware import Middleware

from haulbook.body_limit import BodyLimitMiddleware
from haulbook.cache_control import CacheControlMiddleware
from haulbook.database import create_session_factory
from haulbook.error_handlers import add_error_handlers
from haulbook.jobs.scheduler import run_scheduler
from haulbook.live.hub import LiveHub
from haulbook.live.notifications import publish_on_commit
from haulbook.logs import AccessLogMiddleware
from haulbook.routes import ROUTERS
from haulbook.schemas import ErrorResponse
from haulbook.services import Services
from haulbook.settings import Settings
from haulbook.sync.batch_processor import BatchProcessor


@asynccontextmanager
async def _run_services(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    async with AsyncExitStack() as stack:
        stack.push_async_callback(services.engine.dispose)
        await stack.enter_async_context(app.state.live_hub.run_in_background())
        await stack.enter_async_context(run_scheduler(app.state.settings, services))
        yield


def create_api() -> FastAPI:
    """Return the routes without settings or services, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Haulbook",
        version=version("haulbook"),
        lifespan=_run_services,
        middleware=[
            Middleware(CorrelationIdMiddleware),
            Middleware(AccessLogMiddleware),
            Middleware(CacheControlMiddleware),
            Middleware(BodyLimitMiddleware),
        ],
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # The interactive documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        # Otherwise each request looks up three OpenTelemetry providers, which the server never configures.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    session_factory = create_session_factory(services.engine)
    publish_on_commit(session_factory, services.live_broker)

    app = create_api()
    app.state.settings = settings
    app.state.services = services
    app.state.session_factory = session_factory
    app.state.batch_processor = BatchProcessor(settings, services, session_factory)
    app.state.live_hub = LiveHub(session_factory, services.live_broker)
    return app
