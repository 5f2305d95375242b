import pytest

from dhuri.attachments.file_names import normalize_mime, sanitize_file_name


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Drawing rev 2.pdf", "Drawing rev 2.pdf"),
        ("बिल की प्रति.pdf", "बिल की प्रति.pdf"),
        ("INV/26-27/0001.pdf", "INV-26-27-0001.pdf"),
        ("..\\..\\notes.txt", "notes.txt"),
        ('a"\r\nb.txt', "a-b.txt"),
        ("photo\u202egpj.exe", "photo-gpj.exe"),
        ("..", "file"),
        ("a" * 300 + ".pdf", "a" * 116 + ".pdf"),
    ],
)
def test_file_name_becomes_one_safe_segment(name, expected_name):
    assert sanitize_file_name(name) == expected_name


@pytest.mark.parametrize(
    ("content_type", "expected_mime"),
    [
        ("Text/CSV; charset=utf-8", "text/csv"),
        ("text/plain\r\nX-Other: 1", "application/octet-stream"),
        ("", "application/octet-stream"),
    ],
)
def test_content_type_becomes_a_plain_media_type(content_type, expected_mime):
    assert normalize_mime(content_type) == expected_mime
