"""Derives a field's label, type and options from its table column."""

from dataclasses import dataclass, field
from typing import Any

import sqlalchemy
from sqlalchemy import Boolean, ColumnElement, Date, Enum, Integer, Numeric, String, case, func

from dhuri.core.columns import MicrosecondDateTime
from dhuri.core.gst_codes import STATE_NAMES, UNIT_LABELS
from dhuri.core.permissions import Permission
from dhuri.core.reports import Column, ColumnType, Options
from dhuri.documents.kinds import KIND_RULES

# A named zone would need the database's time zone tables, which a default install lacks.
BUSINESS_UTC_OFFSET = "+05:30"

ACRONYMS = {"cgst", "esi", "gst", "gstin", "hsn", "igst", "pan", "pf", "pt", "qc", "sgst", "sku"}
ACRONYMS |= {"bsr", "imps", "neft", "rtgs", "sez", "tds", "uan", "upi"}
LABELS = {
    "base_qty": "Quantity in stock unit",
    "doj": "Joined on",
    "group": "Account group",
    "net": "Net pay",
    "qty": "Quantity",
    "ref_number": "Reference",
    "ref_type": "Made for",
    "state_code": "State",
    "subtotal": "Taxable value",
    "taxable": "Taxable value",
    "uom": "Unit",
    "at": "Date",
    **{str(kind): rules.label.capitalize() for kind, rules in KIND_RULES.items()},
}
LABEL_WORDS = {"qty": "quantity", "pct": "%", "at": "on"}
CODE_SUFFIXES = ("number", "sku", "code", "hsn", "gstin", "pan", "phone", "uan", "section", "month")
UNSUMMED_NAMES = {"credit_days", "interval_days", "lead_time_days", "min_qty", "balance", "target"}
OPTIONS_BY_NAME = {"uom": UNIT_LABELS, "state_code": STATE_NAMES, "place_of_supply": STATE_NAMES}
BOOLEAN_OPTIONS = {"yes": "Yes", "no": "No"}
NUMBER_TYPES = (ColumnType.MONEY, ColumnType.QUANTITY, ColumnType.PERCENT)

# (precision, scale) of each numeric declaration in core/columns.py, to (type, is_summed).
NUMERIC_TRAITS: dict[tuple[int | None, int | None], tuple[ColumnType, bool]] = {
    (18, 2): (ColumnType.MONEY, True),
    (18, 3): (ColumnType.QUANTITY, True),
    (18, 4): (ColumnType.MONEY, False),
    (20, 6): (ColumnType.MONEY, False),
    (7, 3): (ColumnType.PERCENT, False),
}


@dataclass(frozen=True, eq=False)
class ReportField:
    key: str
    label: str
    expression: ColumnElement[Any]
    type: ColumnType = ColumnType.TEXT
    is_summed: bool = False
    options: Options = field(default_factory=dict)
    allows_unlisted_options: bool = False
    """Rows and saved filters can hold an option that a user has since removed."""
    permission: Permission | None = None
    """Restricts the field on some rows or on all of them."""
    is_visible: bool = True
    nullified_lookup: ColumnElement[Any] | None = None
    """Has NULLIF inside the subquery, because MySQL evaluates the argument of NULLIF twice."""
    lookup_key: ColumnElement[Any] | None = None
    """The column by which a related table's value is looked up."""

    def nullify_blank(self) -> ColumnElement[Any]:
        if self.nullified_lookup is not None:
            return self.nullified_lookup
        is_text = self.type in (ColumnType.TEXT, ColumnType.CODE)
        return func.nullif(self.expression, "") if is_text else self.expression

    def describe_column(self) -> Column:
        return Column(self.key, self.label, self.type)

    def format_value(self, value: Any) -> Any:
        return self.options.get(value, value)


def build_label(name: str) -> str:
    words = name.removeprefix("is_").split("_")
    text = " ".join(
        word.upper() if word in ACRONYMS else LABEL_WORDS.get(word, word) for word in words
    )
    return LABELS.get(name, text[0].upper() + text[1:])


def build_field(column: sqlalchemy.Column[Any], value: ColumnElement[Any]) -> ReportField:
    """`value` is the expression that reads `column` under the caller's access rules."""
    key, label = column.name, build_label(column.name)
    is_additive = key not in UNSUMMED_NAMES
    match column.type:
        case Boolean():
            answer = case((value, "yes"), (~value, "no"))
            return ReportField(key, label, answer, options=BOOLEAN_OPTIONS)
        case Enum(enums=members):
            options = {member: build_label(member) for member in members}
            return ReportField(key, label, sqlalchemy.type_coerce(value, String), options=options)
        case MicrosecondDateTime():
            date = func.date(func.convert_tz(value, "+00:00", BUSINESS_UTC_OFFSET), type_=Date)
            return ReportField(key, label, date, ColumnType.DATE)
        case Date():
            return ReportField(key, label, value, ColumnType.DATE)
        case Integer():
            return ReportField(key, label, value, ColumnType.QUANTITY, is_additive)
        case Numeric(precision=precision, scale=scale):
            column_type, is_summed = NUMERIC_TRAITS[precision, scale]
            return ReportField(key, label, value, column_type, is_summed and is_additive)
    if key in OPTIONS_BY_NAME:
        return ReportField(key, label, value, options=OPTIONS_BY_NAME[key])
    is_code = key.endswith(CODE_SUFFIXES)
    return ReportField(key, label, value, ColumnType.CODE if is_code else ColumnType.TEXT)
