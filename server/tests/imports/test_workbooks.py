import io
import zipfile
from datetime import date, datetime, time
from pathlib import Path

import openpyxl
import pytest


def build_workbook(values_by_cell):
    workbook = openpyxl.Workbook()
    for cell, value in values_by_cell.items():
        workbook.active[cell] = value
    workbook.create_sheet("Lookups").sheet_state = "hidden"
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def upload_workbook(client, content):
    return client.request("POST", "/imports/workbook", files={"file": ("book.xlsx", content)})


def test_cells_become_text(owner):
    values = [
        "00420",
        633900000103,
        0.1 + 0.2,
        date(2026, 12, 1),
        datetime.fromisoformat("2026-12-01T08:58"),
    ]
    content = build_workbook(dict(zip(["A1", "B1", "C1", "D1", "E1"], values, strict=True)))

    [sheet] = upload_workbook(owner, content).json()["sheets"]

    assert sheet["rows"] == [["00420", "633900000103", "0.3", "2026-12-01", "2026-12-01 08:58:00"]]


def test_an_error_cell_is_not_read_as_blank(owner):
    [sheet] = upload_workbook(owner, build_workbook({"A1": "#N/A"})).json()["sheets"]

    assert sheet["rows"] == [["#N/A"]]


def test_leading_empty_rows_and_columns_keep_their_positions(owner):
    [sheet] = upload_workbook(owner, build_workbook({"B2": time(9, 5)})).json()["sheets"]

    assert sheet["rows"] == [["", ""], ["", "09:05:00"]]


@pytest.mark.parametrize("last_cell", ["J300000", "CU1000000", "XFD1048576"])
def test_sparse_sheet_with_a_huge_area_is_refused(owner, last_cell):
    response = upload_workbook(owner, build_workbook({"A1": 1, last_cell: 1}))

    assert response.status_code == 422
    assert "too large once opened" in response.json()["message"]


def test_archive_that_expands_past_the_limit_is_refused(owner):
    output = io.BytesIO(build_workbook({"A1": 1}))
    with zipfile.ZipFile(output, "a", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/worksheets/sheet9.xml", bytes(101 * 1024 * 1024))

    assert "too large once opened" in upload_workbook(owner, output.getvalue()).json()["message"]


def rewrite_sheet(content, old_text, new_text):
    output = io.BytesIO()
    with zipfile.ZipFile(io.BytesIO(content)) as source, zipfile.ZipFile(output, "w") as target:
        assert old_text in source.read("xl/worksheets/sheet1.xml")
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(old_text, new_text))
    return output.getvalue()


def test_small_sheet_that_declares_a_huge_range_is_read(owner):
    content = rewrite_sheet(build_workbook({"A1": 1}), b'"A1:A1"', b'"A1:XFD1048576"')

    [sheet] = upload_workbook(owner, content).json()["sheets"]

    assert sheet["rows"] == [["1"]]


def test_archive_that_understates_its_expanded_size_is_refused(owner):
    content = rewrite_sheet(build_workbook({"A1": "#N/A"}), b'"e"><v>#N/A', b'"str"><v>PADDING')
    padding = b"x" * (101 * 1024 * 1024)
    output = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(content)) as source,
        zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as target,
    ):
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(b"PADDING", padding))
            target.getinfo(name).file_size = source.getinfo(name).file_size

    assert upload_workbook(owner, output.getvalue()).json()["field_errors"].keys() == {"file"}


def test_truncated_workbook_is_refused(owner):
    response = upload_workbook(owner, build_workbook({"A1": 1})[:500])

    assert response.status_code == 422
    assert "could not be read" in response.json()["message"]


def test_excel_97_workbook_is_read(owner):
    content = (Path(__file__).parent / "fixtures/excel97.xls").read_bytes()

    [sheet] = upload_workbook(owner, content).json()["sheets"]

    assert sheet["rows"][1] == ["2026-12-03", "000417", "45250.5"]
