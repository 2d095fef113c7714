"""The development server. Run `python -m dev.server` from the repository root."""

import asyncio

import click
import uvicorn

from dev.server.app import DevSettings, create_dev_app, has_any_company
from dev.server.demo.live_trucks import SIMULATED_DRIVERS, simulate_truck
from dev.server.demo.seed import seed_demo_company
from haulbook.cli import KEEP_ALIVE_SECONDS
from haulbook.database import DatabaseUnavailableError

SHUTDOWN_TIMEOUT_SECONDS = 2


@click.command()
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option(
    "--demo-company/--no-demo-company", default=True, help="Seed Keihin Freight and move its trucks."
)
def start_dev_server(host: str, port: int, demo_company: bool) -> None:
    """Serve the API on the PostgreSQL database at DATABASE_URL, or in memory without it."""
    try:
        asyncio.run(serve_api(host, port, demo_company))
    except DatabaseUnavailableError as error:
        raise click.ClickException(str(error)) from error


async def serve_api(host: str, port: int, demo_company: bool) -> None:
    settings = DevSettings()
    if settings.is_in_memory:
        click.echo("DATABASE_URL is not set: the server runs in memory and loses its data when it stops.")
    app = await create_dev_app(settings)

    if demo_company and not await has_any_company(app):
        click.echo("Seeding the demo company...")
        await seed_demo_company(app)

    config = uvicorn.Config(
        app,
        host,
        port,
        log_level="warning",
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    simulations = [simulate_truck(app, driver) for driver in SIMULATED_DRIVERS if demo_company]
    await asyncio.gather(uvicorn.Server(config).serve(), *simulations)


if __name__ == "__main__":
    start_dev_server()
