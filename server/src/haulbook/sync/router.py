from typing import Annotated

from fastapi import APIRouter, Depends

from haulbook.auth.access import Membership, lock_membership
from haulbook.auth.dependencies import BearerCredentials, CurrentCompany, CurrentMember
from haulbook.database import DatabaseSession
from haulbook.services import AppServices
from haulbook.settings import AppSettings
from haulbook.sync.batch import apply_batch
from haulbook.sync.concurrency_limit import limit_concurrent_batches
from haulbook.sync.schemas import SyncBatchRequest, SyncBatchResponse, SyncState
from haulbook.sync.state import build_sync_state

router = APIRouter(prefix="/sync", tags=["sync"])


async def get_locked_membership(
    bearer: BearerCredentials, session: DatabaseSession, settings: AppSettings
) -> Membership:
    """One batch per member runs at a time, so the rules see all that their other phone sent."""
    return await lock_membership(session, bearer.credentials, settings.secret_key)


@router.post("/batch", dependencies=[Depends(limit_concurrent_batches, scope="function")])
async def sync_batch(
    body: SyncBatchRequest,
    membership: Annotated[Membership, Depends(get_locked_membership)],
    session: DatabaseSession,
    services: AppServices,
) -> SyncBatchResponse:
    """Apply the items in order. Each has its own result, and a repeated `clientId` changes nothing."""
    results = await apply_batch(session, membership, body.items, services.track_point_writer)
    return SyncBatchResponse(results=results)


@router.get("/state")
async def get_sync_state(
    member: CurrentMember, company: CurrentCompany, session: DatabaseSession
) -> SyncState:
    """Return the company's lists, and the caller's recent checks and shift revisions."""
    return await build_sync_state(session, member, company)
