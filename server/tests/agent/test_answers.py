from datetime import timedelta

import pytest

from dealwave.core.clock import get_current_time
from dealwave.meetings.models import Meeting
from dealwave.recordings.models import Recording
from tests.support.agent import list_row_names


async def test_above_75_excludes_75(manager_client, create_application, ask_agent):
    await create_application(name="Medora", score_total=75)
    await create_application(name="Ledgerly", score_total=76)

    run = await ask_agent(manager_client, "Which new applications score above 75?")

    assert list_row_names(run) == ["Ledgerly"]


async def test_answer_has_no_row_of_another_fund(other_fund_client, create_application, ask_agent):
    await create_application()

    assert list_row_names(await ask_agent(other_fund_client)) == []


async def test_answer_states_filters_and_full_count(manager_client, create_application, ask_agent):
    for index in range(26):
        await create_application(name=f"Acme{index}", score_total=80)

    run = await ask_agent(manager_client, "new applications above 75")

    assert "New · score above 75 · showing 25 of 26" in run["answerMarkdown"]


async def test_amounts_compare_across_currencies(manager_client, create_application, ask_agent):
    await create_application(name="Sterling", currency="GBP", ask_amount=900_000)
    await create_application(name="Krona", currency="SEK", ask_amount=5_000_000)
    await create_application(name="Boundary", currency="EUR", ask_amount=1_000_000)

    run = await ask_agent(manager_client, "Who is asking for more than €1M?")

    assert list_row_names(run) == ["Sterling"]


async def test_users_text_is_escaped(manager_client, create_application, ask_agent):
    await create_application(name="A|B ![x](https://images.example/x.png)")

    run = await ask_agent(manager_client)

    assert list_row_names(run) == [r"A\|B !\[x\](https://images.example/x.png)"]


async def test_each_request_gets_its_own_thread(manager_client, ask_agent):
    run = await ask_agent(manager_client, "Which deals score above 75, and who am I meeting today?")

    titles = [thread["title"] for thread in run["threads"]]
    assert titles == ["Applications above 75", "Your meetings"]


async def test_proposal_is_announced_above_a_table(manager_client, create_application, ask_agent):
    await create_application(name="Voltgrid")

    run = await ask_agent(manager_client, "Show new applications and pass on Voltgrid")

    assert run["answerMarkdown"].startswith("*1 change proposed below*")


async def test_follow_up_narrows_the_rows_shown(manager_client, create_application, ask_agent):
    await create_application(name="Voltgrid", sector="Climate", score_total=90)
    await create_application(name="Ledgerly", sector="Fintech", score_total=80)
    await create_application(name="Paywell", sector="Fintech", score_total=70)
    ranking = await ask_agent(manager_client, "Top 2 applications")

    run = await ask_agent(manager_client, "only the fintech ones", after=ranking)

    assert list_row_names(run) == ["Ledgerly"]


async def test_unknown_condition_is_named_instead_of_ignored(manager_client, ask_agent):
    run = await ask_agent(manager_client, "Show new applications with patents")

    assert run["answerMarkdown"] == "I did not understand “patents”, so I have not answered."
    assert run["suggestions"][0] == "Show new applications"


async def test_misspelt_name_gets_a_suggestion(manager_client, create_application, ask_agent):
    await create_application(name="Voltgrid")

    run = await ask_agent(manager_client, "Tell me about Voltgreed")

    assert run["suggestions"][0] == "Tell me about Voltgrid"


async def test_corrected_typo_is_stated_before_the_answer(
    manager_client, create_application, ask_agent
):
    await create_application(name="Voltgrid")

    run = await ask_agent(manager_client, "What is the runway of Voltgird?")

    assert run["answerMarkdown"].startswith("I read “voltgird” as “voltgrid”.")
    assert list_row_names(run) == ["Voltgrid"]


@pytest.mark.parametrize(
    ("name", "typed_name"),
    [("Café Olé", "cafe ole"), ("Acme, Inc.", "ACME"), ("Re-Leaf", "re leaf"), ("Seed", "“Seed”")],
)
async def test_name_is_found_as_people_type_it(
    manager_client, create_application, ask_agent, name, typed_name
):
    await create_application(name=name)

    run = await ask_agent(manager_client, f"What is the runway of {typed_name}?")

    assert list_row_names(run) == [name]


async def test_ambiguous_name_gets_a_question_back(manager_client, create_application, ask_agent):
    await create_application(name="Acme Labs")
    await create_application(name="Acme Robotics")

    run = await ask_agent(manager_client, "Pass on acme")

    assert run["actions"] == []
    assert sorted(run["suggestions"]) == ["Pass on Acme Labs", "Pass on Acme Robotics"]


async def test_reply_to_a_question_back_completes_the_request(
    manager_client, create_application, ask_agent
):
    await create_application(name="Acme Labs")
    await create_application(name="Acme Robotics")
    question = await ask_agent(manager_client, "Pass on acme")

    run = await ask_agent(manager_client, "the robotics one", after=question)

    assert [action["payload"]["applicationName"] for action in run["actions"]] == ["Acme Robotics"]


async def test_my_meetings_leave_out_a_colleagues(
    fund, manager_client, colleague_client, save_row, ask_agent
):
    start_at = get_current_time() + timedelta(hours=1)
    for user in (manager_client.user, colleague_client.user):
        columns = {"organizer_id": user.id, "attendee_ids": [user.id], "title": user.name}
        await save_row(Meeting(fund_id=fund.id, start_at=start_at, duration_min=30, **columns))

    assert list_row_names(await ask_agent(manager_client, "Show my meetings")) == ["Mara Quinn"]


async def test_open_document_requests_are_listed(
    manager_client, founder_client, create_application, ask_agent
):
    application = await create_application(founder=founder_client)
    body = {"applicationId": str(application.id), "name": "Cap table"}
    await manager_client.post("/document-requests", json=body)

    run = await ask_agent(manager_client, "Which documents are outstanding?")

    assert "| Cap table | Requested |" in run["answerMarkdown"]


async def test_meeting_summaries_are_read(
    fund, manager_client, create_application, save_row, ask_agent
):
    application = await create_application()
    key_points = [{"start_sec": 0, "text": "The pilot starts in May."}]
    await save_row(
        Recording(
            fund_id=fund.id,
            author_id=manager_client.user.id,
            application_id=application.id,
            title="Intro",
            started_at=get_current_time(),
            duration_sec=60,
            summary={"is_model_written": False, "key_points": key_points, "next_steps": []},
        )
    )

    run = await ask_agent(manager_client, "What did we discuss with Acme?")

    assert "- The pilot starts in May." in run["answerMarkdown"]


async def test_director_gets_analytics(director_client, create_application, ask_agent):
    await create_application()

    run = await ask_agent(director_client, "Show the funnel")

    assert "1 application arrived" in run["answerMarkdown"]
