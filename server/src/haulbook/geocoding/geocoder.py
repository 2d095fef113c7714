from typing import Protocol

from sqlmodel.ext.asyncio.session import AsyncSession


class Geocoder(Protocol):
    async def find_address(self, session: AsyncSession, lat: float, lon: float) -> str | None:
        """Return the address of the coordinates, or None when nothing is near."""
