from datetime import timedelta

from pydantic_core import from_json

from dhuri.audit.entities import AUDIT_LOGS
from dhuri.audit.schemas import AuditLogQuery
from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext
from dhuri.core.dates import get_day_start
from dhuri.core.entities import ENTITIES, Entity
from dhuri.core.pagination import list_page
from dhuri.core.records import list_hidden_fields
from dhuri.core.tables import Record, TenantRow


def list_audit_logs(context: ReadContext, query: AuditLogQuery) -> Record:
    conditions = []
    if query.start_date:
        conditions.append(AUDIT_LOGS.table.c.at >= get_day_start(query.start_date))
    if query.end_date:
        conditions.append(AUDIT_LOGS.table.c.at < get_day_start(query.end_date + timedelta(days=1)))
    # `at` is read under the company lock, so both fields give commit order.
    sort_field = "at" if conditions else "revision"
    page: Record = from_json(
        list_page(
            context, AUDIT_LOGS, query, *conditions, sort_field=sort_field, is_descending=True
        )
    )
    for entry in page["items"]:
        for values in filter(None, (entry["before"], entry["after"])):
            redact_values(context.caller, ENTITIES[entry["entity"]], values)
    return page


def redact_values(caller: Caller, entity: Entity, values: Record) -> None:
    remove_hidden_fields(caller, entity.model, values)
    for name, child_model in entity.children.items():
        for child_values in values.get(name, ()):
            remove_hidden_fields(caller, child_model, child_values)
    if entity.row_restriction:
        entity.row_restriction.redact_record(caller, values, entity.children)


def remove_hidden_fields(caller: Caller, model: type[TenantRow], values: Record) -> None:
    for name in list_hidden_fields(model, caller):
        values.pop(name, None)
