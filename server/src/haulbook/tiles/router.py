"""These routes need no token, so the map's WebView never holds one."""

from typing import Annotated

from fastapi import APIRouter, Depends, Path, Response, status

from haulbook.errors import ApiError, ErrorCode
from haulbook.services import AppServices
from haulbook.tiles.source import TileMetadata, TileSource

MAX_ZOOM = 24
TILE_MEDIA_TYPE = "application/vnd.mapbox-vector-tile"
# The map page is loaded from a string, so its origin is `null`.
CORS_HEADERS = {"Access-Control-Allow-Origin": "*"}
CACHEABLE_HEADERS = {**CORS_HEADERS, "Cache-Control": "public, max-age=86400"}

router = APIRouter(prefix="/tiles", tags=["tiles"])


async def get_tile_source(services: AppServices) -> TileSource:
    if services.tile_source is None:
        raise ApiError(ErrorCode.BASEMAP_NOT_CONFIGURED, "BASEMAP_PATH is not set", headers=CORS_HEADERS)
    return services.tile_source


ConfiguredTileSource = Annotated[TileSource, Depends(get_tile_source)]
Zoom = Annotated[int, Path(ge=0, le=MAX_ZOOM)]
TileIndex = Annotated[int, Path(ge=0)]


@router.get("/metadata")
async def get_tile_metadata(tile_source: ConfiguredTileSource, response: Response) -> TileMetadata:
    response.headers.update(CORS_HEADERS)
    return tile_source.metadata


@router.get(
    "/{z}/{x}/{y}.mvt",
    response_class=Response,
    responses={200: {"content": {TILE_MEDIA_TYPE: {}}}, 204: {"description": "Outside the basemap"}},
)
def get_tile(z: Zoom, x: TileIndex, y: TileIndex, tile_source: ConfiguredTileSource) -> Response:
    if max(x, y) >= 2**z:
        raise ApiError(ErrorCode.NOT_FOUND, f"x={x}, y={y} is not a tile of z={z}", headers=CORS_HEADERS)

    tile = tile_source.get_tile(z, x, y)
    if tile is None:
        return Response(status_code=status.HTTP_204_NO_CONTENT, headers=CACHEABLE_HEADERS)
    return Response(
        tile, media_type=TILE_MEDIA_TYPE, headers={**CACHEABLE_HEADERS, "Content-Encoding": "gzip"}
    )
