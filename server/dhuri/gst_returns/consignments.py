"""Loads what the e-way bill and the e-invoice of one document both need."""

import re
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from textwrap import wrap
from uuid import UUID

from sqlalchemy import case, select

from dhuri.companies.models import Branch
from dhuri.core.context import ReadContext
from dhuri.core.gst_codes import EXPORT_STATE_CODE
from dhuri.core.reports import RecordLink
from dhuri.core.tables import Record
from dhuri.documents.kinds import SALES_KINDS
from dhuri.documents.loading import get_editable_document
from dhuri.documents.models import Document
from dhuri.documents.schemas import DocumentAddress
from dhuri.documents.statuses import DOCUMENT_TRANSITIONS, ISSUED_STATUSES
from dhuri.documents.tax_totals import IS_EXPORT
from dhuri.gst_returns.amounts import AMOUNT_FIELDS
from dhuri.gst_returns.hsn import build_digit_count_column, build_hsn_column, describe_short_hsn
from dhuri.gst_returns.outward import documents, lines
from dhuri.gst_returns.portal_files import build_portal_file, omit_blank_values
from dhuri.gst_returns.schemas import DocumentPortalFile, DocumentProblem
from dhuri.ledger.permissions import STOCK_VIEW_COST
from dhuri.parties.models import Party

DATE_FORMAT = "%d/%m/%Y"
UNREGISTERED_GSTIN = "URP"
EXPORT_PINCODE = "999999"
MAX_TEXT_LENGTH = 100
MAX_CITY_LENGTH = 50


@dataclass(frozen=True)
class Participant:
    name: str
    gstin: str
    address: DocumentAddress
    label: str
    """How a message names the record that `link` opens."""
    link: RecordLink


@dataclass(frozen=True)
class Consignment:
    document: Document
    lines: Sequence[Record]
    company: Participant
    counterparty: Participant
    shipping_address: DocumentAddress | None
    is_export: bool


def load_consignment(context: ReadContext, document_id: UUID) -> Consignment:
    document = get_editable_document(context, document_id)
    if document.kind not in SALES_KINDS:
        context.caller.require_permission(STOCK_VIEW_COST)
    DOCUMENT_TRANSITIONS.require_status(document, *ISSUED_STATUSES)
    statement = select(
        *lines["item_id", "name", "is_service", "qty", "uom", "tax", *AMOUNT_FIELDS],
        build_hsn_column(context).label("hsn"),
        build_digit_count_column(context).label("digit_count"),
        # A line keeps its item's rate on a document that charges no tax.
        case((documents.igst + documents.cgst > 0, lines.gst_rate), else_=0).label("gst_rate"),
        IS_EXPORT.label("is_export"),
    ).where(lines.document_id == documents.id, documents.id == document.id)
    rows = context.fetch_rows(statement.order_by(lines.position))
    is_export = rows[0]["is_export"]

    company = load_company(context, document.branch_id, document.branch_gstin)
    counterparty = load_counterparty(context, document, is_export)
    shipping_address = (
        build_address(document.shipping_address) if document.shipping_address else None
    )
    return Consignment(document, rows, company, counterparty, shipping_address, is_export)


def get_branch_address(context: ReadContext, branch: Branch) -> Record:
    """Company setup stores the address on the company, and a branch in its state may share it."""
    has_own_address = branch.address or branch.state_code != context.company.state_code
    return (branch if has_own_address else context.company).model_dump()


def load_company(context: ReadContext, branch_id: UUID, gstin: str | None) -> Participant:
    branch = context.get_row(Branch, branch_id)
    return Participant(
        name=context.company.name,
        gstin=gstin or UNREGISTERED_GSTIN,
        address=build_address(get_branch_address(context, branch)),
        label=branch.name,
        link=RecordLink("branch", branch.id),
    )


def load_counterparty(context: ReadContext, document: Document, is_export: bool) -> Participant:
    """An issued document cannot change, so the current record fills the gaps in its address."""
    record: Party | Branch
    if document.party_id:
        record = context.get_row(Party, document.party_id)
        name, ref_type, values = document.party_name, "party", record.model_dump()
    else:
        record = context.get_row(Branch, document.to_branch_id or document.branch_id)
        name, ref_type, values = context.company.name, "branch", get_branch_address(context, record)
    values |= omit_blank_values(document.billing_address or {})
    if is_export:
        values["state_code"] = EXPORT_STATE_CODE
    return Participant(
        name=name,
        gstin=UNREGISTERED_GSTIN if is_export else document.party_gstin or UNREGISTERED_GSTIN,
        address=build_address(values),
        label=record.name,
        link=RecordLink(ref_type, record.id),
    )


def build_address(values: Record) -> DocumentAddress:
    address = DocumentAddress.model_validate(values)
    if address.state_code == EXPORT_STATE_CODE:
        address.pincode = EXPORT_PINCODE
    return address


def is_complete_address(address: DocumentAddress) -> bool:
    return all((address.address, address.city, address.pincode))


def sanitize_text(text: str, max_length: int = MAX_TEXT_LENGTH) -> str:
    """The portals refuse double quotes, backslashes and line breaks."""
    return re.sub(r'["\\\s]+', " ", text).strip()[:max_length]


def split_address(address: DocumentAddress) -> tuple[str, str]:
    """Return the portals' two address lines."""
    first_line, *other_lines = wrap(
        sanitize_text(address.address, 2 * MAX_TEXT_LENGTH), MAX_TEXT_LENGTH
    ) or [""]
    return first_line, sanitize_text(" ".join(other_lines))


def iterate_participant_problems(
    company: Participant, *counterparties: Participant
) -> Iterator[DocumentProblem]:
    if company.gstin == UNREGISTERED_GSTIN:
        yield DocumentProblem(message=f"{company.label} had no GSTIN when this was issued.")
    for participant in (company, *counterparties):
        if not is_complete_address(participant.address):
            message = f"Add the address, city and PIN code of {participant.label}."
            yield DocumentProblem(message=message, link=participant.link)


def iterate_hsn_problems(rows: Sequence[Record]) -> Iterator[DocumentProblem]:
    for row in {row["name"]: row for row in rows}.values():
        if len(row["hsn"]) < row["digit_count"]:
            link = row["item_id"] and RecordLink("item", row["item_id"])
            yield DocumentProblem(message=describe_short_hsn(row), link=link)


def iterate_common_problems(consignment: Consignment) -> Iterator[DocumentProblem]:
    yield from iterate_participant_problems(consignment.company, consignment.counterparty)
    if consignment.shipping_address and not is_complete_address(consignment.shipping_address):
        yield DocumentProblem(
            message="The shipping address needs a street, city and PIN code. Issue this again."
        )
    yield from iterate_hsn_problems(consignment.lines)


def build_numbered_file(file_prefix: str, number: str, content: object) -> DocumentPortalFile:
    file = build_portal_file(f"{file_prefix}_{number.replace('/', '-')}", content)
    return DocumentPortalFile(file=file, problems=[])


def build_document_file(
    consignment: Consignment,
    file_prefix: str,
    format_content: Callable[[Consignment], object],
    specific_problems: Iterator[DocumentProblem],
) -> DocumentPortalFile:
    if problems := [*specific_problems, *iterate_common_problems(consignment)]:
        return DocumentPortalFile(file=None, problems=problems)
    number = consignment.document.number
    return build_numbered_file(file_prefix, number, format_content(consignment))
