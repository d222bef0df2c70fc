"""The ASGI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException
from starlette.middleware import Middleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from halba.accounts.router import router as accounts_router
from halba.age_verifications.router import router as age_verifications_router
from halba.audit.router import router as audit_router
from halba.auth.router import router as auth_router
from halba.card_tokens.router import router as card_tokens_router
from halba.cards.router import router as cards_router
from halba.core.database import create_engine, create_session_factory
from halba.core.errors import DomainError
from halba.core.http import errors
from halba.core.http.middleware import BodyLimitErrorMiddleware, RequestLogMiddleware
from halba.core.logging import configure_logging
from halba.core.settings import Settings
from halba.dashboard.router import router as dashboard_router
from halba.discovery.router import router as discovery_router
from halba.drink_limits.router import router as drink_limits_router
from halba.happy_hours.router import router as happy_hours_router
from halba.health.router import router as health_router
from halba.history.router import router as history_router
from halba.kegs.router import router as kegs_router
from halba.people.router import router as people_router
from halba.pours.router import router as pours_router
from halba.pours.router import station_router
from halba.products.router import router as products_router
from halba.reports.router import router as reports_router
from halba.sessions.router import router as sessions_router
from halba.stations.router import router as stations_router
from halba.venues.router import router as venues_router

# A route that takes a file sets its own `max_body_size`.
MAX_BODY_BYTES = 64 * 1024
# At the default of 700, most collections only rescan the objects of requests in flight.
GC_ALLOCATION_THRESHOLD = 20_000

# Routes are matched in order, so the station routes come first.
ROUTERS = [
    station_router,
    accounts_router,
    age_verifications_router,
    audit_router,
    auth_router,
    card_tokens_router,
    cards_router,
    dashboard_router,
    discovery_router,
    drink_limits_router,
    happy_hours_router,
    history_router,
    kegs_router,
    people_router,
    pours_router,
    products_router,
    reports_router,
    sessions_router,
    stations_router,
    venues_router,
    health_router,
]


def create_app(settings: Settings | None = None) -> FastAPI:
    """Build the application. Without `settings`, they are read from the environment at start-up."""

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        configure_logging()
        app.state.settings = settings or Settings()
        app.state.engine = create_engine(app.state.settings)
        app.state.session_factory = create_session_factory(app.state.engine)
        # Otherwise each full collection scans every imported object, and stalls all requests.
        gc.freeze()
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        yield
        await app.state.engine.dispose()

    app = FastAPI(
        title="Halba",
        version=version("halba"),
        lifespan=manage_resources,
        docs=None,
        # Its spans would hold query strings, and it checks for a provider on each request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": errors.ErrorResponse, "description": "Refused"},
            "5XX": {"model": errors.ErrorResponse, "description": "Failed; safe to retry"},
        },
        middleware=[
            Middleware(RequestLogMiddleware),
            Middleware(BodyLimitErrorMiddleware),
            Middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES),
        ],
        exception_handlers={
            DomainError: errors.handle_domain_error,
            RequestValidationError: errors.handle_validation_error,
            HTTPException: errors.handle_framework_error,
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    return app
