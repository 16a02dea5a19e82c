"""Variants of a valid request in which one value is out of range, malformed or missing."""

import re
from base64 import urlsafe_b64encode
from dataclasses import replace
from urllib.parse import parse_qsl, quote, urlencode
from uuid import UUID

EXTREME_INTEGERS = [-1, 0, 2**31, 2**63, -(10**30), float("nan")]
# The limits of Python's dates, and those that the schemas accept.
EXTREME_DAYS = ["0001-01-01", "2000-01-01", "2100-01-01", "9999-12-31"]
EXTREME_INSTANTS = [
    "0001-01-01T00:00:00+23:59",
    "2000-01-01T00:00:00Z",
    "2100-01-01T00:00:00Z",
    "9999-12-31T23:59:59-23:59",
]
EXTREME_CURSORS = [
    urlsafe_b64encode(f'["{sort_value}", "{UUID(int=0)}"]'.encode()).decode()
    for sort_value in ("\\u0000", "\\ud800", EXTREME_INSTANTS[0])
]


def list_bad_values(value):
    match value:
        case bool():
            return [None]
        case int():
            return [None, *EXTREME_INTEGERS]
        case str() if re.fullmatch(r"\d{4}-\d\d-\d\d", value):
            return [None, *EXTREME_DAYS]
        case str() if re.fullmatch(r"\d{4}-\d\d-\d\dT.*", value):
            return [None, *EXTREME_INSTANTS]
        case str() if re.fullmatch(r"[0-9a-f-]{36}", value):
            return [None]
        case str():
            return [None, "", f"{value}\x00", f"{value}\ud800", "é" * 5000]
        case list():
            return [None, [], value * 2, *([item] for item in list_bad_values(value[0]))]
        case dict():
            return [value | {key: bad} for key in value for bad in list_bad_values(value[key])]
    return []


def list_bad_query_values(parameter):
    schema_text = str(parameter["schema"])
    if parameter["name"] == "cursor":
        return ["\x00", "é", *EXTREME_CURSORS]
    if "'date" in schema_text:
        return EXTREME_DAYS + EXTREME_INSTANTS
    if "'integer'" in schema_text:
        return [0, 2**63]
    # The second value is a lone surrogate in UTF-8's encoding scheme.
    return ["\x00", b"\xed\xa0\x80", "%_\\"]


def list_bad_urls(request):
    path, _, query_string = request.url.partition("?")
    query = dict(parse_qsl(query_string))
    urls = [
        f"{path}?{urlencode(query | {parameter['name']: value})}"
        for parameter in request.operation.get("parameters", [])
        if parameter["in"] == "query"
        for value in list_bad_query_values(parameter)
    ]
    for segment, template in zip(
        path.split("/"), request.operation["path"].split("/"), strict=True
    ):
        if template.startswith("{"):
            urls.append(request.url.replace(segment, segment + quote("\x00")))
    return urls


def list_bad_bodies(request):
    if not request.is_upload:
        return list_bad_values(request.body)
    content, middle = request.body, len(request.body) // 2
    return [b"", content[:middle], content[:middle] + b"\x00\xed\xa0\x80" + content[middle:]]


def list_bad_requests(request):
    return [
        *(replace(request, url=url) for url in list_bad_urls(request)),
        *(replace(request, body=body) for body in list_bad_bodies(request)),
    ]
