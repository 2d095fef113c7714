import os
from contextlib import asynccontextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

ADMIN_DATABASE_URL = os.environ.get(
    "TEST_DATABASE_URL", "postgresql://postgres:postgres@localhost:5432/postgres"
)


async def execute_as_admin(*statements):
    connection = await asyncpg.connect(ADMIN_DATABASE_URL)
    try:
        for statement in statements:
            await connection.execute(statement)
    finally:
        await connection.close()


@asynccontextmanager
async def create_temporary_database():
    """Yield the URL of a new, empty database, and drop it afterwards."""
    name = f"haulbook_test_{uuid4().hex}"
    await execute_as_admin(f"CREATE DATABASE {name}", f"ALTER DATABASE {name} SET synchronous_commit = off")
    try:
        yield urlsplit(ADMIN_DATABASE_URL)._replace(path=f"/{name}").geturl()
    finally:
        await execute_as_admin(f"DROP DATABASE {name} WITH (FORCE)")


async def has_blocked_query(engine):
    query = "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
    async with engine.connect() as connection:
        return (await connection.exec_driver_sql(query)).first() is not None
