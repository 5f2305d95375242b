"""These tests share two filled companies. Each request is rolled back, so none affects another."""

from dataclasses import dataclass

import pytest
import time_machine

from tests.routes.companies import (
    SampleBranch,
    add_branch_records,
    add_members,
    create_staffed_branches,
)
from tests.routes.read_examples import READ_EXAMPLES, read_every_view
from tests.routes.write_examples import WRITE_EXAMPLES
from tests.support.database import discard_commits

CREATION_TIME = "2027-01-08T06:00:00+00:00"
TEST_TIME = "2027-01-08T06:10:00+00:00"


@dataclass(frozen=True)
class Sample:
    own_branch: SampleBranch
    other_branch: SampleBranch
    other_company: SampleBranch
    members: dict
    """Clients with every branch of the first company, by role key or "without <permission>"."""
    earlier_views: dict
    """The responses to the manager of `own_branch` before the other two had any transaction."""


@pytest.fixture(scope="session")
def stored_sample(http):
    with time_machine.travel(CREATION_TIME):
        own_branch, other_branch = create_staffed_branches(http, "Aji", "Bhosari")
        members = add_members(own_branch.owner)
        add_branch_records(own_branch)
        with time_machine.travel(TEST_TIME, tick=False):
            earlier_views = read_every_view(own_branch.manager, own_branch.records)
        add_branch_records(other_branch)
        [other_company] = create_staffed_branches(http, "Vatva")
        add_branch_records(other_company)
    return Sample(own_branch, other_branch, other_company, members, earlier_views)


@pytest.fixture
def sample(stored_sample):
    with time_machine.travel(TEST_TIME, tick=False):
        yield stored_sample


@pytest.fixture
def own_branch(sample):
    with discard_commits(sample.own_branch.owner.engine):
        yield sample.own_branch


@pytest.fixture(scope="session")
def owner_responses(stored_sample):
    """The response of each example to the owner of `own_branch`, by request."""
    own_branch = stored_sample.own_branch
    with time_machine.travel(TEST_TIME, tick=False), discard_commits(own_branch.owner.engine):
        return {
            example.text: example.resolve_records(own_branch.records).send_directly(
                own_branch.owner
            )
            for example in (*READ_EXAMPLES, *WRITE_EXAMPLES)
        }
