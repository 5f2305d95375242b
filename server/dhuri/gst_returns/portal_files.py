"""What the portals' JSON files have in common."""

import json
from collections.abc import Iterable

from dhuri.core.tables import Record
from dhuri.gst_returns.amounts import AMOUNT_FIELDS
from dhuri.gst_returns.periods import ReturnPeriod
from dhuri.gst_returns.schemas import PortalFile

PORTAL_AMOUNT_KEYS = {"taxable": "txval", "igst": "iamt", "cgst": "camt", "sgst": "samt"}
INTER_STATE_FIELDS = ("taxable", "igst")


def build_portal_file(file_stem: str, content: object) -> PortalFile:
    """The portals take amounts as JSON numbers. A float prints up to 15 digits exactly."""
    text = json.dumps(content, default=float, separators=(",", ":"))
    return PortalFile(file_name=f"{file_stem}.json", content=text)


def format_return_period(period: ReturnPeriod) -> str:
    return f"{period.end_date:%m%Y}"


def build_file_stem(return_name: str, period: ReturnPeriod) -> str:
    return f"{return_name}_{period.gstin}_{format_return_period(period)}"


def format_amounts(row: Record, field_names: Iterable[str] = AMOUNT_FIELDS) -> Record:
    return {PORTAL_AMOUNT_KEYS[name]: row[name] for name in field_names} | {"csamt": 0}


def omit_blank_values(values: Record) -> Record:
    return {key: value for key, value in values.items() if value not in (None, "", [], {})}
