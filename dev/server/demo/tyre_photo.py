"""Draws the photo of the demo's NG inspection item."""

from io import BytesIO
from math import cos, radians, sin

from PIL import Image, ImageDraw, ImageFilter, ImageOps

PHOTO_SIZE = (960, 720)
WHEEL_CENTER = (400, 470)
WHEEL_RINGS = [
    (450, "#1b1c1f"), (415, "#3a3c41"), (385, "#42444a"), (290, "#36383d"), (262, "#202124"),
    (246, "#d3d7dc"), (226, "#8f959d"), (205, "#b7bcc3"), (84, "#50545b"), (66, "#767b83"),
]  # fmt: skip
CRACK_POINTS = [(566, 168), (592, 196), (612, 200), (630, 232), (655, 244), (664, 274), (690, 298)]


def draw_tyre_photo() -> bytes:
    photo = ImageOps.colorize(Image.linear_gradient("L").resize(PHOTO_SIZE), "#aeb4bb", "#63676c")
    canvas = ImageDraw.Draw(photo)
    for radius, color in WHEEL_RINGS:
        canvas.circle(WHEEL_CENTER, radius, fill=color)
    for angle in range(0, 360, 6):
        canvas.line([_convert_polar(420, angle), _convert_polar(450, angle)], fill="#050506", width=9)
    for angle in range(0, 360, 36):
        canvas.circle(_convert_polar(176, angle + 18), 17, fill="#24262a")
        canvas.regular_polygon((_convert_polar(118, angle), 15), 6, fill="#e6e9ec", outline="#5d6269")
    canvas.line(CRACK_POINTS, fill="#74777e", width=13, joint="curve")
    canvas.line(CRACK_POINTS, fill="#030303", width=8, joint="curve")

    output = BytesIO()
    photo.filter(ImageFilter.GaussianBlur(1.2)).save(output, "JPEG")
    return output.getvalue()


def _convert_polar(radius: float, angle: float) -> tuple[float, float]:
    return WHEEL_CENTER[0] + radius * cos(radians(angle)), WHEEL_CENTER[1] + radius * sin(radians(angle))
