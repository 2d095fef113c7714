from calendar import monthrange
from datetime import date

from pydantic import Field

from haulbook.record_filter import RecordFilter
from haulbook.schemas import ApiSchema


class MonthQuery(ApiSchema):
    month: str = Field(pattern=r"^(19|2[0-9])[0-9]{2}-(0[1-9]|1[0-2])$", examples=["2027-01"])

    @property
    def start_date(self) -> date:
        return date.fromisoformat(f"{self.month}-01")

    @property
    def end_date(self) -> date:
        _, day_count = monthrange(self.start_date.year, self.start_date.month)
        return self.start_date.replace(day=day_count)

    @property
    def record_filter(self) -> RecordFilter:
        return RecordFilter.model_validate(self)
