"""Combines `<feature>/<variant>/*.png` into `<feature>/<variant>.<number>.png`, for review."""

import sys
from pathlib import Path

from PIL import Image, ImageDraw, ImageOps

MAX_SHEET_WIDTH = 2080
MAX_SHEET_HEIGHT = 1400
MAX_CELL_WIDTH = 1000
GAP = 16
CAPTION_HEIGHT = 32


def build_sheet(paths: list[Path], cell_size: tuple[int, int], column_count: int) -> Image.Image:
    step_x, step_y = cell_size[0] + GAP, cell_size[1] + CAPTION_HEIGHT
    row_count = (len(paths) - 1) // column_count + 1
    size = (min(len(paths), column_count) * step_x + GAP, row_count * step_y + GAP)
    sheet = Image.new("RGB", size, "#CFD8DC")
    for index, path in enumerate(paths):
        row, column = divmod(index, column_count)
        left, top = GAP + column * step_x, row * step_y
        ImageDraw.Draw(sheet).text((left, top + 8), path.stem, fill="black", font_size=18)
        with Image.open(path) as image:
            sheet.paste(ImageOps.contain(image, cell_size), (left, top + CAPTION_HEIGHT))
    return sheet


def write_sheets(directory: Path) -> None:
    paths = sorted(directory.glob("*.png"), key=lambda path: path.stat().st_mtime)
    old_sheets = list(directory.parent.glob(f"{directory.name}.*.png"))
    if old_sheets and old_sheets[0].stat().st_mtime > paths[-1].stat().st_mtime:
        return
    for old_sheet in old_sheets:
        old_sheet.unlink(missing_ok=True)
    width, height = map(int, directory.name.split("-")[0].split("x"))
    cell_width = min(width, MAX_CELL_WIDTH)
    cell_height = height * cell_width // width
    column_count = MAX_SHEET_WIDTH // (cell_width + GAP)
    cell_count = column_count * (MAX_SHEET_HEIGHT // (cell_height + CAPTION_HEIGHT))
    for number, start in enumerate(range(0, len(paths), cell_count), start=1):
        sheet_paths = paths[start : start + cell_count]
        output_path = directory.with_name(f"{directory.name}.{number}.png")
        sheet = build_sheet(sheet_paths, (cell_width, cell_height), column_count)
        sheet.save(output_path, compress_level=1)
        sys.stdout.write(f"{output_path}\n")


if __name__ == "__main__":
    for variant_directory in sorted({path.parent for path in Path(sys.argv[1]).glob("*/*/*.png")}):
        write_sheets(variant_directory)
