from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine

from haulbook.geocoding.geocoder import Geocoder
from haulbook.jobs.lock import JobLock
from haulbook.live.broker import LiveBroker
from haulbook.mail.sender import MailSender
from haulbook.shifts.track_point_writer import TrackPointWriter
from haulbook.sync.fast_path import PostgresFastPath
from haulbook.tiles.source import TileSource


@dataclass(frozen=True, kw_only=True)
class Services:
    """The infrastructure that an entry point supplies to `create_app`."""

    engine: AsyncEngine
    geocoder: Geocoder
    job_lock: JobLock
    live_broker: LiveBroker
    mail_sender: MailSender | None
    sync_fast_path: PostgresFastPath | None
    tile_source: TileSource | None
    track_point_writer: TrackPointWriter


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]
