from io import BytesIO
from pathlib import Path
from zipfile import ZIP_BZIP2, ZIP_DEFLATED, ZipFile

import pytest

from dhuri.core.limits import MAX_FILE_BYTES
from tests.gst_returns.gstr2b_files import (
    build_invoice,
    build_statement,
    enter_bill,
    list_results,
    upload_file,
)
from tests.gst_returns.mixed_month import PUNE_GSTIN
from tests.support.clients import add_user, read_success
from tests.support.documents import build_charge
from tests.support.responses import read_fields
from tests.support.trade_month import run_report

SAMPLE = (Path(__file__).parents[1] / "fixtures" / "gstr2b.json").read_bytes()


def build_archive(*members, extension="json"):
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for index, content in enumerate(members):
            archive.writestr(f"part{index}.{extension}", content)
    return buffer.getvalue()


def test_sample_is_matched_to_the_month(trader):
    read_success(upload_file(trader, SAMPLE))

    rows = run_report(trader, "gstr2b-comparison")["rows"]

    assert [
        read_fields(row, "status", "bill_number", "book_tax", "portal_tax") for row in rows
    ] == [
        ("Details differ", "PM-7", "7200.00", "7560.00"),
        ("Not in GSTR-2B", "AE-6", "3600.00", None),
        ("Not in GSTR-2B", "88", "50.00", None),
        ("Not in your books", "T-5512", None, "225.10"),
        ("Likely match", "OS-2", "9000.00", "9000.00"),
        ("Likely match", "", "-900.00", "-900.00"),
        ("Matched", "OS-1", "9000.00", "9000.00"),
    ]


def test_claimed_credit_that_gstr2b_contradicts_is_a_problem(trader):
    read_success(upload_file(trader, SAMPLE))

    rows = run_report(trader, "gst-problems")["rows"]

    assert [(row["party_name"], row["message"]) for row in rows if "2B" in row["message"]] == [
        ("Pune Machining", "GSTR-2B has taxable value ₹42,000.00."),
        ("Aji Estates", "The supplier has not reported this in GSTR-2B."),
    ]


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"inum": "a-17"}, ("Matched", "")),
        ({"txval": None, "igst": None, "items": [{"txval": 500, "igst": 90}] * 2}, ("Matched", "")),
        ({"inum": "A/2026-27/0017"}, ("Likely match", "GSTR-2B has number A/2026-27/0017")),
        ({"igst": 181}, ("Likely match", "The amounts differ by rounding")),
        ({"igst": 181.01}, ("Details differ", "GSTR-2B has IGST ₹181.01")),
        ({"inum": "A-71"}, ("Details differ", "GSTR-2B has number A-71")),
        ({"pos": "27"}, ("Details differ", "GSTR-2B has place of supply 27")),
        ({"rev": "Y"}, ("Details differ", "GSTR-2B has reverse charge")),
        ({"itcavl": "N"}, ("Details differ", "GSTR-2B has the credit as not available")),
    ],
)
def test_result_names_the_difference(owner, overrides, expected):
    enter_bill(owner)

    read_success(upload_file(owner, build_statement(build_invoice(**overrides))))

    assert list_results(owner) == [expected]


def test_bill_under_another_gstin_of_the_supplier_is_found(owner):
    enter_bill(owner)

    read_success(upload_file(owner, build_statement(build_invoice(), ctin="29AAPFU0939F1ZR")))

    assert list_results(owner) == [("Details differ", "GSTR-2B has GSTIN 29AAPFU0939F1ZR")]


def test_untaxed_lines_are_not_compared(owner):
    enter_bill(owner, build_charge(300, gst_rate=0))

    read_success(upload_file(owner, build_statement(build_invoice())))

    assert list_results(owner) == [("Matched", "")]


def test_bill_entered_in_a_later_month_matches(owner):
    enter_bill(owner, date="2026-08-02")

    read_success(upload_file(owner, build_statement(build_invoice())))

    assert list_results(owner) == [("Matched", "")]


