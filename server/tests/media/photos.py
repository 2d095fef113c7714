from io import BytesIO

from PIL import Image


def build_image_file(size=(40, 30), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


async def upload_photo(client, actor, content):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return await client.post("/media", files=files, headers=actor.auth_headers)


async def create_photo(client, actor, **image_options):
    response = await upload_photo(client, actor, build_image_file(**image_options))
    return response.json()["photoKey"]
