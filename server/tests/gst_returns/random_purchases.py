"""A seeded sequence of bills, edits, cancellations and imports in which many entries compete."""

from collections import Counter
from collections.abc import Callable, Iterator
from datetime import date, timedelta
from functools import partial
from random import Random

from tests.gst_returns.gstr2b_files import enter_expense, import_invoices
from tests.gst_returns.mixed_month import VALID_GSTIN
from tests.support.documents import (
    build_charge,
    convert_document,
    create_draft,
    create_supplier,
    run_action,
)
from tests.support.vouchers import reverse_voucher

MONTHS = ("2026-05", "2026-06", "2026-07")
# Two registrations of one PAN.
SUPPLIER_GSTINS = (VALID_GSTIN, "27AAPFU0939F2ZU")
BILL_DATES = [date(2026, 5, 10) + timedelta(days=days) for days in (0, 16, 24, 33, 48, 55, 75)]
NUMBER_FORMATS = ("A-{}", "a-{}", "INV/26-27/00{}")
SUPPLY_COUNT = 10
BILL_COUNT = 14


def build_supply(random: Random) -> dict:
    return {
        "gstin": random.choices(SUPPLIER_GSTINS, weights=[5, 1])[0],
        "number_format": random.choice(NUMBER_FORMATS),
        "serial_number": random.randint(1, 6),
        "bill_date": random.choice(BILL_DATES),
        "taxable": random.choice([1000, 1000, 1001, 2000]),
    }


def vary_supply(random: Random, supply: dict) -> dict:
    """Draw up to three of the fields again."""
    return supply | dict(random.sample(list(build_supply(random).items()), random.randint(0, 3)))


def format_number(supply: dict) -> str:
    return supply["number_format"].format(supply["serial_number"])


def build_portal_entry(supply: dict) -> dict:
    return {
        "inum": format_number(supply),
        "dt": f"{supply['bill_date']:%d-%m-%Y}",
        "txval": supply["taxable"],
        "igst": round(supply["taxable"] * 0.18, 2),
    }


def build_imports(client, random: Random, supplies: list[dict]) -> list[Callable[[], dict]]:
    """Return a function for each month, which imports its statement."""
    sections_by_month = {month: {"b2b": [], "b2ba": [], "cdnr": []} for month in MONTHS}

    def report_entry(section, list_key, supply, **overrides):
        month = random.choice([key for key in MONTHS if key >= f"{supply['bill_date']:%Y-%m}"])
        entries = [build_portal_entry(supply) | overrides]
        sections_by_month[month][section].append({"ctin": supply["gstin"], list_key: entries})

    for supply in supplies:
        report_entry("b2b", "inv", supply)
    for supply in random.sample(supplies, 2):
        original = build_portal_entry(supply)
        amended = vary_supply(random, supply)
        report_entry("b2ba", "inv", amended, oinum=original["inum"], oidt=original["dt"])
    for supply in random.sample(supplies, 2):
        report_entry("cdnr", "nt", supply, typ="C")
    return [
        partial(import_invoices, client, rtnprd=month[5:] + month[:4], docdata=sections)
        for month, sections in sections_by_month.items()
    ]


def build_bill_fields(random: Random, supply: dict) -> dict:
    return {
        "supplier_bill_number": format_number(supply),
        "supplier_bill_date": str(supply["bill_date"]),
        "date": str(max(supply["bill_date"], random.choice(BILL_DATES))),
    }


def iterate_expense_steps(client, random: Random, supply: dict) -> Iterator[dict]:
    fields = build_bill_fields(random, supply) | {"supplier_gstin": supply["gstin"]}
    yield (expense := enter_expense(client, supply["taxable"], **fields))
    if random.random() < 0.25:
        yield reverse_voucher(client, "/expenses", expense)


def iterate_bill_steps(client, random: Random, supply: dict) -> Iterator[dict]:
    # One party cannot have two bills with one number, but two parties with one GSTIN can.
    supplier = create_supplier(client, gstin=supply["gstin"], state_code="27")
    lines = [build_charge(supply["taxable"])]
    yield (draft := create_draft(client, "PURCHASE_BILL", supplier, lines))
    yield client.patch_json(f"/documents/{draft['id']}", build_bill_fields(random, supply))
    yield (bill := run_action(client, draft, "submit"))
    match random.randrange(6):
        case 0:
            yield run_action(client, bill, "cancel", reason="Entered twice")
        case 1:
            yield convert_document(client, bill, "DEBIT_NOTE")
        case 2:
            references = {"eway_bill_number": "123456789012"}
            yield client.patch_json(f"/documents/{bill['id']}/references", references)


def record_random_purchases(client, seed: int) -> list[Callable[[], dict]]:
    """Interleave the steps of the bills and the imports, and return those imports."""
    random = Random(seed)
    supplies = [build_supply(random) for _ in range(SUPPLY_COUNT)]
    imports = build_imports(client, random, supplies)
    sequences = [(run_import() for run_import in random.sample(imports, len(imports)))]
    bills = [vary_supply(random, supply) for supply in random.choices(supplies, k=BILL_COUNT)]
    number_counts = Counter(format_number(bill).upper() for bill in bills)
    for bill in bills:
        # An expense cannot share its number with any other bill of its GSTIN.
        is_expense = number_counts[format_number(bill).upper()] == 1 and random.random() < 0.5
        iterate_steps = iterate_expense_steps if is_expense else iterate_bill_steps
        sequences.append(iterate_steps(client, random, bill))
    while sequences:
        sequence = random.choice(sequences)
        if next(sequence, None) is None:
            sequences.remove(sequence)
    return imports
