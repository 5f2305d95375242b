"""What journals, payments, expenses and TDS deposits share: numbering, posting and reversal."""

import datetime
from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import select

from dhuri.companies.numbering import SeriesKind, allocate_number, check_series
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import format_date, get_business_date
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.money import ZERO
from dhuri.core.transitions import TransitionTable
from dhuri.ledger.models import OpenItem, Voucher, VoucherStatus
from dhuri.ledger.posting import LedgerLine, PostingSource, reverse_ledger_lines
from dhuri.ledger.schemas import VoucherReversal

MAX_NARRATION_LENGTH = 500
NARRATION_SEPARATOR = " · "

VOUCHER_TRANSITIONS = TransitionTable("entry", {VoucherStatus.POSTED: [VoucherStatus.REVERSED]})


def add_voucher(context: WriteContext, voucher: Voucher, series: SeriesKind) -> None:
    """Number and insert `voucher`. It is not a tax document, so its series is company-wide."""
    voucher.number = allocate_number(context, series, None, voucher.date)
    context.add_row(voucher)


def build_posting_source(voucher: Voucher, *labels: str) -> PostingSource:
    """The ledger's narration joins `labels` with the voucher's own reference and narration."""
    narration = NARRATION_SEPARATOR.join(
        filter(None, [*labels, voucher.reference, voucher.narration])
    )
    return PostingSource(
        voucher.ref_type, voucher.id, voucher.date, voucher.number, narration[:MAX_NARRATION_LENGTH]
    )


def build_open_item(
    voucher: Voucher, open_item_id: UUID, line: LedgerLine, due_date: datetime.date | None = None
) -> OpenItem:
    if line.party_id is None:
        raise ValueError(f"line must have a party_id: {line}")
    return OpenItem(
        id=open_item_id,
        party_id=line.party_id,
        branch_id=line.branch_id,
        account=line.account,
        ref_type=voucher.ref_type,
        ref_id=voucher.id,
        number=voucher.number,
        reference=voucher.reference,
        date=voucher.date,
        due_date=due_date or voucher.date,
        amount=line.amount,
        open_amount=line.amount,
    )


def reverse_voucher(context: WriteContext, voucher: Voucher, body: VoucherReversal) -> None:
    """Post the opposite of everything that `voucher` has posted. Refuse allocated open items."""
    VOUCHER_TRANSITIONS.change_status(voucher, VoucherStatus.REVERSED)
    reversal_date = body.date or max(get_business_date(), voucher.date)
    if reversal_date < voucher.date:
        raise InvalidInputError(f"Choose {format_date(voucher.date)} or later.", field="date")
    voucher.reversed_on = reversal_date
    voucher.reversal_reason = body.reason

    statement = context.select_company_rows(OpenItem).where(
        OpenItem.ref_type == voucher.ref_type, OpenItem.ref_id == voucher.id
    )
    for open_item in context.session.exec(statement).all():
        if open_item.open_amount != open_item.amount:
            raise ConflictError(
                f"{voucher.number} is set against another entry. Remove that allocation first.",
                code="allocated",
            )
        open_item.open_amount = ZERO

    narration = f"Reversed{NARRATION_SEPARATOR}{body.reason}"[:MAX_NARRATION_LENGTH]
    reverse_ledger_lines(
        context,
        PostingSource(voucher.ref_type, voucher.id, reversal_date, voucher.number, narration),
    )


def check_voucher_series(
    context: ReadContext, model: type[Voucher], series: SeriesKind, *conditions: ColumnElement[bool]
) -> Iterator[str]:
    statement = select(model.number).where(model.company_id == context.company.id, *conditions)
    numbers = context.session.exec(statement).all()
    return check_series(context, series, [(None, number) for number in numbers])
