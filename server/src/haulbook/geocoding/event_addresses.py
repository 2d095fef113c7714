"""Repeats the address lookup for the events whose address a new import can improve."""

from sqlmodel import and_, col, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.database import SessionFactory
from haulbook.geocoding.address_format import APPROXIMATE_ADDRESS_PREFIX
from haulbook.geocoding.geocoder import Geocoder
from haulbook.shifts.changes import increment_revisions
from haulbook.shifts.models import AddressState, Shift, ShiftEvent

FETCH_ROW_COUNT = 1000

NEEDS_LOOKUP = and_(
    col(ShiftEvent.lat).is_not(None),
    col(ShiftEvent.address_corrected).is_(False),
    or_(
        ShiftEvent.address_state == AddressState.FAILED,
        col(ShiftEvent.address).startswith(APPROXIMATE_ADDRESS_PREFIX),
    ),
)


async def refresh_event_addresses(session_factory: SessionFactory, geocoder: Geocoder) -> int:
    """Return the number of changed events. Each has its own transaction, so a sync never waits long."""
    changed_count = 0
    async with session_factory() as read_session:
        query = select(ShiftEvent).where(NEEDS_LOOKUP).execution_options(yield_per=FETCH_ROW_COUNT)
        async for event in await read_session.stream_scalars(query):
            async with session_factory.begin() as session:
                changed_count += await _refresh_address(session, geocoder, event)
    return changed_count


async def _refresh_address(session: AsyncSession, geocoder: Geocoder, event: ShiftEvent) -> bool:
    if event.lat is None or event.lon is None:
        return False
    address = await geocoder.find_address(session, event.lat, event.lon)
    if address in (None, event.address):
        return False

    await increment_revisions(session, col(Shift.id) == event.shift_id)
    # `NEEDS_LOOKUP` is checked again, because a correction may have arrived since the event was read.
    result = await session.exec(
        update(ShiftEvent)
        .where(col(ShiftEvent.id) == event.id, NEEDS_LOOKUP)
        .values(address=address, address_state=AddressState.RESOLVED)
    )
    return result.rowcount > 0
