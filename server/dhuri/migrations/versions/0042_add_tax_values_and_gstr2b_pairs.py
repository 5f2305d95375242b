"""Store each issued document's line sums, and the bill that is identical to a GSTR-2B row."""

import sqlalchemy as sa
from alembic import op

revision = "0042"
down_revision = "0041"

# Each is a table, and the columns.
INDEXES = {
    "ix_documents_company_id_party_gstin": "documents company_id party_gstin",
    "ix_documents_inward_covering": (
        "documents company_id branch_gstin kind date status is_opening party_gstin "
        "party_name supplier_bill_number supplier_bill_date place_of_supply is_reverse_charge "
        "igst cgst sgst"
    ),
    "ix_documents_outward_covering": (
        "documents company_id branch_gstin kind date status is_opening party_gstin "
        "party_id gst_category place_of_supply is_under_lut irn eway_bill_number consignment_value"
    ),
    "ix_expenses_tax_covering": (
        "expenses company_id status branch_gstin date gst_rate supplier_name "
        "supplier_gstin supplier_bill_number supplier_bill_date place_of_supply is_reverse_charge "
        "has_input_credit igst cgst sgst"
    ),
    "ix_gstr2b_rows_by_number": "gstr2b_rows company_id bill_date bill_number supplier_gstin",
    "ix_gstr2b_rows_by_book_id": "gstr2b_rows book_id company_id gstin month_start",
    "ix_gstr2b_rows_by_book_date": (
        "gstr2b_rows company_id gstin book_date book_has_input_credit book_id month_start"
    ),
    "ix_gstr2b_rows_pair_covering": (
        "gstr2b_rows company_id gstin book_supplier_name bill_date book_id book_branch_id "
        "book_date month_start igst cgst sgst"
    ),
}
IS_ISSUED = "header.status IN ('approved', 'partially_done', 'done')"
VALUE_BACKFILL = f"""
UPDATE documents AS header
JOIN (
    SELECT line.document_id, MIN(line.is_service) AS has_only_services,
        SUM(IF(line.gst_rate > 0, line.taxable, NULL)) AS taxed,
        SUM(IF(line.gst_rate = 0, line.taxable, NULL)) AS untaxed,
        SUM(IF(line.gst_rate > 0 AND challan.id IS NULL, line.taxable + line.tax, NULL))
            AS unshipped
    FROM document_lines AS line
    LEFT JOIN documents AS challan
        ON challan.id = line.source_document_id AND challan.kind = 'DELIVERY_CHALLAN'
    GROUP BY line.document_id
) AS sums ON sums.document_id = header.id
SET header.taxed_value = sums.taxed, header.untaxed_value = sums.untaxed,
    header.consignment_value = IF(sums.has_only_services, NULL, LEAST(sums.unshipped, header.total))
WHERE header.kind IN ('INVOICE', 'CREDIT_NOTE', 'PURCHASE_BILL', 'DEBIT_NOTE', 'TRANSFER')
    AND {IS_ISSUED}
"""
# A row is left unpaired if another row repeats or amends it. The next import pairs expenses too.
PAIR_BACKFILL = f"""
UPDATE (
    SELECT MIN(id) AS id FROM gstr2b_rows
    GROUP BY company_id, gstin, supplier_gstin, COALESCE(original_date, bill_date),
        COALESCE(NULLIF(original_number, ''), bill_number)
    HAVING COUNT(*) = 1
) AS unversioned
STRAIGHT_JOIN gstr2b_rows AS portal ON portal.id = unversioned.id AND portal.original_number = ''
STRAIGHT_JOIN (
    SELECT DISTINCT id, company_id, branch_id, branch_gstin, date, party_name, party_gstin,
        supplier_bill_number, COALESCE(supplier_bill_date, date) AS bill_date, place_of_supply,
        is_reverse_charge, taxed_value, igst, cgst, sgst
    FROM documents AS header
    WHERE kind = 'PURCHASE_BILL' AND {IS_ISSUED} AND NOT is_opening AND igst + cgst != 0
) AS bill ON bill.company_id = portal.company_id AND bill.branch_gstin = portal.gstin
    AND bill.party_gstin = portal.supplier_gstin AND bill.bill_date = portal.bill_date
    AND bill.supplier_bill_number = portal.bill_number
SET portal.book_id = bill.id, portal.book_ref_type = 'document', portal.book_date = bill.date,
    portal.book_branch_id = bill.branch_id, portal.book_supplier_name = bill.party_name,
    portal.book_has_input_credit = TRUE
WHERE HEX(bill.supplier_bill_number) = HEX(portal.bill_number)
    AND bill.taxed_value = portal.taxable AND bill.igst = portal.igst
    AND bill.cgst = portal.cgst AND bill.sgst = portal.sgst
    AND bill.is_reverse_charge = portal.is_reverse_charge AND portal.has_input_credit
    AND portal.place_of_supply IN ('', bill.place_of_supply)
"""


def upgrade() -> None:
    for name in ("taxed_value", "untaxed_value", "consignment_value"):
        op.add_column("documents", sa.Column(name, sa.Numeric(18, 2)))
    op.execute(VALUE_BACKFILL)

    for name, column_type in (
        ("book_id", sa.BINARY(16)),
        ("book_ref_type", sa.String(40)),
        ("book_branch_id", sa.BINARY(16)),
        ("book_date", sa.Date()),
        ("book_has_input_credit", sa.Boolean()),
        ("book_supplier_name", sa.String(120, collation="utf8mb4_bin")),
    ):
        op.add_column("gstr2b_rows", sa.Column(name, column_type))
    op.execute(PAIR_BACKFILL)

    for index_name, definition in INDEXES.items():
        table_name, *column_names = definition.split()
        op.create_index(op.f(index_name), table_name, column_names)
    op.drop_index(op.f("ix_gstr2b_rows_company_id_gstin_month_start"), "gstr2b_rows")
