from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.errors import ConflictError
from dhuri.core.schemas import DeletedRecord
from dhuri.inventory.models import Item
from dhuri.quality.models import QcTemplate
from dhuri.quality.schemas import QcTemplateCreate, QcTemplateUpdate


def create_template(context: WriteContext, body: QcTemplateCreate) -> QcTemplate:
    item = context.get_row(Item, body.item_id, "item_id")
    statement = context.select_rows(QcTemplate).where(QcTemplate.item_id == item.id)
    if context.session.exec(statement).first():
        message = f"{item.name} already has a checklist."
        raise ConflictError(message, code="duplicate", field="item_id")
    params = [parameter.build_record() for parameter in body.params]
    return context.add_row(QcTemplate(id=body.id, item_id=item.id, params=params))


def update_template(context: WriteContext, template_id: UUID, body: QcTemplateUpdate) -> QcTemplate:
    template = context.get_row(QcTemplate, template_id)
    template.params = [parameter.build_record() for parameter in body.params]
    return template


def delete_template(context: WriteContext, template_id: UUID) -> DeletedRecord:
    context.delete_row(context.get_row(QcTemplate, template_id))
    return DeletedRecord(id=template_id)
