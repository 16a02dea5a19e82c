from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from rondo.context import Adapters, Context
from rondo.discovery import import_submodules
from rondo.routers import bookings, schedule
from rondo.routers.body_limits import BodyLimitMiddleware
from rondo.routers.error_handlers import register_error_handlers
from rondo.routers.request_logging import RequestLoggingMiddleware
from rondo.schemas.base import ErrorResponse
from rondo.services.live.hub import LiveUpdateHub
from rondo.settings import Settings


def get_operation_id(route: APIRoute) -> str:
    """The endpoint function `list_events` becomes the app's hook `useListEventsQuery`."""
    return to_camel(route.name)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.live_update_hub = LiveUpdateHub(app.state.context)
    async with app.state.live_update_hub.run_in_background():
        yield
    await app.state.context.close()


def create_api() -> FastAPI:
    """The routes alone, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Rondo",
        version="1.0.0",
        openapi_url=None,
        lifespan=manage_lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"4XX": {"model": ErrorResponse}},
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    register_error_handlers(app)
    modules = import_submodules("rondo.routers")
    # A request is matched against one router after another, so the two busiest come first.
    for module in sorted(modules, key=lambda module: module not in (bookings, schedule)):
        if hasattr(module, "router"):
            app.include_router(module.router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.context = Context(settings, adapters)
    return app
