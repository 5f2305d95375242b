"""Bills processed quantities: a subcontractor's purchase bill, or an invoice to a customer."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from decimal import Decimal
from textwrap import shorten
from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.dates import resolve_entry_time
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.gst_codes import format_quantity
from dhuri.core.money import format_decimal
from dhuri.documents.drafts import create_generated_document
from dhuri.documents.lines import CHARGE_UOM
from dhuri.documents.models import Document, DocumentKind
from dhuri.documents.origins import DocumentOrigin, LineAccount, register_origin_release
from dhuri.documents.permissions import KIND_PERMISSIONS
from dhuri.documents.schemas import DocumentCreate, DocumentLineInput
from dhuri.inventory.valuation import calculate_share
from dhuri.job_work.allocation import allocate_in_order, parse_parts, serialize_parts
from dhuri.job_work.card_posting import JOB_CARD_REF_TYPE
from dhuri.job_work.models import JobBilling, JobCard, JobChallan, JobDirection, JobReturnLine
from dhuri.job_work.schemas import JobBillCreate, JobBillLine
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.permissions import STOCK_VIEW_COST

DOCUMENT_KINDS = {
    JobDirection.OUTWARD: DocumentKind.PURCHASE_BILL,
    JobDirection.INWARD: DocumentKind.INVOICE,
}
BILLING_PERMISSIONS = [KIND_PERMISSIONS[kind].create for kind in DOCUMENT_KINDS.values()]
MAX_DESCRIPTION_LENGTH = 500

BilledParts = Sequence[tuple[JobReturnLine, Decimal]]


def create_job_bill(context: WriteContext, body: JobBillCreate) -> Document:
    """Create and submit one document, with a service line for each of `body.lines`."""
    cards = context.get_rows(JobCard, (line.job_card_id for line in body.lines), "lines")
    first_card = cards[body.lines[0].job_card_id]
    kind = DOCUMENT_KINDS[first_card.direction]
    context.caller.require_permission(KIND_PERMISSIONS[kind].create)
    if first_card.is_outward and any(line.rate is not None for line in body.lines):
        # The check against the agreed rate would reveal that rate.
        context.caller.require_permission(STOCK_VIEW_COST)
    if len({(card.direction, card.party_id, card.branch_id) for card in cards.values()}) > 1:
        raise InvalidInputError("Choose job cards of one party and one branch.", field="lines")

    return_lines = defaultdict(list)
    for line in context.list_children(JobReturnLine, *cards):
        return_lines[line.job_card_id].append(line)
    challans = {challan.id: challan for challan in context.list_children(JobChallan, *cards)}
    positions = Counter(row.job_card_id for row in context.list_children(JobBilling, *cards))

    billings, document_lines = [], []
    for index, entry in enumerate(body.lines):
        card = cards[entry.job_card_id]
        if card.is_outward and not body.is_higher_rate_accepted:
            require_agreed_rate(card, entry, f"lines.{index}.rate")
        qty = resolve_billed_qty(card, return_lines[card.id], entry, f"lines.{index}.qty")
        parts = allocate_in_order(
            qty, ((line, line.processed_qty - line.billed_qty) for line in return_lines[card.id])
        )
        billing = JobBilling(
            id=entry.id,
            job_card_id=card.id,
            position=positions[card.id],
            document_id=body.id,
            qty=qty,
            cost=calculate_share(card.cost - card.billed_cost, qty, card.unbilled_qty),
            allocations=serialize_parts(parts),
            at=resolve_entry_time(body.at),
        )
        positions[card.id] += 1
        apply_billing(card, billing, parts, sign=1)
        billings.append(billing)
        document_lines.append(build_document_line(card, entry, qty, parts, challans))

    document_body = DocumentCreate(
        **body.model_dump(exclude={"lines", "is_higher_rate_accepted"}),
        kind=kind,
        party_id=first_card.party_id,
        branch_id=first_card.branch_id,
        lines=document_lines,
        submit=True,
    )
    accounts = {billing.id: choose_line_account(first_card, billing) for billing in billings}
    origin = DocumentOrigin(JOB_CARD_REF_TYPE, first_card.id, accounts)
    document = create_generated_document(context, document_body, origin)
    context.add_rows(billings)
    return document


def require_agreed_rate(card: JobCard, entry: JobBillLine, field: str) -> None:
    if entry.rate is not None and entry.rate > card.rate_per_unit:
        message = f"The rate agreed on {card.number} is ₹{format_decimal(card.rate_per_unit)}."
        raise ConflictError(message, code="exceeds_agreed_rate", field=field)


def resolve_billed_qty(
    card: JobCard, lines: Sequence[JobReturnLine], entry: JobBillLine, field: str
) -> Decimal:
    qty = entry.qty or card.unbilled_qty
    if not card.unbilled_qty:
        message = f"{card.number} has no work left to bill."
    elif qty > card.unbilled_qty:
        unbilled_qty = format_quantity(card.unbilled_qty, get_billing_unit(lines))
        message = f"{card.number} has only {unbilled_qty} left to bill."
    else:
        return qty
    raise ConflictError(message, code="exceeds_source", field=field)


def get_billing_unit(lines: Sequence[JobReturnLine]) -> str:
    units = {line.uom for line in lines if line.processed_qty}
    return units.pop() if len(units) == 1 else CHARGE_UOM


def build_document_line(
    card: JobCard,
    entry: JobBillLine,
    qty: Decimal,
    parts: BilledParts,
    challans: Mapping[UUID, JobChallan],
) -> DocumentLineInput:
    lines = [line for line, _ in parts]
    item_names = ", ".join(dict.fromkeys(line.item_name for line in lines))
    numbers = ", ".join(dict.fromkeys(challans[line.challan_id].number for line in lines))
    description = f"{item_names} · {card.number} · {numbers}"
    return DocumentLineInput(
        id=entry.id,
        name=card.process,
        description=shorten(description, MAX_DESCRIPTION_LENGTH, placeholder="…"),
        hsn=card.hsn,
        uom=get_billing_unit(lines),
        qty=qty,
        rate=card.rate_per_unit if entry.rate is None else entry.rate,
        gst_rate=card.gst_rate if entry.gst_rate is None else entry.gst_rate,
    )


def choose_line_account(card: JobCard, billing: JobBilling) -> LineAccount:
    if card.is_outward:
        return LineAccount(AccountCode.JOB_WORK_NOT_BILLED, billing.cost)
    return LineAccount(AccountCode.JOB_WORK_INCOME)


def apply_billing(card: JobCard, billing: JobBilling, parts: BilledParts, sign: int) -> None:
    card.billed_qty += sign * billing.qty
    card.billed_cost += sign * billing.cost
    for line, qty in parts:
        line.billed_qty += sign * qty


def release_billings(context: WriteContext, document: Document) -> None:
    """Make the quantities of a cancelled `document` billable again."""
    statement = context.select_company_rows(JobBilling).where(JobBilling.document_id == document.id)
    billings = context.session.exec(statement).all()
    cards = context.get_rows(JobCard, (billing.job_card_id for billing in billings))
    lines_by_id = {line.id: line for line in context.list_children(JobReturnLine, *cards)}
    for billing in billings:
        parts = [(lines_by_id[line_id], qty) for line_id, qty in parse_parts(billing.allocations)]
        apply_billing(cards[billing.job_card_id], billing, parts, sign=-1)
        billing.is_cancelled = True


register_origin_release(JOB_CARD_REF_TYPE, release_billings)
