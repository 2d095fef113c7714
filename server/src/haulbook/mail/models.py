from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class OutboxMessage(SQLModel, table=True):
    """An unsent mail. It is deleted when it is sent, when it expires, or with its recipient's account."""

    __tablename__ = "outbox_message"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE")
    subject: str
    body: str = Field(repr=False)
    attempt_count: int = 0
    next_attempt_at: datetime
    expires_at: datetime
