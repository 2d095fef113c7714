from fastapi import APIRouter, Request

from haulbook.auth.dependencies import BearerClaims, CurrentCompany, CurrentMember
from haulbook.database import DatabaseSession
from haulbook.sync.batch_processor import BatchProcessor
from haulbook.sync.schemas import SyncBatchRequest, SyncBatchResponse, SyncState
from haulbook.sync.state import build_sync_state

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/batch")
async def sync_batch(claims: BearerClaims, body: SyncBatchRequest, request: Request) -> SyncBatchResponse:
    """Apply the items in order. Each has its own result, and a repeated `clientId` changes nothing."""
    processor: BatchProcessor = request.app.state.batch_processor
    return SyncBatchResponse(results=await processor.process_batch(claims, body.items))


@router.get("/state")
async def get_sync_state(
    member: CurrentMember, company: CurrentCompany, session: DatabaseSession
) -> SyncState:
    """Return the company's lists, and the caller's recent checks and shift revisions."""
    return await build_sync_state(session, member, company)
