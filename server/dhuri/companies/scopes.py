"""Access to records that mix the figures of every branch."""

from sqlalchemy import ColumnElement, exists, true
from sqlmodel import col, select

from dhuri.companies.models import Branch
from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext
from dhuri.core.errors import PermissionDeniedError


def build_all_branches_scope(caller: Caller) -> ColumnElement[bool]:
    """Match every row if the company has no branch outside `caller.branch_ids`, else none."""
    if caller.branch_ids is None:
        return true()
    other_branch = exists().where(
        col(Branch.company_id) == caller.company_id, ~caller.build_branch_filter(col(Branch.id))
    )
    return ~other_branch.correlate(None)


def require_all_branches(context: ReadContext, subject: str) -> None:
    """`subject` starts the user-facing message."""
    if not context.session.exec(select(build_all_branches_scope(context.caller))).one():
        raise PermissionDeniedError(
            f"{subject} covers every branch, so you need access to them all."
        )
