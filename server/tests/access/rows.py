"""One or more rows of every resource. Each fixture returns the variables that name its rows."""

from uuid import uuid4

import bcrypt
import pytest

from dealwave.accounts.models import Fund, Role, StartupFounder
from dealwave.agent.models import Action, Conversation, Run, RunState
from dealwave.applications.models import Stage
from dealwave.pitches.models import PitchCredit, PitchState, PitchVideo
from dealwave.recordings.models import TranscriptLine
from tests.support.chats import send_text
from tests.support.discussions import (
    add_like,
    attach_fund_file,
    post_comment,
    request_document,
    submit_requested_file,
)
from tests.support.founders import add_document, get_detail
from tests.support.imports import ImportClient, build_workbook
from tests.support.meetings import build_instant, create_meeting
from tests.support.pitches import publish_pitch
from tests.support.recordings import build_summarized_recording
from tests.support.requests import extract_code, start_upload, update_stage

# Planted in what only the fund may see, and in what only the fund and the startup may see.
FUND_MARKER = "fundonly"
DEAL_MARKER = "dealonly"
PASSWORD = "correct horse"
MIN_BCRYPT_ROUNDS = 4


def get_field(response, field="id"):
    return response.raise_for_status().json()[field]


@pytest.fixture
async def application(create_application, founder_client, manager_client):
    return await create_application(
        founder=founder_client,
        name=f"Acme {DEAL_MARKER}",
        stage=Stage.IN_REVIEW,
        founder_stage=Stage.IN_REVIEW,
        lead_manager_id=manager_client.user.id,
        extra_fields=[{"label": "Source", "value": FUND_MARKER}],
        model_assessment={
            "summary": FUND_MARKER,
            "strengths": [FUND_MARKER],
            "risks": [FUND_MARKER],
        },
    )


@pytest.fixture
async def deal_rows(
    create_application, save_row, manager_client, founder_client, other_founder_client, other_fund
):
    """Both outsiders are as close as possible: one shares the startup, the other the fund."""
    await create_application(founder=founder_client, fund_id=other_fund.id)
    await create_application(founder=other_founder_client)
    await save_row(Fund(name="Cedar Partners", slug="cedar"))
    await save_row(StartupFounder(startup_id=founder_client.startup.id, email="cora@acme.example"))
    passed = await create_application(founder=founder_client, name=f"Passed {DEAL_MARKER}")
    change_id = uuid4()
    await update_stage(manager_client, passed.id, stage="passed", change_id=change_id)
    return {
        "startup_id": founder_client.startup.id,
        "passed_application_id": passed.id,
        "change_id": change_id,
        "private_application_id": (await create_application(name=f"Acme {FUND_MARKER}")).id,
    }


@pytest.fixture
async def discussion_rows(application, manager_client, director_client, founder_client):
    await add_like(manager_client, application)
    await send_text(founder_client, application, f"Acme {DEAL_MARKER}")
    comment = await post_comment(manager_client, application, f"@Dina @Frida {FUND_MARKER}")
    post = {"id": str(uuid4()), "title": FUND_MARKER, "text": FUND_MARKER}
    return {
        "application_id": application.id,
        "comment_id": get_field(comment),
        "message_id": get_field(await send_text(manager_client, application, DEAL_MARKER)),
        "post_id": get_field(await director_client.post("/news-posts", json=post)),
    }


@pytest.fixture
async def document_rows(application, manager_client, founder_client):
    await add_document(founder_client, application.id, kind="other", name=DEAL_MARKER)
    detail = await get_detail(founder_client, application.id)
    request_id = get_field(await request_document(manager_client, application, DEAL_MARKER))
    await submit_requested_file(founder_client, request_id)
    fund_document = await attach_fund_file(manager_client, application, name=FUND_MARKER)
    *_, file_id, expires_at, signature, _ = get_field(fund_document, "file")["url"].split("/")
    return {
        "step_id": detail["steps"][0]["id"],
        "founder_document_id": detail["documents"][0]["id"],
        "document_id": get_field(fund_document),
        "file_id": file_id,
        "expires_at": expires_at,
        "signature": signature,
        "request_id": request_id,
        "open_request_id": get_field(await request_document(manager_client, application)),
        "upload_id": get_field(await start_upload(manager_client, size_bytes=100)),
    }


