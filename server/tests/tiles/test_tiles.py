import gzip
from dataclasses import replace
from random import Random

import pytest
from pmtiles.reader import MemorySource, Reader
from pmtiles.tile import Compression, TileType, tileid_to_zxy, zxy_to_tileid
from pmtiles.writer import write

from haulbook.tiles.archive import PmtilesArchive
from tests.responses import get_error

ATTRIBUTION_HTML = '<a href="https://www.openstreetmap.org/copyright">&copy; OpenStreetMap</a>'
TILES = {zxy_to_tileid(3, 7, 2): gzip.compress(b"tile content")}


def write_archive(directory, tiles_by_id=TILES, tile_type=TileType.MVT):
    path = directory / "basemap.pmtiles"
    with write(path) as writer:
        for tile_id, content in sorted(tiles_by_id.items()):
            writer.write_tile(tile_id, content)
        writer.finalize(
            {"tile_type": tile_type, "tile_compression": Compression.GZIP}, {"attribution": ATTRIBUTION_HTML}
        )
    return path


class TestWithBasemap:
    @pytest.fixture
    def services(self, services, tmp_path):
        return replace(services, tile_source=PmtilesArchive(write_archive(tmp_path)))

    async def test_serves_a_tile_without_a_token(self, client):
        response = await client.get("/tiles/3/7/2.mvt")

        assert response.content == b"tile content"

    async def test_a_tile_is_cacheable(self, client):
        response = await client.get("/tiles/3/7/2.mvt")

        assert response.headers["Cache-Control"] == "public, max-age=86400"

    @pytest.mark.parametrize("path", ["/tiles/3/7/2.mvt", "/tiles/3/0/0.mvt", "/tiles/metadata"])
    async def test_any_origin_may_read(self, client, path):
        response = await client.get(path, headers={"Origin": "null"})

        assert response.headers["Access-Control-Allow-Origin"] == "*"

    async def test_answers_204_outside_the_basemap(self, client):
        response = await client.get("/tiles/3/0/0.mvt")

        assert response.status_code == 204

    async def test_answers_404_for_an_index_outside_its_zoom_level(self, client):
        response = await client.get("/tiles/3/8/0.mvt")

        assert response.status_code == 404

    async def test_metadata_has_the_attribution_as_plain_text(self, client):
        response = await client.get("/tiles/metadata")

        assert response.json() == {"attribution": "© OpenStreetMap", "maxZoom": 3}


@pytest.mark.parametrize("path", ["/tiles/3/7/2.mvt", "/tiles/metadata"])
async def test_answers_404_without_a_basemap(client, path):
    response = await client.get(path)

    assert get_error(response) == (404, "basemap_not_configured")


def test_reads_tiles_through_leaf_directories(tmp_path):
    # Scattered ids do not compress, so their entries overflow the root directory.
    tiles_by_id = {tile_id: str(tile_id).encode() for tile_id in Random(1).sample(range(10**9), 10_000)}
    path = write_archive(tmp_path, tiles_by_id)
    assert Reader(MemorySource(path.read_bytes())).header()["leaf_directory_length"] > 0

    archive = PmtilesArchive(path)

    assert {tile_id: archive.get_tile(*tileid_to_zxy(tile_id)) for tile_id in tiles_by_id} == tiles_by_id


@pytest.mark.parametrize("content", [b"", b"SQLite format 3"])
def test_refuses_another_file_format(tmp_path, content):
    path = tmp_path / "basemap.mbtiles"
    path.write_bytes(content)

    with pytest.raises(ValueError, match="not a PMTiles version 3 archive"):
        PmtilesArchive(path)


def test_refuses_an_archive_of_raster_tiles(tmp_path):
    with pytest.raises(ValueError, match="expected gzip-compressed MVT"):
        PmtilesArchive(write_archive(tmp_path, tile_type=TileType.PNG))


def test_refuses_a_truncated_archive(tmp_path):
    path = write_archive(tmp_path)
    path.write_bytes(path.read_bytes()[:-5])

    with pytest.raises(ValueError, match="is truncated"):
        PmtilesArchive(path)
