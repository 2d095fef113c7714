"""Helpers for the operator's commands, which report a wrong setting in one line and not as a traceback."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

import click
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncEngine

from haulbook.database import DatabaseUnavailableError, open_database_engine
from haulbook.errors import ApiError
from haulbook.migrate import is_database_migrated
from haulbook.settings import DatabaseSettings

ResultT = TypeVar("ResultT")
SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        causes = [f"{str(cause['loc'][0]).upper()}: {cause['msg']}" for cause in error.errors()]
        raise click.ClickException("; ".join(causes)) from error


def run_with_engine(operation: Callable[[AsyncEngine], Awaitable[ResultT]]) -> ResultT:
    async def run_operation() -> ResultT:
        async with open_database_engine(load_settings(DatabaseSettings)) as engine:
            return await operation(engine)

    try:
        return asyncio.run(run_operation())
    except (ApiError, DatabaseUnavailableError) as error:
        raise click.ClickException(str(error)) from error


def require_migrated_database() -> None:
    if not run_with_engine(is_database_migrated):
        raise click.ClickException("the database schema does not match this version; run `haulbook migrate`")
