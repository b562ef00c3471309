"""The operations of openapi.json, with their expected statuses and valid requests."""

import json
import tomllib
from dataclasses import dataclass
from pathlib import Path
from string import Template
from urllib.parse import quote, urlencode

DIRECTORY = Path(__file__).parent
OPENAPI = json.loads((DIRECTORY.parents[1] / "openapi.json").read_text())
OPERATIONS = {
    operation["operationId"]: operation | {"method": method.upper(), "path": path}
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


@dataclass(frozen=True)
class RequestSpec:
    """`values` maps "path", "query", "json", "form" and "files" to their contents."""

    method: str
    path: str
    values: dict


def read_expected_statuses():
    """Return the table as `{caller: {operation_id: status}}`."""
    lines = (DIRECTORY / "expected_statuses.txt").read_text().splitlines()
    header, *rows = [line.split() for line in lines if line and not line.startswith("#")]
    return {
        caller: {row[0]: int(row[index]) for row in rows}
        for index, caller in enumerate(header[1:], start=1)
    }


EXPECTED_STATUSES = read_expected_statuses()


def read_request_file(file_name, variables):
    return tomllib.loads(Template((DIRECTORY / file_name).read_text()).substitute(variables))


def build_api_requests(variables):
    values_by_operation = read_request_file("api_requests.toml", variables)
    requests = {}
    for operation_id, operation in OPERATIONS.items():
        values = values_by_operation.get(operation_id, {})
        path = operation["path"]
        defaults = {name: value for name, value in variables.items() if f"{{{name}}}" in path}
        values["path"] = defaults | values.get("path", {})
        requests[operation_id] = RequestSpec(operation["method"], path, values)
    return requests


def build_page_requests(variables):
    return [
        RequestSpec(*route.split(), values)
        for route, values in read_request_file("page_requests.toml", variables).items()
    ]


async def send_request(client, request):
    """Encodes the values itself, because httpx refuses lone surrogates and non-finite numbers."""
    values = request.values
    segments = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in values["path"].items()
    }
    query = urlencode(values.get("query", {}), doseq=True, errors="surrogatepass")
    url = f"{request.path.format_map(segments)}?{query}"
    if "files" in values:
        return await client.request(request.method, url, data=values["form"], files=values["files"])
    content, headers = None, {}
    if "form" in values:
        content = urlencode(values["form"], errors="surrogatepass")
        headers = {"Content-Type": "application/x-www-form-urlencoded"}
    if "json" in values:
        content, headers = json.dumps(values["json"]), {"Content-Type": "application/json"}
    return await client.request(request.method, url, content=content, headers=headers)
