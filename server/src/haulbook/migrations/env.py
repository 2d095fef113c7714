import asyncio
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection, TypeDecorator

from haulbook.database import open_database_engine
from haulbook.settings import DatabaseSettings
from haulbook.tables import load_metadata


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write a decorated column type as its SQL type, so that a migration imports no application code."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=load_metadata(), render_item=render_item)
    context.run_migrations()


async def connect_and_run_migrations() -> None:
    async with open_database_engine(DatabaseSettings()) as engine, engine.begin() as connection:
        await connection.run_sync(run_migrations)


# `haulbook migrate` passes its connection; the `alembic` command passes none.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(connect_and_run_migrations())
