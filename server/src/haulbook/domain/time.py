import math
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo


@dataclass
class TimeInterval:
    start_at: datetime
    end_at: datetime

    @property
    def duration(self) -> timedelta:
        """Zero when `end_at` precedes `start_at`, which a clock set back can cause."""
        return max(timedelta(), self.end_at - self.start_at)


def round_to_minutes(duration: timedelta) -> int:
    """Round half up, as the app does. The built-in `round` rounds half to even."""
    return math.floor(duration.total_seconds() / 60 + 0.5)


def sum_overlap(window: TimeInterval, intervals: Iterable[TimeInterval]) -> timedelta:
    """Return how much of `window` the non-overlapping `intervals` cover."""
    overlaps = (
        TimeInterval(max(interval.start_at, window.start_at), min(interval.end_at, window.end_at))
        for interval in intervals
    )
    return sum((overlap.duration for overlap in overlaps), timedelta())


def get_calendar_date(at: datetime, time_zone: str) -> date:
    return at.astimezone(ZoneInfo(time_zone)).date()


def get_start_of_date(calendar_date: date, time_zone: str) -> datetime:
    return datetime(calendar_date.year, calendar_date.month, calendar_date.day, tzinfo=ZoneInfo(time_zone))
