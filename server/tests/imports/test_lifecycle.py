import asyncio
from uuid import uuid4

import pytest
import time_machine

from dealwave.accounts.models import Role
from dealwave.core.clock import get_current_time
from dealwave.core.jobs import run_job
from dealwave.imports import processing
from dealwave.imports.tasks import STALL_TIMEOUT
from tests.support.requests import update_stage
from tests.support.sockets import drain_events

CONTENT = "Company,Website\nAcme,acme.example\nBolt,\nCore,core.example"


@pytest.fixture
def interrupt_import(importer, monkeypatch):
    """Start an import whose job stops after it has stored the first row."""
    store_batch = processing.store_batch

    async def store_first_batch(session, record, batch):
        if record.processed_count:
            raise ConnectionError
        await store_batch(session, record, batch)

    async def interrupt_import():
        url = await importer.preview_file(CONTENT)
        with monkeypatch.context() as patch:
            patch.setattr(processing, "BATCH_SIZE", 1)
            patch.setattr(processing, "store_batch", store_first_batch)
            with pytest.raises(ConnectionError):
                await importer.run_action(url, "start")
        return url

    return interrupt_import


async def requeue_stalled_imports(run_jobs):
    with time_machine.travel(get_current_time() + 2 * STALL_TIMEOUT):
        await run_jobs("imports.requeue_stalled")


async def test_preview_counts_rows_without_storing_them(importer):
    url = await importer.preview_file(f"{CONTENT}\nAcme,\n,nameless.example")

    preview = (await importer.get_json(url))["preview"]
    assert (preview["createdCount"], preview["duplicateCount"], preview["skippedCount"]) == (
        3,
        1,
        1,
    )
    assert await importer.list_names() == []


@pytest.mark.parametrize(
    ("existing_website", "row", "expected_duplicate_count"),
    [
        ("acme.example", "ACME Inc.,http://www.acme.example/about", 1),
        ("acme.example", "Acme,", 1),
        (None, "Acme,acme.example", 1),
        ("acme.example", "Acme,acme-robots.example", 0),
        ("acme.example", "Bolt,acme.example", 0),
        ("linkedin.com/company/acme", "Bolt,linkedin.com/company/bolt", 0),
        ("linkedin.com/company/acme", "Acme,linkedin.com/company/acme-foods", 0),
    ],
)
async def test_duplicate_matches_on_name_and_site(
    importer, create_application, existing_website, row, expected_duplicate_count
):
    await create_application(name="Acme", website=existing_website)

    url = await importer.import_file(f"Company,Website\n{row}")

    assert (await importer.get_json(url))["duplicateCount"] == expected_duplicate_count


async def test_importing_a_file_twice_adds_nothing(importer):
    await importer.import_file(CONTENT)

    await importer.import_file(CONTENT)

    assert await importer.list_names() == ["Acme", "Bolt", "Core"]


async def test_simultaneous_imports_add_each_row_once(
    importer, director_client, runtime, queued_jobs
):
    for url in [await importer.preview_file(CONTENT), await importer.preview_file(CONTENT)]:
        await director_client.post(f"{url}/start")

    await asyncio.gather(*(run_job(runtime, job) for job in queued_jobs))

    assert await importer.list_names() == ["Acme", "Bolt", "Core"]


async def test_interrupted_import_resumes_after_its_last_batch(
    importer, interrupt_import, run_jobs
):
    url = await interrupt_import()

    await requeue_stalled_imports(run_jobs)

    detail = await importer.get_json(url)
    assert (detail["state"], detail["createdCount"], detail["duplicateCount"]) == ("imported", 3, 0)


async def test_import_fails_after_its_last_attempt(
    importer, interrupt_import, run_jobs, monkeypatch
):
    monkeypatch.setattr(processing, "MAX_ATTEMPT_COUNT", 1)
    url = await interrupt_import()

    await requeue_stalled_imports(run_jobs)

    assert (await importer.get_json(url))["failure"]["code"] == "import_interrupted"


async def test_import_produces_one_event(importer, manager_client, open_socket, monkeypatch):
    monkeypatch.setattr(processing, "BATCH_SIZE", 1)
    websocket = await open_socket(manager_client)

    await importer.import_file(CONTENT)

    assert await drain_events(websocket, manager_client) == [{"type": "applications.invalidated"}]


async def test_contact_gets_neither_email_nor_access(importer, founder_client, deliver_emails):
    await importer.import_file(f"Company,Email\nAcme,{founder_client.user.email}")

    assert await deliver_emails() == []
    assert (await founder_client.get("/founder/applications")).json()["items"] == []


async def test_undo_keeps_the_application_that_a_member_moved(importer, manager_client):
    url = await importer.import_file(CONTENT)
    acme, *_ = await importer.list_applications()
    await update_stage(manager_client, acme["id"], stage="in_review")

    await importer.run_action(url, "undo")

    assert await importer.list_names() == ["Acme"]
    assert (await importer.get_json(url))["removedCount"] == 2


async def test_undo_keeps_the_application_that_has_a_meeting(importer, manager_client):
    url = await importer.import_file(CONTENT)
    acme, *_ = await importer.list_applications()
    meeting = {"id": str(uuid4()), "title": "Intro", "applicationId": acme["id"]}
    schedule = {"startAt": get_current_time().isoformat(), "durationMin": 30, "timeZone": "UTC"}
    await manager_client.post("/meetings", json=meeting | schedule)

    await importer.run_action(url, "undo")

    assert await importer.list_names() == ["Acme"]


async def test_repeated_creation_returns_the_stored_import(importer, director_client):
    detail = await importer.get_json(await importer.analyze_file(CONTENT))

    response = await director_client.post("/imports", json={"uploadId": detail["id"]})

    assert response.json() == detail


async def test_undone_file_can_be_imported_again(importer):
    await importer.run_action(await importer.import_file(CONTENT), "undo")

    await importer.import_file(CONTENT)

    assert await importer.list_names() == ["Acme", "Bolt", "Core"]


async def test_report_is_paged_in_row_order(importer):
    url = await importer.import_file(CONTENT)
    first_page = await importer.get_json(f"{url}/rows", limit=2)

    second_page = await importer.get_json(f"{url}/rows", cursor=first_page["nextCursor"])

    assert [(row["rowNumber"], row["name"]) for row in second_page["items"]] == [(4, "Core")]


async def test_discarded_draft_leaves_the_history(importer, director_client):
    await director_client.delete(await importer.analyze_file(CONTENT))

    assert (await importer.get_json("/imports"))["items"] == []


async def test_finished_import_cannot_be_discarded(importer, director_client):
    response = await director_client.delete(await importer.import_file(CONTENT))

    assert response.status_code == 409


async def test_manager_cannot_undo_an_import(importer, manager_client):
    response = await manager_client.post(f"{await importer.import_file(CONTENT)}/undo")

    assert response.status_code == 403


async def test_import_is_not_found_for_another_fund(importer, create_member_client, other_fund):
    other_director_client = await create_member_client(Role.DIRECTOR, fund_id=other_fund.id)

    response = await other_director_client.get(f"{await importer.import_file(CONTENT)}/rows")

    assert response.status_code == 404
