"""ITC-04 as a JSON file for the GST portal."""

import json
from collections.abc import Sequence
from datetime import date
from enum import StrEnum

from pydantic import BaseModel, Field

from dhuri.companies.models import Branch
from dhuri.core.context import ReadContext
from dhuri.core.errors import NotFoundError, PermissionDeniedError
from dhuri.core.identifier_types import Gstin
from dhuri.core.reports import ReportParams
from dhuri.core.tables import Record
from dhuri.job_work.itc04 import load_returned_rows, load_sent_rows
from dhuri.job_work.models import GoodsType
from dhuri.ledger.permissions import STOCK_VIEW_COST

PORTAL_DATE_FORMAT = "%d-%m-%Y"


class Itc04Period(StrEnum):
    FIRST_HALF = "first_half"
    SECOND_HALF = "second_half"
    YEAR = "year"


PERIOD_CODES = {Itc04Period.FIRST_HALF: 17, Itc04Period.SECOND_HALF: 18, Itc04Period.YEAR: 19}


class Itc04Query(BaseModel):
    gstin: Gstin
    start_year: int = Field(ge=2017, le=2098, description="2026 is April 2026 to March 2027.")
    period: Itc04Period


class Itc04Export(BaseModel):
    start_date: date
    end_date: date
    row_counts: dict[str, int] = Field(description="By table name: 4, 5A and 5B.")
    file_name: str
    content: str = Field(description="The JSON text. It has tables 4, 5A and 5B.")


def build_itc04_export(context: ReadContext, query: Itc04Query) -> Itc04Export:
    context.caller.require_permission(STOCK_VIEW_COST)
    require_every_branch(context, query.gstin)
    year, period = query.start_year, query.period
    start_date = date(year, 10 if period == Itc04Period.SECOND_HALF else 4, 1)
    end_date = date(year, 9, 30) if period == Itc04Period.FIRST_HALF else date(year + 1, 3, 31)
    params = ReportParams(start_date, end_date, choices={"gstin": query.gstin})
    tables = {"4": load_sent_rows(context, params), **load_returned_rows(context, params)}

    return_period = f"{PERIOD_CODES[period]}{year}"
    content = {
        "gstin": query.gstin,
        "fp": return_period,
        "m2jw": build_sent_challans(tables["4"]),
        "table5A": build_returns_by_party(tables["5A"]),
        "table5B": build_returns_by_party(tables["5B"]),
    }
    return Itc04Export(
        start_date=start_date,
        end_date=end_date,
        row_counts={name: len(rows) for name, rows in tables.items()},
        file_name=f"ITC04_{query.gstin}_{return_period}.json",
        # The portal takes JSON numbers, and every amount here fits a float's 15 digits.
        content=json.dumps(content, default=float),
    )


def require_every_branch(context: ReadContext, gstin: str) -> None:
    """A return that lacks one branch's challans would be wrong."""
    branches = context.session.exec(context.select_rows(Branch).where(Branch.gstin == gstin)).all()
    if not branches:
        raise NotFoundError("No branch has this GSTIN.", field="gstin")
    if not all(context.caller.has_branch(branch.id) for branch in branches):
        raise PermissionDeniedError("This return needs access to every branch with this GSTIN.")


def build_sent_challans(rows: Sequence[Record]) -> list[Record]:
    challans: dict[str, Record] = {}
    for row in rows:
        header = {
            **build_party_fields(row),
            "chnum": row["number"],
            "chdt": row["date"].strftime(PORTAL_DATE_FORMAT),
            "flag": "N",
            "itms": [],
        }
        item = {
            "goods_ty": "8b" if row["goods_type"] == GoodsType.INPUTS else "7b",
            **build_goods_fields(row),
            "txval": row["taxable_value"],
            "tx_i": row["igst_rate"],
            "tx_c": row["cgst_rate"],
            "tx_s": row["sgst_rate"],
            "tx_cs": 0,
        }
        challans.setdefault(row["number"], header)["itms"].append(item)
    return list(challans.values())


def build_returns_by_party(rows: Sequence[Record]) -> list[Record]:
    parties: dict[tuple[str | None, str], Record] = {}
    for row in rows:
        header = {**build_party_fields(row), "flag": "N", "items": []}
        item = {
            "o_chnum": row["original_challan_number"],
            "o_chdt": row["original_challan_date"].strftime(PORTAL_DATE_FORMAT),
            "jw2_chnum": row["party_challan_number"],
            "jw2_chdt": row["party_challan_date"].strftime(PORTAL_DATE_FORMAT),
            "nat_jw": row["process"],
            **build_goods_fields(row),
            "lwqty": row["loss_qty"],
            "lwuqc": row["source_uom"],
        }
        party_key = (row["party_gstin"], row["party_state_code"])
        parties.setdefault(party_key, header)["items"].append(item)
    return list(parties.values())


def build_party_fields(row: Record) -> Record:
    gstin_field = {"ctin": row["party_gstin"]} if row["party_gstin"] else {}
    return gstin_field | {"jw_stcd": row["party_state_code"]}


def build_goods_fields(row: Record) -> Record:
    return {"desc": row["item_name"], "uqc": row["uom"], "qty": row["qty"]}
