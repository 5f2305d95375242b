from dhuri.core.entities import Entity, History, register_entity
from dhuri.quality.models import QcInspection, QcTemplate
from dhuri.quality.permissions import QC_CREATE, QC_TEMPLATE_MANAGE, QC_VIEW

QC_TEMPLATES = register_entity(Entity(QcTemplate, "QC checklist", [QC_TEMPLATE_MANAGE, QC_CREATE]))
QC_INSPECTIONS = register_entity(
    Entity(QcInspection, "QC inspection", [QC_VIEW, QC_CREATE], history=History())
)
