"""The access and input tests cover a route through its examples, so these must be complete."""

from dhuri.core.access import find_access_rule
from tests.routes.example import ROUTES
from tests.routes.openapi import get_field_schemas, is_id_schema
from tests.routes.read_examples import EVENT_STREAM, READ_EXAMPLES
from tests.routes.write_examples import WRITE_EXAMPLES

EXAMPLES = READ_EXAMPLES + WRITE_EXAMPLES
COMPANY_ROUTE_NAMES = {name for name, route in ROUTES.items() if find_access_rule(route)}
# The ids of new rows, and of plan lines, which are not stored.
NON_REFERENCE_FIELDS = {"id", "next_challan_id", "proposal_ids"}


def test_every_company_route_has_an_example():
    covered_names = {example.route_name for example in (*EXAMPLES, EVENT_STREAM)}

    assert COMPANY_ROUTE_NAMES - covered_names == set()


def test_every_id_field_is_in_an_example():
    id_fields = {
        (name, location)
        for name in COMPANY_ROUTE_NAMES
        for location, schema in get_field_schemas(name).items()
        if is_id_schema(schema) and NON_REFERENCE_FIELDS.isdisjoint(location)
    }
    covered_fields = {
        (example.route_name, location)
        for example in EXAMPLES
        for location in get_field_schemas(example.route_name)
        if (example.route_name, location) in id_fields and example.get_value(location)
    }

    assert id_fields - covered_fields == set()


def test_every_example_succeeds_for_the_owner(owner_responses):
    failures = {
        request: response.text
        for request, response in owner_responses.items()
        if not response.is_success or '"refused"' in response.text
    }

    assert failures == {}
