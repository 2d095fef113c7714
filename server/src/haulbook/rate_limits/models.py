from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitCounter(SQLModel, table=True):
    """Counters are stored in the database, so that a limit holds across workers."""

    __tablename__ = "rate_limit_counter"

    key: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
