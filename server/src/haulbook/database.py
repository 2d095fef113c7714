from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from typing import Annotated

import asyncpg
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
# Below the app's request timeout of 15 s, so an overloaded server answers 503 and skips abandoned work.
POOL_TIMEOUT_SECONDS = 14

SessionFactory = async_sessionmaker[AsyncSession]


class DatabaseUnavailableError(ConnectionError):
    pass


async def open_connection(database_url: str) -> "asyncpg.Connection[asyncpg.Record]":
    try:
        return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except (OSError, ValueError, asyncpg.PostgresError) as error:
        raise DatabaseUnavailableError(f"cannot connect to DATABASE_URL: {error!r}") from error


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    # asyncpg parses the URL itself, because SQLAlchemy's parser rejects libpq options such as `sslmode`.
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(open_connection, settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )


@asynccontextmanager
async def open_database_engine(settings: DatabaseSettings) -> AsyncIterator[AsyncEngine]:
    engine = create_database_engine(settings)
    try:
        yield engine
    finally:
        await engine.dispose()


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]


async def open_request_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    session_factory = await get_session_factory(connection)
    async with session_factory() as session:
        yield session
        await session.commit()


# With the default scope the commit would run after the response, and a failed commit would answer 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
