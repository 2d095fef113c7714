import os
from pathlib import Path
from tempfile import TemporaryFile
from uuid import UUID, uuid4


def prepare_media_directory(media_directory: Path) -> None:
    """Create the directory, and raise `OSError` if it is not writable."""
    media_directory.mkdir(parents=True, exist_ok=True)
    TemporaryFile(dir=media_directory).close()


def get_photo_path(media_directory: Path, company_id: UUID, photo_key: str) -> Path:
    return media_directory / str(company_id) / f"{photo_key}.jpg"


def write_file_atomically(path: Path, content: bytes) -> None:
    """Flush to disk before renaming, because the phone can delete its copy once the upload is answered."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
