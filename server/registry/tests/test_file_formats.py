import re
import unicodedata
from datetime import date
from io import BytesIO
from zipfile import ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from registry.causes import ImportFailedError
from registry.imports.files import FileSource
from registry.tests.import_support import build_workbook

CLEAN_CSV = """id,kind,name,latitude,longitude,Høyde,Kontrollert
1,culvert,Blåbærmyra øst,67.25,15.4,1250.5,2027-01-15
2,Grit bin,Sørli,67.26,15.41,,
"""
EXCEL_CSV = """Objekter, rode 3;;;;;;
Vegreferanse;EV6 S141;;;;;
;;;;;;
Objekt-ID;Type;Navn;Breddegrad (°);Lengdegrad (°);Høyde;Kontrollert
1;Stikkrenne;Blåbærmyra øst;67,25;15,4;1\xa0250,5;15.01.2027
;;;;;;
2;Grit bin; Sørli ;67,26;15,41
""".replace("\n", "\r\n")
WORKBOOK_ROWS = [
    ["Objekter, rode 3"],
    [],
    [None, "ID", "TYPE", "NAVN", "LAT", "LON", "Høyde", "Kontrollert"],
    [None, 1.0, "stikkrenne", "Blåbærmyra øst", 67.25, 15.4, 1250.5, date(2027, 1, 15)],
    [None, "2", "Grit bin", "Sørli", "67,26", "15,41"],
]
VARIANTS = {
    "windows_1252": EXCEL_CSV.encode("cp1252"),
    "macintosh": EXCEL_CSV.replace("\n", "").encode("mac_roman"),
    "ms_dos": EXCEL_CSV.encode("cp850"),
    "utf8_bom": CLEAN_CSV.encode("utf-8-sig"),
    "utf16_tabs": EXCEL_CSV.replace(";", "\t").encode("utf-16"),
    "separator_line": f"sep=;\r\n{EXCEL_CSV}".encode(),
    "carriage_returns": CLEAN_CSV.replace("\n", "\r").encode(),
    "decomposed_letters": unicodedata.normalize("NFD", CLEAN_CSV).encode(),
    "quoted_cells": re.sub(r"[^,\n]+", r'"\g<0>"', CLEAN_CSV).encode(),
    "id_with_decimals": CLEAN_CSV.replace("\n1,", "\n1.0,").encode(),
    "repeated_header": (CLEAN_CSV + CLEAN_CSV.splitlines()[0]).encode(),
    "workbook": build_workbook({"Ark1": WORKBOOK_ROWS}),
}


def read_results(content):
    return [row.result for row in FileSource(BytesIO(content)).iterate_rows()]


def read_failure(content):
    with pytest.raises(ImportFailedError) as error:
        read_results(content)
    return error.value


def replace_in_workbook(content, pattern, replacement):
    output = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(output, "w") as target:
        for name in source.namelist():
            target.writestr(name, re.sub(pattern, replacement, source.read(name)))
    return output.getvalue()


def test_clean_file_gives_its_values():
    values, _ = read_results(CLEAN_CSV.encode())

    assert values._asdict() == {
        "import_key": "culvert:1",
        "external_id": "1",
        "kind": "culvert",
        "name": "Blåbærmyra øst",
        "lat": 67.25,
        "lon": 15.4,
        "road_ref": "",
        "attributes": {"Høyde": "1250.5", "Kontrollert": "2027-01-15"},
    }


@pytest.mark.parametrize("variant", VARIANTS)
def test_variant_gives_the_same_values_as_the_clean_file(variant):
    assert read_results(VARIANTS[variant]) == read_results(CLEAN_CSV.encode())


@given(
    name=st.from_regex(
        r"[A-ZÆØÅ][a-zæøåéá]{0,8}( [–Ø«]\d{1,3}[°²»]?)?",
        fullmatch=True,
        alphabet=st.characters(codec="cp1252"),
    ),
    encoding=st.sampled_from(["utf-8", "cp1252"]),
)
def test_norwegian_name_is_decoded_in_either_encoding(name, encoding):
    (values,) = read_results(f"type;navn;lat;lon\nkum;{name};67;15".encode(encoding))

    assert values.name == name


