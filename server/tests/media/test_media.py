import asyncio
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.media.photos import build_image_file, create_photo, upload_photo
from tests.responses import get_error


async def download_photo(client, actor, photo_key):
    return await client.get(f"/media/{photo_key}", headers=actor.auth_headers)


async def download_image(client, actor, photo_key):
    return Image.open(BytesIO((await download_photo(client, actor, photo_key)).content))


def list_stored_files(settings):
    return list(settings.media_directory.glob("*/*"))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB")],
)
async def test_manager_downloads_an_uploaded_image_as_jpeg(client, driver, manager, image_format, mode):
    photo_key = await create_photo(client, driver, size=(40, 30), image_format=image_format, mode=mode)

    image = await download_image(client, manager, photo_key)
    assert (image.format, image.size) == ("JPEG", (40, 30))


async def test_stored_photo_has_no_metadata(client, driver):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}

    photo_key = await create_photo(client, driver, exif=exif, comment="private", xmp=b"private")

    assert b"private" not in (await download_photo(client, driver, photo_key)).content


async def test_stored_photo_is_rotated_upright(client, driver):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo_key = await create_photo(client, driver, size=(40, 30), exif=exif)

    assert (await download_image(client, driver, photo_key)).size == (30, 40)


async def test_photo_with_malformed_exif_is_stored(client, driver):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    # Changes the id of the text tag to that of a numeric one.
    malformed_exif = exif.tobytes().replace(
        ExifTags.Base.Make.to_bytes(2), ExifTags.Base.ResolutionUnit.to_bytes(2)
    )

    response = await upload_photo(client, driver, build_image_file(exif=malformed_exif))

    assert response.status_code == 201


async def test_large_photo_is_downscaled(client, driver):
    photo_key = await create_photo(client, driver, size=(4000, 3000))

    assert (await download_image(client, driver, photo_key)).size == (2560, 1920)


async def test_repeated_upload_stores_one_copy(client, driver, settings):
    photo_keys = await asyncio.gather(*(create_photo(client, driver) for _ in range(3)))

    assert (len(set(photo_keys)), len(list_stored_files(settings))) == (1, 1)


async def test_another_company_gets_its_own_key_for_the_same_file(client, driver, other_manager):
    assert await create_photo(client, driver) != await create_photo(client, other_manager)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", build_image_file(image_format="GIF"), build_image_file((400, 300))[:-500]],
    ids=["empty", "svg", "gif", "truncated"],
)
async def test_upload_refuses_a_file_that_is_not_a_photo(client, driver, content):
    assert get_error(await upload_photo(client, driver, content)) == (422, "invalid_photo")


async def test_upload_refuses_more_than_25_megapixels(client, driver):
    content = build_image_file((5001, 5000), "PNG", mode="1")

    assert get_error(await upload_photo(client, driver, content)) == (422, "photo_too_large")


@pytest.mark.parametrize(("size_mib", "expected"), [(7, (201, None)), (8, (413, "body_too_large"))])
async def test_upload_must_be_under_8_mib(client, driver, size_mib, expected):
    content = build_image_file() + bytes(size_mib * 1024 * 1024)

    assert get_error(await upload_photo(client, driver, content)) == expected


async def test_unknown_key_is_not_found(client, driver):
    assert get_error(await download_photo(client, driver, "0" * 64)) == (404, "photo_not_found")


async def test_photo_without_its_file_is_not_found(client, driver, settings):
    photo_key = await create_photo(client, driver)
    [path] = list_stored_files(settings)
    path.unlink()

    assert get_error(await download_photo(client, driver, photo_key)) == (404, "photo_not_found")
