from typing import Generic, Self, TypeVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from haulbook.errors import ErrorCode

ItemT = TypeVar("ItemT")


class ApiSchema(BaseModel):
    """Base class of every body and query: camelCase in JSON and snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class PartialUpdate(ApiSchema):
    """A field that is absent or null keeps its value."""

    def get_changes(self) -> dict[str, object]:
        return {name: value for name, value in self if value is not None}


class Page(ApiSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None

    @classmethod
    def from_record_page(cls, record_page: object) -> Self:
        # By default, each camelCase alias is first looked up on each record, which raises `AttributeError`.
        return cls.model_validate(record_page, by_alias=False, by_name=True)


class ErrorResponse(ApiSchema):
    code: ErrorCode
    detail: str
