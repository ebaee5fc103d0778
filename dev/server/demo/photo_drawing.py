"""Draws the stamped roadside photos of the demo data."""

from collections.abc import Callable
from io import BytesIO
from random import Random

from django.conf import settings
from PIL import Image, ImageFont, ImageOps
from PIL.ImageDraw import Draw, ImageDraw

WIDTH, HEIGHT = 1920, 1440
# The scene is scaled down to this size, because ImageDraw has no anti-aliasing.
OUTPUT_SIZE = (1280, 960)
VANISHING_X, HORIZON_Y = 760, 600
FOCAL_LENGTH = 1500
CAMERA_HEIGHT_M = 1.6
NEAR_M, FAR_M = 2, 400
ROAD_LEFT_M, ROAD_RIGHT_M = -5.6, 1.4
SKY_GRADIENTS = [("#6f9fce", "#e3eef6"), ("#7f8da0", "#dde2e8"), ("#5c7fb3", "#f5d9bd")]

Point = tuple[float, float]


def draw_photo(subject: str, stamp_lines: list[str], seed: str) -> bytes:
    """Returns a JPEG of a winter road. A `subject` that is not in SUBJECTS leaves it empty."""
    generator = Random(seed)
    sky = ImageOps.colorize(Image.linear_gradient("L"), *generator.choice(SKY_GRADIENTS))
    image = Image.new("RGB", (WIDTH, HEIGHT), "#e9eff4")
    image.paste(sky.resize((WIDTH, HORIZON_Y)))
    canvas = Draw(image, "RGBA")
    _draw_mountains(canvas, generator)
    _draw_road(canvas)
    _draw_trees(canvas, generator)
    if subject in SUBJECTS:
        SUBJECTS[subject](canvas, generator)
    _draw_stamp(canvas, stamp_lines)
    output = BytesIO()
    image.resize(OUTPUT_SIZE).save(output, "JPEG", quality=90)
    return output.getvalue()


def _project_point(right_m: float, ahead_m: float, height_m: float = 0) -> Point:
    scale = FOCAL_LENGTH / ahead_m
    return VANISHING_X + right_m * scale, HORIZON_Y + (CAMERA_HEIGHT_M - height_m) * scale


def _draw_strip(
    canvas: ImageDraw, left_m: float, right_m: float, colour: str, span_m: Point = (NEAR_M, FAR_M)
) -> None:
    near_m, far_m = span_m
    corners = [(left_m, near_m), (left_m, far_m), (right_m, far_m), (right_m, near_m)]
    canvas.polygon([_project_point(*corner) for corner in corners], colour)


def _draw_patch(
    canvas: ImageDraw, generator: Random, center_m: Point, radius_m: float, colour: str
) -> None:
    """Draws an irregular shape that lies on the ground."""
    offsets = [radius_m * generator.uniform(0.8, 1.1) * 1j ** (step / 5) for step in range(20)]
    right_m, ahead_m = center_m
    canvas.polygon(
        [_project_point(right_m + offset.real, ahead_m + offset.imag) for offset in offsets], colour
    )


def _draw_mountains(canvas: ImageDraw, generator: Random) -> None:
    for colour, max_height, step in (
        ("#f1f5fa", 420, 240),
        ("#a9bacd", 260, 160),
        ("#73899d", 120, 120),
    ):
        ridge = [
            (x, HORIZON_Y - max_height * generator.uniform(0.5, 1))
            for x in range(0, WIDTH + 1, step)
        ]
        canvas.polygon([(0, HORIZON_Y), *ridge, (WIDTH, HORIZON_Y)], colour)


def _draw_road(canvas: ImageDraw) -> None:
    _draw_strip(canvas, ROAD_LEFT_M - 0.4, ROAD_RIGHT_M + 0.4, "#c3cbd2")
    _draw_strip(canvas, ROAD_LEFT_M, ROAD_RIGHT_M, "#565c63")
    for left_m in (ROAD_LEFT_M + 0.2, ROAD_RIGHT_M - 0.3):
        _draw_strip(canvas, left_m, left_m + 0.1, "#e8eaec")
    for ahead_m in range(4, 150, 8):
        _draw_strip(canvas, -2.16, -2.04, "#e8bc3c", (ahead_m, ahead_m + 3))


