import pytest

from tests.support.requests import extract_code

ANSWERS = {
    "name": "Nimbus",
    "description": "Forecasts hail for orchards.",
    "currency": "EUR",
    "contactName": "Nora Vale",
    "contactEmail": "nora@nimbus.example",
}


@pytest.fixture
def post_form(anonymous_client, fund):
    async def post_form(files=None, **answers):
        return await anonymous_client.post("/apply/alder", data=ANSWERS | answers, files=files)

    return post_form


@pytest.fixture
def submit_form(anonymous_client, post_form, deliver_emails):
    """Post the form, enter the emailed code and return the draft's path."""

    async def submit_form(**answers):
        draft_path = (await post_form(**answers)).headers["location"]
        code = extract_code((await deliver_emails())[0])
        await anonymous_client.post(f"{draft_path}/code", data={"code": code})
        return draft_path

    return submit_form


@pytest.fixture
def list_details(manager_client):
    async def list_details():
        cards = (await manager_client.get("/applications?sort=oldest")).json()["items"]
        return [(await manager_client.get(f"/applications/{card['id']}")).json() for card in cards]

    return list_details
