from fastapi import APIRouter, Response, UploadFile

from haulbook.auth.dependencies import ActiveOrDeactivatedMembership, CurrentMember
from haulbook.database import DatabaseSession
from haulbook.media import service
from haulbook.media.schemas import PhotoKey, PhotoUploadResponse
from haulbook.settings import AppSettings

MAX_UPLOAD_BYTES = 8 * 1024 * 1024
PHOTO_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=201, max_body_size=MAX_UPLOAD_BYTES)
async def upload_photo(
    file: UploadFile,
    membership: ActiveOrDeactivatedMembership,
    session: DatabaseSession,
    settings: AppSettings,
) -> PhotoUploadResponse:
    """Uploading the same file again returns the same key."""
    content = await file.read()
    photo_key = await service.store_photo(session, settings.media_directory, membership.member, content)
    return PhotoUploadResponse(photo_key=photo_key)


@router.get(
    "/{photo_key}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}},
)
async def get_photo(
    photo_key: PhotoKey, member: CurrentMember, session: DatabaseSession, settings: AppSettings
) -> Response:
    content = await service.read_photo(session, settings.media_directory, member, photo_key)
    return Response(content, media_type="image/jpeg", headers=PHOTO_HEADERS)
