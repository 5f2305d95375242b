from functools import partial

from sqlalchemy import ColumnElement, Table, and_, select, true
from sqlmodel import col

from dhuri.companies.models import Branch
from dhuri.core.caller import Caller
from dhuri.core.entities import Entity, register_entity
from dhuri.gst_returns.models import Gstr2bImport, Gstr2bNearPair, Gstr2bRow, GstSetting
from dhuri.gst_returns.permissions import GST_MANAGE, GST_VIEW


def build_gstin_scope(table: Table, caller: Caller) -> ColumnElement[bool]:
    """A return covers every branch of its GSTIN, so the caller must work in all of them."""
    if caller.branch_ids is None:
        return true()
    gstins = (
        select(col(Branch.gstin))
        .where(col(Branch.company_id) == caller.company_id, col(Branch.gstin).is_not(None))
        .correlate(None)
    )
    is_own_branch = caller.build_branch_filter(col(Branch.id))
    return and_(
        table.c.gstin.in_(gstins.where(is_own_branch)),
        table.c.gstin.not_in(gstins.where(~is_own_branch)),
    )


GST_SETTINGS = register_entity(Entity(GstSetting, "GST setting", [GST_VIEW, GST_MANAGE]))
GSTR2B_IMPORTS, GSTR2B_ROWS, GSTR2B_NEAR_PAIRS = (
    register_entity(
        Entity(
            model,
            label,
            [GST_VIEW, GST_MANAGE],
            scope=partial(build_gstin_scope, model.__table__),
            is_synced=False,
        )
    )
    for model, label in (
        (Gstr2bImport, "GSTR-2B"),
        (Gstr2bRow, "GSTR-2B entry"),
        (Gstr2bNearPair, "GSTR-2B match"),
    )
)
