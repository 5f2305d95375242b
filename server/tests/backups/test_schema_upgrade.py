import os
from pathlib import Path

from dhuri.migrations import runner
from tests.attachments.factories import CONTENT, send_upload
from tests.backups.servers import download_backup, start_empty_server
from tests.support.factories import create_stocked_item

NEXT_MIGRATION = """
from alembic import op

revision = "next"
down_revision = "{head_revision}"

def upgrade():
    op.execute("UPDATE items SET name = UPPER(name)")
"""


def add_next_migration(monkeypatch, directory):
    source = NEXT_MIGRATION.format(head_revision=runner.list_schema_revisions()[0])
    (directory / "next.py").write_text(source)
    version_directories = [str(Path(runner.__file__).with_name("versions")), str(directory)]
    build_config = runner.build_alembic_config

    def build_next_config(engine=None):
        config = build_config(engine)
        config.set_main_option("path_separator", "os")
        config.set_main_option("version_locations", os.pathsep.join(version_directories))
        return config

    monkeypatch.setattr(runner, "build_alembic_config", build_next_config)


def test_later_release_migrates_the_backup(owner, settings, tmp_path, monkeypatch):
    create_stocked_item(owner, qty=5, name="Bearing")
    document_file = send_upload(owner).json()
    content = download_backup(owner)
    add_next_migration(monkeypatch, tmp_path)

    with start_empty_server(settings, tmp_path) as target:
        restored = target.restore_and_sign_in(owner, content)

        assert [item["name"] for item in restored.list_records("/items")] == ["BEARING"]
        assert restored.get(document_file["file_uri"]).content == CONTENT
        assert restored.find_invariant_violations() == []
