from uuid import UUID

from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import Code


class LedgerEntryQuery(PageQuery):
    account: Code | None = None
    party_id: UUID | None = None
    ref_id: UUID | None = None


class PartyBalanceQuery(PageQuery):
    party_id: UUID | None = None
