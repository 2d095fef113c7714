from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection
from sqlalchemy.ext.asyncio import AsyncEngine


def build_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "haulbook:migrations")
    return config


def _upgrade_to_head(connection: Connection) -> None:
    command.upgrade(build_alembic_config(connection), "head")


def _is_at_head(connection: Connection) -> bool:
    head_revision = ScriptDirectory.from_config(build_alembic_config(connection)).get_current_head()
    return MigrationContext.configure(connection).get_current_revision() == head_revision


async def upgrade_database(engine: AsyncEngine) -> None:
    async with engine.begin() as connection:
        await connection.run_sync(_upgrade_to_head)


async def is_database_migrated(engine: AsyncEngine) -> bool:
    async with engine.connect() as connection:
        return await connection.run_sync(_is_at_head)
