"""Every domain package. Importing this module registers all tables and permissions."""

from dhuri.attachments.domain import DOMAIN as ATTACHMENTS
from dhuri.audit.domain import DOMAIN as AUDIT
from dhuri.auth.domain import DOMAIN as AUTH
from dhuri.backups.domain import DOMAIN as BACKUPS
from dhuri.banking.domain import DOMAIN as BANKING
from dhuri.companies.domain import DOMAIN as COMPANIES
from dhuri.crm.domain import DOMAIN as CRM
from dhuri.custom_fields.domain import DOMAIN as CUSTOM_FIELDS
from dhuri.documents.domain import DOMAIN as DOCUMENTS
from dhuri.gst_returns.domain import DOMAIN as GST_RETURNS
from dhuri.holidays.domain import DOMAIN as HOLIDAYS
from dhuri.hr.domain import DOMAIN as HR
from dhuri.imports.domain import DOMAIN as IMPORTS
from dhuri.inventory.domain import DOMAIN as INVENTORY
from dhuri.job_work.domain import DOMAIN as JOB_WORK
from dhuri.ledger.domain import DOMAIN as LEDGER
from dhuri.maintenance.domain import DOMAIN as MAINTENANCE
from dhuri.notifications.domain import DOMAIN as NOTIFICATIONS
from dhuri.onboarding.domain import DOMAIN as ONBOARDING
from dhuri.parties.domain import DOMAIN as PARTIES
from dhuri.payments.domain import DOMAIN as PAYMENTS
from dhuri.payroll.domain import DOMAIN as PAYROLL
from dhuri.performance.domain import DOMAIN as PERFORMANCE
from dhuri.planning.domain import DOMAIN as PLANNING
from dhuri.pricing.domain import DOMAIN as PRICING
from dhuri.production.domain import DOMAIN as PRODUCTION
from dhuri.quality.domain import DOMAIN as QUALITY
from dhuri.reminders.domain import DOMAIN as REMINDERS
from dhuri.report_builder.domain import DOMAIN as REPORT_BUILDER
from dhuri.reports.domain import DOMAIN as REPORTS
from dhuri.sales_performance.domain import DOMAIN as SALES_PERFORMANCE
from dhuri.statements.domain import DOMAIN as STATEMENTS
from dhuri.sync.domain import DOMAIN as SYNC
from dhuri.tds.domain import DOMAIN as TDS
from dhuri.users.domain import DOMAIN as USERS
from dhuri.warehouse.domain import DOMAIN as WAREHOUSE

DOMAINS = (
    SYNC,
    AUTH,
    COMPANIES,
    ATTACHMENTS,
    NOTIFICATIONS,
    PARTIES,
    LEDGER,
    MAINTENANCE,
    HR,
    INVENTORY,
    TDS,
    PAYROLL,
    PRICING,
    DOCUMENTS,
    PRODUCTION,
    PAYMENTS,
    CRM,
    WAREHOUSE,
    JOB_WORK,
    QUALITY,
    BANKING,
    PLANNING,
    GST_RETURNS,
    REPORTS,
    REMINDERS,
    ONBOARDING,
    IMPORTS,
    AUDIT,
    BACKUPS,
    CUSTOM_FIELDS,
    HOLIDAYS,
    PERFORMANCE,
    REPORT_BUILDER,
    SALES_PERFORMANCE,
    STATEMENTS,
    USERS,
)
