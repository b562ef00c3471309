import pytest

from dealwave.accounts.models import Role
from dealwave.core.storage import MediaStorage
from tests.access.caller import Caller, prepare_user
from tests.access.rows import *  # noqa: F403 (registers the fixtures for this directory only)
from tests.access.snapshot import Snapshot


@pytest.fixture(autouse=True)
def isolate_media(runtime, tmp_path, monkeypatch):
    monkeypatch.setattr(runtime, "storage", MediaStorage(tmp_path / "media"))


@pytest.fixture
def row_variables(
    deal_rows,
    discussion_rows,
    document_rows,
    meeting_rows,
    recording_rows,
    pitch_rows,
    agent_rows,
    spreadsheet_rows,
    account_rows,
    form_rows,
):
    deal_variables = deal_rows | discussion_rows | document_rows | meeting_rows | pitch_rows
    fund_variables = recording_rows | agent_rows | spreadsheet_rows | account_rows | form_rows
    return deal_variables | fund_variables


@pytest.fixture
async def user_clients(
    manager_client,
    director_client,
    admin_client,
    founder_client,
    other_founder_client,
    create_member_client,
    other_fund,
):
    return {
        "manager": manager_client,
        "director": director_client,
        "admin": admin_client,
        "founder": founder_client,
        "other_fund": await create_member_client(
            Role.DIRECTOR, fund_id=other_fund.id, is_admin=True
        ),
        "other_startup": other_founder_client,
    }


@pytest.fixture
async def sessionless_clients(create_client, colleague_client, admin_client, row_variables):
    (await admin_client.delete(f"/members/{colleague_client.user.id}")).raise_for_status()
    key_client = await create_client()
    key_client.headers["Authorization"] = f"Bearer {row_variables['key_secret']}"
    return {"anonymous": await create_client(), "removed": colleague_client, "api_key": key_client}


@pytest.fixture
async def caller(
    caller_name, user_clients, sessionless_clients, row_variables, runtime, tmp_path, model_server
):
    """The caller of the test's `caller_name` parameter, a column of expected_statuses.txt."""
    user_client = user_clients.get(caller_name, user_clients["manager"])
    variables = row_variables | await prepare_user(user_client, runtime)
    snapshot = Snapshot(runtime, tmp_path / "media_copy")
    await snapshot.save_state()
    yield Caller((user_clients | sessionless_clients)[caller_name], variables, snapshot)
    await snapshot.drop_tables()
