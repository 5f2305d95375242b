from uuid import UUID, uuid4

import pytest
from sqlmodel import Session

from dhuri.attachments.storage import FileStorage
from dhuri.core.tenancy import Company
from tests.attachments.factories import CONTENT, attach_file, send_upload
from tests.support.clients import read_success
from tests.support.factories import create_item

LIMIT_BYTES = 20 * 1024 * 1024


@pytest.fixture
def list_stored_names(settings, owner):
    directory = settings.data_directory / "attachments" / owner.company_id
    return lambda: [path.name for path in directory.glob("*")]


def test_download_returns_the_content_as_an_inert_attachment(owner):
    document_file = attach_file(owner, "item", create_item(owner))

    response = owner.get(document_file["file_uri"])

    assert response.content == CONTENT
    assert response.headers["content-disposition"] == 'attachment; filename="drawing.pdf"'
    assert response.headers["x-content-type-options"] == "nosniff"


def test_file_of_several_chunks_is_served_whole_under_an_encoded_name(owner):
    content = bytes(range(251)) * 10_000

    response = owner.get(send_upload(owner, content, file_name="ચ 1.pdf").json()["file_uri"])

    assert response.content == content
    assert response.headers["content-disposition"].endswith("filename*=utf-8''%E0%AA%9A%201.pdf")


def test_file_of_exactly_the_limit_is_stored(owner):
    assert send_upload(owner, bytes(LIMIT_BYTES)).json()["size_bytes"] == LIMIT_BYTES


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_oversized_file_is_refused_and_not_stored(owner, list_stored_names, excess_bytes):
    response = send_upload(owner, bytes(LIMIT_BYTES + excess_bytes))

    assert response.status_code == 413
    assert response.json()["message"] == "This is too large. The limit is 20 MB."
    assert list_stored_names() == []


def test_empty_file_is_refused(owner):
    assert send_upload(owner, b"").json()["message"] == "This file is empty."


def test_name_with_path_separators_does_not_choose_the_path(owner, settings, list_stored_names):
    document_file = send_upload(owner, file_name="../../outside.pdf").json()

    assert document_file["name"] == "outside.pdf"
    assert list_stored_names() == [document_file["storage_id"]]
    assert list(settings.data_directory.rglob("*outside*")) == []


def test_repeated_upload_is_stored_once(owner, list_stored_names):
    headers = {"Idempotency-Key": str(uuid4())}

    first_file, second_file = (send_upload(owner, headers=headers).json() for _ in range(2))

    assert second_file == first_file
    assert list_stored_names() == [first_file["storage_id"]]


def test_reused_id_cannot_replace_the_content(owner):
    document_file = send_upload(owner).json()

    response = send_upload(owner, b"other content", id=document_file["id"])

    assert response.status_code == 409
    assert owner.get(document_file["file_uri"]).content == CONTENT


@pytest.mark.parametrize(
    ("reference", "expected_status"),
    [
        ({"ref_type": "item", "ref_id": str(UUID(int=1))}, 404),
        ({"ref_type": "audit_log", "ref_id": str(UUID(int=1))}, 422),
        ({"ref_type": "item"}, 422),
    ],
)
def test_refused_upload_leaves_no_content(owner, list_stored_names, reference, expected_status):
    assert send_upload(owner, **reference).status_code == expected_status
    assert list_stored_names() == []


def test_queued_delete_removes_the_content(owner, list_stored_names):
    document_file = send_upload(owner).json()

    read_success(owner.send_operation("DELETE", f"/document-files/{document_file['id']}"))

    assert owner.get(document_file["file_uri"]).status_code == 404
    assert list_stored_names() == []


def test_rename_sanitizes_the_name(owner):
    path = f"/document-files/{send_upload(owner).json()['id']}"

    assert owner.patch_json(path, {"name": "PO/12.pdf"})["name"] == "PO-12.pdf"


def test_storage_is_not_touched_under_the_company_lock(owner, monkeypatch):
    get_path = FileStorage.get_path
    queue_lock_states = []

    def check_locks(storage, storage_id):
        with Session(owner.engine) as session:
            session.get(Company, storage.company_id, with_for_update={"nowait": True})
        queue_lock = owner.http.app.state.runtime.write_locks.get(storage.company_id)
        queue_lock_states.append(bool(queue_lock and queue_lock.locked()))
        return get_path(storage, storage_id)

    monkeypatch.setattr(FileStorage, "get_path", check_locks)

    owner.delete_json(f"/document-files/{send_upload(owner).json()['id']}")

    assert queue_lock_states == [False, False]
