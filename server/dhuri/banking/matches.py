"""Matches statement rows to ledger entries. A match posts nothing."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlmodel import col

from dhuri.banking.entities import BANK_TXNS
from dhuri.banking.models import BankMatch, BankTxn
from dhuri.banking.schemas import MatchList, MatchResult
from dhuri.core.context import ReadContext, WriteContext, build_not_found_error
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.money import format_money, sum_decimals
from dhuri.core.tables import Record
from dhuri.ledger.entities import LEDGER_ENTRIES
from dhuri.payments.entities import EXPENSES, PAYMENTS
from dhuri.payments.models import Payment

ledger = LEDGER_ENTRIES.table.c


class MatchableTxn(NamedTuple):
    id: UUID
    account: str
    amount: Decimal
    is_matched: bool
    matched_payment_id: UUID | None


class MatchableEntry(NamedTuple):
    id: UUID
    account: str
    ref_type: str
    ref_id: UUID
    ref_number: str
    amount: Decimal
    bank_txn_id: UUID | None


def create_matches(context: WriteContext, body: MatchList) -> MatchResult:
    """Store all of `body.matches` or none, with a query count that does not depend on them."""
    txns = get_txns(context, {match.bank_txn_id for match in body.matches})
    if len(txns) < len(body.matches):
        raise InvalidInputError("The same bank entry appears twice.", field="matches")

    records_by_entry_id: dict[UUID, Record] = {}
    txn_changes: list[tuple[Record, Record]] = []
    for match, entries in zip(body.matches, resolve_entries(context, body, txns), strict=True):
        txn = txns[match.bank_txn_id]
        validate_match(txn, entries, records_by_entry_id.keys())
        payment_id = next(
            (entry.ref_id for entry in entries if entry.ref_type == Payment.ref_type), None
        )
        txn_changes.append((txn._asdict(), {"is_matched": True, "matched_payment_id": payment_id}))
        for position, entry in enumerate(entries):
            records_by_entry_id[entry.id] = {
                "bank_txn_id": txn.id,
                "position": position,
                "entry_id": entry.id,
                "ref_type": entry.ref_type,
                "ref_id": entry.ref_id,
                "ref_number": entry.ref_number,
            }

    records = list(records_by_entry_id.values())
    context.insert_records(BankMatch, records)
    context.update_records(BankTxn, txn_changes)
    relink_vouchers(context, {record["ref_id"]: record["bank_txn_id"] for record in records}, None)
    return MatchResult(matched_count=len(body.matches))


def unmatch_txn(context: WriteContext, txn_id: UUID) -> BankTxn:
    txn = context.get_row(BankTxn, txn_id)
    matches = context.list_children(BankMatch, txn.id)
    entries = get_entries(context, {match.entry_id for match in matches}).values()
    relink_vouchers(context, {entry.ref_id: None for entry in entries}, txn.id)
    context.replace_children(BankMatch, txn.id, [])
    return txn.sqlmodel_update({"is_matched": False, "matched_payment_id": None})


def get_txns(context: ReadContext, txn_ids: set[UUID]) -> dict[UUID, MatchableTxn]:
    columns = BANK_TXNS.table.c
    statement = select(*columns[MatchableTxn._fields]).where(
        BANK_TXNS.build_scope_filter(context.caller), columns.id.in_(txn_ids)
    )
    txns = list(map(MatchableTxn._make, context.execute_query(statement).all()))
    if len(txns) < len(txn_ids):
        raise build_not_found_error(BANK_TXNS)
    return {txn.id: txn for txn in txns}


def resolve_entries(
    context: ReadContext, body: MatchList, txns: dict[UUID, MatchableTxn]
) -> list[list[MatchableEntry]]:
    """Return the entries of each match. A `ref_id` gives those that run in the row's direction."""
    entries_by_id = get_entries(
        context, {entry_id for match in body.matches for entry_id in match.entry_ids}
    )
    ref_ids = [match.ref_id for match in body.matches if match.ref_id]
    entries_by_ref_id: dict[UUID | None, list[MatchableEntry]] = defaultdict(list)
    for entry in list_entries(context, ledger.ref_id.in_(ref_ids)):
        entries_by_ref_id[entry.ref_id].append(entry)
    if set(ref_ids).difference(entries_by_ref_id):
        raise build_not_found_error(LEDGER_ENTRIES)

    entry_lists = []
    for match in body.matches:
        txn = txns[match.bank_txn_id]
        entries = [entries_by_id[entry_id] for entry_id in match.entry_ids]
        entries += [
            entry
            for entry in entries_by_ref_id[match.ref_id]
            if entry.account == txn.account and entry.amount * txn.amount > 0
        ]
        entry_lists.append(list(dict.fromkeys(entries)))
    return entry_lists


def get_entries(context: ReadContext, entry_ids: set[UUID]) -> dict[UUID, MatchableEntry]:
    entries = list_entries(context, ledger.id.in_(entry_ids))
    if len(entries) < len(entry_ids):
        raise build_not_found_error(LEDGER_ENTRIES)
    return {entry.id: entry for entry in entries}


def list_entries(context: ReadContext, condition: ColumnElement[bool]) -> list[MatchableEntry]:
    statement = (
        select(ledger.id, ledger.account, ledger.ref_type, ledger.ref_id, ledger.ref_number)
        .add_columns((ledger.debit - ledger.credit).label("amount"), col(BankMatch.bank_txn_id))
        .outerjoin_from(LEDGER_ENTRIES.table, BankMatch.__table__)
        .where(LEDGER_ENTRIES.build_view_filter(context.caller), condition)
    )
    return list(map(MatchableEntry._make, context.execute_query(statement).all()))


def validate_match(
    txn: MatchableTxn, entries: Sequence[MatchableEntry], matched_entry_ids: Collection[UUID]
) -> None:
    if txn.is_matched:
        raise ConflictError(
            f"The bank entry of {format_money(txn.amount)} is already matched.",
            code="already_matched",
        )
    for entry in entries:
        name = entry.ref_number or "This entry"
        if entry.account != txn.account:
            raise InvalidInputError(f"{name} was not posted to this bank account.")
        if entry.bank_txn_id or entry.id in matched_entry_ids:
            raise ConflictError(
                f"{name} is already matched to another bank entry.", code="already_matched"
            )
    total = sum_decimals(entry.amount for entry in entries)
    if total != txn.amount:
        raise InvalidInputError(
            f"The bank shows {format_money(txn.amount)}, but the chosen entries in this account "
            f"come to {format_money(total)}.",
            code="amount_mismatch",
        )


def relink_vouchers(
    context: WriteContext,
    txn_ids_by_ref_id: Mapping[UUID, UUID | None],
    current_txn_id: UUID | None,
) -> None:
    """Set `bank_txn_id` on the payments and expenses where it is `current_txn_id`.

    A bounced cheque is matched twice, and so keeps the first of its two rows.
    """
    ref_ids = set(txn_ids_by_ref_id)
    for entity in (PAYMENTS, EXPENSES):
        columns = entity.table.c
        statement = select(columns.id, columns.bank_txn_id).where(
            entity.build_scope_filter(context.caller),
            columns.id.in_(ref_ids),
            columns.bank_txn_id == current_txn_id,
        )
        vouchers = context.fetch_rows(statement)
        context.update_records(
            entity.model,
            [(voucher, {"bank_txn_id": txn_ids_by_ref_id[voucher["id"]]}) for voucher in vouchers],
        )
        ref_ids -= {voucher["id"] for voucher in vouchers}
