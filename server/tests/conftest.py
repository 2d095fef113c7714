import asyncio
import os
from dataclasses import replace
from unittest.mock import Mock

import httpx
import pytest
from click.testing import CliRunner

from haulbook.app import create_app
from haulbook.cli import cli
from haulbook.clock import get_current_time
from haulbook.database import create_session_factory, open_database_engine
from haulbook.mail.outbox import send_due_mail
from haulbook.members.models import Role
from haulbook.migrate import upgrade_database
from haulbook.production import create_production_services
from haulbook.settings import DatabaseSettings, Settings
from haulbook.sync.fast_path import PostgresFastPath
from haulbook.tables import load_metadata
from tests import factories
from tests.databases import create_temporary_database
from tests.fake_mail_sender import FakeMailSender
from tests.server_process import build_environment

pytest_plugins = ["tests.record_fixtures"]

TABLES = load_metadata().sorted_tables


@pytest.fixture(scope="session", autouse=True)
def clear_settings_variables():
    """Keep a developer's own settings, such as SMTP_URL, out of the tests."""
    for name in Settings.model_fields:
        os.environ.pop(name.upper(), None)


@pytest.fixture(scope="session")
async def migrated_database_url():
    """Each pytest-xdist worker has its own database."""
    async with create_temporary_database() as url:
        async with open_database_engine(DatabaseSettings(database_url=url)) as engine:
            await upgrade_database(engine)
        yield url


@pytest.fixture(scope="session")
async def engine(migrated_database_url):
    settings = DatabaseSettings(database_url=migrated_database_url, database_pool_size=factories.POOL_SIZE)
    async with open_database_engine(settings) as engine:
        yield engine


@pytest.fixture
async def database_url(migrated_database_url, engine):
    """The migrated database. Its tables are emptied after the test."""
    yield migrated_database_url
    async with engine.begin() as connection:
        for table in reversed(TABLES):
            await connection.execute(table.delete())


@pytest.fixture
def settings(database_url, tmp_path):
    return factories.build_settings(database_url, tmp_path / "media")


@pytest.fixture
def services(settings, engine):
    return replace(
        create_production_services(settings),
        engine=engine,
        mail_sender=FakeMailSender(),
        sync_fast_path=PostgresFastPath(engine),
    )


@pytest.fixture
def app(settings, services):
    return create_app(settings, services)


@pytest.fixture
async def client(app):
    """Calls the app in process. Its lifespan does not run, so no job is scheduled."""
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://localhost") as client:
        yield client


@pytest.fixture
def session_factory(database_url, engine):
    return create_session_factory(engine)


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def deliver_mail(session_factory, services, settings):
    """A function that runs the mail job once and returns all the messages sent so far."""

    async def deliver_mail():
        async with session_factory.begin() as session:
            await send_due_mail(session, services.mail_sender, settings.mail_from)
        return services.mail_sender.messages

    return deliver_mail


@pytest.fixture
def run_cli(settings, monkeypatch):
    monkeypatch.setattr("uvicorn.run", Mock())

    async def run_cli(*arguments, **variables):
        # A command starts its own event loop, so it needs its own thread.
        environment = build_environment(settings) | variables
        return await asyncio.to_thread(
            CliRunner().invoke, cli, arguments, env=environment, catch_exceptions=False
        )

    return run_cli


@pytest.fixture
def advance_clock(time_machine):
    return lambda duration: time_machine.move_to(get_current_time() + duration, tick=False)


@pytest.fixture
async def company(session):
    return await factories.create_company(session)


@pytest.fixture
async def other_company(session):
    return await factories.create_company(session, name="Kita Transport")


@pytest.fixture
async def manager(session, company):
    return await factories.create_actor(session, company, role=Role.MANAGER, display_name="Mika Tanaka")


@pytest.fixture
async def driver(session, company):
    return await factories.create_actor(session, company, display_name="Ken Sato")


@pytest.fixture
async def other_driver(session, company):
    """A second driver of `company`."""
    return await factories.create_actor(session, company, display_name="Aya Mori")


@pytest.fixture
async def other_manager(session, other_company):
    """The manager of `other_company`."""
    return await factories.create_actor(session, other_company, role=Role.MANAGER, display_name="Jun Ito")


@pytest.fixture
async def new_user(session):
    """A signed-in user with no company."""
    return await factories.create_actor(session)


@pytest.fixture
async def vehicle(session, company):
    return await factories.create_vehicle(session, company)


@pytest.fixture
async def inspection_item(session, company):
    return await factories.create_inspection_item(session, company)