def _draw_trees(canvas: ImageDraw, generator: Random) -> None:
    for ahead_m in sorted((generator.uniform(24, 130) for _ in range(90)), reverse=True):
        right_m = generator.choice((-1, 1)) * generator.uniform(9, 45)
        height_m = generator.uniform(5, 8)
        colour = generator.choice(("#23443c", "#2d5247", "#3a6053"))
        for base, top in ((0, 0.6), (0.3, 0.8), (0.55, 1)):
            radius_m = height_m * (1 - base) / 4
            corners = [(-radius_m, base), (0, top), (radius_m, base)]
            canvas.polygon(
                [_project_point(right_m + x, ahead_m, y * height_m) for x, y in corners], colour
            )


def _draw_guardrail(canvas: ImageDraw, generator: Random) -> None:
    dent_ahead_m = generator.choice((5, 6))
    upper_edge, lower_edge = [], []
    for ahead_m in range(70, 1, -1):
        dent_m = max(0, 0.6 - 0.35 * abs(ahead_m - dent_ahead_m))
        upper_edge.append(_project_point(1.8 + dent_m, ahead_m, 0.8 - dent_m / 2))
        lower_edge.append(_project_point(1.8 + dent_m, ahead_m, 0.5 - dent_m / 2))
        canvas.line([_project_point(1.85, ahead_m), upper_edge[-1]], "#59636c", 130 // ahead_m)
    canvas.polygon(upper_edge + lower_edge[::-1], "#9ba7b1", "#5f6a74", 5)


def _draw_sign(canvas: ImageDraw, generator: Random) -> None:
    center = _project_point(generator.uniform(2.7, 3.2), 6.5, 2.2)
    canvas.line([_project_point(2.1, 6.5), center], "#6d7780", 22)
    canvas.circle(center, 135, "white", "#cf2630", 28)
    canvas.text(center, "60", "#15191c", _load_font("Bold", 130), anchor="mm")


def _draw_pothole(canvas: ImageDraw, generator: Random) -> None:
    center_m = (generator.uniform(-0.4, 0.2), 5.5)
    for radius_m, colour in ((0.85, "#72777b"), (0.7, "#33373b"), (0.45, "#1f2225")):
        _draw_patch(canvas, generator, center_m, radius_m, colour)


def _draw_rocks(canvas: ImageDraw, generator: Random) -> None:
    for ahead_m in sorted((generator.uniform(5, 9) for _ in range(22)), reverse=True):
        radius_m = generator.uniform(0.08, 0.4)
        center = _project_point(generator.uniform(-0.6, 3), ahead_m, radius_m / 2)
        circle = (*center, radius_m * FOCAL_LENGTH / ahead_m)
        colour = generator.choice(("#857b70", "#9b9287", "#6a625a"))
        canvas.regular_polygon(
            circle, generator.randint(5, 7), generator.randrange(90), colour, "#45403b", 3
        )


def _draw_water(canvas: ImageDraw, generator: Random) -> None:
    for radius_m, colour in ((2.6, "#7ea6c4c0"), (1.5, "#b9d6e8a0")):
        _draw_patch(canvas, generator, (0.6, 7), radius_m, colour)


def _draw_culvert(canvas: ImageDraw, generator: Random) -> None:
    _draw_patch(canvas, generator, (2.9, 5.6), 1, "#a9cbe0")
    canvas.circle(_project_point(3, 6, 0.3), 120, "#1f2427", "#8d949a", 30)
    _draw_patch(canvas, generator, (2.85, 5.7), 0.6, "#d3e7f3")


def _draw_snow(canvas: ImageDraw, generator: Random) -> None:
    _draw_strip(canvas, ROAD_LEFT_M, ROAD_RIGHT_M, "#dfe7eee8")
    for left_m in (-4.7, -3.2, -1.3, 0.3):
        _draw_strip(canvas, left_m, left_m + generator.uniform(0.3, 0.45), "#9eabb7")


def _draw_stamp(canvas: ImageDraw, lines: list[str]) -> None:
    canvas.rectangle((0, HEIGHT - 210, WIDTH, HEIGHT), "#000000b8")
    canvas.text((48, HEIGHT - 190), lines[0], "white", _load_font("Bold", 80))
    canvas.text((48, HEIGHT - 88), " · ".join(lines[1:]), "white", _load_font("Regular", 50))


def _load_font(weight: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(settings.ASSETS_DIRECTORY / f"fonts/Figtree-{weight}.ttf", size)


# Keyed by the part of a category key after the dot.
SUBJECTS: dict[str, Callable[[ImageDraw, Random], None]] = {
    "guardrail": _draw_guardrail,
    "sign": _draw_sign,
    "pothole": _draw_pothole,
    "landslide": _draw_rocks,
    "flooding": _draw_water,
    **dict.fromkeys(("culvert", "drainage", "cleaning"), _draw_culvert),
    **dict.fromkeys(("snow_ice", "friction", "gritting"), _draw_snow),
}
