from dataclasses import fields
from typing import Any

from sqlalchemy import Select, select
from sqlmodel import SQLModel


def select_fields(table: type[SQLModel], row_dataclass: type[Any]) -> Select[*tuple[Any, ...]]:
    """Select the fields of `row_dataclass` in order, for a result too large to load as ORM instances."""
    return select(*(getattr(table, field.name) for field in fields(row_dataclass)))
