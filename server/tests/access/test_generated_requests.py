import pytest

from tests.access.inputs import build_variants, list_operation_inputs, list_page_inputs
from tests.access.operations import (
    EXPECTED_STATUSES,
    OPERATIONS,
    build_api_requests,
    build_page_requests,
)
from tests.support.state import clear_redis

CALLER_NAMES = ["manager", "director", "admin", "founder", "api_key"]


def find_permitted_caller(operation_id):
    permitted = (name for name in CALLER_NAMES if EXPECTED_STATUSES[name][operation_id] < 400)
    return next(permitted, None)


async def find_server_error(caller, request):
    """The in-process transport raises the exception that would have caused a 500."""
    try:
        response = await caller.send_request(request)
    except Exception as error:
        return ascii((error, request))
    return ascii((response, request)) if response.is_server_error else None


@pytest.mark.parametrize("caller_name", CALLER_NAMES)
async def test_api_returns_no_server_error(caller, caller_name):
    variants = [
        variant
        for name, request in build_api_requests(caller.variables).items()
        if find_permitted_caller(name) == caller_name
        for variant in build_variants(
            request, list_operation_inputs(OPERATIONS[name]), caller.variables
        )
    ]

    errors = [await find_server_error(caller, variant) for variant in variants]

    assert set(errors) == {None}


@pytest.mark.parametrize("caller_name", ["anonymous"])
async def test_valid_page_requests_succeed(caller):
    responses = [await caller.send_request(page) for page in build_page_requests(caller.variables)]

    assert [response.request for response in responses if response.is_error] == []


@pytest.mark.parametrize("caller_name", ["anonymous"])
async def test_public_pages_return_no_server_error(caller, runtime):
    errors = []

    for request in build_page_requests(caller.variables):
        for variant in build_variants(request, list_page_inputs(request), caller.variables):
            # The form's rate limit also counts refused posts.
            await clear_redis(runtime)
            errors.append(await find_server_error(caller, variant))

    assert set(errors) == {None}
