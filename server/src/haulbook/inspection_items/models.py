from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class InspectionItem(SQLModel, table=True):
    __tablename__ = "inspection_item"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    company_id: UUID = Field(foreign_key="company.id", index=True)
    label: str
    order: int
    archived: bool = False
