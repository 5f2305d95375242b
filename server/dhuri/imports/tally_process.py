"""A script that reads Tally's XML export of masters from stdin, and writes sheets as JSON.

The sheets have headings that the app recognises, so their cells go through the same parsers as a
spreadsheet's. Tally writes a debit as a negative amount.
"""

import json
import re
import sys
from collections.abc import Iterator, Mapping, Sequence
from decimal import Decimal

from lxml import etree
from lxml.etree import _Element as Element

from dhuri.core.dates import get_business_date
from dhuri.core.process_limits import EXIT_TOO_LARGE, EXIT_UNREADABLE, limit_memory

NumberedRow = tuple[object, list[str]]
"""The line of the XML file on which a record starts, and its cells."""

# Tally marks its built-in values with control characters, which XML 1.0 forbids. They are removed
# before a strict parse, because lxml's recovery mode would also accept a truncated file.
CONTROL_CHARACTER_PATTERN = re.compile(r"&#0*[0-8];|[\x00-\x08]")
LEADING_NUMBER_PATTERN = re.compile(r"-?[\d,.]+")
DEBTOR_GROUP = "sundry debtors"
CREDITOR_GROUP = "sundry creditors"
JOB_WORK_PATTERN = re.compile(r"job ?work|sub-?contract")
TODAY = f"{get_business_date():%Y%m%d}"

ITEM_HEADINGS = [
    "Item name",
    "Item code",
    "Item type",
    "HSN",
    "GST rate",
    "Unit",
    "Secondary unit",
    "Conversion rate",
    "Opening stock",
    "Opening value",
    "Purchase rate",
    "Sale rate",
]
PARTY_HEADINGS = [
    "Party name",
    "Type",
    "GSTIN",
    "GST registration",
    "Address",
    "State",
    "Country",
    "PIN code",
    "Phone",
    "E-mail",
    "PAN",
    "Credit days",
    "Credit limit",
    "Opening balance",
]
BILL_HEADINGS = ["Number", "Date", "Due date", "Outstanding"]


def parse_envelope(content: bytes) -> Element:
    text = CONTROL_CHARACTER_PATTERN.sub("", content.decode(json.detect_encoding(content)))
    parser = etree.XMLParser(encoding="utf-8", resolve_entities=False, no_network=True)
    return etree.fromstring(text.encode(), parser)


def find_text(elements: Sequence[Element], *paths: str) -> str:
    """Return the first value at any of `paths` in the first of `elements` that has one."""
    for element in elements:
        for path in paths:
            if (text := element.findtext(path, "").strip()) not in ("", "Not Applicable"):
                return text
    return ""


def get_name(master: Element) -> str:
    return master.get("NAME") or find_text([master], "NAME", ".//NAME.LIST/NAME")


def list_current_details(masters: Sequence[Element], tag: str) -> list[Element]:
    """Return, for each of `masters`, the entry of its dated list `tag` that is in force today."""
    details = []
    for master in masters:
        entries = {
            find_text([entry], "APPLICABLEFROM", "DATE"): entry for entry in master.findall(tag)
        }
        if start_dates := [start_date for start_date in entries if start_date <= TODAY]:
            details.append(entries[max(start_dates)])
    return details


def index_groups(envelope: Element, tag: str) -> dict[str, Element]:
    return {get_name(group).lower(): group for group in envelope.iter(tag)}


def list_ancestor_names(master: Element, groups: Mapping[str, Element]) -> list[str]:
    """Return lower-case group names, nearest first. The last need not be in `groups`."""
    names: list[str] = []
    while (name := find_text([master], "PARENT").lower()) and name not in names:
        names.append(name)
        master = groups.get(name, master)
    return names


def strip_unit(text: str) -> str:
    """Return the number that starts "12 Box = 1200 Nos" or "450.00/Box"."""
    match = LEADING_NUMBER_PATTERN.match(text)
    return match[0] if match else text


def format_balance(element: Element) -> str:
    amount = find_text([element], "OPENINGBALANCE")
    return amount and (f"{amount[1:]} Dr" if amount.startswith("-") else f"{amount} Cr")


def find_gst_rate(gst_details: Sequence[Element]) -> str:
    for details in gst_details:
        if find_text([details], "SRCOFGSTDETAILS").startswith("As per"):
            continue
        taxability = find_text([details], "TAXABILITY")
        if taxability in ("Exempt", "Nil Rated", "Non-GST"):
            return taxability
        for rate in details.iter("RATEDETAILS.LIST"):
            if find_text([rate], "GSTRATEDUTYHEAD") in ("IGST", "Integrated Tax"):
                return find_text([rate], "GSTRATE")
    return ""


