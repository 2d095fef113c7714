from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class Vehicle(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    company_id: UUID = Field(foreign_key="company.id", index=True)
    plate: str
    name: str
    archived: bool = False
    last_odometer_km: float | None = None
