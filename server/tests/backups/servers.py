import json
import re
from contextlib import contextmanager
from dataclasses import dataclass, replace
from io import BytesIO
from pathlib import Path
from uuid import UUID
from zipfile import ZIP_STORED, ZipFile

from fastapi.testclient import TestClient
from sqlalchemy import select
from typer.testing import CliRunner

from dhuri.__main__ import cli
from dhuri.backups.export import list_company_tables
from dhuri.core.settings import Settings
from dhuri.main import create_app
from tests.support.accounts import sign_in
from tests.support.clients import read_success
from tests.support.database import create_temporary_database


@dataclass(frozen=True)
class TargetServer:
    http: TestClient
    directory: Path

    @property
    def runtime(self):
        return self.http.app.state.runtime

    def run_command(self, *arguments):
        settings = self.runtime.settings
        environment = {
            "DATABASE_URL": settings.database_url.get_secret_value(),
            "JWT_SECRET": settings.jwt_secret.get_secret_value(),
            "DATA_DIRECTORY": str(settings.data_directory),
        }
        return CliRunner(env=environment).invoke(cli, arguments, catch_exceptions=False)

    def restore_backup(self, content, *options):
        path = self.directory / "backup.zip"
        path.write_bytes(content)
        return self.run_command("restore-backup", str(path), *options)

    def restore_and_sign_in(self, owner, content):
        """Return the client of `owner` on this server, signed in as the command instructs."""
        result = self.restore_backup(content)
        assert result.exit_code == 0, result.output
        credentials = re.search(r"\((\S+)\): sign in with password (\S+)", result.output).groups()
        tokens = read_success(sign_in(self.http, *credentials))
        return replace(owner, http=self.http, access_token=tokens["access_token"])


@contextmanager
def start_empty_server(settings, directory):
    with create_temporary_database() as database_url:
        overrides = {"database_url": database_url, "data_directory": directory / "data"}
        with TestClient(create_app(Settings(**settings.model_dump() | overrides))) as http:
            yield TargetServer(http, directory)


def download_backup(owner):
    response = owner.get("/backup")
    assert response.status_code == 200, response.text
    return response.content


def read_members(content):
    with ZipFile(BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def build_zip(members, compression=ZIP_STORED):
    output = BytesIO()
    with ZipFile(output, "w", compression) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return output.getvalue()


def edit_manifest(members, **changes):
    manifest = json.loads(members["manifest.json"]) | changes
    return build_zip(members | {"manifest.json": json.dumps(manifest)})


def fetch_company_rows(engine, company_id):
    with engine.connect() as connection:
        return {
            table.name: [
                row._asdict()
                for row in connection.execute(
                    select(table)
                    .where(table.c.company_id == UUID(company_id))
                    .order_by(*table.primary_key)
                )
            ]
            for table in list_company_tables()
        }
