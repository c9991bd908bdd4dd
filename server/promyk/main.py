from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from starlette.types import ASGIApp

from promyk import health
from promyk.accounts import link_page
from promyk.accounts.router import router as accounts_router
from promyk.accounts.staff_router import router as accounts_staff_router
from promyk.body_limit import BodyLimitMiddleware
from promyk.catalog.price_list.router import router as price_list_router
from promyk.catalog.router import router as catalog_router
from promyk.catalog.staff_router import router as catalog_staff_router
from promyk.content.router import router as content_router
from promyk.customers.router import router as customers_router
from promyk.database import open_session_factory
from promyk.errors import ErrorResponse, add_error_handlers
from promyk.installations.router import router as installations_router
from promyk.leads.router import router as leads_router
from promyk.media.router import router as media_router
from promyk.media.throttle import UploadThrottle
from promyk.privacy.router import router as privacy_router
from promyk.push.router import router as push_router
from promyk.quotes.router import router as quotes_router
from promyk.rate_limits.limiter import open_rate_limiter
from promyk.referrals.router import router as referrals_router
from promyk.request_context import RequestContextMiddleware
from promyk.rewards.router import router as rewards_router
from promyk.settings import Settings
from promyk.task_queue import DISPATCHER_INFO_KEY, open_task_dispatcher
from promyk.tickets.live.hub import open_live_hub
from promyk.tickets.live.router import router as live_router
from promyk.tickets.router import router as tickets_router

ROUTERS = [
    health.router,
    link_page.router,
    accounts_router,
    accounts_staff_router,
    privacy_router,
    catalog_router,
    catalog_staff_router,
    price_list_router,
    quotes_router,
    leads_router,
    media_router,
    customers_router,
    installations_router,
    tickets_router,
    live_router,
    push_router,
    referrals_router,
    rewards_router,
    content_router,
]


class Api(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        """add_middleware would miss the 500 response, which the outermost layer sends."""
        return RequestContextMiddleware(super().build_middleware_stack())


@asynccontextmanager
async def open_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with (
        open_session_factory(settings) as session_factory,
        open_rate_limiter(settings) as rate_limiter,
        open_task_dispatcher(settings) as task_dispatcher,
        open_live_hub(settings, session_factory) as live_hub,
    ):
        session_factory.configure(info={DISPATCHER_INFO_KEY: task_dispatcher})
        app.state.session_factory = session_factory
        app.state.rate_limiter = rate_limiter
        app.state.live_hub = live_hub
        app.state.upload_throttle = UploadThrottle()
        yield


def get_operation_id(route: APIRoute) -> str:
    return route.name


def create_api() -> FastAPI:
    """Build the routes and their OpenAPI description, which depend on no setting."""
    app = Api(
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
