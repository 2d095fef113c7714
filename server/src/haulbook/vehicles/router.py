from uuid import UUID

from fastapi import APIRouter

from haulbook.auth.dependencies import CurrentManager, CurrentMember
from haulbook.database import DatabaseSession
from haulbook.vehicles import service
from haulbook.vehicles.schemas import VehicleCreate, VehicleResponse, VehicleUpdate

router = APIRouter(prefix="/vehicles", tags=["vehicles"])


@router.get("")
async def list_vehicles(member: CurrentMember, session: DatabaseSession) -> list[VehicleResponse]:
    """Includes archived vehicles."""
    return await service.list_vehicles(session, member.company_id)


@router.post("", status_code=201)
async def create_vehicle(
    body: VehicleCreate, manager: CurrentManager, session: DatabaseSession
) -> VehicleResponse:
    return await service.create_vehicle(session, manager.company_id, body)


@router.patch("/{vehicle_id}")
async def update_vehicle(
    vehicle_id: UUID, body: VehicleUpdate, manager: CurrentManager, session: DatabaseSession
) -> VehicleResponse:
    return await service.update_vehicle(session, manager, vehicle_id, body)
