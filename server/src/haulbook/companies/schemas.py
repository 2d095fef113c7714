from uuid import UUID

from pydantic import Field

from haulbook.companies.hour_limits import HourLimits
from haulbook.companies.models import Language
from haulbook.fields import Name, Timestamp, TimeZoneName, TypedCode
from haulbook.schemas import ApiSchema, PartialUpdate


class CompanyResponse(ApiSchema):
    id: UUID
    name: str
    invite_code: str | None = Field(description="Null unless the caller is an active manager.")
    created_at: Timestamp
    active: bool
    time_zone: str
    language: Language
    hour_limits: HourLimits


class CompanyCreate(ApiSchema):
    name: Name
    display_name: Name
    time_zone: TimeZoneName
    language: Language


class CompanyJoin(ApiSchema):
    invite_code: TypedCode
    display_name: Name


class CompanyUpdate(PartialUpdate):
    name: Name | None = None
    time_zone: TimeZoneName | None = None
    language: Language | None = None
    hour_limits: HourLimits | None = None
