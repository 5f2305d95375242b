import datetime
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from sqlmodel import func, select

from dhuri.companies.locations import ensure_virtual_location, get_store
from dhuri.companies.models import Branch, LocationType
from dhuri.companies.numbering import SeriesKind, allocate_number
from dhuri.core.context import WriteContext
from dhuri.core.dates import get_business_date, resolve_entry_time
from dhuri.core.errors import InvalidInputError
from dhuri.core.tables import Record
from dhuri.inventory.models import Item
from dhuri.inventory.movements import StockKey
from dhuri.job_work.models import ChallanKind, JobCard, JobCardChild, JobChallan
from dhuri.job_work.schemas import ChallanEntry, JobCardEntry
from dhuri.ledger.posting import PostingSource
from dhuri.parties.models import Party

JOB_CARD_REF_TYPE = "job_card"
ISSUED_CHALLAN_SERIES = SeriesKind("job_work_challan", "JW", is_per_gstin=True)
RECEIPT_SERIES = SeriesKind("job_work_receipt", "JR", is_per_gstin=True)
CHALLAN_FIELDS = set(ChallanEntry.model_fields) - set(JobCardEntry.model_fields)


@dataclass(frozen=True)
class CardPosting:
    """What every posting of one request for one job card shares."""

    context: WriteContext
    card: JobCard
    store_id: UUID
    date: datetime.date
    entered_at: datetime.datetime

    @cached_property
    def holding_location_id(self) -> UUID:
        card = self.card
        location_type = (
            LocationType.SUBCONTRACTOR if card.is_outward else LocationType.CUSTOMER_OWNED
        )
        return ensure_virtual_location(
            self.context, card.branch_id, location_type, card.party_id, card.party_name
        ).id

    def build_held_key(self, item_id: UUID) -> StockKey:
        return StockKey(item_id, self.holding_location_id, self.card.id)

    def build_source(self, ref_number: str, narration: str) -> PostingSource:
        return PostingSource(JOB_CARD_REF_TYPE, self.card.id, self.date, ref_number, narration)

    def append_children(self, children: Sequence[JobCardChild]) -> None:
        """Insert `children`, which share one model, after the card's stored rows of that model."""
        model = type(children[0])
        statement = select(func.count()).where(model.job_card_id == self.card.id)
        for position, child in enumerate(children, self.context.session.exec(statement).one()):
            child.job_card_id, child.position = self.card.id, position
        self.context.add_rows(children)

    def add_challan(
        self, kind: ChallanKind, body: ChallanEntry, linked_card: JobCard | None = None
    ) -> JobChallan:
        branch = self.context.get_row(Branch, self.card.branch_id)
        party = self.context.get_row(Party, self.card.party_id)
        is_issued = self.card.is_outward == (kind == ChallanKind.MATERIAL)
        series = ISSUED_CHALLAN_SERIES if is_issued else RECEIPT_SERIES
        challan = JobChallan(
            **body.model_dump(include=CHALLAN_FIELDS),
            kind=kind,
            is_issued=is_issued,
            number=allocate_number(self.context, series, branch.gstin, self.date),
            date=self.date,
            at=self.entered_at,
            branch_gstin=branch.gstin,
            party_gstin=party.gstin,
            party_state_code=party.state_code,
            linked_card_id=linked_card.id if linked_card else None,
            linked_party_id=linked_card.party_id if linked_card else None,
        )
        self.append_children([challan])
        return challan


def start_card_posting(context: WriteContext, card: JobCard, body: JobCardEntry) -> CardPosting:
    entered_at = resolve_entry_time(body.at)
    if body.date and body.date > get_business_date():
        raise InvalidInputError("The date cannot be in the future.", field="date")
    store_id = body.location_id or card.location_id
    if store_id != card.location_id and get_store(context, store_id).branch_id != card.branch_id:
        raise InvalidInputError("Choose a location in the job card's branch.", field="location_id")
    business_date = body.date or get_business_date(entered_at)
    return CardPosting(context, card, store_id, business_date, entered_at)


def build_item_fields(item: Item) -> Record:
    return {"item_id": item.id, "item_name": item.name, "hsn": item.hsn, "uom": item.uom}


def choose_batch_number(item: Item, batch_number: str, challan: JobChallan) -> str:
    """Return the batch of an inflow. The default is the challan's number."""
    return (batch_number or challan.number) if item.is_batch_tracked else ""