def test_valid_utf8_is_never_read_as_windows_1252():
    results = read_results("type;navn;lat;lon\nkum;«x»;67;15\nkum;«x»;68;15\nkum;ÅÅ;67;15".encode())

    assert [values.name for values in results] == ["«x»", "«x»", "ÅÅ"]


def test_norwegian_date_keeps_its_time():
    (values,) = read_results(b"kind;lat;lon;Kontrollert\nkum;67;15;15.01.2027 08:30")

    assert values.attributes == {"Kontrollert": "2027-01-15 08:30"}


@pytest.mark.parametrize(
    ("sheet_name", "expected"),
    [("Stikkrenner", "culvert"), ("Kummer", "manhole"), ("Ditches", "ditch")],
)
def test_sheet_name_in_the_plural_gives_the_kind(sheet_name, expected):
    (values,) = read_results(build_workbook({sheet_name: [["Lat", "Lon"], [67, 15]]}))

    assert values.kind == expected


def test_wrong_sheet_dimensions_cut_nothing_off():
    content = replace_in_workbook(
        VARIANTS["workbook"], rb'dimension ref=".*?"', b'dimension ref="A1"'
    )

    assert read_results(content) == read_results(CLEAN_CSV.encode())


def test_columns_with_the_same_name_are_both_kept():
    (values,) = read_results(b"kind,lat,lon,Note,Note\nkum,67,15,first,second")

    assert values.attributes == {"Note": "first", "Note (2)": "second"}


def test_unclosed_quote_fails_with_its_row_number():
    error = read_failure(b'kind,name,lat,lon\nkum,A,67,15\nkum,"B,67,15\nkum,C,67,15\n')

    assert (error.failure, error.row_number) == ("malformed_csv", 3)


@pytest.mark.parametrize("content", [b"", b"\n\n", b"name,Lengde,Bredde\nA,67,15\n"])
def test_file_without_position_columns_fails(content):
    assert read_failure(content).failure == "missing_header"


@pytest.mark.parametrize(
    "content",
    [
        b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(500),
        VARIANTS["workbook"][:1000],
        replace_in_workbook(VARIANTS["workbook"], b"</sheetData>", b""),
        VARIANTS["utf8_bom"] + "3,culvert,Sætra,67.27,15.42".encode("cp1252"),
    ],
    ids=["xls_or_encrypted", "truncated", "malformed_sheet", "invalid_utf8_after_bom"],
)
def test_unreadable_file_fails(content):
    assert read_failure(content).failure == "unreadable_file"


@pytest.mark.parametrize(
    ("limit_name", "expected"),
    [("MAX_FILE_BYTES", "file_too_large"), ("MAX_UNPACKED_BYTES", "unpacked_too_large")],
)
def test_oversized_file_fails(monkeypatch, limit_name, expected):
    monkeypatch.setattr(f"registry.imports.limits.{limit_name}", 1000)

    assert read_failure(VARIANTS["workbook"]).failure == expected


def test_workbook_far_over_the_row_limit_fails_before_its_first_row(monkeypatch):
    monkeypatch.setattr("registry.imports.limits.MAX_ROW_COUNT", 10)
    content = build_workbook({"Kum": [["Lat", "Lon"], *[[67, 15]] * 200]})

    with pytest.raises(ImportFailedError) as error_info:
        next(FileSource(BytesIO(content)).iterate_rows())

    assert error_info.value.failure == "too_many_rows"


def test_empty_workbook_rows_do_not_count_towards_the_row_limit(monkeypatch):
    monkeypatch.setattr("registry.imports.limits.MAX_ROW_COUNT", 10)
    content = build_workbook({"Kum": [["Lat", "Lon"], [67, 15], *[["", '=""']] * 200]})

    assert len(list(FileSource(BytesIO(content)).iterate_rows())) == 1
