"""One job work challan as the JSON of the e-way bill portal's bulk upload."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import literal, select

from dhuri.core.context import ReadContext
from dhuri.core.errors import InvalidInputError
from dhuri.core.money import ZERO, sum_decimals
from dhuri.core.reports import RecordLink
from dhuri.core.tables import Record
from dhuri.documents.schemas import Transport
from dhuri.gst_returns import eway_bill
from dhuri.gst_returns.consignments import (
    UNREGISTERED_GSTIN,
    Participant,
    build_address,
    build_numbered_file,
    iterate_hsn_problems,
    iterate_participant_problems,
    load_company,
)
from dhuri.gst_returns.eway_bill import Purpose
from dhuri.gst_returns.schemas import DocumentPortalFile, DocumentProblem
from dhuri.gst_returns.settings import build_setting_column
from dhuri.inventory.models import Item
from dhuri.inventory.valuation import calculate_share
from dhuri.job_work.challans import get_active_challan
from dhuri.job_work.models import (
    ChallanKind,
    JobCard,
    JobChallan,
    JobDirection,
    JobMaterialLine,
    JobReturnLine,
)
from dhuri.ledger.permissions import STOCK_VIEW_COST
from dhuri.parties.models import Party

PURPOSES = {
    (JobDirection.OUTWARD, ChallanKind.MATERIAL): Purpose(4, "CHL"),
    (JobDirection.OUTWARD, ChallanKind.RETURN): Purpose(6, "CHL", is_inward=True),
    # The portal offers sub-type 6, job work returns, only on an inward movement.
    (JobDirection.INWARD, ChallanKind.RETURN): Purpose(8, "CHL", "Job work return"),
}
UNCHARGED_KEYS = ("cgstValue", "sgstValue", "igstValue", "cessValue", "TotNonAdvolVal", "OthValue")


class MovedGoods(NamedTuple):
    item_id: UUID
    qty: Decimal
    value: Decimal


@dataclass(frozen=True)
class JobConsignment:
    challan: JobChallan
    purpose: Purpose
    lines: Sequence[Record]
    company: Participant
    party: Participant
    dispatcher: Participant | None
    """The previous job worker, when the goods are sent onward."""

    @property
    def transport(self) -> Transport:
        vehicle_field = {"vehicle_number": self.challan.vehicle_number}
        return eway_bill.read_transport((self.challan.transport or {}) | vehicle_field)


def build_job_eway_bill_file(
    context: ReadContext, job_card_id: UUID, challan_id: UUID
) -> DocumentPortalFile:
    card = context.get_row(JobCard, job_card_id)
    challan = get_active_challan(context, card, challan_id)
    consignment = load_job_consignment(context, card, challan)
    if problems := list(iterate_problems(consignment)):
        return DocumentPortalFile(file=None, problems=problems)
    return build_numbered_file(eway_bill.FILE_PREFIX, challan.number, format_file(consignment))


def load_job_consignment(
    context: ReadContext, card: JobCard, challan: JobChallan
) -> JobConsignment:
    purpose = PURPOSES.get((card.direction, challan.kind))
    if purpose is None:
        raise InvalidInputError("The customer makes the e-way bill for material that they send.")
    if challan.linked_card_id and not challan.is_issued:
        raise InvalidInputError("Make this e-way bill on the job card that the material went to.")
    dispatcher = None
    if challan.linked_party_id:
        dispatcher = load_party(context, challan.linked_party_id, gstin=None)
    return JobConsignment(
        challan=challan,
        purpose=purpose,
        lines=load_lines(context, card, challan),
        company=load_company(context, card.branch_id, challan.branch_gstin),
        party=load_party(context, card.party_id, challan.party_gstin),
        dispatcher=dispatcher,
    )


def load_party(context: ReadContext, party_id: UUID, gstin: str | None) -> Participant:
    party = context.get_row(Party, party_id)
    return Participant(
        name=party.name,
        gstin=gstin or UNREGISTERED_GSTIN,
        address=build_address(party.model_dump()),
        label=party.name,
        link=RecordLink("party", party.id),
    )


def load_lines(context: ReadContext, card: JobCard, challan: JobChallan) -> list[Record]:
    """Return the goods in the form of a document's lines. The movement bears no tax."""
    is_material = challan.kind == ChallanKind.MATERIAL
    goods = (list_sent_goods if is_material else list_returned_goods)(context, card, challan)
    if not goods:
        raise InvalidInputError("No goods moved on this challan.")
    items = context.get_rows(Item, (entry.item_id for entry in goods))
    digit_count_column = build_setting_column(
        context, lambda setting: setting.hsn_digit_count, literal(challan.date)
    )
    digit_count = context.session.scalar(select(digit_count_column))
    return [
        {
            **items[item_id].model_dump(include={"name", "hsn", "uom", "is_service"}),
            "item_id": item_id,
            "qty": qty,
            "taxable": value,
            "gst_rate": ZERO,
            "digit_count": digit_count,
        }
        for item_id, qty, value in goods
    ]


