from sqlmodel import func, select

from dhuri.core.context import ReadContext
from dhuri.core.errors import PermissionDeniedError
from dhuri.core.money import ZERO, format_money, sum_decimals
from dhuri.documents.models import Document, DocumentKind, DocumentStatus
from dhuri.documents.permissions import CREDIT_LIMIT_EXCEED
from dhuri.ledger.models import PartyBalance
from dhuri.parties.models import Party

CREDIT_KINDS = (DocumentKind.SO, DocumentKind.DELIVERY_CHALLAN, DocumentKind.INVOICE)


def require_available_credit(context: ReadContext, document: Document, party: Party) -> None:
    """The party's credit in use is what it owes every branch, plus invoices awaiting approval."""
    if party.credit_limit is None or document.kind not in CREDIT_KINDS or document.is_opening:
        return
    if context.caller.has_permission(CREDIT_LIMIT_EXCEED):
        return
    receivable = select(func.sum(PartyBalance.receivable)).where(PartyBalance.party_id == party.id)
    awaiting_approval = select(func.sum(Document.total)).where(
        Document.company_id == context.company.id,
        Document.status == DocumentStatus.SUBMITTED,
        Document.kind == DocumentKind.INVOICE,
        Document.party_id == party.id,
    )
    used_credit = sum_decimals(
        context.session.exec(statement).one() or ZERO
        for statement in (receivable, awaiting_approval)
    )
    if used_credit + document.total > party.credit_limit:
        raise PermissionDeniedError(
            f"This takes {party.name} above their credit limit of "
            f"{format_money(party.credit_limit)}. Ask someone who may allow that to submit it.",
            code="credit_limit_exceeded",
        )
