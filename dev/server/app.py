"""Hands the stand-ins to the production `create_app`, and prepares the database."""

from dataclasses import replace
from pathlib import Path
from tempfile import TemporaryDirectory

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr
from sqlmodel import select

from dev.server.dev_routes import create_dev_router
from dev.server.in_memory_database import IN_MEMORY_DATABASE_URL, create_in_memory_engine
from dev.server.osm_writer import write_osm_extract
from dev.server.stand_ins import (
    FakeGeocoder,
    FakeJobLock,
    FakeMailSender,
    InMemoryLiveBroker,
    insert_sqlite_track_points,
)
from dev.server.town.addresses import generate_osm_elements
from dev.server.town.tiles import DemoTownTileSource
from haulbook.app import create_app
from haulbook.companies.models import Company
from haulbook.geocoding.importer import OSM_FORMAT, import_map_file
from haulbook.migrate import upgrade_database
from haulbook.production import create_production_services
from haulbook.services import Services
from haulbook.settings import Settings
from haulbook.tables import load_metadata
from haulbook.tiles.archive import PmtilesArchive


class DevSettings(Settings):
    """Defaults that need no set-up. Environment variables override them."""

    database_url: str = IN_MEMORY_DATABASE_URL
    secret_key: SecretStr = SecretStr("development-only-key-0123456789-abcdef")
    media_directory: Path = Path(__file__).parent / ".media"
    bcrypt_rounds: int = 4
    rate_limit_per_ip: int = 1_000_000

    @property
    def is_in_memory(self) -> bool:
        return self.database_url == IN_MEMORY_DATABASE_URL


async def create_dev_app(settings: DevSettings) -> FastAPI:
    mail_sender = FakeMailSender()
    services = _create_services(settings, mail_sender)
    app = create_app(settings, services)
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
    app.include_router(create_dev_router(mail_sender))

    if settings.is_in_memory:
        async with services.engine.begin() as connection:
            await connection.run_sync(load_metadata().create_all)
    else:
        await upgrade_database(services.engine)
        if not await has_any_company(app):
            await _import_town_addresses(app)
    return app


async def has_any_company(app: FastAPI) -> bool:
    async with app.state.session_factory() as session:
        return await session.scalar(select(Company.id).limit(1)) is not None


def _create_services(settings: DevSettings, mail_sender: FakeMailSender) -> Services:
    tile_source = PmtilesArchive(settings.basemap_path) if settings.basemap_path else DemoTownTileSource()
    if not settings.is_in_memory:
        return replace(create_production_services(settings), mail_sender=mail_sender, tile_source=tile_source)
    return Services(
        engine=create_in_memory_engine(),
        geocoder=FakeGeocoder(),
        job_lock=FakeJobLock(),
        live_broker=InMemoryLiveBroker(),
        mail_sender=mail_sender,
        sync_fast_path=None,
        tile_source=tile_source,
        track_point_writer=insert_sqlite_track_points,
    )


async def _import_town_addresses(app: FastAPI) -> None:
    with TemporaryDirectory() as directory:
        path = Path(directory, "demo-town.osm.pbf")
        write_osm_extract(path, generate_osm_elements)
        async with app.state.session_factory.begin() as session:
            await import_map_file(session, path, OSM_FORMAT)
