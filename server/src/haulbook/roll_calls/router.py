from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulbook.auth.dependencies import CurrentManager, CurrentMember
from haulbook.database import DatabaseSession
from haulbook.roll_calls import review, service
from haulbook.roll_calls.schemas import (
    ConfirmRequest,
    ReviewCount,
    ReviewRequest,
    RollCallPage,
    RollCallQuery,
    RollCallResponse,
)

router = APIRouter(prefix="/roll-calls", tags=["roll-calls"])


@router.get("")
async def list_roll_calls(
    query: Annotated[RollCallQuery, Query()], member: CurrentMember, session: DatabaseSession
) -> RollCallPage:
    return await service.list_roll_calls(session, member, query)


@router.get("/review-count")
async def get_review_count(manager: CurrentManager, session: DatabaseSession) -> ReviewCount:
    return ReviewCount(count=await review.count_unreviewed_roll_calls(session, manager.company_id))


@router.post("/confirm")
async def confirm_roll_calls(
    body: ConfirmRequest, manager: CurrentManager, session: DatabaseSession
) -> list[RollCallResponse]:
    roll_calls = await review.confirm_roll_calls(session, manager, body.roll_call_ids)
    return [RollCallResponse.model_validate(roll_call) for roll_call in roll_calls]


@router.get("/{roll_call_id}")
async def get_roll_call(
    roll_call_id: UUID, member: CurrentMember, session: DatabaseSession
) -> RollCallResponse:
    return RollCallResponse.model_validate(
        await service.get_readable_roll_call(session, member, roll_call_id)
    )


@router.post("/{roll_call_id}/review")
async def review_roll_call(
    roll_call_id: UUID, body: ReviewRequest, manager: CurrentManager, session: DatabaseSession
) -> RollCallResponse:
    return RollCallResponse.model_validate(
        await review.review_roll_call(session, manager, roll_call_id, body)
    )
