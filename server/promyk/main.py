from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute

from promyk import health
from promyk.body_limit import BodyLimitMiddleware
from promyk.database import open_session_factory
from promyk.errors import ErrorResponse, add_error_handlers
from promyk.settings import Settings

ROUTERS = [
    health.router,
]


@asynccontextmanager
async def open_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with open_session_factory(settings) as session_factory:
        app.state.session_factory = session_factory
        yield


def get_operation_id(route: APIRoute) -> str:
    return route.name


def create_api() -> FastAPI:
    """Build the routes and their OpenAPI description, which depend on no setting."""
    app = FastAPI(
        title="Promyk API",
        version=version("promyk"),
        lifespan=open_resources,
        docs_url=None,
        redoc_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=get_operation_id,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)

    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    return app
