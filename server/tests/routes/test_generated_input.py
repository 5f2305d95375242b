"""Changes single fields of valid requests, so that they reach the services."""

from dataclasses import replace

from hypothesis import HealthCheck, event, given, note, settings
from hypothesis import strategies as st

from tests.routes.field_values import draw_value
from tests.routes.openapi import OPERATIONS, get_field_schemas
from tests.routes.read_examples import READ_EXAMPLES
from tests.routes.write_examples import WRITE_EXAMPLES
from tests.routes.write_examples.accounts import ACCOUNT_EXAMPLES

EXAMPLES = [
    example
    for example in (*WRITE_EXAMPLES, *ACCOUNT_EXAMPLES, *READ_EXAMPLES)
    if get_field_schemas(example.route_name)
]
# An example appears once for each of its fields, so that every field is equally likely.
JSON_EXAMPLES = [
    example
    for example in EXAMPLES
    if example.file_content is None
    for _ in get_field_schemas(example.route_name)
]
UPLOAD_EXAMPLES = [example for example in EXAMPLES if example.file_content is not None]
# `own_branch` rolls back every request, so the examples of one test can share it.
SUPPRESSED_CHECKS = [HealthCheck.function_scoped_fixture, HealthCheck.too_slow]


def check_response(response):
    event("status", response.status_code)
    if not response.is_success:
        assert response.is_client_error, response.text
        assert response.json().keys() == {"code", "message", "field_errors"}


def test_every_route_with_input_has_an_example():
    covered_names = {example.route_name for example in EXAMPLES}

    assert set(filter(get_field_schemas, OPERATIONS)) - covered_names == set()


@settings(max_examples=3 * settings().max_examples, suppress_health_check=SUPPRESSED_CHECKS)
@given(data=st.data(), template=st.sampled_from(JSON_EXAMPLES))
def test_no_field_value_causes_a_server_error(own_branch, data, template):
    request = example = template.resolve_records(own_branch.records)
    schemas = get_field_schemas(template.route_name)
    record_ids = [record["id"] for record in own_branch.records.values() if "id" in record]

    for _ in range(data.draw(st.integers(1, 2), label="field_count")):
        location = data.draw(st.sampled_from(list(schemas)))
        value = draw_value(data, schemas[location], example.get_value(location), record_ids)
        request = request.override_value(location, value)

    note(request.text[:2000])
    is_queued = template.is_queueable and data.draw(st.booleans(), label="is_queued")
    send_request = request.send_as_operation if is_queued else request.send_directly
    check_response(send_request(own_branch.owner))


@settings(max_examples=settings().max_examples // 5, suppress_health_check=SUPPRESSED_CHECKS)
@given(data=st.data(), template=st.sampled_from(UPLOAD_EXAMPLES), insertion=st.binary())
def test_no_damaged_file_causes_a_server_error(own_branch, data, template, insertion):
    content = template.file_content
    start = data.draw(st.integers(0, len(content)))
    end = data.draw(st.sampled_from([start, start + len(insertion), len(content)]))
    request = replace(template, file_content=content[:start] + insertion + content[end:])

    check_response(request.resolve_records(own_branch.records).send_directly(own_branch.owner))
