"""The operator's import commands."""

from pathlib import Path

import click
from sqlalchemy.ext.asyncio import AsyncEngine

from haulbook.command_line import require_migrated_database, run_with_engine
from haulbook.database import create_session_factory
from haulbook.geocoding.database_geocoder import DatabaseGeocoder
from haulbook.geocoding.event_addresses import refresh_event_addresses
from haulbook.geocoding.features import MapDataError
from haulbook.geocoding.importer import ESTAT_FORMAT, OSM_FORMAT, MapFormat, import_map_file


@click.command()
@click.argument("path", metavar="FILE", type=click.Path(path_type=Path))
def import_osm(path: Path) -> None:
    """Load the addresses of an OpenStreetMap extract, replacing the region of the same name."""
    _run_import(path, OSM_FORMAT)


@click.command()
@click.argument("path", metavar="FILE", type=click.Path(path_type=Path))
def import_estat(path: Path) -> None:
    """Load Japan's census town polygons from an e-Stat zip archive."""
    _run_import(path, ESTAT_FORMAT)


def _run_import(path: Path, map_format: MapFormat) -> None:
    async def import_and_refresh(engine: AsyncEngine) -> None:
        session_factory = create_session_factory(engine)
        async with session_factory.begin() as session:
            result = await import_map_file(session, path, map_format)
        click.echo(f"Imported region {result.region}:")
        for kind, row_count in result.row_counts.most_common():
            click.echo(f"{row_count:>12,} {kind}")

        changed_count = await refresh_event_addresses(session_factory, DatabaseGeocoder())
        click.echo(f"Event addresses updated: {changed_count:,}")

    require_migrated_database()
    try:
        run_with_engine(import_and_refresh)
    except MapDataError as error:
        raise click.ClickException(str(error)) from error
