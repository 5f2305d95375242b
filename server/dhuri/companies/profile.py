"""The company's own details and tax settings."""

from sqlalchemy import or_
from sqlmodel import col, select

from dhuri.companies.models import Branch, NumberSeries
from dhuri.companies.schemas import CompanyUpdate
from dhuri.core.caller import build_system_caller
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.database import open_session
from dhuri.core.entities import ENTITIES
from dhuri.core.errors import ConflictError
from dhuri.core.gst_codes import require_gstin_in_state
from dhuri.core.runtime import Runtime
from dhuri.core.settings import Settings
from dhuri.core.tables import Record
from dhuri.core.tenancy import Company
from dhuri.core.transaction import open_write_context


def update_company(context: WriteContext, body: CompanyUpdate) -> Company:
    company = context.company
    if body.valuation and body.valuation != company.valuation and has_stock_moves(context):
        raise ConflictError(
            "The valuation method is fixed once stock has moved.", field="valuation"
        )
    if (
        body.fy_start
        and body.fy_start.month != company.fy_start.month
        and has_issued_numbers(context)
    ):
        raise ConflictError(
            "The financial year is fixed once a document has a number.", field="fy_start"
        )

    statement = context.select_company_rows(Branch).where(
        Branch.gstin == company.gstin, Branch.state_code == company.state_code
    )
    branches_under_registration = context.session.exec(statement).all()
    company.sqlmodel_update(body.get_changes())
    require_gstin_in_state(company.gstin, company.state_code)
    for branch in branches_under_registration:
        branch.sqlmodel_update({"gstin": company.gstin, "state_code": company.state_code})
    return company


def has_stock_moves(context: ReadContext) -> bool:
    statement = context.select_company_rows(ENTITIES["stock_moves"].model)
    return context.session.exec(statement.limit(1)).first() is not None


def has_issued_numbers(context: ReadContext) -> bool:
    statement = context.select_company_rows(NumberSeries).where(
        NumberSeries.next_number > NumberSeries.starting_number
    )
    return context.session.exec(statement.limit(1)).first() is not None


def get_deployment_fields(settings: Settings) -> Record:
    return {"deployment": settings.deployment, "api_base_url": settings.api_base_url}


def refresh_deployment_fields(runtime: Runtime) -> None:
    """Copy changed settings onto each company, from where they sync to its devices."""
    fields = get_deployment_fields(runtime.settings)
    is_stale = or_(*(Company.__table__.c[name] != value for name, value in fields.items()))
    with open_session(runtime.engine) as session:
        company_ids = session.exec(select(col(Company.id)).where(is_stale)).all()
    for company_id in company_ids:
        with open_write_context(runtime.engine, build_system_caller(company_id)) as context:
            context.company.sqlmodel_update(fields)
