"""Values for a request field, from its JSON schema: at its bounds, past them, of other types."""

from datetime import date

from hypothesis import strategies as st

from tests.routes.openapi import list_alternatives

VALUE_SOURCES = 4 * ["boundary", "random"] + ["other_type"]
OTHER_TYPE_VALUES = [None, True, -1, float("nan"), "x", [], [None], {}, {"x": {}}]
NUMBERS = [
    "0",
    "-1",
    "0.001",
    "0.01",
    "100",
    "999999999",
    "9999999999999.99",
    "1e999999",
    "0e999999",
]
TEXTS = ["", " ", "\x00", "\ud800", "😀", "²", "%_\\'\"", "{0}{", "=1+1", "a\r\nb", "../a"]
FORMAT_VALUES = {
    "date": ["0001-01-01", "1900-01-01", "2026-03-31", "2028-02-29", "2100-01-01", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00+05:30",
        "2000-01-01T00:00:00Z",
        "2026-12-15T09:00:00",
        "2100-01-01T00:00:00Z",
        "9999-12-31T23:59:59-05:30",
    ],
    "time": ["00:00", "23:59", "09:00:01", "09:00Z"],
    "uuid": ["00000000-0000-0000-0000-000000000000"],
}


def list_boundary_values(schema, current_value):
    """`schema` is one concrete alternative. `current_value` is the example's value, or None."""
    if "enum" in schema:
        return schema["enum"]
    if schema.get("format") in FORMAT_VALUES:
        return FORMAT_VALUES[schema["format"]]
    match schema.get("type"):
        case "null":
            return [None]
        case "boolean":
            return [True, False]
        case "number":
            return NUMBERS
        case "integer":
            return [0, int(schema.get("minimum", -(2**63))), int(schema.get("maximum", 2**63))]
        case "string":
            # Upper-casing doubles the length of "ß".
            return [*TEXTS, "ß" * schema.get("maxLength", 5000)]
        case "array":
            return [[], 2 * (current_value or [])]
    return [{}, {"x": "\ud800"}, {"\ud800": 1}]


def draw_value(data, schema, current_value, record_ids):
    """Most values have the field's own type, because only those pass validation."""
    alternatives = list_alternatives(schema)
    source = data.draw(st.sampled_from(VALUE_SOURCES))
    if source == "other_type":
        return data.draw(st.sampled_from(OTHER_TYPE_VALUES))
    if (
        source == "random"
        and (strategy := find_random_strategy(alternatives[0], record_ids)) is not None
    ):
        return data.draw(strategy)
    alternative = data.draw(st.sampled_from([alternatives[0], *alternatives]))
    return data.draw(st.sampled_from(list_boundary_values(alternative, current_value)))


def find_random_strategy(schema, record_ids):
    match schema.get("format") or schema.get("type"):
        case "uuid":
            return st.sampled_from(record_ids)
        case "date":
            return st.dates(date(2025, 1, 1), date(2028, 1, 1)).map(str)
        case "number":
            return st.decimals(0, 10**6, places=2).map(str)
        case "integer":
            return st.integers(int(schema.get("minimum", 0)), int(schema.get("maximum", 10**6)))
        case "string":
            return st.text()
    return None
