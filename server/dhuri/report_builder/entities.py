import json

from sqlalchemy import ColumnElement, and_, func, or_, true
from sqlmodel import col

from dhuri.core.caller import Caller
from dhuri.core.entities import Entity, register_entity
from dhuri.report_builder.datasets import list_viewable_datasets
from dhuri.report_builder.models import ReportDef
from dhuri.report_builder.permissions import REPORT_BUILD


def build_definition_scope(caller: Caller) -> ColumnElement[bool]:
    """A filter's value can itself be a cost or a salary, so it needs the field's permission."""
    held_keys = json.dumps(sorted(caller.permission_keys))
    has_permissions = func.json_contains(held_keys, col(ReportDef.required_permissions)) == 1
    return and_(
        or_(col(ReportDef.owner_user_id) == caller.user_id, col(ReportDef.is_shared)),
        col(ReportDef.entity).in_([dataset.name for dataset in list_viewable_datasets(caller)]),
        true() if caller.is_owner else has_permissions,
    )


REPORT_DEFS = register_entity(
    Entity(ReportDef, "custom report", [REPORT_BUILD], scope=build_definition_scope)
)
