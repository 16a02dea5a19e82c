"""A new route, or a new id in an existing one, fails here until route_cases.py has it."""

import json

from tests.support.route_cases import ALL_CASES, PUBLIC_CASES
from tests.support.route_requests import build_openapi_document, list_operations


def list_id_fields(schema, field_name=None):
    """The names of the UUID fields in `schema`, at any depth."""
    if "$ref" in schema:
        schema = build_openapi_document()["components"]["schemas"][schema["$ref"].split("/")[-1]]
    names = {field_name} if schema.get("format") == "uuid" else set()
    for name, property_schema in schema.get("properties", {}).items():
        names |= list_id_fields(property_schema, name)
    for variant in [*schema.get("anyOf", []), *schema.get("oneOf", []), schema.get("items")]:
        names |= list_id_fields(variant, field_name) if variant else set()
    return names


def list_query_and_body_id_fields(operation):
    names = set()
    for parameter in operation.get("parameters", []):
        if parameter["in"] == "query":
            names |= list_id_fields(parameter["schema"], parameter["name"])
    for content in operation.get("requestBody", {}).get("content", {}).values():
        names |= list_id_fields(content["schema"])
    return names


def has_field(case, name):
    return f"{name}=" in case.url or f'"{name}"' in json.dumps(case.body)


def test_every_route_has_a_case():
    expected_ids = {operation["operationId"] for operation in list_operations()}

    assert {case.operation_id for case in ALL_CASES} == expected_ids


def test_every_id_in_a_query_or_body_has_a_case():
    missing_fields = [
        (operation["operationId"], name)
        for operation in list_operations()
        for name in list_query_and_body_id_fields(operation)
        if not any(case.operation == operation and has_field(case, name) for case in ALL_CASES)
    ]

    assert missing_fields == []


def test_only_the_public_cases_need_no_session():
    open_ids = {item["operationId"] for item in list_operations() if "security" not in item}

    assert open_ids == {case.operation_id for case in PUBLIC_CASES}