@pytest.fixture
async def meeting_rows(application, manager_client, founder_client, deliver_emails):
    linked = {"application": application, "notes": FUND_MARKER}
    await create_meeting(manager_client, **linked, title=FUND_MARKER)
    meeting = await create_meeting(
        manager_client, **linked, title=DEAL_MARKER, invitesFounders=True
    )
    proposal = {
        "id": str(uuid4()),
        "title": DEAL_MARKER,
        "durationMin": 30,
        "attendeeIds": [str(manager_client.user.id)],
        "slots": [build_instant("14:00")],
    }
    await manager_client.put(f"/applications/{application.id}/proposal", json=proposal)
    proposal_email = (await deliver_emails(founder_client.user.email))[0]
    feed_url = get_field(await manager_client.post("/me/calendar-feed"), "url")
    return {
        "meeting_id": meeting["id"],
        "proposal_id": proposal["id"],
        "booking_token": proposal_email.text.partition("/meet/")[2].split()[0],
        "feed_token": feed_url.rpartition("/")[2].removesuffix(".ics"),
    }


@pytest.fixture
async def recording_rows(application, manager_client, save_row):
    recording = build_summarized_recording(
        application,
        manager_client.user,
        key_point=FUND_MARKER,
        title=FUND_MARKER,
        notes=FUND_MARKER,
    )
    await save_row(recording)
    await save_row(TranscriptLine(recording_id=recording.id, start_sec=0, text=FUND_MARKER))
    return {"recording_id": recording.id}


@pytest.fixture
async def pitch_rows(application, founder_client, save_row, runtime):
    pitch = PitchVideo(
        startup_id=application.startup_id,
        requested_by_id=founder_client.user.id,
        attempt_no=1,
        facts={"name": DEAL_MARKER},
        website="https://acme.example",
        state=PitchState.READY,
        playback_id=uuid4(),
        duration_sec=15,
    )
    runtime.storage.create_directory(pitch.playback_id)
    await save_row(pitch)
    await save_row(PitchCredit(startup_id=application.startup_id))
    return {"pitch_id": get_field(await publish_pitch(founder_client, pitch.id, application))}


@pytest.fixture
async def agent_rows(application, manager_client, save_row):
    user_id = manager_client.user.id
    conversation = await save_row(Conversation(user_id=user_id))
    run = await save_row(
        Run(
            user_id=user_id,
            conversation_id=conversation.id,
            prompt=FUND_MARKER,
            is_voice=False,
            state=RunState.DONE,
        )
    )
    payload = {
        "kind": "request_document",
        "application_id": str(application.id),
        "application_name": application.name,
        "document_name": "Budget",
    }
    action = await save_row(
        Action(run_id=run.id, application_id=application.id, position=0, payload=payload)
    )
    return {"conversation_id": conversation.id, "run_id": run.id, "action_id": action.id}


@pytest.fixture
async def spreadsheet_rows(director_client, run_jobs):
    importer = ImportClient(director_client, run_jobs)
    workbook = build_workbook({"Deals": [["Company"], [FUND_MARKER]]})
    previewed_url = await importer.preview_file(workbook)
    finished_url = await importer.import_file(workbook)
    ambiguous_url = await importer.analyze_file("Company\nČapek".encode("cp1250"))
    return {
        "import_id": previewed_url.removeprefix("/imports/"),
        "ambiguous_import_id": ambiguous_url.removeprefix("/imports/"),
        "finished_import_id": finished_url.removeprefix("/imports/"),
        "export_id": get_field(await director_client.post("/exports", json={"format": "csv"})),
    }


@pytest.fixture
async def account_rows(manager_client, admin_client, create_member_client):
    password_hash = bcrypt.hashpw(PASSWORD.encode(), bcrypt.gensalt(MIN_BCRYPT_ROUNDS)).decode()
    await create_member_client(email="pia@alder.example", password_hash=password_hash)
    invitation = {"email": f"{FUND_MARKER}@alder.example", "role": Role.MANAGER}
    api_key = await admin_client.post("/api-keys", json={"name": FUND_MARKER})
    return {
        "manager_id": manager_client.user.id,
        "device_id": get_field(await manager_client.get("/me/devices"), "items")[0]["id"],
        "refresh_token": manager_client.tokens.refresh_token,
        "password": PASSWORD,
        "member_id": get_field(await admin_client.post("/members", json=invitation)),
        "key_id": get_field(api_key),
        "key_secret": get_field(api_key, "secret"),
    }


@pytest.fixture
async def form_rows(anonymous_client, fund, founder_client, deliver_emails):
    async def create_draft(email):
        answers = {"name": "Nimbus", "description": "Hail", "contactName": "Nora Vale"}
        response = await anonymous_client.post(
            "/apply/alder", data=answers | {"contactEmail": email}
        )
        token = response.headers["location"].rpartition("/")[2]
        return token, extract_code((await deliver_emails(email))[0])

    verified_token, code = await create_draft(founder_client.user.email)
    await anonymous_client.post(f"/apply/alder/{verified_token}/code", data={"code": code})
    token, code = await create_draft("nora@nimbus.example")
    return {"verified_draft_token": verified_token, "draft_token": token, "draft_code": code}
