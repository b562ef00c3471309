import pytest

from tests.access.operations import EXPECTED_STATUSES, OPERATIONS
from tests.access.rows import DEAL_MARKER, FUND_MARKER


def test_every_operation_has_an_expectation():
    assert EXPECTED_STATUSES["anonymous"].keys() == OPERATIONS.keys()


@pytest.mark.parametrize("caller_name", EXPECTED_STATUSES)
async def test_every_operation_returns_its_expected_status(caller, caller_name):
    responses = await caller.call_every_operation()

    statuses = {name: response.status_code for name, response in responses.items()}
    assert statuses == EXPECTED_STATUSES[caller_name]


@pytest.mark.parametrize(
    ("caller_name", "expected_markers"),
    [
        ("manager", {FUND_MARKER, DEAL_MARKER}),
        ("founder", {DEAL_MARKER}),
        ("other_fund", set()),
        ("other_startup", set()),
        ("anonymous", set()),
    ],
)
async def test_responses_contain_only_the_markers_that_the_caller_may_see(caller, expected_markers):
    responses = await caller.call_every_operation()

    operation_by_marker = {
        marker: name
        for name, response in responses.items()
        for marker in (FUND_MARKER, DEAL_MARKER)
        if marker in response.text.lower()
    }
    assert operation_by_marker.keys() == expected_markers, operation_by_marker
