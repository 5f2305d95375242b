"""The filters with which a new report starts, so that its totals count only comparable records."""

from collections.abc import Iterator, Mapping

from dhuri.core.caller import Caller
from dhuri.documents.entities import DOCUMENTS
from dhuri.documents.models import DocumentKind
from dhuri.documents.permissions import KIND_PERMISSIONS
from dhuri.documents.statuses import UNISSUED_STATUSES
from dhuri.report_builder.field_types import ReportField
from dhuri.report_builder.fields import Dataset
from dhuri.report_builder.schemas import FieldFilter, Operator

VOID_STATUSES = {"cancelled", "reversed"}
EXCLUDED_STATUSES = {*VOID_STATUSES, *UNISSUED_STATUSES}
INVOICE_VIEW = KIND_PERMISSIONS[DocumentKind.INVOICE].view


def iterate_default_filters(
    caller: Caller, dataset: Dataset, fields: Mapping[str, ReportField]
) -> Iterator[FieldFilter]:
    if dataset.period_key:
        yield FieldFilter(field=dataset.period_key, operator=Operator.IN_PERIOD, value="this_month")
    if dataset.entity is DOCUMENTS and caller.has_permission(INVOICE_VIEW):
        yield FieldFilter(field="kind", operator=Operator.ONE_OF, value=[DocumentKind.INVOICE])
    all_statuses = list(fields["status"].options) if "status" in fields else []
    if VOID_STATUSES.intersection(all_statuses):
        statuses = [status for status in all_statuses if status not in EXCLUDED_STATUSES]
        yield FieldFilter(field="status", operator=Operator.ONE_OF, value=statuses)
