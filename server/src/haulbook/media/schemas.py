from typing import Annotated

from pydantic import StringConstraints

from haulbook.schemas import ApiSchema

PhotoKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]


class PhotoUploadResponse(ApiSchema):
    photo_key: PhotoKey
