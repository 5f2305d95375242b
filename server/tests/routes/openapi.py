"""Reads the request fields of each route from the committed OpenAPI file."""

import json
from functools import cache
from pathlib import Path

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


def list_alternatives(schema):
    """Resolve references and unions to the concrete schemas that a value may have."""
    if reference := schema.get("$ref"):
        return list_alternatives(OPENAPI["components"]["schemas"][reference.split("/")[-1]])
    if options := schema.get("anyOf") or schema.get("oneOf"):
        return [alternative for option in options for alternative in list_alternatives(option)]
    return [schema]


def iterate_fields(schema, location):
    yield location, schema
    for alternative in list_alternatives(schema):
        if "items" in alternative:
            yield from iterate_fields(alternative["items"], (*location, 0))
        for name, field_schema in alternative.get("properties", {}).items():
            yield from iterate_fields(field_schema, (*location, name))


@cache
def get_field_schemas(route_name):
    """Return schemas by location, such as ("query", "limit") or ("body", "lines", 0, "qty")."""
    operation = OPERATIONS[route_name]
    schemas = {
        ("query", parameter["name"]): parameter["schema"]
        for parameter in list_query_parameters(route_name)
    }
    for content in operation.get("requestBody", {}).get("content", {}).values():
        schemas.update(iterate_fields(content["schema"], ("body",)))
        del schemas["body",]
    return schemas


def list_query_parameters(route_name):
    parameters = OPERATIONS[route_name].get("parameters", [])
    return [parameter for parameter in parameters if parameter["in"] == "query"]


def is_id_schema(schema):
    return any(option.get("format") == "uuid" for option in list_alternatives(schema))
