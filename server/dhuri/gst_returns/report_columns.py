"""The columns that the registers and the workbooks share."""

from dhuri.core.gst_codes import STATE_NAMES
from dhuri.core.reports import Column, ColumnType

CODE, DATE, MONEY = ColumnType.CODE, ColumnType.DATE, ColumnType.MONEY

NUMBER_COLUMNS = (Column("number", "Number", CODE), Column("date", "Date", DATE))
BUYER_COLUMNS = (Column("party_name", "Buyer"), Column("party_gstin", "GSTIN", CODE))
SUPPLIER_BILL_COLUMNS = (
    Column("supplier_name", "Supplier"),
    Column("supplier_gstin", "GSTIN", CODE),
    Column("bill_number", "Bill number", CODE),
    Column("bill_date", "Bill date", DATE),
)
PLACE_OF_SUPPLY_COLUMN = Column("place_of_supply", "Place of supply")
RATE_COLUMN = Column("gst_rate", "Rate", ColumnType.PERCENT)
TAXABLE_COLUMN = Column("taxable", "Taxable value", MONEY, is_summed=True, is_key_figure=True)
TAX_COLUMNS = (
    Column("igst", "IGST", MONEY, is_summed=True),
    Column("cgst", "CGST", MONEY, is_summed=True),
    Column("sgst", "SGST", MONEY, is_summed=True),
)
AMOUNT_COLUMNS = (TAXABLE_COLUMN, *TAX_COLUMNS)
HSN_COLUMNS = (
    Column("hsn", "HSN"),
    Column("name", "Description"),
    Column("uom", "Unit", CODE),
    Column("qty", "Quantity", ColumnType.QUANTITY),
    RATE_COLUMN,
    *AMOUNT_COLUMNS,
)
NUMBER_RANGE_COLUMNS = (
    Column("label", "Nature of document"),
    Column("first_number", "From", CODE),
    Column("last_number", "To", CODE),
    Column("total_count", "Total number", ColumnType.QUANTITY, is_summed=True, is_key_figure=True),
    Column("cancelled_count", "Cancelled", ColumnType.QUANTITY, is_summed=True),
)


def format_state(state_code: str) -> str:
    return f"{state_code}-{STATE_NAMES[state_code]}"
