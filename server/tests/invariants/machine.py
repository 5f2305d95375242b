"""The company, the strategies and the checks that the rules of the state machine share."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from itertools import count

from hypothesis import note
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule
from pydantic_core import to_jsonable_python

from dhuri.core.dates import get_business_date, get_current_time
from tests.invariants.model import REJECTION, Model, omit_zeros, round_half_up
from tests.job_work.factories import create_job_worker
from tests.support.documents import create_supplier
from tests.support.factories import (
    create_branch,
    create_item,
    create_location,
    create_party,
    move_stock,
)

QUANTITIES = st.sampled_from(["3", "0.001", "0.333", "7", "12.345", "60"]).map(Decimal)
RATES = st.sampled_from(["33.3333", "0", "0.0049", "62.51", "99999.9999"]).map(
    Decimal
) | st.decimals(0, 500, places=4)
AMOUNTS = st.decimals("0.01", 5000, places=2)
SHARES = st.sampled_from(["1", "0.5", "0.333", "0.01", "1", "1.1"]).map(Decimal)
"""Of what remains. A share above 1 exceeds it."""
AGES = st.sampled_from([0, 0, 1, 45, 400]).map(timedelta)
BATCH_NUMBERS = st.sampled_from(["H-1", "H-2"])

MIN_QTY = Decimal("0.001")
OPENING_QTY = 50
STEPS_PER_VERIFICATION = 40
CANDIDATE_COUNT = 12


@dataclass(frozen=True)
class Operation:
    method: Callable
    precondition: Callable
    strategies: dict


OPERATIONS = []


def define_operation(precondition=lambda _: True, **strategies):
    """Register a method that takes `data` and a value from each of `strategies`."""

    def register_method(method):
        OPERATIONS.append(Operation(method, precondition, strategies))
        return method

    return register_method


def calculate_share(qty, share):
    return max(round_half_up(qty * share, 3), MIN_QTY)


def build_dates(age, earliest_date=""):
    """Return the `at` and `date` of work that was entered `age` ago."""
    entered_at = get_current_time() - age
    return {"at": entered_at, "date": max(str(get_business_date(entered_at)), earliest_date)}


def draw_element(data, elements):
    return elements[data.draw(st.integers(0, len(elements) - 1))]


class CompanyMachine(RuleBasedStateMachine):
    """A company with two stores in Gujarat and one in Maharashtra, each with opening stock."""

    def __init__(self, owner):
        super().__init__()
        self.owner = owner
        self.model = Model()
        self.operation_queue = list(OPERATIONS)
        self.outcome_counts = Counter()
        self.step_counter = count(1)
        self.bill_numbers = map("B-{}".format, count(1))
        self.locations = [
            owner.list_records("/locations")[0],
            create_location(owner),
            create_location(owner, branch_id=create_branch(owner)["id"]),
        ]
        self.bar = create_item(owner, name="Bar", uom="KGS", is_batch_tracked=True)
        self.bush = create_item(
            owner, name="Bush", gst_rate=5, alternate_units=[{"uom": "BOX", "ratio": 9}]
        )
        self.shaft = create_item(owner, name="Shaft")
        self.items = [self.bar, self.bush, self.shaft]
        self.customers = [
            create_party(owner, gstin="24AAAFS3333C1Z5"),
            create_party(owner, name="Deccan Pumps", state_code="27"),
        ]
        self.suppliers = [
            create_supplier(owner, gstin="24AAAFO1111A1Z5"),
            create_job_worker(owner, state_code="27", gstin="27AAAFP2222B1Z5", tds_section="194C"),
        ]
        for location in self.locations:
            for item in self.items:
                self.add_opening_stock(item, location)

    def add_opening_stock(self, item, location):
        fields = {"location_id": location["id"], "unit_cost": "10.006667"}
        move = move_stock(self.owner, item, OPENING_QTY, **fields, **self.build_batch(item, "H-1"))
        self.model.effects[move["id"]].move_stock(item["id"], OPENING_QTY, None, location["id"])

    def build_batch(self, item, batch_number):
        return {"batch_number": batch_number} if item["is_batch_tracked"] else {}

    def draw_item_line(self, data, is_inflow):
        """An outflow names its batch or leaves the choice to the server."""
        item = draw_element(data, self.items)
        batch_number = data.draw(BATCH_NUMBERS if is_inflow else st.sampled_from(["", "H-1"]))
        line = {"item_id": item["id"], "qty": data.draw(QUANTITIES)}
        return line | self.build_batch(item, batch_number)

    def send_request(self, label, path, body=None, method="POST"):
        """Return the response body, or None after a conflict, which must have changed nothing."""
        body = to_jsonable_python(body)
        revision = self.owner.get_revision()
        response = self.owner.request(method, path, body)
        result = response.json()
        note(f"{method} {path} {body}: {response.status_code} {result.get('message', '')}")
        self.outcome_counts[label, "applied" if response.is_success else result["code"]] += 1
        if response.is_success:
            return result
        assert response.status_code == 409, response.text
        assert self.owner.get_revision() == revision
        return None

    @rule(data=st.data())
    def run_operation(self, data):
        """Run one of the applicable operations that have waited longest.

        Hypothesis turns off a random share of a machine's rules in each sequence, so with a rule
        for each operation, a short run would leave most of them out.
        """
        candidates = [entry for entry in self.operation_queue if entry.precondition(self)]
        operation = draw_element(data, candidates[:CANDIDATE_COUNT])
        self.operation_queue.remove(operation)
        self.operation_queue.append(operation)
        operation.method(self, data, **data.draw(st.fixed_dictionaries(operation.strategies)))

    @invariant()
    def check_quantities(self):
        location_ids = {location["id"] for location in self.locations}
        quantities = Counter()
        for row in self.owner.list_records("/stock-balances", limit=1000):
            location_id = row["location_id"] if row["location_id"] in location_ids else REJECTION
            quantities[row["item_id"], row["holder_id"] or location_id] += Decimal(row["qty"])
            assert min(Decimal(row["qty"]), Decimal(row["value"])) >= 0
            assert Decimal(row["qty"]) or not Decimal(row["value"])
        assert omit_zeros(quantities) == self.model.sum_effects("quantities")

    @invariant()
    def check_party_balances(self):
        debits = Counter()
        for row in self.owner.list_records("/party-balances"):
            debits[row["party_id"]] += Decimal(row["receivable"]) - Decimal(row["payable"])
        assert omit_zeros(debits) == self.model.sum_effects("party_debits")

    @invariant()
    def check_stored_invariants(self):
        """Posted rows never change, so a violation is still there some steps later."""
        if next(self.step_counter) % STEPS_PER_VERIFICATION == 0:
            assert self.owner.find_invariant_violations() == []

    def teardown(self):
        assert self.owner.find_invariant_violations() == []
