"""Builds a draft's lines from a request, filling in what it leaves out."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from dhuri.core.context import ReadContext
from dhuri.core.errors import InvalidInputError
from dhuri.core.money import HUNDRED, ZERO, round_quantity, round_rate
from dhuri.core.tables import Record
from dhuri.documents.kinds import KIND_RULES, NOTE_KINDS
from dhuri.documents.links import build_excess_error, is_rate_difference
from dhuri.documents.loading import Sources
from dhuri.documents.models import Document, DocumentKind, DocumentLine
from dhuri.documents.schemas import DocumentLineInput
from dhuri.documents.totals import TaxTerms
from dhuri.inventory.models import GstTreatment, Item
from dhuri.ledger.chart import AccountCode
from dhuri.parties.models import Party
from dhuri.pricing.models import TradeSide
from dhuri.pricing.rates import RateTable, load_rate_table, scale_rate

CHARGE_UOM = "OTH"
ITEM_FIELDS = ("name", "hsn", "is_service", "gst_treatment", "gst_rate")
COPIED_FIELDS = ("description", "discount_pct", "gst_rate", "batch_number", "expiry_date")


def merge_stored_line(entry: DocumentLineInput, stored: DocumentLine | None) -> DocumentLineInput:
    """Fill the null fields of `entry`, so that a user who cannot see rates leaves them intact."""
    if stored is None or entry.item_id not in (None, stored.item_id):
        return entry
    stored_values = {name: getattr(stored, name) for name, value in entry if value is None}
    if entry.uom not in (None, stored.uom):
        stored_values.pop("rate", None)
    if entry.batch_number is not None:
        stored_values.pop("expiry_date", None)
    return entry.model_copy(update=stored_values)


def build_lines(
    context: ReadContext,
    document: Document,
    party: Party | None,
    terms: TaxTerms,
    sources: Sources,
    entries: Sequence[DocumentLineInput],
) -> list[DocumentLine]:
    item_ids = [(sources.find_line(entry.source_line_id) or entry).item_id for entry in entries]
    items = context.get_rows(Item, filter(None, item_ids), "lines")
    needs_rates = any(entry.rate is None for entry in entries)
    rate_table = load_rate_table(
        context,
        KIND_RULES[document.kind].side or TradeSide.PURCHASE,
        party.price_list_id if party and needs_rates else None,
        items,
    )
    builder = LineBuilder(document, terms, sources, items, rate_table)
    return [builder.build_line(index, entry) for index, entry in enumerate(entries)]


@dataclass(frozen=True)
class LineRequest:
    index: int
    entry: DocumentLineInput
    source: DocumentLine | None
    item: Item | None

    def build_error(self, field: str, message: str) -> InvalidInputError:
        return InvalidInputError(message, field=f"lines.{self.index}.{field}")


@dataclass(frozen=True)
class LineBuilder:
    document: Document
    terms: TaxTerms
    sources: Sources
    items: Mapping[UUID, Item]
    rate_table: RateTable

    def build_line(self, index: int, entry: DocumentLineInput) -> DocumentLine:
        source = self.sources.find_line(entry.source_line_id)
        item_id = (source or entry).item_id
        request = LineRequest(index, entry, source, self.items[item_id] if item_id else None)
        if entry.item_id not in (None, item_id):
            raise request.build_error("item_id", "A converted line keeps its item.")

        values = self.resolve_details(request) | self.resolve_quantity(request)
        if self.document.is_stock_return and not source and not values["is_service"]:
            raise request.build_error("item_id", "Start a return from its invoice or bill.")
        return DocumentLine(
            id=entry.id,
            position=index,
            item_id=item_id,
            source_line_id=entry.source_line_id,
            source_document_id=source.document_id if source else None,
            rate=self.resolve_rate(request, values) if entry.rate is None else entry.rate,
            **values,
        )

    def resolve_details(self, request: LineRequest) -> Record:
        entry, source, item = request.entry, request.source, request.item
        values: Record = {
            "is_service": True,
            "gst_treatment": GstTreatment.TAXABLE,
            "gst_rate": ZERO,
        }
        values |= read_fields(item or source, ITEM_FIELDS)
        values |= read_fields(source, COPIED_FIELDS) | read_fields(entry, COPIED_FIELDS)
        if item is None:
            values |= read_fields(entry, ("name", "hsn"))
        if source and self.document.kind in NOTE_KINDS:
            values |= read_fields(source, ITEM_FIELDS)
            # The accrual that a bill cleared stays cleared.
            is_accrual = source.cleared_value is not None
            values["account"] = AccountCode.PRICE_DIFFERENCE if is_accrual else source.account

        if not values.get("name"):
            raise request.build_error("item_id", "Choose an item, or name the charge.")
        if values["gst_rate"] and values["gst_treatment"] != GstTreatment.TAXABLE:
            raise request.build_error("gst_rate", f"{values['name']} carries no GST.")
        return values

    def resolve_quantity(self, request: LineRequest) -> Record:
        entry, source, item = request.entry, request.source, request.item
        unit_owner = source or item
        uom = entry.uom or (unit_owner.uom if unit_owner else CHARGE_UOM)
        unit_ratio = get_unit_ratio(request, uom)
        qty = entry.qty
        if qty is None:
            remaining_qty = self.get_remaining_qty(request)
            qty = round_quantity(remaining_qty / unit_ratio)
            if item and qty * unit_ratio != remaining_qty:
                uom, unit_ratio, qty = item.uom, Decimal(1), remaining_qty
        base_qty = round_quantity(qty * unit_ratio)
        if not base_qty:
            raise request.build_error("qty", "This quantity is too small.")
        return {"uom": uom, "unit_ratio": unit_ratio, "qty": qty, "base_qty": base_qty}

    def get_remaining_qty(self, request: LineRequest) -> Decimal:
        source = request.source
        if source is None:
            raise request.build_error("qty", "Enter a quantity.")
        if is_rate_difference(self.document):
            return source.base_qty
        if source.converted_qty == source.base_qty:
            source_document = self.sources.documents[source.document_id]
            raise build_excess_error(source_document, source, f"lines.{request.index}.qty")
        return source.base_qty - source.converted_qty

    def resolve_rate(self, request: LineRequest, values: Record) -> Decimal:
        """Return the default rate in the line's unit, with tax if the document's rates have it."""
        tax_factor = 1 + values["gst_rate"] / HUNDRED if self.terms.is_tax_in_total else Decimal(1)
        base_rate = self.find_source_rate(request, tax_factor)
        if base_rate is None and request.item:
            base_rate = self.rate_table.find_rate(request.item, values["base_qty"])
        if base_rate is None:
            if KIND_RULES[self.document.kind].side and not request.source:
                raise request.build_error("rate", f"Enter the rate of {values['name']}.")
            return ZERO
        rate = scale_rate(base_rate, values["unit_ratio"])
        return round_rate(rate * tax_factor if self.document.is_tax_inclusive else rate)

    def find_source_rate(self, request: LineRequest, tax_factor: Decimal) -> Decimal | None:
        """A requisition's rate is an estimate, which the supplier's price list overrides."""
        source = request.source
        if source is None:
            return None
        source_document = self.sources.documents[source.document_id]
        is_listed = source.item_id in self.rate_table.lines_by_item_id
        if source_document.kind == DocumentKind.REQUISITION and (is_listed or not source.rate):
            return None
        base_rate = source.rate / source.unit_ratio
        return base_rate / tax_factor if source_document.is_tax_inclusive else base_rate


def read_fields(row: object | None, names: Sequence[str]) -> Record:
    """Return the attributes of `row` that are in `names` and are not None."""
    values = {name: getattr(row, name) for name in names} if row else {}
    return {name: value for name, value in values.items() if value is not None}


def get_unit_ratio(request: LineRequest, uom: str) -> Decimal:
    source, item = request.source, request.item
    if source and source.uom == uom:
        return source.unit_ratio
    if item is None or item.uom == uom:
        return Decimal(1)
    for unit in item.alternate_units:
        if unit["uom"] == uom:
            return Decimal(unit["ratio"])
    raise request.build_error("uom", f"{item.name} does not have this unit.")
