"""Every worker schedules every job.

A job runs under a lock and selects only work that is still undone, so a deployment does that work once.
"""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.database import create_session_factory
from haulbook.jobs.cleanup import delete_expired_rows
from haulbook.jobs.long_shifts import queue_long_shift_alerts
from haulbook.mail.outbox import send_due_mail
from haulbook.services import Services
from haulbook.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    name: str
    run: Callable[[AsyncSession], Awaitable[None]]
    interval_seconds: int


def list_jobs(settings: Settings, services: Services) -> list[Job]:
    jobs = [
        Job("queue_long_shift_alerts", queue_long_shift_alerts, interval_seconds=60),
        Job("delete_expired_rows", delete_expired_rows, interval_seconds=15 * 60),
    ]
    if services.mail_sender:
        send_mail = partial(send_due_mail, sender=services.mail_sender, mail_from=settings.mail_from)
        jobs.append(Job("send_due_mail", send_mail, interval_seconds=5))
    else:
        logger.warning("SMTP_URL is not set: password reset codes and alerts are not sent")
    return jobs


async def run_job(job: Job, services: Services) -> None:
    async with create_session_factory(services.engine).begin() as session:
        if await services.job_lock.try_acquire(session, job.name):
            await job.run(session)


@asynccontextmanager
async def run_scheduler(settings: Settings, services: Services) -> AsyncIterator[None]:
    # Without `misfire_grace_time=None`, a busy event loop makes the scheduler skip a run.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in list_jobs(settings, services):
        scheduler.add_job(run_job, "interval", (job, services), name=job.name, seconds=job.interval_seconds)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
