from datetime import datetime, timedelta
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from haulbook.clock import get_current_time
from haulbook.errors import ErrorCode
from haulbook.fields import Timestamp

# A phone with a wrong clock must still sync, so only an implausible time is refused.
MAX_CLOCK_LEAD = timedelta(days=365)
# A clock that was reset starts at 1970 in its own time zone.
MIN_YEAR = 1969


def validate_record_time(at: datetime) -> datetime:
    if at.year < MIN_YEAR:
        raise ValueError(f"year={at.year} is before {MIN_YEAR}")
    if at > get_current_time() + MAX_CLOCK_LEAD:
        raise PydanticCustomError(ErrorCode.TIME_IN_FUTURE, "time is over a year ahead")
    return at


# A time from the phone's clock.
RecordTime = Annotated[Timestamp, AfterValidator(validate_record_time)]
