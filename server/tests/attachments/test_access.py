import pytest

from tests.attachments.factories import attach_file, send_upload
from tests.production.factories import create_machine
from tests.support.clients import add_user, create_company
from tests.support.documents import build_line, create_draft, create_supplier
from tests.support.factories import add_other_branch_user, create_branch, create_item

HIDDEN = {"list": False, "sync": False, "record": 404, "content": 404}
VISIBLE = {"list": True, "sync": True, "record": 200, "content": 200}


def describe_visibility(client, document_file):
    synced_files = client.get_json("/sync")["changes"].get("document_files", [])
    return {
        "list": document_file in client.list_records("/document-files"),
        "sync": any(record["id"] == document_file["id"] for record in synced_files),
        "record": client.get(f"/document-files/{document_file['id']}").status_code,
        "content": client.get(document_file["file_uri"]).status_code,
    }


@pytest.fixture
def machine_file(owner):
    return attach_file(owner, "machine", create_machine(owner))


def test_file_is_served_to_a_user_who_sees_its_record(owner, machine_file):
    viewer = add_user(owner, permissions=["machine.view"])

    assert describe_visibility(viewer, machine_file) == VISIBLE


def test_file_is_hidden_without_the_permission_of_its_record(owner, machine_file):
    viewer = add_user(owner, permissions=["attachment.view_library", "item.view"])

    assert describe_visibility(viewer, machine_file) == HIDDEN


def test_file_is_hidden_from_another_branch(owner, machine_file):
    supervisor = add_other_branch_user(owner, "supervisor")

    assert describe_visibility(supervisor, machine_file) == HIDDEN


def test_file_is_hidden_from_another_company(owner, machine_file):
    assert describe_visibility(create_company(owner.http), machine_file) == HIDDEN


def test_library_file_needs_the_library_permission(owner):
    library_file = send_upload(owner).json()

    assert describe_visibility(add_user(owner, "employee"), library_file) == HIDDEN
    assert describe_visibility(add_user(owner, "sales"), library_file) == VISIBLE


def test_file_cannot_be_attached_to_a_hidden_record(owner):
    uploader = add_user(owner, permissions=["attachment.create"])

    response = send_upload(uploader, ref_type="machine", ref_id=create_machine(owner)["id"])

    assert response.status_code == 404


def test_upload_needs_its_permission(owner):
    assert send_upload(add_user(owner, "employee")).status_code == 403


def test_staff_delete_only_their_own_files(owner, machine_file):
    supervisor = add_user(owner, "supervisor")
    own_file = send_upload(supervisor).json()

    assert supervisor.delete(f"/document-files/{own_file['id']}").status_code == 200
    assert supervisor.delete(f"/document-files/{machine_file['id']}").status_code == 403


def test_synced_file_follows_its_record_to_another_branch(owner):
    branch_ids = [owner.branch_id, create_branch(owner)["id"]]
    holiday = owner.post_json(
        "/holidays", {"name": "Fair", "date": "2027-03-01", "branch_id": branch_ids[0]}
    )
    file_id = attach_file(owner, "holiday", holiday)["id"]
    users = [add_user(owner, "employee", branch_ids=[branch_id]) for branch_id in branch_ids]
    cursors = [user.get_json("/sync")["cursor"] for user in users]

    owner.patch_json(f"/holidays/{holiday['id']}", {"branch_id": branch_ids[1]})

    old_branch_page = users[0].get_json("/sync", since=cursors[0])
    new_branch_page = users[1].get_json("/sync", since=cursors[1])
    assert old_branch_page["deletions"]["document_files"] == [file_id]
    assert [record["id"] for record in new_branch_page["changes"]["document_files"]] == [file_id]
    assert "document_files" not in new_branch_page["deletions"]


@pytest.fixture
def goods_receipt(owner):
    lines = [build_line(create_item(owner))]
    return create_draft(owner, "GOODS_RECEIPT", create_supplier(owner), lines)


@pytest.mark.parametrize(
    ("role", "expected_visibility"), [("store_keeper", HIDDEN), ("accountant", VISIBLE)]
)
def test_file_of_a_purchase_needs_the_cost_permission(
    owner, goods_receipt, role, expected_visibility
):
    supplier_bill = attach_file(owner, "document", goods_receipt)

    assert describe_visibility(add_user(owner, role), supplier_bill) == expected_visibility


def test_store_keeper_sees_their_own_file_on_a_purchase(owner, goods_receipt):
    store_keeper = add_user(owner, "store_keeper")

    photo = attach_file(store_keeper, "document", goods_receipt)

    assert describe_visibility(store_keeper, photo) == VISIBLE
