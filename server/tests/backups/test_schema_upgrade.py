import os
from pathlib import Path

from dhuri.migrations import runner
from tests.attachments.factories import CONTENT, send_upload
from tests.backups.servers import download_backup, edit_manifest, read_members, start_empty_server
from tests.support.factories import create_stocked_item

MIGRATION_TEMPLATE = """
from alembic import op

revision = "{revision}"
down_revision = "{down_revision}"

def upgrade():
    for statement in {statements}:
        op.execute(statement)
"""
STATEMENTS_BY_REVISION = {
    "older": ["ALTER TABLE items RENAME COLUMN name TO title"],
    "newer": [
        "ALTER TABLE items RENAME COLUMN title TO name",
        "UPDATE items SET name = UPPER(name)",
    ],
}


def add_migrations(monkeypatch, directory):
    down_revision = runner.list_schema_revisions()[0]
    for revision, statements in STATEMENTS_BY_REVISION.items():
        source = MIGRATION_TEMPLATE.format(
            revision=revision, down_revision=down_revision, statements=statements
        )
        (directory / f"{revision}.py").write_text(source)
        down_revision = revision
    version_directories = [str(Path(runner.__file__).with_name("versions")), str(directory)]
    build_config = runner.build_alembic_config

    def build_extended_config(engine=None):
        config = build_config(engine)
        config.set_main_option("path_separator", "os")
        config.set_main_option("version_locations", os.pathsep.join(version_directories))
        return config

    monkeypatch.setattr(runner, "build_alembic_config", build_extended_config)


def test_later_release_migrates_the_columns_and_rows_of_a_backup(
    owner, settings, tmp_path, monkeypatch
):
    create_stocked_item(owner, qty=5, name="Bearing")
    document_file = send_upload(owner).json()
    members = read_members(download_backup(owner))
    members["items.json"] = members["items.json"].replace(b'"name":', b'"title":')
    content = edit_manifest(members, schema_revision="older")
    add_migrations(monkeypatch, tmp_path)

    with start_empty_server(settings, tmp_path) as target:
        restored = target.restore_and_sign_in(owner, content)

        assert [item["name"] for item in restored.list_records("/items")] == ["BEARING"]
        assert restored.get(document_file["file_uri"]).content == CONTENT
        assert restored.find_invariant_violations() == []