def test_later_amendment_replaces_the_original(owner):
    enter_bill(owner)
    read_success(
        upload_file(owner, build_statement(build_invoice(inum="X-1", txval=9000, igst=1620)))
    )
    amendment = build_invoice(oinum="X-1", oidt="15-06-2026")

    read_success(upload_file(owner, build_statement(amendment, section="b2ba", rtnprd="072026")))

    assert list_results(owner) == [("Matched", "")]


STATEMENT_PARTS = [build_statement(build_invoice(inum=number)) for number in ("1", "2")]
NEWER_STATEMENT = build_statement(build_invoice(inum="3"), gendt="18-07-2026")


def test_each_part_of_a_statement_is_added_once(owner):
    files = (STATEMENT_PARTS[0], *STATEMENT_PARTS, build_archive(*STATEMENT_PARTS))

    row_counts = [read_success(upload_file(owner, content))["row_count"] for content in files]

    assert row_counts == [1, 1, 2, 2]


def test_newer_statement_replaces_every_part(owner):
    read_success(upload_file(owner, build_archive(*STATEMENT_PARTS)))

    assert read_success(upload_file(owner, NEWER_STATEMENT))["row_count"] == 1


def test_older_statement_is_refused(owner):
    read_success(upload_file(owner, NEWER_STATEMENT))

    assert upload_file(owner, STATEMENT_PARTS[0]).status_code == 409


def test_import_of_goods_is_counted_as_only_in_gstr2b(owner):
    entry = {"boenum": "4455667", "boedt": "10-06-2026", "txval": 1000, "igst": 180}

    read_success(upload_file(owner, build_statement(docdata={"impg": [entry]})))

    summary = owner.get_json("/gst/gstr2b-summary", month="2026-06")
    assert read_fields(summary["totals"][2], "status", "tax") == ("only_in_gstr2b", "180.00")


def test_summary_names_the_skipped_sections(owner):
    read_success(upload_file(owner, build_statement(docdata={"itcrev": [{"b2b": []}]})))

    summary = owner.get_json("/gst/gstr2b-summary", month="2026-06")
    assert summary["imports"][0]["skipped_sections"] == ["itcrev"]


def test_removed_import_leaves_nothing_to_compare(owner):
    stored = read_success(upload_file(owner, SAMPLE))

    read_success(owner.delete(f"/gstr2b-imports/{stored['id']}"))

    assert list_results(owner) == []


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_file_saved_by_a_windows_editor_is_read(owner, encoding):
    assert read_success(upload_file(owner, SAMPLE.decode().encode(encoding)))["row_count"] == 5


REFUSED_FILES = {
    "not a GSTR-2B JSON file": b'{"gstin": "24AAACT2727Q1Z2", "fp": "062026"}',
    "Download the JSON": build_archive(b"<sheet/>", extension="xml"),
    "from the GST portal": b'{"rtnprd": 1e99999999999999999999}',
    "damaged at line": SAMPLE[:400],
    "holds over 20 MB": build_archive(b" " * (MAX_FILE_BYTES + 1)),
    "not your GSTIN": build_statement(gstin=PUNE_GSTIN),
    '"31-06-2026" at docdata > b2b > 1 > inv > 1 > dt': build_statement(
        build_invoice(dt="31-06-2026")
    ),
    "A-17 has no amounts": build_statement(build_invoice(txval=None, igst=None)),
}


@pytest.mark.parametrize("expected", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(owner, expected):
    response = upload_file(owner, REFUSED_FILES[expected])

    assert response.status_code == 422
    assert expected in response.json()["message"]


def test_archive_whose_expansion_cannot_be_bounded_is_refused(owner):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_BZIP2) as archive:
        archive.writestr("statement.json", SAMPLE)

    assert "packed in an unusual way" in upload_file(owner, output.getvalue()).json()["message"]


def test_statement_with_too_many_bills_is_refused_whole(owner, monkeypatch):
    monkeypatch.setattr("dhuri.gst_returns.gstr2b_imports.MAX_IMPORT_ROW_COUNT", 4)

    assert upload_file(owner, SAMPLE).json()["message"] == "A file can hold up to 4 bills."
    assert list_results(owner) == []


def test_import_needs_its_permission(owner):
    assert upload_file(add_user(owner, permissions=["gst.view"]), SAMPLE).status_code == 403
