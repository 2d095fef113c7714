from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlmodel import func, select

from haulbook.clock import get_current_time
from haulbook.companies.models import Language
from haulbook.jobs.scheduler import Job, list_jobs, run_job
from haulbook.tables import load_metadata
from tests.factories import update_record

EXPIRING_TABLES = ["auth_session", "password_reset_code", "rate_limit_counter", "outbox_message"]

pytestmark = pytest.mark.usefixtures("clock_at_noon", "manager")


@pytest.fixture
def run_all_jobs(settings, services):
    """A function that runs each job once and returns the subjects of all the mail sent so far."""

    async def run_all_jobs():
        for job in list_jobs(settings, services):
            await run_job(job, services)
        return [message["Subject"] for message in services.mail_sender.messages]

    return run_all_jobs


async def count_rows_by_table(session):
    tables = load_metadata().tables
    return {name: await session.scalar(select(func.count()).select_from(tables[name])) for name in tables}


async def test_job_is_skipped_while_another_worker_runs_it(session, services):
    job = Job("job", AsyncMock(), interval_seconds=1)
    await services.job_lock.try_acquire(session, job.name)

    await run_job(job, services)

    job.run.assert_not_awaited()


async def test_failed_job_releases_its_lock(session, services):
    job = Job("job", AsyncMock(side_effect=RuntimeError), interval_seconds=1)

    with pytest.raises(RuntimeError):
        await run_job(job, services)

    assert await services.job_lock.try_acquire(session, job.name)


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        (Language.EN, "Shift open for over 16 hours: Ken Sato"),
        (Language.JA, "【Haulbook】業務開始から16時間経過：Ken Sato"),
    ],
)
async def test_shift_open_for_over_16_hours_is_reported_once(
    session, company, phone, run_all_jobs, language, expected_subject
):
    await update_record(session, company, language=language)
    await phone.start_shift(get_current_time() - timedelta(hours=16, minutes=1))

    await run_all_jobs()

    assert await run_all_jobs() == [expected_subject]


async def test_shift_open_for_under_16_hours_is_not_reported(phone, run_all_jobs):
    await phone.start_shift(get_current_time() - timedelta(hours=15, minutes=59))

    assert await run_all_jobs() == []


async def test_closed_shift_is_not_reported(phone, run_all_jobs):
    await phone.work_shift()

    assert await run_all_jobs() == []


async def test_jobs_delete_expired_rows_and_no_work_record(
    client, session, driver, phone, run_all_jobs, advance_clock
):
    await phone.work_shift()
    await client.post("/auth/password-reset", json={"email": driver.user.email})
    previous_counts = await count_rows_by_table(session)
    advance_clock(timedelta(days=3650))

    await run_all_jobs()

    assert await count_rows_by_table(session) == previous_counts | dict.fromkeys(EXPIRING_TABLES, 0)


async def test_jobs_keep_unexpired_rows(client, session, services, driver, run_all_jobs):
    services.mail_sender.is_available = False
    await client.post("/auth/password-reset", json={"email": driver.user.email})
    previous_counts = await count_rows_by_table(session)

    await run_all_jobs()

    assert await count_rows_by_table(session) == previous_counts
