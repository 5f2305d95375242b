"""Loads the demo company through the real services, with dates relative to today."""

from dev.server.demo.accounts import load_accounts
from dev.server.demo.admin import load_admin
from dev.server.demo.attachments import load_attachments
from dev.server.demo.banking import load_banking
from dev.server.demo.company import create_demo_company
from dev.server.demo.crm import load_crm
from dev.server.demo.custom_fields import load_custom_fields
from dev.server.demo.documents import load_documents
from dev.server.demo.gst_returns import load_gst_returns
from dev.server.demo.holidays import load_holidays
from dev.server.demo.hr import load_hr
from dev.server.demo.inventory import load_inventory
from dev.server.demo.job_work import load_job_work
from dev.server.demo.maintenance import load_maintenance
from dev.server.demo.parties import load_parties
from dev.server.demo.payments import load_payments
from dev.server.demo.payroll import load_payroll
from dev.server.demo.performance import load_performance
from dev.server.demo.planning import load_planning
from dev.server.demo.pricing import load_pricing
from dev.server.demo.production import load_production
from dev.server.demo.quality import load_quality
from dev.server.demo.reminders import load_reminders
from dev.server.demo.report_builder import load_report_builder
from dev.server.demo.warehouse import load_warehouse
from dev.server.logins import LOGINS
from dhuri.auth.identities import find_identity
from dhuri.core.database import open_session
from dhuri.core.permissions import RoleKey
from dhuri.core.runtime import Runtime
from dhuri.invariants import find_invariant_violations

LOADERS = [
    load_parties,
    load_inventory,
    load_admin,
    load_holidays,
    load_maintenance,
    load_hr,
    load_pricing,
    load_documents,
    load_warehouse,
    load_production,
    load_quality,
    load_job_work,
    load_planning,
    load_payments,
    load_accounts,
    load_payroll,
    load_banking,
    load_gst_returns,
    load_crm,
    load_attachments,
    load_reminders,
    load_custom_fields,
    load_performance,
    load_report_builder,
]


def load_demo_company(runtime: Runtime) -> None:
    """Do nothing if the database already has the demo logins."""
    with open_session(runtime.engine) as session:
        if find_identity(session, LOGINS["users"][0]["email"]):
            return

    print("Loading the fictional demo company…", flush=True)
    demo = create_demo_company(runtime)
    for load_module in LOADERS:
        load_module(demo)
    company_id = demo.callers[RoleKey.OWNER].company_id
    if violations := find_invariant_violations(runtime.engine, company_id):
        raise RuntimeError(f"the demo company breaks invariants: {violations}")
