from tests.report_builder.factories import build_filter, create_report_def
from tests.support.clients import add_user
from tests.support.factories import create_stocked_item
from tests.support.responses import read_error


def test_shared_definition_runs_under_the_viewers_permissions(owner):
    create_stocked_item(owner, 5)
    report_def = create_report_def(owner, is_shared=True)

    table = add_user(owner, "store_keeper").get_json(f"/report-defs/{report_def['id']}/result")

    assert (table["rows"], table["totals"]) == (
        [{"item": "Bearing", "qty": "5.000"}],
        {"qty": "5.000"},
    )


def test_private_definition_is_hidden_from_others(owner):
    report_def = create_report_def(add_user(owner, "sales"))

    assert (
        add_user(owner, "sales").get(f"/report-defs/{report_def['id']}/result").status_code == 404
    )


def test_definition_that_filters_on_cost_reaches_only_those_who_see_cost(owner):
    create_report_def(owner, is_shared=True, filters=[build_filter("value", "equals", 50)])

    assert "report_defs" not in add_user(owner, "store_keeper").get_json("/sync")["changes"]
    assert len(add_user(owner, "accountant").get_json("/sync")["changes"]["report_defs"]) == 1


def test_definition_on_a_forbidden_dataset_is_hidden(owner):
    create_report_def(owner, is_shared=True, entity="pay_components", columns=["amount"])

    assert add_user(owner, "supervisor").list_records("/report-defs") == []


def test_unsharing_removes_the_definition_from_other_devices(owner):
    viewer = add_user(owner, "sales")
    report_def = create_report_def(owner, is_shared=True)
    cursor = viewer.get_json("/sync")["cursor"]

    owner.patch_json(f"/report-defs/{report_def['id']}", {"is_shared": False})

    assert viewer.get_json("/sync", since=cursor)["deletions"] == {
        "report_defs": [report_def["id"]]
    }


def test_only_the_author_or_an_owner_changes_a_shared_definition(owner):
    path = f"/report-defs/{create_report_def(add_user(owner, 'sales'), is_shared=True)['id']}"
    colleague = add_user(owner, "sales")

    assert colleague.patch(path, {"name": "Mine"}).status_code == 403
    assert colleague.delete(path).status_code == 403
    assert owner.delete(path).status_code == 200


def test_update_keeps_the_fields_that_it_omits(owner):
    report_def = create_report_def(owner, group_by="location")

    updated = owner.patch_json(f"/report-defs/{report_def['id']}", {"columns": ["sku"]})

    assert (updated["columns"], updated["group_by"]) == (["sku"], "location")


def test_update_validates_the_merged_definition(owner):
    response = owner.patch(f"/report-defs/{create_report_def(owner)['id']}", {"entity": "parties"})

    assert read_error(response) == (422, "invalid_input", "columns")
