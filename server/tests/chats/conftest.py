import pytest

from dealwave.applications.models import Stage


@pytest.fixture
async def application(create_application, founder_client, manager_client):
    """An application whose founder knows `manager_client` as their investment manager."""
    return await create_application(
        founder=founder_client,
        stage=Stage.IN_REVIEW,
        founder_stage=Stage.IN_REVIEW,
        lead_manager_id=manager_client.user.id,
    )


@pytest.fixture
async def new_application(create_application, founder_client):
    return await create_application(founder=founder_client)