def build_item_row(item: Element, groups: Mapping[str, Element]) -> NumberedRow:
    item_and_ancestors = [
        item,
        *(groups[name] for name in list_ancestor_names(item, groups) if name in groups),
    ]
    gst_details = list_current_details(item_and_ancestors, "GSTDETAILS.LIST")
    secondary_unit = find_text([item], "ADDITIONALUNITS")
    conversion = Decimal(find_text([item], "CONVERSION") or 0)
    conversion /= Decimal(find_text([item], "DENOMINATOR") or 0) or 1

    def find_base_unit_rate(elements: Sequence[Element]) -> str:
        rate, _, unit = find_text(elements, "RATE", "OPENINGRATE").partition("/")
        is_converted = unit and unit == secondary_unit
        return f"{Decimal(rate.replace(',', '')) * conversion:f}" if is_converted else rate

    return item.sourceline, [
        get_name(item),
        find_text([item], "PARTNO", "LANGUAGENAME.LIST/NAME.LIST/NAME[2]"),
        find_text([item], "GSTTYPEOFSUPPLY"),
        find_text(
            [*list_current_details(item_and_ancestors, "HSNDETAILS.LIST"), *gst_details], "HSNCODE"
        ),
        find_gst_rate(gst_details),
        find_text([item], "BASEUNITS"),
        secondary_unit,
        f"{conversion:f}" if secondary_unit else "",
        strip_unit(find_text([item], "OPENINGBALANCE")),
        find_text([item], "OPENINGVALUE").removeprefix("-"),
        find_base_unit_rate([*list_current_details([item], "STANDARDCOSTLIST.LIST"), item]),
        find_base_unit_rate(list_current_details([item], "STANDARDPRICELIST.LIST")),
    ]


def find_party_type(ledger: Element, groups: Mapping[str, Element]) -> str | None:
    names = list_ancestor_names(ledger, groups)
    # A built-in group that the user has renamed keeps its RESERVEDNAME.
    names += [groups[name].get("RESERVEDNAME", "").lower() for name in names if name in groups]
    if CREDITOR_GROUP in names:
        return "Job worker" if any(map(JOB_WORK_PATTERN.search, names)) else "Supplier"
    return "Customer" if DEBTOR_GROUP in names else None


def build_party_row(ledger: Element, party_type: str) -> NumberedRow:
    registration = [*list_current_details([ledger], "LEDGSTREGDETAILS.LIST"), ledger]
    mailing = [*list_current_details([ledger], "LEDMAILINGDETAILS.LIST"), ledger]
    address_lines = mailing[0].findall("ADDRESS.LIST/*") or ledger.findall("ADDRESS.LIST/*")
    return ledger.sourceline, [
        get_name(ledger),
        party_type,
        find_text(registration, "GSTIN", "PARTYGSTIN"),
        find_text(registration, "GSTREGISTRATIONTYPE"),
        "\n".join(line.text or "" for line in address_lines),
        find_text([*mailing, *registration], "STATE", "LEDSTATENAME", "PLACEOFSUPPLY"),
        find_text(mailing, "COUNTRY", "COUNTRYNAME", "COUNTRYOFRESIDENCE"),
        find_text(mailing, "PINCODE"),
        find_text([ledger], "LEDGERMOBILE", "LEDGERPHONE"),
        find_text([ledger], "EMAIL"),
        find_text([ledger], "INCOMETAXNUMBER"),
        find_text([ledger], "BILLCREDITPERIOD"),
        find_text([ledger], "CREDITLIMIT").removeprefix("-"),
        format_balance(ledger),
    ]


def build_bill_rows(ledger: Element) -> Iterator[NumberedRow]:
    for bill in ledger.findall("BILLALLOCATIONS.LIST"):
        if balance := format_balance(bill):
            cells = [find_text([bill], tag) for tag in ("NAME", "BILLDATE", "BILLCREDITPERIOD")]
            yield bill.sourceline, [get_name(ledger), *cells, balance]


def build_sheet(name: str, headings: list[str], rows: Sequence[NumberedRow]) -> dict[str, object]:
    line_numbers, cells = zip((1, headings), *rows, strict=True)
    return {"name": name, "rows": cells, "line_numbers": line_numbers}


def read_sheets(content: bytes) -> list[dict[str, object]]:
    envelope = parse_envelope(content)
    stock_groups = index_groups(envelope, "STOCKGROUP")
    items = [
        build_item_row(item, stock_groups) for item in envelope.iter("STOCKITEM") if get_name(item)
    ]
    ledger_groups = index_groups(envelope, "GROUP")
    parties = []
    invoices: list[NumberedRow] = []
    bills: list[NumberedRow] = []
    for ledger in envelope.iter("LEDGER"):
        if party_type := find_party_type(ledger, ledger_groups):
            parties.append(build_party_row(ledger, party_type))
            (invoices if party_type == "Customer" else bills).extend(build_bill_rows(ledger))
    if not items and not parties:
        raise ValueError("content has no STOCKITEM and no party LEDGER")
    return [
        build_sheet("Items", ITEM_HEADINGS, items),
        build_sheet("Parties", PARTY_HEADINGS, parties),
        build_sheet("Invoices", ["Customer", *BILL_HEADINGS], invoices),
        build_sheet("Bills", ["Supplier", *BILL_HEADINGS], bills),
    ]


if __name__ == "__main__":
    limit_memory()
    try:
        sys.stdout.write(json.dumps({"sheets": read_sheets(sys.stdin.buffer.read())}))
    except MemoryError:
        sys.exit(EXIT_TOO_LARGE)
    except (etree.XMLSyntaxError, ValueError, ArithmeticError):
        sys.exit(EXIT_UNREADABLE)
