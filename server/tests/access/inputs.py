"""The inputs of a request, and the values to try for each type of input."""

from dataclasses import replace
from datetime import UTC

from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st

from tests.access.operations import OPENAPI

BOUNDARY_VALUES = {
    "string": ["a\0b", "\ud800", "9999999999999.999", "acme.example/" + "я" * 400],
    "email": ["a\0@acme.example", "\ud800@acme.example", "zoë@bücher.example"],
    "integer": [-1, 2**31, 10**400],
    "number": [1e-320, 9999999999999.999, 1e308, 10**400, float("nan")],
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "1970-01-01T00:00:00+23:59",
        "2040-01-09T10:00:00",
        "2200-12-31T23:59:59-23:59",
        "9999-12-31T23:59:59-23:59",
    ],
}
STRATEGIES = {
    "string": st.text(st.characters(exclude_categories=()), max_size=300),
    "email": st.emails(domains=st.just("acme.example")),
    "integer": st.integers(),
    "number": st.floats(),
    "boolean": st.booleans(),
    "null": st.none(),
    "array": st.just([]),
    "date": st.dates().map(str),
    "date-time": st.datetimes(timezones=st.just(UTC)).map(str),
}
MAX_CHANGE_COUNT = 3


def iterate_inputs(schema, location):
    """Yield `(location, schema)` for every input; a location is a path into the values."""
    if "$ref" in schema:
        schema = OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    for variant in schema.get("anyOf", []) + schema.get("oneOf", []):
        yield from iterate_inputs(variant, location)
    for name, property_schema in schema.get("properties", {}).items():
        yield from iterate_inputs(property_schema, (*location, name))
    if value_schema := schema.get("additionalProperties"):
        for key in BOUNDARY_VALUES["string"]:
            yield from iterate_inputs(value_schema, (*location, key))
    if "items" in schema:
        yield from iterate_inputs(schema["items"], (*location, 0))
    if schema.get("type", "object") != "object" and schema.get("format") != "binary":
        yield location, schema


def list_operation_inputs(operation):
    schemas = {
        (parameter["in"], parameter["name"]): parameter["schema"]
        for parameter in operation.get("parameters", [])
    }
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        location = ("json",) if media_type == "application/json" else ("form",)
        schemas[location] = content["schema"]
    return [item for location in schemas for item in iterate_inputs(schemas[location], location)]


def list_page_inputs(request):
    """A page has no schema, so each of its values is tried as text, a number and an instant."""
    return [
        ((part, name), {"type": input_type})
        for part, values in request.values.items()
        for name in values
        for input_type in ("string", "integer", "date-time")
    ]


def get_input_type(schema):
    return "enum" if "enum" in schema else schema.get("format", schema["type"])


def set_nested_value(container, location, value):
    if not location:
        return value
    key, *inner_location = location
    if key == 0:
        return [set_nested_value(container[0] if container else None, inner_location, value)]
    container = container or {}
    return container | {key: set_nested_value(container.get(key), inner_location, value)}


def apply_changes(request, changes):
    values = request.values
    for location, value in changes:
        values = set_nested_value(values, location, value)
    return replace(request, values=values)


def build_boundary_requests(request, inputs):
    """Change one input of the valid `request` at a time, so that no other error masks it."""
    return [
        apply_changes(request, [(location, value)])
        for location, schema in inputs
        for value in BOUNDARY_VALUES.get(get_input_type(schema), [])
    ]


def build_strategy(schema, row_ids):
    input_type = get_input_type(schema)
    if input_type in ("enum", "uuid"):
        return st.sampled_from(schema.get("enum", row_ids))
    return STRATEGIES[input_type]


def generate_requests(request, inputs, row_ids):
    """Return one variant of `request` per input, the same in every run."""
    changes = st.one_of(
        st.tuples(st.just(location), build_strategy(schema, row_ids)) for location, schema in inputs
    )
    requests = []

    @seed(f"{request.method} {request.path}")
    @settings(
        max_examples=len(inputs) + 1,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=[HealthCheck.too_slow],
    )
    @given(st.lists(changes, min_size=1, max_size=MAX_CHANGE_COUNT))
    def collect_request(drawn_changes):
        requests.append(apply_changes(request, drawn_changes))

    collect_request()
    return requests


def build_variants(request, inputs, variables):
    if not inputs:
        return []
    row_ids = [str(value) for name, value in variables.items() if name.endswith("_id")]
    return build_boundary_requests(request, inputs) + generate_requests(request, inputs, row_ids)
