from hashlib import sha256
from pathlib import Path
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.access import require_same_company
from haulbook.clock import get_current_time
from haulbook.errors import ApiError, ErrorCode
from haulbook.media.images import convert_to_sanitized_jpeg
from haulbook.media.models import Photo
from haulbook.media.storage import get_photo_path, write_file_atomically
from haulbook.members.models import Member

# One decoded image can take 100 MB.
CONVERSION_LIMITER = CapacityLimiter(2)


async def store_photo(session: AsyncSession, media_directory: Path, member: Member, content: bytes) -> str:
    """Return the photo's key. It derives from the content, so a repeated upload stores no second copy."""
    photo_key = sha256(member.company_id.bytes + content).hexdigest()
    jpeg = await to_thread.run_sync(convert_to_sanitized_jpeg, content, limiter=CONVERSION_LIMITER)
    path = get_photo_path(media_directory, member.company_id, photo_key)
    await to_thread.run_sync(write_file_atomically, path, jpeg)

    photo = Photo(
        key=photo_key, company_id=member.company_id, uploaded_by_id=member.id, uploaded_at=get_current_time()
    )
    await session.exec(insert(Photo).values(photo.model_dump()).on_conflict_do_nothing())
    return photo_key


async def require_photo(session: AsyncSession, company_id: UUID, photo_key: str) -> None:
    photo = await session.get(Photo, photo_key)
    if photo is None or photo.company_id != company_id:
        raise ApiError(ErrorCode.PHOTO_NOT_FOUND, f"photo_key={photo_key} is not in company_id={company_id}")


async def read_photo(session: AsyncSession, media_directory: Path, member: Member, photo_key: str) -> bytes:
    photo = await session.get(Photo, photo_key)
    if photo is None:
        raise ApiError(ErrorCode.PHOTO_NOT_FOUND, f"photo_key={photo_key} does not exist")
    require_same_company(member, photo.company_id)

    path = get_photo_path(media_directory, photo.company_id, photo.key)
    try:
        return await to_thread.run_sync(path.read_bytes)
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.PHOTO_NOT_FOUND, f"photo_key={photo_key} has no stored file") from error
