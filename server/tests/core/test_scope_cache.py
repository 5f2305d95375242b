from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import literal

from dhuri.core.caller import Caller
from dhuri.core.entities import cache_by_access
from dhuri.core.identifiers import NIL_ID
from tests.support.clients import add_user
from tests.support.documents import build_charge, create_draft
from tests.support.factories import create_branch, create_party, create_stocked_item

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


@pytest.fixture
def viewer(owner):
    """A user of the first branch, which has stock and an invoice."""
    create_stocked_item(owner, 5)
    create_draft(owner, "INVOICE", create_party(owner), [build_charge(100)])
    return add_user(owner, permissions=["stock.view", "invoice.view"], branch_ids=[owner.branch_id])


@pytest.mark.parametrize("path", ["/documents", "/stock-balances", "/stock-moves"])
def test_branch_change_takes_effect_on_the_next_request(owner, viewer, path):
    assert len(viewer.list_records(path)) == 1

    owner.patch_json(f"/users/{viewer.user_id}", {"branch_ids": [create_branch(owner)["id"]]})

    assert viewer.list_records(path) == []


def test_role_change_takes_effect_on_the_next_request(owner, viewer):
    role = owner.post_json("/roles", {"name": "Buyer", "permissions": ["purchase_order.view"]})
    assert len(viewer.list_records("/documents")) == 1

    owner.patch_json(f"/users/{viewer.user_id}", {"role_ids": [role["id"]]})

    assert viewer.list_records("/documents") == []


def test_permission_change_takes_effect_on_the_next_request(owner, viewer):
    [role_id] = owner.get_json(f"/users/{viewer.user_id}")["role_ids"]
    assert len(viewer.list_records("/documents")) == 1

    owner.patch_json(f"/roles/{role_id}", {"permissions": ["purchase_order.view"]})

    assert viewer.list_records("/documents") == []
