import subprocess
import sys
from pathlib import Path

import pytest

SAMPLE = (Path(__file__).parent / "fixtures/tally_masters.xml").read_text("utf-16")


def upload_masters(client, text, encoding="utf-16"):
    files = {"file": ("Master.xml", text.encode(encoding, "xmlcharrefreplace"))}
    return client.request("POST", "/imports/tally-masters", files=files)


def read_column(response, sheet_name, heading):
    [sheet] = [sheet for sheet in response.json()["sheets"] if sheet["name"] == sheet_name]
    headings, *rows = sheet["rows"]
    return [row[headings.index(heading)] for row in rows]


@pytest.mark.parametrize("encoding", ["utf-16", "utf-16-le", "utf-8", "utf-8-sig", "ascii"])
def test_names_survive_each_export_encoding(owner, encoding):
    names = read_column(upload_masters(owner, SAMPLE, encoding), "Items", "Item name")

    assert names[2:] == ["Nut & Bolt Set M8", "Grey Fabric 58 in", "જીરું 1 kg"]


def test_a_rate_is_the_current_one_of_the_item_or_its_group(owner):
    assert read_column(upload_masters(owner, SAMPLE), "Items", "GST rate") == [
        "18",
        "18",
        "18",
        "5",
        "5",
    ]


def test_a_future_rate_is_ignored(owner):
    response = upload_masters(owner, SAMPLE.replace("20260401", "20990401"))

    assert read_column(response, "Items", "GST rate")[0] == "12"


def test_opening_bills_of_a_debtor_become_invoices(owner):
    text = """<ENVELOPE><LEDGER NAME="Namuna"><PARENT>Sundry Debtors</PARENT>
        <BILLALLOCATIONS.LIST><NAME>88</NAME><BILLDATE>20260210</BILLDATE>
        <OPENINGBALANCE>-500.00</OPENINGBALANCE></BILLALLOCATIONS.LIST></LEDGER></ENVELOPE>"""

    assert upload_masters(owner, text).json()["sheets"][2] == {
        "name": "Invoices",
        "rows": [
            ["Customer", "Number", "Date", "Due date", "Outstanding"],
            ["Namuna", "88", "20260210", "", "500.00 Dr"],
        ],
        "line_numbers": [1, 2],
    }


@pytest.mark.parametrize("text", [SAMPLE[:9000], "<ENVELOPE/>"], ids=["truncated", "empty"])
def test_an_incomplete_file_is_refused(owner, text):
    assert upload_masters(owner, text).json()["message"].startswith("This is not a complete file")


def test_an_external_entity_is_not_read(owner, tmp_path):
    entity_path = tmp_path / "entity.txt"
    entity_path.write_text("private")
    text = f"""<!DOCTYPE ENVELOPE [<!ENTITY code SYSTEM "{entity_path.as_uri()}">]>
        <ENVELOPE><STOCKITEM NAME="Bolt"><PARTNO>&code;</PARTNO></STOCKITEM></ENVELOPE>"""

    assert read_column(upload_masters(owner, text), "Items", "Item code") == [""]


def test_a_worker_loads_no_converter_library():
    script = "import sys, dhuri.main; print({'lxml', 'python_calamine'} & sys.modules.keys())"

    assert subprocess.check_output([sys.executable, "-c", script], text=True).strip() == "set()"
