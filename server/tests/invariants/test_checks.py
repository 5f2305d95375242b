"""Each invariant is reported when stored data breaks it."""

from datetime import date
from uuid import UUID

import pytest
from sqlalchemy import text

from dhuri.companies.numbering import SERIES_KINDS, allocate_number
from dhuri.documents.numbering import DRAFT_SERIES
from tests.support.clients import create_company
from tests.support.documents import build_line, submit_document
from tests.support.factories import create_party, create_stocked_item


@pytest.mark.parametrize(
    ("table_name", "assignment", "expected_text"),
    [
        ("ledger_entries", "debit = debit + 0.01", "debit minus credit is"),
        ("account_day_totals", "date = '2026-04-01' - INTERVAL revision DAY", "day totals"),
        ("stock_moves", "value = value + 0.01", "moves sum to"),
        ("stock_layers", "qty_remaining = 1", "layers sum to"),
        ("stock_balances", "value = value + 0.01", "stock value is"),
        ("party_balances", "receivable = 1", "entries minus balance is"),
        ("documents", "settled_amount = 0.01", "balance minus open items is"),
        ("document_lines", "cgst = cgst + 0.01", "GSTR-1 has"),
        ("documents", "consignment_value = NULL", "differs from its lines"),
        ("number_series", "start_year = 2020", "has no series"),
    ],
)
def test_altered_row_is_reported(http, invariant_checker, table_name, assignment, expected_text):
    owner = create_company(http)
    line = build_line(create_stocked_item(owner, 20))
    submit_document(owner, "INVOICE", create_party(owner), [line])

    with owner.engine.begin() as connection:
        connection.execute(
            text(f"UPDATE {table_name} SET {assignment} WHERE company_id = :company_id"),
            {"company_id": UUID(owner.company_id).bytes},
        )

    violations = owner.find_invariant_violations()
    assert expected_text in "\n".join(violations)
    assert sorted(invariant_checker.find_violations(owner)) == sorted(violations)


def test_gap_in_any_number_series_is_reported(http):
    owner = create_company(http)
    # A document gives up its draft number on approval, and other tests define kinds of their own.
    unchecked_keys = (DRAFT_SERIES.key, "test_")
    kinds = [kind for key, kind in SERIES_KINDS.items() if not key.startswith(unchecked_keys)]

    with owner.open_write_context() as context:
        for kind in kinds:
            allocate_number(context, kind, None, date(2026, 6, 1))

    reported_prefixes = [violation.split()[1] for violation in owner.find_invariant_violations()]
    assert sorted(reported_prefixes) == sorted(kind.default_prefix for kind in kinds)
