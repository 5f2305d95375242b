"""Restores the demo company, which has rows of every module, into an empty database."""

from importlib import import_module
from pathlib import Path

import pytest
import time_machine

from dhuri.backups.export import list_private_columns
from dhuri.core.dates import get_current_time
from tests.backups.servers import download_backup, fetch_company_rows, start_empty_server
from tests.support.accounts import get_profile, sign_in
from tests.support.clients import CompanyClient, read_success


def load_demo_owner(server):
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.syspath_prepend(Path(__file__).parents[3])
        loader = import_module("dev.server.demo.loader")
    loader.load_demo_company(server.runtime)
    email = next(user["email"] for user in loader.LOGINS["users"] if user["role"] == "owner")
    tokens = read_success(sign_in(server.http, email, loader.LOGINS["password"]))
    [membership] = get_profile(server.http, tokens).json()["memberships"]
    return CompanyClient(server.http, tokens["access_token"], membership["company_id"], "", "")


def read_comparable_rows(client, last_revision):
    """Omit what a restore changes by design: private columns and the expiry of voided codes."""
    rows = fetch_company_rows(client.engine, client.company_id)
    for column in list_private_columns():
        for row in rows[column.table.name]:
            del row[column.name]
    for user in rows["users"]:
        del user["access_code_expires_at"], user["revision"]
    rows["audit_logs"] = [row for row in rows["audit_logs"] if row["revision"] <= last_revision]
    return rows


def read_attachments(client):
    files = client.list_records("/document-files")
    return {file["id"]: client.get(file["file_uri"]).raise_for_status().content for file in files}


def read_reports(client):
    names = [report["name"] for report in client.list_records("/reports")]
    return {name: client.get(f"/reports/{name}").json() for name in names}


def test_restored_demo_company_has_equal_rows_attachments_and_reports(settings, tmp_path_factory):
    with (
        start_empty_server(settings, tmp_path_factory.mktemp("source")) as source,
        start_empty_server(settings, tmp_path_factory.mktemp("target")) as target,
    ):
        owner = load_demo_owner(source)
        revision = owner.get_json("/sync", limit=1)["revision"]

        restored = target.restore_and_sign_in(owner, download_backup(owner))

        restored_rows = read_comparable_rows(restored, revision)
        for table_name, expected_rows in read_comparable_rows(owner, revision).items():
            assert restored_rows[table_name] == expected_rows, table_name
        assert read_attachments(restored) == read_attachments(owner) != {}
        # The downtime of an open breakdown grows with the clock.
        with time_machine.travel(get_current_time(), tick=False):
            assert read_reports(restored) == read_reports(owner) != {}
        assert restored.find_invariant_violations() == []
