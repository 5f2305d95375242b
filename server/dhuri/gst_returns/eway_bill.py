"""One document as the JSON of the e-way bill portal's bulk upload."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from dhuri.core.context import ReadContext
from dhuri.core.errors import InvalidInputError
from dhuri.core.gst_codes import EXPORT_STATE_CODE
from dhuri.core.money import ZERO
from dhuri.core.reports import RecordLink
from dhuri.core.tables import Record
from dhuri.documents.kinds import NOTE_KINDS
from dhuri.documents.models import DocumentKind
from dhuri.documents.schemas import DocumentAddress, Transport, TransportMode
from dhuri.gst_returns.consignments import (
    DATE_FORMAT,
    MAX_CITY_LENGTH,
    Consignment,
    Participant,
    build_document_file,
    load_consignment,
    sanitize_text,
    split_address,
)
from dhuri.gst_returns.schemas import DocumentPortalFile, DocumentProblem
from dhuri.parties.models import GstCategory

FILE_PREFIX = "EWB"
FORMAT_VERSION = "1.0.0621"
MAX_ITEM_COUNT = 250
MODE_CODES = {
    TransportMode.ROAD: 1,
    TransportMode.RAIL: 2,
    TransportMode.AIR: 3,
    TransportMode.SHIP: 4,
}


@dataclass(frozen=True)
class Purpose:
    sub_supply_type: int
    document_type: str
    description: str = ""
    is_inward: bool = False


SUPPLY = Purpose(1, "INV")
EXEMPT_SUPPLY = Purpose(1, "BIL")
EXPORT = Purpose(3, "INV")
OWN_USE = Purpose(5, "CHL")
PURPOSES = {
    DocumentKind.INVOICE: SUPPLY,
    DocumentKind.TRANSFER: SUPPLY,
    DocumentKind.DELIVERY_CHALLAN: Purpose(8, "CHL", "Delivery challan"),
    DocumentKind.CREDIT_NOTE: Purpose(7, "CHL", is_inward=True),
    DocumentKind.DEBIT_NOTE: Purpose(8, "CHL", "Purchase return"),
}


def build_eway_bill_file(context: ReadContext, document_id: UUID) -> DocumentPortalFile:
    consignment = load_consignment(context, document_id)
    document = consignment.document
    is_value_note = document.kind in NOTE_KINDS and not document.is_stock_return
    has_goods = any(not line["is_service"] for line in consignment.lines)
    if document.kind not in PURPOSES or document.is_opening or is_value_note or not has_goods:
        raise InvalidInputError("An e-way bill is for a document that sends or takes back goods.")
    link = RecordLink("document_references", document.id)
    problems = iterate_bill_problems(consignment.lines, read_transport(document.transport), link)
    return build_document_file(consignment, FILE_PREFIX, format_file, problems)


def read_transport(values: Record | None) -> Transport:
    transport = Transport.model_validate(values or {})
    transport.vehicle_number = re.sub(r"[^A-Z0-9]", "", transport.vehicle_number.upper())
    return transport


def iterate_bill_problems(
    lines: Sequence[Record], transport: Transport, transport_link: RecordLink
) -> Iterator[DocumentProblem]:
    if len(lines) > MAX_ITEM_COUNT:
        yield DocumentProblem(message=f"An e-way bill holds up to {MAX_ITEM_COUNT} lines.")
    is_by_road = transport.mode == TransportMode.ROAD
    conveyance_number = transport.vehicle_number if is_by_road else transport.receipt_number
    if not conveyance_number and not transport.transporter_id:
        label = "vehicle" if is_by_road else "LR or RR"
        message = f"Add the {label} number or the transporter ID."
        yield DocumentProblem(message=message, link=transport_link)


def get_purpose(consignment: Consignment) -> Purpose:
    document = consignment.document
    if PURPOSES[document.kind] != SUPPLY:
        return PURPOSES[document.kind]
    if document.to_branch_id and document.party_gstin in (None, document.branch_gstin):
        return OWN_USE
    if consignment.is_export:
        return EXPORT
    return SUPPLY if document.igst or document.cgst or document.is_under_lut else EXEMPT_SUPPLY


def format_file(consignment: Consignment) -> Record:
    document, purpose = consignment.document, get_purpose(consignment)
    company, counterparty = consignment.company, consignment.counterparty
    company_side, counterparty_side = ("to", "from") if purpose.is_inward else ("from", "to")
    tax = document.cgst + document.sgst + document.igst
    bill = {
        **format_header(company, purpose, document.number, document.date),
        "transType": get_transaction_type(consignment, purpose),
        **format_side(company_side, company, company.address),
        **format_side(
            counterparty_side, counterparty, consignment.shipping_address or counterparty.address
        ),
        "totalValue": document.subtotal,
        "cgstValue": document.cgst,
        "sgstValue": document.sgst,
        "igstValue": document.igst,
        "cessValue": 0,
        "TotNonAdvolVal": 0,
        # Negative under reverse charge, where the tax is outside `total`.
        "OthValue": document.total - document.subtotal - tax,
        "totInvValue": document.total,
        **format_transport(read_transport(document.transport)),
        **format_items(consignment.lines, document.is_inter_state),
    }
    if document.gst_category == GstCategory.SEZ:
        bill[f"{counterparty_side}StateCode"] = int(EXPORT_STATE_CODE)
    return format_bulk_upload(bill)


def format_bulk_upload(bill: Record) -> Record:
    # The portal calculates no distance within one PIN code, and refuses 0 there.
    if bill["fromPincode"] == bill["toPincode"] and not bill["transDistance"]:
        bill = bill | {"transDistance": 1}
    return {"version": FORMAT_VERSION, "billLists": [bill]}


def format_header(company: Participant, purpose: Purpose, number: str, issue_date: date) -> Record:
    return {
        "userGstin": company.gstin,
        "supplyType": "I" if purpose.is_inward else "O",
        "subSupplyType": purpose.sub_supply_type,
        "subSupplyDesc": purpose.description,
        "docType": purpose.document_type,
        "docNo": number,
        "docDate": issue_date.strftime(DATE_FORMAT),
    }


def get_transaction_type(consignment: Consignment, purpose: Purpose) -> int:
    """1 is regular, 2 has another ship-to address, and 3 has another dispatch address."""
    if consignment.shipping_address is None:
        return 1
    return 3 if purpose.is_inward else 2


def format_side(side: str, participant: Participant, actual_address: DocumentAddress) -> Record:
    first_line, second_line = split_address(actual_address)
    return {
        f"{side}Gstin": participant.gstin,
        f"{side}TrdName": sanitize_text(participant.name),
        f"{side}Addr1": first_line,
        f"{side}Addr2": second_line,
        f"{side}Place": sanitize_text(actual_address.city, MAX_CITY_LENGTH),
        f"{side}Pincode": int(actual_address.pincode),
        f"{side}StateCode": int(participant.address.state_code),
        f"actual{side.capitalize()}StateCode": int(actual_address.state_code),
    }


def format_transport(transport: Transport) -> Record:
    receipt_date = transport.receipt_date
    return {
        "transMode": MODE_CODES[transport.mode],
        # With 0, the portal calculates the distance from the two PIN codes.
        "transDistance": transport.distance_km or 0,
        "transporterName": sanitize_text(transport.transporter_name),
        "transporterId": transport.transporter_id,
        "transDocNo": transport.receipt_number,
        "transDocDate": receipt_date.strftime(DATE_FORMAT) if receipt_date else "",
        "vehicleNo": transport.vehicle_number,
        "vehicleType": "R",
    }


def format_items(lines: Sequence[Record], is_inter_state: bool) -> Record:
    goods = [line for line in lines if not line["is_service"]]
    return {
        "mainHsnCode": max(goods, key=lambda line: line["taxable"])["hsn"],
        "itemList": [
            format_item(index, line, is_inter_state) for index, line in enumerate(lines, 1)
        ],
    }


def format_item(index: int, line: Record, is_inter_state: bool) -> Record:
    half_rate = ZERO if is_inter_state else line["gst_rate"] / 2
    return {
        "itemNo": index,
        "productName": sanitize_text(line["name"]),
        "productDesc": sanitize_text(line["name"]),
        "hsnCode": line["hsn"],
        "quantity": line["qty"],
        "qtyUnit": line["uom"],
        "taxableAmount": line["taxable"],
        "sgstRate": half_rate,
        "cgstRate": half_rate,
        "igstRate": line["gst_rate"] if is_inter_state else ZERO,
        "cessRate": 0,
        "cessNonAdvol": 0,
    }
