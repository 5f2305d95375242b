import pytest

from dhuri.core.permissions import RoleKey
from tests.support.sync_pages import pull_records

MEMBER_NAMES = [*RoleKey, "without stock.view_cost", "without employee.view_pay"]


@pytest.mark.parametrize("member_name", MEMBER_NAMES)
def test_both_formats_give_a_role_the_same_records(sample, member_name):
    member = (sample.members | {RoleKey.OWNER: sample.own_branch.owner})[member_name]

    assert pull_records(member, format="columnar") == pull_records(member)


def test_both_formats_give_a_user_of_one_branch_the_same_records(sample):
    manager = sample.own_branch.manager

    assert pull_records(manager, format="columnar") == pull_records(manager)
