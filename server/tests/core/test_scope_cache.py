from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import literal

from dhuri.core.caller import Caller
from dhuri.core.entities import cache_by_access
from dhuri.core.identifiers import NIL_ID

CALLER = Caller(uuid4(), uuid4(), is_owner=False)

build_scope = cache_by_access(lambda caller: literal(caller.user_id))


def test_users_with_equal_access_share_a_scope():
    colleague = replace(CALLER, user_id=uuid4(), device_id="other", scope_version=3)

    assert build_scope(colleague) is build_scope(CALLER)


def test_shared_scope_cannot_name_a_user():
    assert build_scope(CALLER).value == NIL_ID


@pytest.mark.parametrize(
    "difference",
    [
        {"company_id": uuid4()},
        {"is_owner": True},
        {"role_ids": frozenset({uuid4()})},
        {"permission_keys": frozenset({"stock.view"})},
        {"branch_ids": frozenset()},
    ],
    ids=min,
)
def test_other_access_gets_its_own_scope(difference):
    assert build_scope(replace(CALLER, **difference)) is not build_scope(CALLER)
