from typing import Annotated

from fastapi import APIRouter, Depends, Query

from haulbook.auth.dependencies import get_membership
from haulbook.database import DatabaseSession
from haulbook.errors import ApiError, ErrorCode
from haulbook.geocoding.schemas import AddressResponse, ReverseGeocodeQuery
from haulbook.services import AppServices

# A deactivated member's phone still resolves the addresses of its unsent events.
router = APIRouter(prefix="/geocode", tags=["geocoding"], dependencies=[Depends(get_membership)])


@router.get("/reverse")
async def reverse_geocode(
    query: Annotated[ReverseGeocodeQuery, Query()], session: DatabaseSession, services: AppServices
) -> AddressResponse:
    address = await services.geocoder.find_address(session, query.lat, query.lon)
    if address is None:
        raise ApiError(ErrorCode.ADDRESS_NOT_FOUND, "no street or town is near lat and lon")
    return AddressResponse(address=address)
