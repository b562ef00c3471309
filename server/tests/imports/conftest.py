import pytest

from tests.support.imports import ImportClient


@pytest.fixture
def importer(director_client, run_jobs):
    return ImportClient(director_client, run_jobs)
