"""Reduces responses and records to tuples that a test compares with literals."""


def read_fields(record, *names):
    return tuple(record[name] for name in names)


def read_error(response):
    """Return (status code, error code, *fields in error)."""
    body = response.json()
    return response.status_code, body.get("code"), *body.get("field_errors", ())
