from uuid import UUID

from fastapi import APIRouter

from haulbook.auth.dependencies import CurrentCompany, CurrentManager
from haulbook.database import DatabaseSession
from haulbook.members import queries, service
from haulbook.members.schemas import MemberResponse, MemberUpdate

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
async def list_members(manager: CurrentManager, session: DatabaseSession) -> list[MemberResponse]:
    members = await queries.list_members(session, manager.company_id)
    return [MemberResponse.model_validate(member) for member in members]


@router.patch("/{member_id}")
async def update_member(
    member_id: UUID,
    body: MemberUpdate,
    manager: CurrentManager,
    company: CurrentCompany,
    session: DatabaseSession,
) -> MemberResponse:
    """Deactivating a member closes their unclosed shift."""
    member = await service.update_member(session, manager, company, member_id, body)
    return MemberResponse.model_validate(member)
