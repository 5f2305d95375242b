from uuid import uuid4

import pytest

from tests.support.clients import add_user
from tests.support.reminders import get_rule_path, update_rule
from tests.support.responses import read_error


def test_offsets_are_stored_sorted_without_repeats(owner):
    assert update_rule(owner, "payment", day_offsets=[7, -3, 7])["day_offsets"] == [-3, 7]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("body_template", "Pay {amont}"),
        ("subject_template", "{party.__class__}"),
        ("sms_template", " "),
        ("day_offsets", []),
        ("repeat_days", -1),
        ("send_time", "09:00+05:30"),
        ("is_enabled", None),
    ],
)
def test_invalid_value_is_refused_at_its_field(owner, field, value):
    response = owner.patch(get_rule_path(owner, "payment"), {field: value})

    assert read_error(response) == (422, "invalid_input", field)


def test_unknown_role_is_refused(owner):
    response = owner.patch(get_rule_path(owner, "low_stock"), {"role_ids": [str(uuid4())]})

    assert read_error(response) == (404, "not_found", "role_ids")


def test_editing_needs_the_permission(owner):
    accountant = add_user(owner, "accountant")

    response = accountant.patch(get_rule_path(owner, "payment"), {"is_enabled": False})

    assert response.status_code == 403


def test_edit_is_audited(owner):
    rule = update_rule(owner, "payment", repeat_days=10)

    assert len(owner.list_records("/audit-logs", entity_id=rule["id"])) == 2
