from enum import StrEnum
from typing import Any, TypeVar

from pydantic import TypeAdapter
from sqlalchemy import JSON, Dialect, Enum, TypeDecorator

ValueT = TypeVar("ValueT")


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the enum's values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class PydanticJson(TypeDecorator[ValueT]):
    """A JSON column that holds a `value_type`. Assign a new value: a mutation in place is not saved."""

    impl = JSON(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: type[ValueT]) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter = TypeAdapter(value_type)

    def process_bind_param(self, value: ValueT | None, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> ValueT | None:
        return None if value is None else self._adapter.validate_python(value)
