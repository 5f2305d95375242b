from uuid import UUID

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import PermissionDeniedError
from dhuri.core.schemas import DeletedRecord
from dhuri.report_builder.models import ReportDef
from dhuri.report_builder.plans import build_plan
from dhuri.report_builder.results import run_definition
from dhuri.report_builder.schemas import (
    ReportDefCreate,
    ReportDefinition,
    ReportDefUpdate,
    ReportResultQuery,
)
from dhuri.reports.schemas import ReportTable


def create_report_def(context: WriteContext, body: ReportDefCreate) -> ReportDef:
    report_def = ReportDef(
        **body.model_dump(),
        owner_user_id=context.caller.user_id,
        required_permissions=build_plan(context, body).required_permissions,
    )
    return context.add_row(report_def)


def update_report_def(
    context: WriteContext, report_def_id: UUID, body: ReportDefUpdate
) -> ReportDef:
    report_def = get_editable_report_def(context, report_def_id)
    changes = body.get_changes()
    plan = build_plan(context, ReportDefinition.model_validate(vars(report_def) | changes))
    return report_def.sqlmodel_update(changes | {"required_permissions": plan.required_permissions})


def delete_report_def(context: WriteContext, report_def_id: UUID) -> DeletedRecord:
    context.delete_row(get_editable_report_def(context, report_def_id))
    return DeletedRecord(id=report_def_id)


def run_report_def(
    context: ReadContext, report_def_id: UUID, query: ReportResultQuery
) -> ReportTable:
    report_def = context.get_row(ReportDef, report_def_id)
    return run_definition(context, ReportDefinition.model_validate(vars(report_def)), query)


def get_editable_report_def(context: ReadContext, report_def_id: UUID) -> ReportDef:
    report_def = context.get_row(ReportDef, report_def_id)
    if report_def.owner_user_id != context.caller.user_id and not context.caller.is_owner:
        raise PermissionDeniedError("Only its author can change this report. Save a copy instead.")
    return report_def
