"""The API. In production: `uvicorn dealwave.main:create_production_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from dealwave.core.body_limit import BodyLimitMiddleware
from dealwave.core.command_runner import load_settings
from dealwave.core.error_handlers import ErrorResponse, register_error_handlers
from dealwave.core.features import import_feature_modules
from dealwave.core.integrations import Integrations
from dealwave.core.logs import configure_logging
from dealwave.core.runtime import Runtime
from dealwave.core.settings import Settings
from dealwave.realtime.dispatcher import EventDispatcher


@asynccontextmanager
async def manage_connections(app: FastAPI) -> AsyncIterator[None]:
    async with aclosing(app.state.runtime), aclosing(EventDispatcher(app.state.runtime)) as events:
        app.state.event_dispatcher = events
        yield


def build_api() -> FastAPI:
    """Build the routes alone, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Dealwave",
        version=version("dealwave"),
        lifespan=manage_connections,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}},
        # The interactive documentation pages load their scripts from a third-party CDN.
        docs=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for module in import_feature_modules("router"):
        app.include_router(module.router)
    app.mount("/static", StaticFiles(packages=[("dealwave", "static")]))
    return app


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    app = build_api()
    app.state.runtime = Runtime(settings, integrations)
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    app = create_app(load_settings(), Integrations())
    # Full garbage collections otherwise rescan every imported module, pausing all requests.
    gc.freeze()
    return app
