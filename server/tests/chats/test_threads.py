import pytest

from tests.support.chats import send_text


async def search_chats(client, text):
    return (await client.get("/chats/search", params={"text": text})).json()


@pytest.fixture
def create_threads(create_application, founder_client, manager_client):
    async def create_threads(*names):
        for name in names:
            application = await create_application(founder=founder_client, name=name)
            await send_text(manager_client, application)

    return create_threads


async def test_thread_shows_its_last_message_and_unread_count(
    manager_client, founder_client, application
):
    await send_text(founder_client, application, "first")
    await send_text(founder_client, application, "last")

    [thread] = (await manager_client.get("/chats")).json()["items"]

    assert (thread["previewMessage"]["body"], thread["unreadCount"]) == ("last", 2)


async def test_founders_thread_is_titled_with_the_fund(founder_client, create_threads):
    await create_threads("Acme")

    [thread] = (await founder_client.get("/chats")).json()["items"]

    assert thread["title"] == "Alder Ventures"


async def test_threads_are_paged_from_the_latest(manager_client, create_threads):
    await create_threads("Oldest", "Middle", "Latest")

    first_page = (await manager_client.get("/chats?limit=2")).json()
    params = {"cursor": first_page["nextCursor"]}
    second_page = (await manager_client.get("/chats", params=params)).json()

    titles = [thread["title"] for thread in first_page["items"] + second_page["items"]]
    assert titles == ["Latest", "Middle", "Oldest"]


async def test_statement_count_does_not_depend_on_the_page_size(
    manager_client, create_threads, executed_statements
):
    await create_threads("A", "B", "C")
    executed_statements.clear()
    await manager_client.get("/chats?limit=1")
    expected_count = len(executed_statements)
    executed_statements.clear()

    await manager_client.get("/chats?limit=3")

    assert len(executed_statements) == expected_count


async def test_name_search_ignores_case_and_accents(manager_client, create_threads):
    await create_threads("Café Labs", "Voltgrid")

    results = await search_chats(manager_client, "CAFE")

    assert [thread["title"] for thread in results["nameMatches"]] == ["Café Labs"]


async def test_founder_finds_a_fund_before_any_message(founder_client, application):
    results = await search_chats(founder_client, "alder")

    assert [thread["id"] for thread in results["nameMatches"]] == [str(application.id)]


async def test_private_application_is_not_offered_for_a_new_chat(
    manager_client, create_application
):
    await create_application()

    assert (await search_chats(manager_client, ""))["nameMatches"] == []


@pytest.mark.parametrize("text", ["runway", "%", "％", "_", "\\", "＼", "'"])
async def test_message_search_treats_its_input_as_text(manager_client, application, text):
    await send_text(manager_client, application, f"About {text} today")
    await send_text(manager_client, application, "Something else")

    [match] = (await search_chats(manager_client, text))["messageMatches"]

    assert match["previewMessage"]["body"] == f"About {text} today"
