import gc

from fastapi import FastAPI

from haulbook.app import create_app
from haulbook.database import create_database_engine
from haulbook.geocoding.database_geocoder import DatabaseGeocoder
from haulbook.jobs.lock import PostgresJobLock
from haulbook.live.postgres_broker import PostgresLiveBroker
from haulbook.mail.sender import SmtpMailSender
from haulbook.services import Services
from haulbook.settings import Settings
from haulbook.shifts.track_point_writer import insert_track_points
from haulbook.sync.fast_path import PostgresFastPath
from haulbook.tiles.archive import PmtilesArchive

# Python's default of 700 allocations starts several collections within one batch of points or page of CSV.
GC_ALLOCATION_THRESHOLD = 20_000


def create_production_services(settings: Settings) -> Services:
    engine = create_database_engine(settings)
    return Services(
        engine=engine,
        geocoder=DatabaseGeocoder(),
        job_lock=PostgresJobLock(),
        live_broker=PostgresLiveBroker(settings.database_url),
        mail_sender=SmtpMailSender(settings.smtp_url) if settings.smtp_url else None,
        sync_fast_path=PostgresFastPath(engine),
        tile_source=PmtilesArchive(settings.basemap_path) if settings.basemap_path else None,
        track_point_writer=insert_track_points,
    )


def create_production_app() -> FastAPI:
    """Each worker of `haulbook serve` calls this."""
    settings = Settings()
    app = create_app(settings, create_production_services(settings))
    # Modules and schemas live as long as the worker, so a full collection need not traverse them.
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
