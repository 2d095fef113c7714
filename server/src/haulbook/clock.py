from datetime import UTC, datetime
from zoneinfo import ZoneInfo


def truncate_to_milliseconds(at: datetime) -> datetime:
    return at.replace(microsecond=at.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    """Return UTC at the API's precision, so that a stored time equals its serialized form."""
    return truncate_to_milliseconds(datetime.now(UTC))


def format_local_datetime(at: datetime, time_zone: str) -> str:
    return f"{at.astimezone(ZoneInfo(time_zone)):%Y-%m-%d %H:%M}"
