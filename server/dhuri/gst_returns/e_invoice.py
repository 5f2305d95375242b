"""One document as the JSON of the e-invoice portal's bulk upload."""

import re
from collections.abc import Iterator
from datetime import date
from functools import partial
from uuid import UUID

from dhuri.core.context import ReadContext
from dhuri.core.errors import InvalidInputError
from dhuri.core.gst_codes import EXPORT_STATE_CODE
from dhuri.core.money import round_quantity
from dhuri.core.tables import Record
from dhuri.documents.models import Document, DocumentKind
from dhuri.documents.schemas import DocumentAddress, ShippingBill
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
from dhuri.gst_returns.hsn import SERVICE_HSN_PREFIX
from dhuri.gst_returns.outward import OUTWARD_KINDS
from dhuri.gst_returns.portal_files import omit_blank_values
from dhuri.gst_returns.schemas import DocumentPortalFile, DocumentProblem
from dhuri.parties.models import GstCategory

FORMAT_VERSION = "1.1"
SPLIT_SEZ_FORMAT_START = date(2027, 1, 1)
NUMBER_PATTERN = re.compile(r"[A-Z1-9][A-Z0-9/-]{0,15}", re.IGNORECASE)


def build_e_invoice_file(context: ReadContext, document_id: UUID) -> DocumentPortalFile:
    consignment = load_consignment(context, document_id)
    document = consignment.document
    has_business_buyer = consignment.is_export or document.party_gstin not in (
        None,
        document.branch_gstin,
    )
    if document.kind not in OUTWARD_KINDS or document.is_opening or not has_business_buyer:
        raise InvalidInputError("An e-invoice is for a sale to a registered or overseas buyer.")
    invoice = None
    if document.kind == DocumentKind.CREDIT_NOTE:
        statement = context.select_company_rows(Document).filter_by(id=document.source_doc_id)
        invoice = context.session.exec(statement).first()
    format_content = partial(format_file, original_invoice=invoice)
    return build_document_file(consignment, "EINV", format_content, iterate_problems(document))


def iterate_problems(document: Document) -> Iterator[DocumentProblem]:
    if not NUMBER_PATTERN.fullmatch(document.number):
        yield DocumentProblem(
            message="An e-invoice number starts with a letter or 1 to 9. Change the series prefix."
        )


def get_supply_type(consignment: Consignment) -> str:
    document = consignment.document
    if consignment.is_export:
        return "EXPWOP" if document.is_under_lut else "EXPWP"
    if document.gst_category != GstCategory.SEZ:
        return "B2B"
    if document.is_under_lut:
        return "SEZWOP"
    return "SEZWPA" if document.date >= SPLIT_SEZ_FORMAT_START else "SEZWP"


def format_file(consignment: Consignment, original_invoice: Document | None) -> list[Record]:
    document, seller, buyer = consignment.document, consignment.company, consignment.counterparty
    place_of_supply = EXPORT_STATE_CODE if consignment.is_export else document.place_of_supply
    invoice: Record = {
        "Version": FORMAT_VERSION,
        "TranDtls": {"TaxSch": "GST", "SupTyp": get_supply_type(consignment), "RegRev": "N"},
        "DocDtls": {
            "Typ": "CRN" if document.kind == DocumentKind.CREDIT_NOTE else "INV",
            "No": document.number,
            "Dt": document.date.strftime(DATE_FORMAT),
        },
        "SellerDtls": format_participant(seller, seller.address),
        "BuyerDtls": format_participant(buyer, buyer.address) | {"Pos": place_of_supply},
        "ItemList": [format_item(index, line) for index, line in enumerate(consignment.lines, 1)],
        "ValDtls": {
            "AssVal": document.subtotal,
            "CgstVal": document.cgst,
            "SgstVal": document.sgst,
            "IgstVal": document.igst,
            "RndOffAmt": document.round_off,
            "TotInvVal": document.total,
        },
    }
    if consignment.shipping_address:
        invoice["ShipDtls"] = format_participant(buyer, consignment.shipping_address)
    if consignment.is_export and document.shipping_bill:
        invoice["ExpDtls"] = format_shipping_bill(ShippingBill(**document.shipping_bill))
    if original_invoice:
        invoice_date = original_invoice.date.strftime(DATE_FORMAT)
        invoice["RefDtls"] = {
            "PrecDocDtls": [{"InvNo": original_invoice.number, "InvDt": invoice_date}]
        }
    return [invoice]


def format_participant(participant: Participant, address: DocumentAddress) -> Record:
    first_line, second_line = split_address(address)
    return omit_blank_values(
        {
            "Gstin": participant.gstin,
            "LglNm": sanitize_text(participant.name),
            "Addr1": first_line,
            "Addr2": second_line,
            "Loc": sanitize_text(address.city, MAX_CITY_LENGTH),
            "Pin": int(address.pincode),
            "Stcd": address.state_code,
        }
    )


def format_shipping_bill(bill: ShippingBill) -> Record:
    bill_date = bill.date and bill.date.strftime(DATE_FORMAT)
    return omit_blank_values({"ShipBNo": bill.number, "ShipBDt": bill_date, "Port": bill.port_code})


def format_item(index: int, line: Record) -> Record:
    """`UnitPrice` is net of discount and of included tax, to the portal's three decimal places."""
    return {
        "SlNo": str(index),
        "PrdDesc": sanitize_text(line["name"]),
        "IsServc": "Y" if line["hsn"].startswith(SERVICE_HSN_PREFIX) else "N",
        "HsnCd": line["hsn"],
        "Qty": line["qty"],
        "Unit": line["uom"],
        "UnitPrice": round_quantity(line["taxable"] / line["qty"]),
        "TotAmt": line["taxable"],
        "AssAmt": line["taxable"],
        "GstRt": line["gst_rate"],
        "IgstAmt": line["igst"],
        "CgstAmt": line["cgst"],
        "SgstAmt": line["sgst"],
        "TotItemVal": line["taxable"] + line["tax"],
    }
