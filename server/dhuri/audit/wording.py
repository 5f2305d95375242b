"""Turns the field names and JSON values of audit entries into user-facing text."""

import calendar
import math
import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from decimal import Decimal
from functools import lru_cache
from typing import Any

from sqlalchemy import Enum, Numeric, Table, Time

from dhuri.core.dates import BUSINESS_TIMEZONE, format_date
from dhuri.core.gst_codes import STATE_NAMES, UNIT_LABELS
from dhuri.core.money import format_decimal, format_money, round_money
from dhuri.custom_fields.models import CustomField

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d(T[\d:.]+(Z|[+-]\d\d:\d\d))?")

ACRONYMS = frozenset(
    {"bom", "cgst", "esi", "esic", "fifo", "gst", "gstin", "hsn", "ifsc", "igst", "irn", "lifo"}
    | {"pan", "pf", "po", "pt", "qc", "sez", "sgst", "sku", "sms", "tds", "uan", "upi", "utr"}
)
EXPANSIONS = {
    "doc": "document",
    "doj": "date of joining",
    "fy": "financial year",
    "params": "checks",
    "pct": "%",
    "pincode": "PIN code",
    "qty": "quantity",
    "ref": "reference",
    "so": "sales order",
    "uom": "unit",
    "wavg": "weighted average",
}
FIELD_LABELS = {
    "access_code_expires_at": "Invitation or reset code valid until",
    "api_base_url": "Server address",
    "at": "Time",
    "branch_ids": "Branches",
    "day_offsets": "Days from the due date",
    "device_user_id": "Biometric ID",
    "email": "E-mail",
    "entity": "Kind of record",
    "role_ids": "Roles",
    "size_bytes": "Size",
    "upi_id": "UPI ID",
}
WEEKDAY_NAMES = {str(number): name for number, name in enumerate(calendar.day_name, start=1)}
VALUE_LABELS: Mapping[str, Mapping[str, str]] = {
    "deployment": {"cloud": "Cloud", "onprem": "On premise"},
    "place_of_supply": STATE_NAMES,
    "pt_state": STATE_NAMES,
    "state_code": STATE_NAMES,
    "uom": UNIT_LABELS,
    "weekdays": WEEKDAY_NAMES,
    "weekly_offs": WEEKDAY_NAMES,
}
"""By the suffix of a field's name."""
KEY_FIELDS = frozenset({"columns", "entity", "field", "group_by", "operator", "sort_by"})
"""Fields whose values are keys, such as `party_name` or `one_of`."""

KILOBYTE = 1024
PERCENT_PRECISION = 7
QUANTITY_SCALE = 3


def capitalize_text(text: str) -> str:
    return text[:1].upper() + text[1:]


def describe_key(key: str) -> str:
    """Convert `gst_rate` to "GST rate", and `PURCHASE_BILL` to "Purchase bill"."""
    words = (
        word.upper() if word in ACRONYMS else EXPANSIONS.get(word, word)
        for word in key.lower().split("_")
    )
    return capitalize_text(" ".join(words))


@lru_cache(maxsize=1024)
def describe_field(name: str) -> str:
    return FIELD_LABELS.get(name) or describe_key(re.sub(r"^is_|_ids?$|(?<=state)_code$", "", name))


def describe_number(value: Decimal, column_type: Numeric[Any]) -> str:
    if column_type.precision == PERCENT_PRECISION:
        return f"{format_decimal(value)}%"
    if column_type.scale == QUANTITY_SCALE:
        return format_decimal(value)
    return format_money(value) if value == round_money(value) else f"₹{format_decimal(value)}"


def describe_date(text: str) -> str:
    """Format an ISO date or timestamp. Typed text that only resembles one is kept."""
    try:
        if "T" not in text:
            return format_date(date.fromisoformat(text))
        timestamp = datetime.fromisoformat(text).astimezone(BUSINESS_TIMEZONE)
    except (ValueError, OverflowError):
        return text
    return f"{format_date(timestamp.date())}, {describe_time(timestamp.time())}"


def describe_time(clock_time: time) -> str:
    return f"{clock_time:%I:%M %p}".removeprefix("0").lower()


@dataclass(frozen=True)
class ValueFormatter:
    names_by_id: Mapping[str, str]
    account_names: Mapping[str, str]
    """By account code."""
    custom_fields: Sequence[CustomField] = ()

    def describe_column(self, table: Table, name: str, value: Any) -> str:
        if value is None:
            return ""
        column_type = table.c[name].type if name in table.c else None
        if isinstance(column_type, Numeric):
            return describe_number(Decimal(value), column_type)
        if isinstance(column_type, Time):
            return describe_time(time.fromisoformat(value))
        if isinstance(column_type, Enum) or name in ("kind", "type", "ref_type"):
            return describe_key(value)
        if name == "size_bytes":
            return f"{math.ceil(value / KILOBYTE):,} KB"
        return self.describe_value(name, value)

    def describe_value(self, name: str, value: Any) -> str:
        match value:
            case None:
                return ""
            case bool():
                return "Yes" if value else "No"
            case list():
                return "; ".join(
                    filter(None, (self.describe_value(name, entry) for entry in value))
                )
            case dict():
                texts = {key: self.describe_value(key, entry) for key, entry in value.items()}
                return ", ".join(
                    f"{self.describe_json_key(key)}: {text}" for key, text in texts.items() if text
                )
        return self.describe_text(name, str(value))

    def describe_json_key(self, key: str) -> str:
        return (
            self.names_by_id.get(key, "Other")
            if UUID_PATTERN.fullmatch(key)
            else describe_field(key)
        )

    def describe_text(self, name: str, text: str) -> str:
        """An id whose record has no visible name becomes empty."""
        if UUID_PATTERN.fullmatch(text):
            return self.names_by_id.get(text, "")
        if DATE_PATTERN.fullmatch(text):
            return describe_date(text)
        if name in KEY_FIELDS:
            return describe_key(text)
        for suffix, labels in {**VALUE_LABELS, "account": self.account_names}.items():
            if name.endswith(suffix):
                return labels.get(text, text)
        return text
