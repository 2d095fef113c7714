from urllib.parse import urlsplit

import pytest
from alembic import command
from sqlalchemy import text

from haulbook.database import DatabaseSession
from haulbook.migrate import build_alembic_config
from tests.databases import execute_as_admin
from tests.responses import get_error


@pytest.fixture
async def set_database_available(database_url):
    """A function that refuses or admits connections, as a PostgreSQL server does during a restart."""
    name = urlsplit(database_url).path.removeprefix("/")

    async def set_database_available(is_available):
        await execute_as_admin(f"ALTER DATABASE {name} ALLOW_CONNECTIONS {is_available}")
        if not is_available:
            await execute_as_admin(
                f"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '{name}'"
            )

    yield set_database_available
    await set_database_available(True)


@pytest.mark.filterwarnings("ignore:Did not recognize type 'box'")
async def test_migrations_match_the_models(engine):
    async with engine.connect() as connection:
        # Raises with a list of the differences.
        await connection.run_sync(lambda connection: command.check(build_alembic_config(connection)))


async def test_health_answers_503_while_the_database_is_down(client, set_database_available):
    await client.get("/health")
    await set_database_available(False)

    lost_connection_response = await client.get("/health")
    refused_connection_response = await client.get("/health")

    assert get_error(lost_connection_response) == (503, "service_unavailable")
    assert get_error(refused_connection_response) == (503, "service_unavailable")


async def test_server_recovers_when_the_database_returns(manager_client, set_database_available):
    await set_database_available(False)
    await manager_client.get("/vehicles")

    await set_database_available(True)

    assert (await manager_client.get("/vehicles")).status_code == 200


async def test_deadlock_is_answered_with_503(app, client):
    @app.get("/deadlock")
    async def raise_deadlock(session: DatabaseSession):
        await session.exec(text("DO $$ BEGIN RAISE deadlock_detected; END $$"))

    assert get_error(await client.get("/deadlock")) == (503, "service_unavailable")
