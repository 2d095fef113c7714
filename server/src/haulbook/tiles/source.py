from typing import Protocol

from haulbook.schemas import ApiSchema


class TileMetadata(ApiSchema):
    attribution: str
    max_zoom: int


class TileSource(Protocol):
    metadata: TileMetadata

    def get_tile(self, z: int, x: int, y: int) -> bytes | None:
        """Return the gzip-compressed vector tile, or None where the source has none."""
