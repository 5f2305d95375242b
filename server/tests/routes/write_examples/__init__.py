"""Requests that succeed for each company route that writes. Together they fill every id field."""

from tests.routes.write_examples.accounting import ACCOUNTING_EXAMPLES
from tests.routes.write_examples.company import COMPANY_EXAMPLES, REMINDER_EXAMPLES
from tests.routes.write_examples.crm import CRM_EXAMPLES
from tests.routes.write_examples.imports import IMPORT_EXAMPLES
from tests.routes.write_examples.job_work import JOB_WORK_EXAMPLES
from tests.routes.write_examples.people import PAYROLL_EXAMPLES, PEOPLE_EXAMPLES
from tests.routes.write_examples.production import MAINTENANCE_EXAMPLES, PRODUCTION_EXAMPLES
from tests.routes.write_examples.stock import STOCK_EXAMPLES
from tests.routes.write_examples.trade import TRADE_EXAMPLES

WRITE_EXAMPLES = [
    *COMPANY_EXAMPLES,
    *REMINDER_EXAMPLES,
    *STOCK_EXAMPLES,
    *TRADE_EXAMPLES,
    *CRM_EXAMPLES,
    *ACCOUNTING_EXAMPLES,
    *MAINTENANCE_EXAMPLES,
    *PRODUCTION_EXAMPLES,
    *JOB_WORK_EXAMPLES,
    *PEOPLE_EXAMPLES,
    *PAYROLL_EXAMPLES,
    *IMPORT_EXAMPLES,
]
