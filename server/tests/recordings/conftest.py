import pytest

from tests.support.consent import set_ai_consent


@pytest.fixture
async def author_client(manager_client):
    """A manager who has consented to AI features."""
    await set_ai_consent(manager_client)
    return manager_client
