from dataclasses import replace
from uuid import UUID

import pytest

from dhuri.audit.record_names import fetch_record_names
from dhuri.core.caller import build_user_caller
from dhuri.core.tenancy import User
from tests.support.clients import add_user, create_company
from tests.support.factories import add_other_branch_user
from tests.support.vouchers import create_expense

OUTSIDER_FACTORIES = {
    "company": lambda owner: create_company(owner.http),
    "branch": lambda owner: add_other_branch_user(owner, "accountant"),
    "role": lambda owner: add_user(owner, "store_keeper"),
}


def list_names(client, record):
    with client.open_read_context() as context:
        caller = build_user_caller(context.session, context.session.get(User, UUID(client.user_id)))
        names = fetch_record_names(replace(context, caller=caller), [UUID(record["id"])])
    return list(names.values())


@pytest.mark.filterwarnings("error::sqlalchemy.exc.SAWarning")
@pytest.mark.parametrize("difference", OUTSIDER_FACTORIES)
def test_cached_query_does_not_serve_another_caller(owner, difference):
    expense = create_expense(owner, 100)
    outsider = OUTSIDER_FACTORIES[difference](owner)

    assert list_names(owner, expense) == [expense["number"]]
    assert list_names(outsider, expense) == []
