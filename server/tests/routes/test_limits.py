"""Input past a limit is refused with the limit in the message, before the company is locked."""

from dataclasses import replace
from uuid import uuid4

import pytest

from dhuri.core.limits import MEGABYTE
from tests.routes.openapi import get_field_schemas, is_id_schema, list_alternatives
from tests.routes.read_examples import READ_EXAMPLES
from tests.routes.records import PRICED_LINES, RECORDS
from tests.routes.write_examples import WRITE_EXAMPLES
from tests.support.database import record_queries

MAX_GENERATED_LENGTH = 5000


@pytest.fixture(autouse=True)
def require_no_write_transaction(own_branch):
    with record_queries(own_branch.owner.engine) as statements:
        yield
    assert [statement for statement in statements if "FOR UPDATE" in statement] == []


def test_json_body_above_2_megabytes_is_refused(own_branch):
    request = RECORDS["invoice"].resolve_records(own_branch.records)

    responses = request.override_body(notes="x" * 2 * MEGABYTE).send_direct_and_queued(
        own_branch.owner
    )

    messages = [response.json()["message"] for response in responses]
    assert messages == 2 * ["This is too large. The limit is 2 MB."]


def test_file_above_20_megabytes_is_refused_by_every_upload_route(own_branch):
    content = bytes(21 * MEGABYTE)

    messages = {
        replace(example, file_content=content).send_directly(own_branch.owner).json()["message"]
        for example in WRITE_EXAMPLES
        if example.file_content
    }

    assert messages == {"This is too large. The limit is 20 MB."}


def test_document_with_501_lines_is_refused(own_branch):
    example = RECORDS["invoice"].override_body(lines=501 * PRICED_LINES)

    response = example.resolve_records(own_branch.records).send_as_operation(own_branch.owner)

    assert response.json()["field_errors"] == {"lines": "Use at most 500 entries."}


def test_statement_with_50001_rows_is_refused(own_branch):
    example = RECORDS["statement"].override_body(
        rows=50_001 * [{"date": "2026-12-01", "amount": 1}]
    )

    response = example.send_directly(own_branch.owner)

    assert response.json()["field_errors"] == {"rows": "Use at most 50000 entries."}


def iterate_overlong_lists(example):
    """Yield (request, max_length) with each top-level list of `example` one entry too long."""
    for location, schema in get_field_schemas(example.route_name).items():
        max_length = list_alternatives(schema)[0].get("maxItems", 0)
        entries = example.get_value(location)
        if len(location) == 2 and 0 < max_length <= MAX_GENERATED_LENGTH and entries:
            has_ids = is_id_schema(get_field_schemas(example.route_name)[*location, 0])
            values = [str(uuid4()) if has_ids else entries[0] for _ in range(max_length + 1)]
            yield example.override_value(location, values), max_length


def test_every_list_in_a_body_is_refused_past_its_declared_length(own_branch):
    accepting_routes = [
        request.route_name
        for example in WRITE_EXAMPLES
        # `permissions` is a set, and fewer keys exist than it may hold.
        if example.route_name != "POST /roles"
        for request, max_length in iterate_overlong_lists(
            example.resolve_records(own_branch.records)
        )
        if f"Use at most {max_length} entries." not in request.send_directly(own_branch.owner).text
    ]

    assert accepting_routes == []


def test_page_above_1000_rows_is_refused_by_every_list(own_branch):
    examples = {
        example.route_name: example.override_value(("query", "limit"), 1001)
        for example in READ_EXAMPLES
        if ("query", "limit") in get_field_schemas(example.route_name)
    }

    messages = {
        example.resolve_records(own_branch.records)
        .send_directly(own_branch.owner)
        .json()["field_errors"]["limit"]
        for example in examples.values()
    }

    assert messages == {"Enter 1000 or less.", "Enter 100 or less."}
