"""The application factory, which `python -m dhuri serve` runs under Gunicorn."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.concurrency import run_in_threadpool

from dhuri.companies.profile import refresh_deployment_fields
from dhuri.core.body_limit import BodyLimitMiddleware
from dhuri.core.cache_control import NoStoreMiddleware
from dhuri.core.compression import CompressionMiddleware
from dhuri.core.database import create_database_engine
from dhuri.core.dispatch import SegmentDispatcher
from dhuri.core.error_handlers import register_error_handlers
from dhuri.core.heap_trimming import HeapTrimMiddleware
from dhuri.core.interpreter import prepare_interpreter
from dhuri.core.messaging import MailSender, SmsGateway, build_mail_sender, build_sms_gateway
from dhuri.core.request_logging import RequestLoggingMiddleware
from dhuri.core.runtime import Runtime
from dhuri.core.scheduler import start_scheduler, stop_scheduler
from dhuri.core.settings import Settings
from dhuri.domains import DOMAINS
from dhuri.routes import ROUTES, build_openapi


def create_app(
    settings: Settings | None = None,
    mail_sender: MailSender | None = None,
    sms_gateway: SmsGateway | None = None,
) -> FastAPI:
    """Build the server. `settings` default to the environment, and each sender to `settings`."""
    app = create_api()
    settings = settings or Settings()
    engine = create_database_engine(settings.database_url.get_secret_value())
    app.state.runtime = Runtime(
        settings,
        engine,
        DOMAINS,
        mail_sender or build_mail_sender(settings),
        sms_gateway or build_sms_gateway(settings),
    )
    return app


def create_api() -> FastAPI:
    """Build the routes and middleware, which need no settings."""
    app = FastAPI(
        lifespan=manage_lifespan,
        # The docs pages load scripts from a public CDN, which an on-premise server cannot reach.
        docs_url=None,
        redoc_url=None,
        # FastAPI would instrument each request, although no OpenTelemetry SDK is installed.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.add_middleware(CompressionMiddleware)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    app.add_middleware(HeapTrimMiddleware)
    register_error_handlers(app)
    # include_router would keep a second copy of every route's dependencies in each worker.
    app.router.default = SegmentDispatcher(ROUTES)
    app.openapi = build_openapi  # type: ignore[method-assign]
    return app


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime = app.state.runtime
    prepare_interpreter()
    await run_in_threadpool(refresh_deployment_fields, runtime)
    scheduler = start_scheduler(runtime)
    yield
    await run_in_threadpool(stop_scheduler, runtime, scheduler)
    runtime.engine.dispose()
