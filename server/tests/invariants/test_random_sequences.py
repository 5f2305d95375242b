"""`pytest -s` prints how often each operation was applied or refused."""

from collections import Counter
from pprint import pprint
from random import Random

import pytest
from hypothesis import Phase, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.invariants.job_work_rules import JobWorkRules
from tests.invariants.production_rules import ProductionRules
from tests.invariants.stock_rules import StockRules
from tests.support.clients import register_company

STEP_COUNT = 70
# One sequence costs as much as many examples of an ordinary property test.
EXAMPLES_PER_SEQUENCE = 50


class BusinessMachine(StockRules, ProductionRules, JobWorkRules):
    pass


@pytest.mark.parametrize("valuation", ["FIFO", "LIFO", "WAVG"])
def test_any_sequence_of_operations_keeps_the_invariants(http, valuation):
    outcome_counts = Counter()

    def create_machine():
        machine = BusinessMachine(register_company(http, valuation=valuation))
        machine.outcome_counts = outcome_counts
        # The seeded profile gives every parameter the same draws.
        Random(valuation).shuffle(machine.operation_queue)
        return machine

    run_state_machine_as_test(
        create_machine,
        settings=settings(
            max_examples=settings().max_examples // EXAMPLES_PER_SEQUENCE,
            stateful_step_count=STEP_COUNT,
            phases=[Phase.generate],
        ),
    )

    pprint(dict(outcome_counts))
    applied_count = sum(count for key, count in outcome_counts.items() if "applied" in key)
    assert applied_count > outcome_counts.total() / 2
