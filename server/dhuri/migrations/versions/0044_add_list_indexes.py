"""Add the indexes of the document search, an import's party lookup and the list of layers."""

from alembic import op

revision = "0044"
down_revision = "0043"

# Each is a table, and the columns that follow company_id.
INDEXES = {
    "ix_documents_search_covering": (
        "documents kind number party_name supplier_bill_number order_reference"
    ),
    "ix_parties_company_id_name": "parties name",
    "ix_stock_layers_company_id_sequence": "stock_layers sequence",
}


def upgrade() -> None:
    for index_name, definition in INDEXES.items():
        table_name, *column_names = definition.split()
        op.create_index(op.f(index_name), table_name, ["company_id", *column_names])
