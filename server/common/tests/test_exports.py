import csv
import json
from datetime import UTC, datetime, timedelta
from io import BytesIO, StringIO
from itertools import repeat

import pytest
from defusedxml import ElementTree
from openpyxl import load_workbook

from common.exports.csv import stream_csv
from common.exports.geojson import build_point, stream_geojson
from common.exports.gpx import GpxTrack, stream_gpx
from common.exports.responses import CHUNK_SIZE_BYTES, build_download
from common.exports.tables import ROAD_DATA_CREDIT, Column, Sheet
from common.exports.xlsx import LINE_HEIGHT_PT, stream_xlsx

SUMMER_TIME = datetime(2026, 7, 1, 10, 30, tzinfo=UTC)
FORMULA_TEXTS = ["=1+1", "+47 900 00 000", "-5 grader", "@SUM(A1)", "\t=A1", " =A1"]


def export_workbook(value, **column_options):
    content = b"".join(stream_xlsx([Sheet("Rows", [Column("Value", **column_options)], [[value]])]))
    return load_workbook(BytesIO(content))


def export_csv_cell(value):
    content = b"".join(stream_csv(Sheet("Rows", [Column("Value", decimal_places=2)], [[value]])))
    return list(csv.reader(StringIO(content.decode("utf-8-sig")), delimiter=";"))[1][0]


@pytest.mark.parametrize("text", [*FORMULA_TEXTS, "{=A1}", "#N/A", "<r>007</r>", "<b>æøå</b> & 😀"])
def test_xlsx_stores_text_as_text(text):
    cell = export_workbook(text).active["A2"]

    assert (cell.data_type, cell.value) == ("s", text)


def test_xlsx_escapes_characters_that_xml_forbids():
    assert export_workbook("a\x0bb\uffffc").active["A2"].value == "a_x000B_b_xFFFF_c"


@pytest.mark.parametrize(
    ("value", "decimal_places", "expected"),
    [
        (6.0, 2, "0.00"),
        (6, 0, "0"),
        (SUMMER_TIME, None, "yyyy-mm-dd hh:mm"),
        (SUMMER_TIME.date(), None, "yyyy-mm-dd"),
        (timedelta(hours=26), None, "[h]:mm:ss"),
    ],
)
def test_xlsx_gives_a_value_its_number_format(value, decimal_places, expected):
    cell = export_workbook(value, decimal_places=decimal_places).active["A2"]

    assert cell.number_format == expected


@pytest.mark.parametrize(
    ("value", "decimal_places", "expected"),
    [(2.25, 1, 2.3), (1.005, 2, 1.01), (2.5, 0, 3), (1e40, 1, 1e40)],
)
def test_xlsx_rounds_half_up_as_pages_and_pdfs_do(value, decimal_places, expected):
    assert export_workbook(value, decimal_places=decimal_places).active["A2"].value == expected


def test_xlsx_row_is_as_high_as_its_wrapped_text():
    worksheet = export_workbook("Bent guardrail\nPost", width=10).active

    assert worksheet["A2"].alignment.wrap_text
    assert worksheet.row_dimensions[2].height == 3 * LINE_HEIGHT_PT


def test_xlsx_stores_a_time_as_a_local_date_cell():
    assert export_workbook(SUMMER_TIME).active["A2"].value.isoformat() == "2026-07-01T12:30:00"


def test_xlsx_continues_in_another_sheet_at_the_row_limit(monkeypatch):
    monkeypatch.setattr("common.exports.xlsx.MAX_ROW_COUNT", 2)

    content = b"".join(stream_xlsx([Sheet("Rows", [Column("N")], [[1], [2], [3]])]))

    sheets = load_workbook(BytesIO(content)).worksheets[:-1]
    assert [[cell.value for cell in sheet["A"]] for sheet in sheets] == [["N", 1, 2], ["N", 3]]


def test_xlsx_carries_the_credit():
    assert export_workbook(1)["NLOD"]["A1"].value == ROAD_DATA_CREDIT


def test_csv_has_a_byte_order_mark_semicolons_and_the_credit():
    sheet = Sheet("Rows", [Column("Veg"), Column("Grøft")], [["EV6", 1], ["RV80", None]])

    text = b"".join(stream_csv(sheet)).decode()

    assert text == f"\ufeffVeg;Grøft;NLOD\r\nEV6;1;{ROAD_DATA_CREDIT}\r\nRV80;;\r\n"


@pytest.mark.parametrize("text", FORMULA_TEXTS)
def test_csv_prefixes_text_that_looks_like_a_formula(text):
    assert export_csv_cell(text) == f"'{text}"


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (-12.345678, "-12,35"),
        (SUMMER_TIME, "2026-07-01 12:30:00"),
        (timedelta(hours=26, seconds=65), "26:01:05"),
        ('a;"b"\nc', 'a;"b"\nc'),
    ],
)
def test_csv_writes_values_as_norwegian_excel_reads_them(value, expected):
    assert export_csv_cell(value) == expected


@pytest.mark.parametrize("feature_count", [0, 2])
def test_geojson_has_the_longitude_first(feature_count):
    features = [(build_point(67.25, 15.4), {"Name": "Å"})] * feature_count

    collection = json.loads(b"".join(stream_geojson(features)))

    positions = [feature["geometry"]["coordinates"] for feature in collection["features"]]
    assert positions == [[15.4, 67.25]] * feature_count


def test_gpx_keeps_markup_as_text():
    track = GpxTrack("<b>A & B</b>\x0b", "", "", [])

    root = ElementTree.fromstring(b"".join(stream_gpx([track])))

    assert root.findtext("{*}trk/{*}name") == "<b>A & B</b> "


async def test_download_reads_one_chunk_at_a_time_under_asgi():
    parts = repeat(b"x" * CHUNK_SIZE_BYTES, 10)

    await anext(aiter(build_download("rows.csv", parts)))

    assert len(list(parts)) == 9
