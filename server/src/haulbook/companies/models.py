from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from haulbook.clock import get_current_time
from haulbook.column_types import PydanticJson, create_enum_type
from haulbook.companies.hour_limits import JAPANESE_STANDARD_LIMITS, HourLimits
from haulbook.companies.invite_codes import generate_invite_code


class Language(StrEnum):
    EN = "en"
    JA = "ja"


class Company(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    invite_code: str = Field(default_factory=generate_invite_code, unique=True)
    time_zone: str
    # A phone that was offline during a change still sends shifts in an earlier zone.
    previous_time_zones: list[str] = Field(
        default_factory=list, sa_type=PydanticJson(list[str]), sa_column_kwargs={"server_default": "[]"}
    )
    language: Language = Field(sa_type=create_enum_type(Language))
    hour_limits: HourLimits = Field(
        default_factory=JAPANESE_STANDARD_LIMITS.model_copy, sa_type=PydanticJson(HourLimits)
    )
    created_at: datetime = Field(default_factory=get_current_time)
    deactivated_at: datetime | None = None

    @property
    def active(self) -> bool:
        return self.deactivated_at is None
