from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from haulbook.database import DatabaseSession
from haulbook.schemas import ApiSchema

router = APIRouter(tags=["health"])


class HealthResponse(ApiSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: DatabaseSession) -> HealthResponse:
    """Answers 503 when the database is unreachable."""
    await session.exec(select(1))
    return HealthResponse()
