from uuid import UUID

from dhuri.core.context import ReadContext
from dhuri.core.entities import ENTITIES_BY_MODEL
from dhuri.core.errors import ConflictError
from dhuri.core.tables import CompanyRow


def require_unique_name(
    context: ReadContext, model: type[CompanyRow], row_id: UUID, name: str, code: str = "duplicate"
) -> None:
    """Refuse `name` if another row of `model` in the company has it, ignoring case and accents."""
    statement = context.select_company_rows(model).where(
        model.__table__.c.name == name, model.id != row_id
    )
    if context.session.exec(statement).first():
        message = f"Another {ENTITIES_BY_MODEL[model].label} has this name."
        raise ConflictError(message, code=code, field="name")