def list_sent_goods(context: ReadContext, card: JobCard, challan: JobChallan) -> list[MovedGoods]:
    card_lines = context.list_children(JobMaterialLine, card.id)
    lines = [line for line in card_lines if line.challan_id == challan.id]
    if any(line.declared_value is None for line in lines):
        context.caller.require_permission(STOCK_VIEW_COST)
    return [MovedGoods(line.item_id, line.qty, line.taxable_value) for line in lines]


def list_returned_goods(
    context: ReadContext, card: JobCard, challan: JobChallan
) -> list[MovedGoods]:
    if card.is_outward:
        context.caller.require_permission(STOCK_VIEW_COST)
    card_lines = context.list_children(JobReturnLine, card.id)
    lines = [line for line in card_lines if line.challan_id == challan.id]
    return [goods for line in lines for goods in split_return_line(line) if goods.qty]


def split_return_line(line: JobReturnLine) -> Iterator[MovedGoods]:
    unprocessed_value = ZERO
    if line.unprocessed_qty:
        unprocessed_value = calculate_share(
            line.taxable_value, line.unprocessed_qty, line.settled_qty
        )
    yield MovedGoods(line.item_id, line.processed_qty, line.taxable_value - unprocessed_value)
    yield MovedGoods(line.source_item_id, line.unprocessed_qty, unprocessed_value)
    if line.scrap_item_id:
        yield MovedGoods(line.scrap_item_id, line.scrap_qty, ZERO)


def iterate_problems(consignment: JobConsignment) -> Iterator[DocumentProblem]:
    lines, link = consignment.lines, RecordLink("challan_references", consignment.challan.id)
    counterparties = filter(None, (consignment.party, consignment.dispatcher))
    yield from eway_bill.iterate_bill_problems(lines, consignment.transport, link)
    yield from iterate_participant_problems(consignment.company, *counterparties)
    yield from iterate_hsn_problems(lines)
    if not any(line["taxable"] for line in lines):
        yield DocumentProblem(message="Add the value of the goods to the challan.")


def format_file(consignment: JobConsignment) -> Record:
    challan, purpose = consignment.challan, consignment.purpose
    sender, recipient = consignment.company, consignment.party
    number, issue_date = challan.number, challan.date
    if purpose.is_inward:
        sender, recipient = recipient, sender
        number = challan.party_challan_number or number
        issue_date = challan.party_challan_date or issue_date
    value = sum_decimals(line["taxable"] for line in consignment.lines)
    bill = {
        **eway_bill.format_header(consignment.company, purpose, number, issue_date),
        # 1 is regular, and 3 has another dispatch address.
        "transType": 3 if consignment.dispatcher else 1,
        **eway_bill.format_side("from", sender, (consignment.dispatcher or sender).address),
        **eway_bill.format_side("to", recipient, recipient.address),
        "totalValue": value,
        **dict.fromkeys(UNCHARGED_KEYS, 0),
        "totInvValue": value,
        **eway_bill.format_transport(consignment.transport),
        **eway_bill.format_items(consignment.lines, is_inter_state=False),
    }
    return eway_bill.format_bulk_upload(bill)
