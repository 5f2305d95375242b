from tests.support.clients import add_user, create_company
from tests.support.factories import create_item


def build_template(item, **limits):
    return {"item_id": item["id"], "params": [{"name": "Bore", **limits}]}


def test_update_replaces_the_parameters(owner):
    template = owner.post_json("/qc-templates", build_template(create_item(owner)))

    body = {"params": [{"name": "Runout", "unit": "mm", "max_value": "0.05"}]}
    updated_template = owner.patch_json(f"/qc-templates/{template['id']}", body)

    assert updated_template["params"] == [
        {"name": "Runout", "unit": "mm", "min_value": None, "max_value": "0.05"}
    ]


def test_item_has_one_template(owner):
    body = build_template(create_item(owner))
    owner.post_json("/qc-templates", body)

    assert owner.post("/qc-templates", body).json()["message"] == "Bearing already has a checklist."


def test_deleted_template_leaves_the_list(owner):
    template = owner.post_json("/qc-templates", build_template(create_item(owner)))

    owner.delete_json(f"/qc-templates/{template['id']}")

    assert owner.list_records("/qc-templates") == []


def test_reversed_limits_are_refused(owner):
    body = build_template(create_item(owner), min_value=1, max_value=0)

    assert owner.post("/qc-templates", body).json()["field_errors"] == {
        "params.0": "The upper limit of Bore is below its lower limit."
    }


def test_item_of_another_company_is_not_found(owner):
    body = build_template(create_item(create_company(owner.http)))

    assert owner.post("/qc-templates", body).status_code == 404


def test_store_keeper_cannot_add_a_template(owner):
    store_keeper = add_user(owner, "store_keeper")

    assert store_keeper.post("/qc-templates", build_template(create_item(owner))).status_code == 403
