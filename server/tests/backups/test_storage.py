from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import pytest
import time_machine

from dhuri.backups import storage
from dhuri.backups.jobs import create_due_backup
from dhuri.core.dates import get_business_date, get_day_start
from tests.backups.servers import read_members
from tests.support.clients import create_company


def run_nightly_job(owner, day_offset, hour, retention_count=2):
    runtime = owner.http.app.state.runtime
    settings = runtime.settings.model_copy(update={"backup_retention_count": retention_count})
    timestamp = get_day_start(get_business_date()) + timedelta(days=day_offset, hours=hour)
    with time_machine.travel(timestamp, tick=False):
        create_due_backup(replace(runtime, settings=settings), UUID(owner.company_id))
    return f"{timestamp:%Y-%m-%dT%H:%M:%SZ}"


def list_backup_times(owner):
    return [backup["created_at"] for backup in owner.list_records("/backups")]


def test_stored_backup_is_listed_described_and_downloaded(owner):
    backup = owner.post_json("/backups")
    path = f"/backups/{backup['name']}"

    content = owner.get(f"{path}/content").content

    assert owner.list_records("/backups") == [backup]
    assert owner.get_json(path)["manifest"]["company_id"] == owner.company_id
    assert len(content) == backup["size_bytes"]
    assert "manifest.json" in read_members(content)


def test_backup_of_another_company_is_not_found(owner):
    name = owner.post_json("/backups")["name"]

    assert create_company(owner.http).get(f"/backups/{name}/content").status_code == 404


def test_second_concurrent_backup_is_refused(owner, settings):
    backups = storage.BackupStorage(owner.engine, settings.data_directory, UUID(owner.company_id))

    with backups.acquire_lock():
        assert owner.post("/backups").status_code == 409


def test_nightly_backup_runs_once_from_two_in_the_morning(owner):
    first_time = run_nightly_job(owner, day_offset=1, hour=9)
    run_nightly_job(owner, day_offset=1, hour=23)
    run_nightly_job(owner, day_offset=2, hour=1.9)
    second_time = run_nightly_job(owner, day_offset=2, hour=2, retention_count=9)

    assert list_backup_times(owner) == [second_time, first_time]


def test_retention_deletes_only_the_oldest_nightly_backups(owner):
    manual_time = owner.post_json("/backups")["created_at"]

    times = [run_nightly_job(owner, day_offset, hour=2) for day_offset in (1, 2, 3)]

    assert list_backup_times(owner) == [times[2], times[1], manual_time]


def test_failed_backup_keeps_the_earlier_one(owner, monkeypatch):
    def raise_disk_full(*_):
        raise OSError("No space left on device")

    first_time = run_nightly_job(owner, day_offset=1, hour=2, retention_count=1)
    monkeypatch.setattr(storage, "write_backup", raise_disk_full)

    with pytest.raises(OSError, match="No space"):
        run_nightly_job(owner, day_offset=2, hour=2, retention_count=1)

    assert list_backup_times(owner) == [first_time]
