"""Turns a route case into a request, and finds its operation in the OpenAPI document."""

import json
import re
from dataclasses import dataclass, replace
from functools import cache

from rondo.main import create_api
from rondo.models.users import Role

PLACEHOLDER_PATTERN = r"\{(\w+)\}"


@cache
def build_openapi_document():
    return create_api().openapi()


@cache
def list_operations():
    """Each operation of the document, with its `method` and `path` added."""
    return [
        operation | {"method": method.upper(), "path": path}
        for path, operations in build_openapi_document()["paths"].items()
        for method, operation in operations.items()
    ]


@cache
def find_operation(method, path):
    """As in OpenAPI, a literal segment takes precedence over a parameter."""
    matches = [
        operation
        for operation in list_operations()
        if operation["method"] == method
        and re.fullmatch(re.sub(PLACEHOLDER_PATTERN, "[^/]+", operation["path"]), path)
    ]
    return min(matches, key=lambda operation: operation["path"].count("{"))


def replace_placeholders(template, values):
    return re.sub(PLACEHOLDER_PATTERN, lambda match: values[match[1]], template)


@dataclass(frozen=True)
class RouteCase:
    role: Role
    method: str
    url: str
    # The JSON body, or the bytes of the uploaded file.
    body: object = None

    def __str__(self):
        return f"{self.method} {self.url} as {self.role}"

    @property
    def operation(self):
        return find_operation(self.method, self.url.partition("?")[0])

    @property
    def operation_id(self):
        return self.operation["operationId"]

    @property
    def is_upload(self):
        return isinstance(self.body, bytes)

    def list_placeholders(self):
        body_text = "" if self.is_upload else json.dumps(self.body)
        return re.findall(PLACEHOLDER_PATTERN, self.url + body_text)

    def fill_placeholders(self, values):
        if self.is_upload:
            body = self.body.replace(b"{debit_reference}", values["debit_reference"].encode())
        else:
            body = json.loads(replace_placeholders(json.dumps(self.body), values))
        return replace(self, url=replace_placeholders(self.url, values), body=body)

    async def send_request(self, api, headers):
        if self.is_upload:
            options = {"files": {"file": ("upload", self.body)}}
        elif self.body is None:
            options = {}
        else:
            # json.dumps escapes a lone surrogate, which httpx refuses to encode.
            options = {"content": json.dumps(self.body)}
            headers = headers | {"Content-Type": "application/json"}
        return await api.request(self.method, self.url, headers=headers, **options)

    async def send_as(self, api, account, foreign_values=None):
        """`foreign_values` takes the place of the account's own values of the same names."""
        request = self.fill_placeholders(account.values | (foreign_values or {}))
        return await request.send_request(api, account.headers)
