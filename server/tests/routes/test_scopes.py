"""No route accepts or shows a record of another branch or company."""

import json
import re
from dataclasses import replace
from uuid import uuid4

from tests.routes.example import resolve_placeholder
from tests.routes.openapi import get_field_schemas
from tests.routes.read_examples import READ_EXAMPLES, read_every_view
from tests.routes.records import RECORDS
from tests.routes.write_examples import WRITE_EXAMPLES

ID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
TEXT_PLACEHOLDERS = ("label", "branch.state_code")
# Every user sees the names of all branches, locations and users.
COMPANY_WIDE_RECORD_NAMES = ("branch", "store", "floor", "worker")
REVISION_PATTERN = re.compile(r'"revision":\d+')
# These show the counters of number series, or changes to items, which every branch shares.
SHARED_STATE_PATTERN = re.compile(r"/sync|/number-series|/audit-logs")


def iterate_substitutions(records, foreign_records):
    """Yield (request, foreign id) with each id in turn taken from `foreign_records`."""
    for example in (*READ_EXAMPLES, *WRITE_EXAMPLES):
        placeholders = example.list_placeholders()
        values = [resolve_placeholder(records, placeholder) for placeholder in placeholders]
        for index, placeholder in enumerate(placeholders):
            foreign_id = resolve_placeholder(foreign_records, placeholder)
            if placeholder not in TEXT_PLACEHOLDERS and foreign_id != values[index]:
                mixed_values = [*values[:index], foreign_id, *values[index + 1 :]]
                yield example.fill_placeholders(mixed_values), foreign_id


def is_refused(request, response, foreign_id):
    """`request` differs from one that succeeds only in `foreign_id`."""
    if response.status_code == 422:
        # The id must be one of a report's options, or a line of another record in the request.
        [field] = response.json()["field_errors"]
        keys = (int(key) if key.isdigit() else key for key in field.split("."))
        return request.get_value(("query" if request.query else "body", *keys)) == foreign_id
    if not response.is_success:
        return response.status_code in (403, 404)
    if request.path.startswith("/imports/"):
        return "was not found" in response.json()["rows"][0]["message"]
    return foreign_id in request.query.values() and response.json().get("items") == []


def list_accepted_ids(client, records, foreign_records):
    return [
        (request.text, foreign_id, response.status_code)
        for request, foreign_id in iterate_substitutions(records, foreign_records)
        for response in request.send_direct_and_queued(client)
        if not is_refused(request, response, foreign_id)
    ]


def iterate_id_collisions(foreign_records):
    """Yield (example, id) where a new row or line takes the id of one in `foreign_records`."""
    names_by_route = {example.route_name: name for name, example in RECORDS.items()}
    for example in WRITE_EXAMPLES:
        record = foreign_records.get(names_by_route.get(example.route_name))
        for location in get_field_schemas(example.route_name):
            is_row_id = location[-1] == "id" and example.get_value(location[:-1])
            if is_row_id and (existing_id := replace(example, body=record).get_value(location)):
                yield example.override_value(location, existing_id), existing_id


def list_private_texts(branch, own_branch):
    """Return the label of `branch`, and the ids of its records that `own_branch` does not share."""
    names = branch.records.keys() - COMPANY_WIDE_RECORD_NAMES
    ids = set(ID_PATTERN.findall(str([branch.records[name] for name in names])))
    shared_records = [own_branch.records, *map(branch.records.get, COMPANY_WIDE_RECORD_NAMES)]
    return {branch.records["label"], *ids.difference(ID_PATTERN.findall(str(shared_records)))}


def find_texts(views, texts):
    return [(request, text) for request, view in views.items() for text in texts if text in view]


def test_id_of_another_company_is_not_found(sample, own_branch):
    assert (
        list_accepted_ids(own_branch.owner, own_branch.records, sample.other_company.records) == []
    )


def test_id_of_another_branch_is_not_found(sample, own_branch):
    assert (
        list_accepted_ids(own_branch.manager, own_branch.records, sample.other_branch.records) == []
    )


def test_id_of_no_record_is_not_found(own_branch):
    missing_records = json.loads(ID_PATTERN.sub(str(uuid4()), json.dumps(own_branch.records)))

    accepted_requests = [
        request.text
        for request, missing_id in iterate_substitutions(own_branch.records, missing_records)
        if not is_refused(request, request.send_directly(own_branch.owner), missing_id)
    ]

    assert accepted_requests == []


def test_new_row_cannot_take_the_id_of_another_companys_row(sample, own_branch):
    collisions = [
        (example.resolve_records(own_branch.records), existing_id)
        for example, existing_id in iterate_id_collisions(sample.other_company.records)
        if "{" not in example.path
    ]

    overwriting_requests = [
        request.text
        for request, existing_id in collisions
        if existing_id in request.send_directly(own_branch.owner).text
    ]

    assert collisions != []
    assert overwriting_requests == []


def test_no_response_shows_a_record_of_another_company(sample, own_branch, owner_responses):
    views = {request: response.text for request, response in owner_responses.items()}

    assert find_texts(views, list_private_texts(sample.other_branch, own_branch)) != []
    assert find_texts(views, list_private_texts(sample.other_company, own_branch)) == []


def test_work_in_another_branch_changes_no_view(sample, own_branch):
    views = read_every_view(own_branch.manager, own_branch.records)

    changed_requests = [
        request
        for request, view in views.items()
        if REVISION_PATTERN.sub("", view) != REVISION_PATTERN.sub("", sample.earlier_views[request])
        if not SHARED_STATE_PATTERN.search(request)
    ]
    assert changed_requests == []
    assert find_texts(views, list_private_texts(sample.other_branch, own_branch)) == []
    assert not own_branch.manager.get_json("/sync")["has_more"]
