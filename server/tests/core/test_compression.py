import pytest

from dhuri.core import compression


@pytest.mark.parametrize("max_inline_bytes", [0, compression.MAX_INLINE_BYTES])
def test_long_response_is_gzipped(owner, monkeypatch, max_inline_bytes):
    monkeypatch.setattr(compression, "MAX_INLINE_BYTES", max_inline_bytes)

    response = owner.get("/sync")

    assert response.headers["Content-Encoding"] == "gzip"
    assert int(response.headers["Content-Length"]) == response.num_bytes_downloaded
    assert response.json()["is_reset"] is True


def test_short_response_is_not_compressed(owner):
    assert "Content-Encoding" not in owner.get("/items").headers


def test_client_that_does_not_accept_gzip_gets_plain_json(owner):
    response = owner.http.get("/sync", headers=owner.headers | {"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers
