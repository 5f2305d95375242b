"""A fictional GSTR-2B for last month. It follows the demo's bills, with a few differences."""

from datetime import date, timedelta

from dev.server.demo.company import DemoCompany, build_gstin, get_relative_date
from dhuri.core.context import WriteContext
from dhuri.core.permissions import RoleKey
from dhuri.core.tables import Record
from dhuri.gst_returns.amounts import AMOUNT_FIELDS, TAX_FIELDS
from dhuri.gst_returns.gstr2b_file import Gstr2bStatement
from dhuri.gst_returns.gstr2b_imports import import_statements
from dhuri.gst_returns.gstr2b_open_entries import list_bills, list_open_sources
from dhuri.gst_returns.periods import resolve_period
from dhuri.gst_returns.schemas import ReturnQuery
from dhuri.payments.expenses import create_expense
from dhuri.payments.schemas import ExpenseCreate

UNRECORDED_BILL = {
    "supplier_gstin": build_gstin("24", "AAACZ0099T"),
    "supplier_name": "Tarang Telecom",
    "bill_number": "T-5512",
    "is_reverse_charge": False,
    "taxable": 2500,
    "igst": 0,
    "cgst": 225,
    "sgst": 225,
}


def load_gst_returns(demo: DemoCompany) -> None:
    demo.run_service(import_last_month, role=RoleKey.ACCOUNTANT)


def import_last_month(context: WriteContext) -> None:
    today = get_relative_date(0)
    month_end = today.replace(day=1) - timedelta(days=1)
    mismatched_expense = create_expense(context, build_mismatched_expense(month_end))
    period = resolve_period(context, ReturnQuery(month=f"{month_end:%Y-%m}"))
    reported_bills = list_bills(context, list_open_sources(context, period))
    for bill in reported_bills:
        if bill["id"] == mismatched_expense.id:
            bill.update({name: bill[name] * 9 / 10 for name in AMOUNT_FIELDS})
    reported_bills.append({**UNRECORDED_BILL, "bill_date": month_end})
    statement = Gstr2bStatement.model_validate(
        {
            "gstin": period.gstin,
            "rtnprd": f"{month_end:%m%Y}",
            "gendt": f"{today:%d-%m-%Y}",
            "docdata": {"b2b": list(map(format_supplier, reported_bills))},
        }
    )
    import_statements(context, [statement], "Fictional GSTR-2B.json")


def build_mismatched_expense(month_end: date) -> ExpenseCreate:
    """Dated `month_end`, so that last month has a mismatch on any load date."""
    return ExpenseCreate(
        amount=2360,
        gst_rate=18,
        supplier_name="Sample Stationers",
        supplier_gstin=build_gstin("24", "AAAFZ0098S"),
        supplier_bill_number="SS-318",
        date=month_end,
        narration="Printed challan books",
    )


def format_supplier(bill: Record) -> Record:
    invoice = {
        "inum": bill["bill_number"] or bill["number"],
        "dt": f"{bill['bill_date']:%d-%m-%Y}",
        "rev": bill["is_reverse_charge"],
        "txval": bill["taxable"],
        **{tax: bill[tax] for tax in TAX_FIELDS},
    }
    return {"ctin": bill["supplier_gstin"], "trdnm": bill["supplier_name"], "inv": [invoice]}
