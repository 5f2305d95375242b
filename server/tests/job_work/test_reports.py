import json

import pytest

from tests.job_work.factories import (
    bill_cards,
    build_lines,
    create_inward_card,
    create_job_worker,
    create_outward_card,
    process_lot,
    record_return,
    run_card_action,
    send_material,
)
from tests.support.clients import add_user, register_company
from tests.support.documents import build_source_line, convert_document
from tests.support.factories import create_branch
from tests.support.reports import read_cells

ITC04_QUERY = {"gstin": "24AAACT2727Q1Z2", "start_year": 2026, "period": "first_half"}


def read_report(client, name, *keys, **filters):
    table = client.get_json(f"/reports/{name}", **{"from": "2026-04-01"} | filters)
    return read_cells(table, *keys)


@pytest.fixture
def june_card(owner, casting):
    """Lots of 60 and 40 went to Maharashtra. 76 came back, and 4 were lost."""
    party = create_job_worker(owner, state_code="27", gstin="27AABCG1111A1Z5")
    card = create_outward_card(owner, party)
    send_material(owner, card, casting, 60, date="2026-06-01")
    send_material(owner, card, casting, 40, date="2026-06-05")
    header = {"date": "2026-06-20", "party_challan_number": "G-17"}
    lines = build_lines(casting, 76, loss_qty=4)
    return run_card_action(owner, card, "record-return", lines=lines, **header)


def test_process_cost_has_a_row_for_each_item_process_and_party(owner, card, casting):
    record_return(owner, card, casting, 75, rejected_qty=25)
    process_lot(owner, create_outward_card(owner, process="Plating", rate_per_unit=6), casting, 10)
    process_lot(owner, create_inward_card(owner), casting, 10)

    assert read_report(owner, "process-costs", "process", "item_name", "unit_cost", "cost") == [
        ("Machining", "Casting", "4.00", "300.00"),
        ("Plating", "Casting", "6.00", "60.00"),
    ]


def test_performance_counts_an_overdue_card_as_late(owner, casting):
    party = create_job_worker(owner)
    on_time_card, _, _ = (
        send_material(owner, create_outward_card(owner, party, due_date=due_date), casting, 100)
        for due_date in ("2099-01-01", "2099-01-01", "2026-01-01")
    )
    record_return(owner, on_time_card, casting, 72, rejected_qty=8, loss_qty=20)

    rows = read_report(owner, "job-worker-performance", "on_time_pct", "rejection_pct", "loss_pct")

    assert rows == [("50.00", "10.00", "20.00")]


def test_margin_follows_the_invoice_and_its_credit_note(owner, cloth):
    card = process_lot(owner, create_inward_card(owner), cloth, 100)
    run_card_action(owner, card, "consume-material", lines=build_lines(cloth, 5))
    invoice = bill_cards(owner, card, rate=11)
    convert_document(owner, invoice, "CREDIT_NOTE", lines=[build_source_line(invoice, rate=1)])

    rows = read_report(owner, "job-margins", "income", "margin", "margin_pct")

    assert rows == [("1000.00", "800.00", "80.00")]


@pytest.mark.usefixtures("june_card")
def test_pending_material_lists_the_unsettled_challan(owner):
    rows = read_report(owner, "job-work-pending", "number", "balance_qty", "value", "return_by")

    assert rows == [("JW/26-27/0002", "20.000", "1000.00", "2027-06-05")]


def test_statement_runs_from_the_opening_to_the_closing_balance(owner, june_card):
    filters = {"party_id": june_card["party_id"], "from": "2026-06-02"}

    assert read_report(owner, "job-work-statement", "process", "balance_qty", **filters) == [
        ("Casting (pcs), sent for job work", None),
        ("Opening balance", "60.000"),
        ("Machining", "100.000"),
        ("Machining", "20.000"),
        ("Closing balance", "20.000"),
    ]


@pytest.mark.usefixtures("june_card")
def test_itc04_file_names_the_original_challan_of_each_return(owner):
    content = json.loads(owner.get_json("/itc-04", **ITC04_QUERY)["content"])

    rates = {"tx_i": 18, "tx_c": 0, "tx_s": 0, "tx_cs": 0}
    goods = {"goods_ty": "8b", "desc": "Casting", "uqc": "NOS", "qty": 60, "txval": 3000}
    assert content["fp"] == "172026"
    assert content["m2jw"][0] == {
        "ctin": "27AABCG1111A1Z5",
        "jw_stcd": "27",
        "chnum": "JW/26-27/0001",
        "chdt": "01-06-2026",
        "flag": "N",
        "itms": [goods | rates],
    }
    [party] = content["table5A"]
    assert party["ctin"] == "27AABCG1111A1Z5"
    assert [
        (item["o_chnum"], item["jw2_chnum"], item["qty"], item["lwqty"]) for item in party["items"]
    ] == [("JW/26-27/0001", "G-17", 57, 3), ("JW/26-27/0002", "G-17", 19, 1)]


def test_return_from_a_second_job_worker_is_in_table_5b(owner, june_card, casting):
    next_card = create_outward_card(owner)
    body = {"lines": build_lines(casting, 20), "date": "2026-07-01"}
    run_card_action(owner, june_card, "record-return", next_job_card_id=next_card["id"], **body)
    run_card_action(owner, next_card, "record-return", **body)

    export = owner.get_json("/itc-04", **ITC04_QUERY)
    assert export["row_counts"] == {"4": 2, "5A": 2, "5B": 1}
    [party] = json.loads(export["content"])["table5B"]
    assert [(item["o_chnum"], item["qty"]) for item in party["items"]] == [("JW/26-27/0002", 20)]
    assert read_report(owner, "itc-04-table-5b", "original_challan_number", "qty") == [
        ("JW/26-27/0002", "20.000")
    ]


def test_itc04_file_needs_every_branch_of_the_gstin(owner):
    create_branch(owner, state_code="24", gstin=ITC04_QUERY["gstin"])
    accountant = add_user(owner, "accountant", branch_ids=[owner.branch_id])

    assert accountant.get("/itc-04", **ITC04_QUERY).status_code == 403


def test_itc04_file_needs_the_cost_permission(owner):
    assert (
        add_user(owner, permissions=["itc04.export"]).get("/itc-04", **ITC04_QUERY).status_code
        == 403
    )


def test_unregistered_company_has_an_empty_itc04(http):
    assert read_report(register_company(http, gstin=None), "itc-04-table-4") == []
