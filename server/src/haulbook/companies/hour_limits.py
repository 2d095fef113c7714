from typing import Annotated

from pydantic import Field

from haulbook.schemas import ApiSchema

DailyMinutes = Annotated[int, Field(ge=1, le=24 * 60)]
MonthlyMinutes = Annotated[int, Field(ge=1, le=31 * 24 * 60)]


class HourLimits(ApiSchema):
    """Null turns a limit off."""

    duty_span_minutes: DailyMinutes | None
    max_duty_span_minutes: DailyMinutes | None
    monthly_duty_span_minutes: MonthlyMinutes | None
    target_rest_minutes: DailyMinutes | None
    min_rest_minutes: DailyMinutes | None
    continuous_driving_minutes: DailyMinutes | None


# 改善基準告示, in force from April 2024.
JAPANESE_STANDARD_LIMITS = HourLimits(
    duty_span_minutes=13 * 60,
    max_duty_span_minutes=15 * 60,
    monthly_duty_span_minutes=284 * 60,
    target_rest_minutes=11 * 60,
    min_rest_minutes=9 * 60,
    continuous_driving_minutes=4 * 60,
)
