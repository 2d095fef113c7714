"""Reads vector tiles from a PMTiles archive."""

import html
import re
from functools import lru_cache
from pathlib import Path

from pmtiles.reader import MmapSource, Reader
from pmtiles.tile import (
    Compression,
    Entry,
    MagicNumberNotFound,
    SpecVersionUnsupported,
    TileType,
    deserialize_directory,
    find_tile,
    zxy_to_tileid,
)

from haulbook.tiles.source import TileMetadata

# A parsed leaf directory of 4,096 entries takes about 0.7 MB.
CACHED_DIRECTORY_COUNT = 32


class PmtilesArchive:
    def __init__(self, path: Path) -> None:
        try:
            with path.open("rb") as file:
                self._reader = Reader(MmapSource(file))
            self._header = self._reader.header()
        except (ValueError, MagicNumberNotFound, SpecVersionUnsupported) as error:
            raise ValueError(f"{path} is not a PMTiles version 3 archive") from error
        self._validate_header(path)

        self._read_cached_directory = lru_cache(CACHED_DIRECTORY_COUNT)(self._read_directory)
        self.metadata = TileMetadata(
            attribution=_strip_html(self._reader.metadata().get("attribution", "")),
            max_zoom=self._header["max_zoom"],
        )

    def get_tile(self, z: int, x: int, y: int) -> bytes | None:
        # `Reader.get` parses every directory again for each tile, which takes milliseconds for a leaf.
        tile_id = zxy_to_tileid(z, x, y)
        directory = self._read_cached_directory(self._header["root_offset"], self._header["root_length"])
        while entry := find_tile(directory, tile_id):
            if entry.run_length > 0:
                return bytes(
                    self._reader.get_bytes(self._header["tile_data_offset"] + entry.offset, entry.length)
                )
            leaf_offset = self._header["leaf_directory_offset"] + entry.offset
            directory = self._read_cached_directory(leaf_offset, entry.length)
        return None

    def _read_directory(self, offset: int, length: int) -> list[Entry]:
        return deserialize_directory(self._reader.get_bytes(offset, length))

    def _validate_header(self, path: Path) -> None:
        tile_type, compression = self._header["tile_type"], self._header["tile_compression"]
        if (tile_type, compression) != (TileType.MVT, Compression.GZIP):
            raise ValueError(f"{path} has {tile_type} with {compression}; expected gzip-compressed MVT")

        expected_size = max(
            self._header[f"{section}_offset"] + self._header[f"{section}_length"]
            for section in ("metadata", "leaf_directory", "tile_data")
        )
        if path.stat().st_size < expected_size:
            raise ValueError(f"{path} is truncated: expected {expected_size} bytes")


def _strip_html(markup: str) -> str:
    return html.unescape(re.sub(r"<[^>]*>", "", markup))
