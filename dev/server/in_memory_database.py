from sqlalchemy import AsyncAdaptedQueuePool, Connection, event
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

IN_MEMORY_DATABASE_URL = "sqlite+aiosqlite://"


def create_in_memory_engine() -> AsyncEngine:
    # The database lives in its one connection, so transactions queue for it.
    engine = create_async_engine(
        IN_MEMORY_DATABASE_URL, poolclass=AsyncAdaptedQueuePool, pool_size=1, max_overflow=0
    )

    @event.listens_for(engine.sync_engine, "connect")
    def configure_connection(connection: DBAPIConnection, _record: object) -> None:
        connection.cursor().execute("PRAGMA foreign_keys=ON")

    @event.listens_for(engine.sync_engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        # The sqlite3 module defers BEGIN until the first write, which breaks savepoints.
        connection.exec_driver_sql("BEGIN")

    @event.listens_for(engine.sync_engine, "handle_error")
    def keep_connection(context: ExceptionContext) -> None:
        # SQLAlchemy discards the connection of a cancelled query, which would erase the database.
        context.is_disconnect = False

    return engine
