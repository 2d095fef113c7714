import json
from pathlib import Path
from uuid import UUID

import click
import uvicorn
from sqlalchemy.ext.asyncio import AsyncEngine

from haulbook.app import create_api
from haulbook.command_line import load_settings, require_migrated_database, run_with_engine
from haulbook.companies import service as companies
from haulbook.companies.models import Company
from haulbook.database import create_session_factory
from haulbook.geocoding.commands import import_estat, import_osm
from haulbook.live.notifications import publish_on_commit
from haulbook.live.postgres_broker import PostgresLiveBroker
from haulbook.logs import LOG_CONFIG
from haulbook.media.storage import prepare_media_directory
from haulbook.migrate import upgrade_database
from haulbook.settings import DatabaseSettings, Settings
from haulbook.tiles.archive import PmtilesArchive

# Longer than the app's upload interval of 60 s, so a phone reuses its connection.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 20
# uvicorn's default of 5 s kills a worker that is still importing on a busy host.
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 60
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def _require_usable_paths(settings: Settings) -> None:
    try:
        prepare_media_directory(settings.media_directory)
    except OSError as error:
        raise click.ClickException(f"MEDIA_DIRECTORY: {error}") from error
    if settings.basemap_path:
        try:
            PmtilesArchive(settings.basemap_path)
        except (OSError, ValueError) as error:
            raise click.ClickException(f"BASEMAP_PATH: {error}") from error


@click.group(commands=[import_osm, import_estat])
@click.version_option(package_name="haulbook")
def cli() -> None:
    """Operate the Haulbook server. Settings come from environment variables."""


@cli.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the tables at DATABASE_URL."""
    run_with_engine(upgrade_database)
    click.echo("The database is up to date.")


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", type=click.IntRange(1, 65535), default=8000, show_default=True)
@click.option("--workers", "worker_count", type=click.IntRange(min=1), default=1, show_default=True)
def serve_api(host: str, port: int, worker_count: int) -> None:
    """Serve the API and run the scheduled jobs."""
    _require_usable_paths(load_settings(Settings))
    require_migrated_database()
    uvicorn.run(
        "haulbook.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=LOG_CONFIG,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


@cli.command()
@click.argument("company_id", type=click.UUID)
def deactivate_company(company_id: UUID) -> None:
    """Refuse a company's members and its invite code. Its records are kept."""

    async def run_deactivation(engine: AsyncEngine) -> Company:
        session_factory = create_session_factory(engine)
        publish_on_commit(session_factory, PostgresLiveBroker(DatabaseSettings().database_url))
        async with session_factory.begin() as session:
            return await companies.deactivate_company(session, company_id)

    require_migrated_database()
    company = run_with_engine(run_deactivation)
    click.echo(f"Deactivated {company.name}.")


@cli.command()
@click.argument("output_path", metavar="FILE", type=click.Path(dir_okay=False, path_type=Path))
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to FILE."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
