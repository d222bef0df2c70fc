"""The `halba` command."""

import asyncio
from collections.abc import Awaitable, Callable
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated, NoReturn, TypeVar
from uuid import UUID

import asyncpg
import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.database import open_transaction
from halba.core.errors import DomainError
from halba.core.logging import configure_logging
from halba.core.settings import DatabaseSettings, Settings
from halba.migrations import upgrade_database
from halba.reports.ledger_check import find_discrepancies
from halba.venues import administration
from halba.venues.schemas import VenueCreate
from halba.worker import create_celery_app

Result = TypeVar("Result")
SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def migrate() -> None:
    """Upgrade the database to this release's schema."""
    try:
        upgrade_database(_load_settings(DatabaseSettings))
    except DBAPIError as error:
        _exit_with_error(f"Cannot migrate the database at DATABASE_URL: {error.orig}")


@cli.command()
def serve(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the API."""
    _load_settings(Settings)
    # Uvicorn's access log is off because it prints query strings.
    uvicorn.run(
        "halba.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
        log_level="warning",
        timeout_keep_alive=65,
    )


@cli.command()
def worker() -> None:
    """Run the scheduled jobs."""
    celery_app = create_celery_app(_load_settings(Settings))
    configure_logging()
    with TemporaryDirectory() as state_directory:
        schedule_path = Path(state_directory) / "schedule"
        celery_app.worker_main(
            ["--quiet", "worker", "--beat", f"--schedule={schedule_path}", "--concurrency=1"]
        )


@cli.command()
def create_venue(
    name: Annotated[str, typer.Option()],
    city: Annotated[str, typer.Option()],
    lat: Annotated[float, typer.Option()],
    lng: Annotated[float, typer.Option()],
    currency: Annotated[str, typer.Option(help="ISO 4217 code, such as RON.")],
    timezone: Annotated[str, typer.Option(help="IANA name, such as Europe/Bucharest.")],
    manager_email: Annotated[str, typer.Option()],
) -> None:
    """Create a venue with its first manager, and print its id."""
    try:
        details = VenueCreate(
            name=name,
            city=city,
            lat=lat,
            lng=lng,
            currency=currency,
            timezone=timezone,
            manager_email=manager_email,
        )
    except ValidationError as error:
        _exit_with_validation_error(error, lambda field: f"--{field.replace('_', '-')}")
    venue = _run_in_transaction(lambda db: administration.create_venue(db, details))
    typer.echo(f"Created {venue.name}. Its manager signs in as {details.manager_email}.")
    typer.echo(venue.id)


@cli.command()
def close_venue(venue_id: UUID) -> None:
    """Hide a venue, retire its stations and end its memberships. Its records stay."""
    try:
        _run_in_transaction(lambda db: administration.close_venue(db, venue_id))
    except DomainError:
        _exit_with_error(f"No venue has the id {venue_id}.")
    typer.echo(f"Closed venue {venue_id}.")


@cli.command()
def check_ledger() -> None:
    """Fail if a balance, session total, keg level or subtotal disagrees with its records."""
    discrepancies = _run_in_transaction(find_discrepancies)
    if discrepancies:
        _exit_with_error("\n".join(discrepancies))
    typer.echo("Every balance, session total and keg level agrees with its records.")


def _load_settings(settings_class: type[SettingsType]) -> SettingsType:
    try:
        return settings_class()
    except ValidationError as error:
        _exit_with_validation_error(error, str.upper)


def _run_in_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    settings = _load_settings(DatabaseSettings)

    async def run_operation() -> Result:
        async with open_transaction(settings) as db:
            return await operation(db)

    try:
        return asyncio.run(run_operation())
    except (OSError, asyncpg.PostgresError, DBAPIError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        _exit_with_error(f"Cannot use the database at DATABASE_URL: {cause}")


def _exit_with_validation_error(
    error: ValidationError, format_name: Callable[[str], str]
) -> NoReturn:
    lines = [
        ": ".join([*(format_name(str(name)) for name in issue["loc"][:1]), issue["msg"]])
        for issue in error.errors()
    ]
    _exit_with_error("\n".join(lines))


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
