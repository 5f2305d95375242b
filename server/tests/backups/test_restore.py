import json
import re
from uuid import UUID, uuid4
from zipfile import ZIP_BZIP2, ZIP_DEFLATED

import pytest

from dhuri.attachments.storage import FileStorage
from dhuri.auth.identities import add_identity
from dhuri.auth.models import Identity
from dhuri.core.database import open_session
from dhuri.core.limits import MEGABYTE
from tests.attachments.factories import CONTENT, send_upload
from tests.backups.servers import (
    build_zip,
    download_backup,
    edit_manifest,
    fetch_company_rows,
    read_members,
)
from tests.support.accounts import PASSWORD, issue_access_code, join_company, redeem_code, sign_in
from tests.support.clients import create_company, read_success
from tests.support.factories import build_stock_move, create_stocked_item


def test_device_rebuilds_its_cache_under_the_same_auth_subject(owner, target):
    cursor = owner.get_json("/sync")["cursor"]

    restored = target.restore_and_sign_in(owner, download_backup(owner))

    page = restored.get_json("/sync", since=cursor)
    assert page["is_reset"]
    assert page["changes"]["users"] == owner.list_records("/users")


def test_queued_operation_applies_only_if_the_backup_lacks_it(owner, target):
    body = build_stock_move(owner, create_stocked_item(owner, qty=10), -3)
    contained_id, later_id = str(uuid4()), str(uuid4())
    response = read_success(owner.send_operation("POST", "/stock-moves", body, contained_id))
    restored = target.restore_and_sign_in(owner, download_backup(owner))

    repeat = read_success(restored.send_operation("POST", "/stock-moves", body, contained_id))
    read_success(restored.send_operation("POST", "/stock-moves", body | {"qty": -1}, later_id))

    assert repeat == response
    [balance] = fetch_company_rows(restored.engine, owner.company_id)["stock_balances"]
    assert balance["qty"] == 6


def test_member_returns_with_a_code_from_the_owner(owner, target):
    member, email = join_company(owner)
    restored = target.restore_and_sign_in(owner, download_backup(owner))

    assert not sign_in(target.http, email).is_success
    assert redeem_code(target.http, email, issue_access_code(restored, member.user_id)).is_success


def test_operator_resets_the_password_of_a_restored_member(owner, target):
    _, email = join_company(owner)
    target.restore_backup(download_backup(owner))

    password = target.run_command("reset-password", email).output.split()[-1]

    assert sign_in(target.http, email, password).is_success


def test_owner_whose_address_has_another_account_gets_an_invitation(owner, target):
    email = owner.list_records("/users")[0]["email"]
    with open_session(target.runtime.engine) as session, session.begin():
        add_identity(session, Identity(name="Owner", email=email), PASSWORD)

    output = target.restore_backup(download_backup(owner)).output

    code = re.search(r"invitation code (\S+)", output)[1]
    assert redeem_code(target.http, email, code).is_success


def test_existing_company_is_not_overwritten(owner, target):
    content = download_backup(owner)
    target.restore_backup(content)

    result = target.restore_backup(content)

    assert result.exit_code == 1
    assert "already exists" in result.output


def test_attachment_lost_from_disk_does_not_prevent_a_restore(owner, target, settings):
    document_file = send_upload(owner).json()
    storage = FileStorage(settings.data_directory, UUID(owner.company_id))
    storage.remove_content(UUID(document_file["storage_id"]))

    restored = target.restore_and_sign_in(owner, download_backup(owner))

    assert restored.list_records("/document-files") == [document_file]


def remove_items(members):
    row_counts = json.loads(members["manifest.json"])["row_counts"] | {"items": 0}
    return edit_manifest(members | {"items.json": "[\n]\n"}, row_counts=row_counts)


def remove_attachment(members):
    removed_name = max(name for name in members if name.startswith("attachments/"))
    return build_zip({name: content for name, content in members.items() if name != removed_name})


def add_compressible_member(members):
    return build_zip(members | {"padding.json": b" " * 10 * MEGABYTE}, ZIP_DEFLATED)


def enlarge_manifest(members):
    return edit_manifest(members, company_name="x" * 20 * MEGABYTE)


@pytest.fixture(scope="module")
def valid_members(http):
    owner = create_company(http)
    create_stocked_item(owner, qty=5)
    for _ in range(4):
        send_upload(owner)
    return read_members(download_backup(owner))


@pytest.mark.parametrize(
    ("build_content", "expected_message"),
    [
        (lambda members: build_zip(members)[:-100], "not a complete backup"),
        (lambda _: b"name,sku\n", "not a complete backup"),
        (lambda _: build_zip({"photo.jpg": "x"}), "not a Dhuri backup"),
        (lambda _: build_zip({"manifest.json": '{"name": "x"}'}), "not a Dhuri backup"),
        (lambda members: build_zip(members).replace(CONTENT, CONTENT.upper()), "CRC check"),
        (lambda members: edit_manifest(members, format_version=2), "upgrade the server"),
        (lambda members: edit_manifest(members, schema_revision="9999"), "upgrade the server"),
        (lambda members: build_zip(members | {"users.json": "[\n]\n"}), "0 rows, expected 1"),
        (remove_items, "item_id refers to missing row"),
        (remove_attachment, "no item named"),
        (add_compressible_member, "the ZIP expands to"),
        (enlarge_manifest, "manifest.json is larger than 20971520 bytes"),
        (lambda members: build_zip(members, ZIP_BZIP2), "other than DEFLATE"),
    ],
)
def test_invalid_backup_changes_nothing(target, valid_members, build_content, expected_message):
    company_id = json.loads(valid_members["manifest.json"])["company_id"]

    result = target.restore_backup(build_content(valid_members))

    assert result.exit_code == 1
    assert expected_message in result.output
    assert not any(fetch_company_rows(target.runtime.engine, company_id).values())
    assert list(target.directory.glob(f"data/attachments/{company_id}/*")) == []


def test_row_over_the_size_limit_is_refused(target, valid_members, monkeypatch):
    monkeypatch.setattr("dhuri.backups.archive.MAX_RECORD_BYTES", 100)

    result = target.restore_backup(build_zip(valid_members))

    assert result.exit_code == 1
    assert "is larger than 100 bytes" in result.output


def test_operator_can_raise_the_expansion_limit(owner, target):
    content = add_compressible_member(read_members(download_backup(owner)))

    result = target.restore_backup(content, "--max-expansion-ratio", "1000")

    assert result.exit_code == 0, result.output
