from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.geocoding.address_format import format_address
from haulbook.geocoding.address_parts import select_address_parts
from haulbook.geocoding.feature_store import list_candidate_features
from haulbook.geocoding.gazetteer import load_gazetteer


class DatabaseGeocoder:
    """Answers from the imported map features, and from the packaged gazetteer where there are none."""

    def __init__(self) -> None:
        self._gazetteer = load_gazetteer()

    async def find_address(self, session: AsyncSession, lat: float, lon: float) -> str | None:
        candidates = await list_candidate_features(session, lat, lon)
        parts = select_address_parts(candidates, lat, lon)
        return format_address(parts, self._gazetteer.find_nearest_town(lat, lon))
