"""Requests that Schemathesis generates from the OpenAPI document, mixed with valid values."""

from dataclasses import replace
from functools import cache
from random import Random
from urllib.parse import parse_qsl, urlencode

import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode

from tests.support.route_requests import build_openapi_document


@cache
def load_schema():
    return schemathesis.openapi.from_dict(build_openapi_document())


def generate_examples(request, mode, example_count, random_seed):
    operation = load_schema()[request.operation["path"]][request.method]
    examples = []

    @seed(random_seed)
    @settings(
        max_examples=example_count,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode=mode))
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples


def mix_fields(generated_fields, valid_fields, random):
    """Keeps every real id, and about half of the other valid fields, to get past validation."""
    if not isinstance(generated_fields, dict) or not isinstance(valid_fields, dict):
        return generated_fields
    return generated_fields | {
        name: value
        for name, value in valid_fields.items()
        if name.endswith(("Id", "Ids")) or random.random() < 0.5
    }


def encode_query(query):
    return urlencode(query, doseq=True, errors="surrogatepass")


def has_input(request):
    parameters = request.operation.get("parameters", [])
    has_query = any(item["in"] == "query" and item["name"] != "studioId" for item in parameters)
    return has_query or "requestBody" in request.operation


def generate_requests(request, example_count, random_seed):
    """Variants of the valid `request`, which keep its path. Half of them violate the schema."""
    if request.is_upload or not has_input(request):
        return []
    random = Random(f"{random_seed} {request.operation_id}")
    path, _, query_string = request.url.partition("?")
    valid_query = dict(parse_qsl(query_string))
    return [
        replace(
            request,
            url=f"{path}?{encode_query(mix_fields(example.query or {}, valid_query, random))}",
            body=mix_fields(example.body, request.body, random) if is_json(example.body) else None,
        )
        for mode in GenerationMode
        for example in generate_examples(request, mode, example_count, random_seed)
    ]


def is_json(body):
    """False for the marker of an absent body, and for a body of raw bytes."""
    return isinstance(body, dict | list | str | int | float)
