"""The layout of a backup ZIP. Every release must read every earlier `format_version`."""

from collections.abc import Iterable, Iterator, Sequence
from typing import Literal
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic import AwareDatetime, BaseModel, Field, ValidationError
from pydantic_core import from_json

from dhuri.core.limits import MAX_FILE_BYTES, MEGABYTE
from dhuri.core.tables import Record

FORMAT_VERSION = 1
MANIFEST_NAME = "manifest.json"
MAX_EXPANSION_RATIO = 100
"""A real backup expands about 10 times, and DEFLATE can reach 1,032 times."""
MAX_RECORD_BYTES = 64 * MEGABYTE
"""MySQL's default `max_allowed_packet`, which a longer row could not pass."""


class RestoreError(Exception):
    """The backup was refused, and neither the database nor the data directory has changed."""


class ManifestHeader(BaseModel):
    """The fields that no format version may change."""

    format: Literal["dhuri-backup"]
    format_version: int


class BackupManifest(ManifestHeader):
    schema_revision: str = Field(description="The Alembic revision of the source database.")
    created_at: AwareDatetime
    company_id: UUID
    company_name: str
    company_revision: int
    row_counts: dict[str, int] = Field(description="By table name.")
    attachment_count: int
    missing_storage_ids: list[UUID] = Field(description="Attachments that were not on disk.")


def get_table_member_name(table_name: str) -> str:
    return f"{table_name}.json"


def get_attachment_member_name(storage_id: UUID) -> str:
    return f"attachments/{storage_id}"


def check_expanded_size(archive: ZipFile, max_bytes: int) -> None:
    """Declared sizes are enough, because ZipFile reads no member past its `file_size`."""
    members = archive.infolist()
    expanded_bytes = sum(member.file_size for member in members)
    if expanded_bytes > max_bytes:
        raise RestoreError(
            f"the ZIP expands to {expanded_bytes} bytes, over the limit of {max_bytes}; "
            "raise --max-expansion-ratio only if you trust the file"
        )
    for member in members:
        # ZipFile decompresses a block of any other method without a limit on its output.
        if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
            raise RestoreError(f"{member.filename} uses a compression method other than DEFLATE")
        is_table = member.filename.endswith(".json") and member.filename != MANIFEST_NAME
        if not is_table and member.file_size > MAX_FILE_BYTES:
            raise RestoreError(f"{member.filename} is larger than {MAX_FILE_BYTES} bytes")


def read_manifest(archive: ZipFile) -> BackupManifest:
    try:
        with archive.open(MANIFEST_NAME) as member:
            content = member.read(MAX_FILE_BYTES)
        header = ManifestHeader.model_validate_json(content)
    except (KeyError, ValidationError) as error:
        raise RestoreError(f"not a Dhuri backup: no valid {MANIFEST_NAME}") from error
    if header.format_version > FORMAT_VERSION:
        raise RestoreError(
            f"format_version {header.format_version} is newer than {FORMAT_VERSION}; "
            "upgrade the server"
        )
    return BackupManifest.model_validate_json(content)


def write_records(archive: ZipFile, table_name: str, batches: Iterable[Sequence[bytes]]) -> int:
    """Write a JSON array with one record on each line, and return the record count."""
    record_count = 0
    with archive.open(get_table_member_name(table_name), "w", force_zip64=True) as member:
        member.write(b"[")
        for records in batches:
            member.write(b",\n" if record_count else b"\n")
            member.write(b",\n".join(records))
            record_count += len(records)
        member.write(b"\n]\n")
    return record_count


def read_records(archive: ZipFile, table_name: str) -> Iterator[Record]:
    with archive.open(get_table_member_name(table_name)) as member:
        while line := member.readline(MAX_RECORD_BYTES + 1):
            if len(line) > MAX_RECORD_BYTES:
                raise RestoreError(f"a row of {table_name} is larger than {MAX_RECORD_BYTES} bytes")
            if line not in (b"[\n", b"]\n"):
                yield from_json(line.rstrip(b",\n"))
