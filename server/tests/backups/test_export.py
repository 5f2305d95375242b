import json

import pytest
from sqlmodel import SQLModel

from dhuri.backups import export
from dhuri.core.permissions import PERMISSIONS
from tests.attachments.factories import CONTENT, send_upload
from tests.backups.servers import download_backup, fetch_company_rows, read_members
from tests.support.accounts import invite_user, join_company
from tests.support.clients import add_user, create_company
from tests.support.factories import create_item, create_stocked_item


def test_only_credential_tables_are_left_out():
    exported_names = {table.name for table in export.list_company_tables()}

    assert set(SQLModel.metadata.tables) - exported_names == {
        "device_sessions",
        "identities",
        "one_time_codes",
        "rate_limit_counters",
    }


def test_restore_supplies_every_required_private_column():
    assert {str(column) for column in export.list_private_columns() if not column.nullable} == {
        "companies.entity_revisions",
        "companies.latest_revision",
        "companies.sync_epoch",
    }


def test_backup_holds_json_per_table_attachments_and_a_manifest(owner):
    create_item(owner, name='बेरिंग "6204"')
    create_item(create_company(owner.http), name="Another company's item")
    storage_id = send_upload(owner).json()["storage_id"]

    members = read_members(download_backup(owner))

    manifest = json.loads(members["manifest.json"])
    assert (manifest["format_version"], manifest["company_name"]) == (1, "Test Engineering")
    assert (manifest["row_counts"]["items"], manifest["attachment_count"]) == (1, 1)
    assert [item["name"] for item in json.loads(members["items.json"])] == ['बेरिंग "6204"']
    assert json.loads(members["documents.json"]) == []
    assert members[f"attachments/{storage_id}"] == CONTENT


def test_backup_holds_no_password_hash_code_or_token(owner):
    member, _ = join_company(owner)
    invite_user(owner)
    users = fetch_company_rows(owner.engine, owner.company_id)["users"]
    [code_hash] = filter(None, (user["access_code_hash"] for user in users))

    text = b"".join(read_members(download_backup(owner)).values()).decode()

    secrets = ["$argon2", "password_hash", "token_hash", code_hash, member.access_token]
    assert [secret for secret in secrets if secret in text] == []


def test_write_during_a_backup_is_not_in_it(owner, monkeypatch):
    write_tables = export.write_tables

    def write_tables_after_a_commit(*arguments):
        create_stocked_item(owner, qty=5)
        return write_tables(*arguments)

    monkeypatch.setattr(export, "write_tables", write_tables_after_a_commit)

    members = read_members(download_backup(owner))

    assert (json.loads(members["items.json"]), json.loads(members["stock_moves.json"])) == ([], [])


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/backup"),
        ("GET", "/backups"),
        ("POST", "/backups"),
        ("GET", "/backups/any"),
        ("GET", "/backups/any/content"),
    ],
)
def test_non_owner_with_every_permission_is_refused_backups(owner, method, path):
    assert add_user(owner, permissions=PERMISSIONS).request(method, path).status_code == 403
