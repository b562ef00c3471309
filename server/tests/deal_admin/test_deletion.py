from uuid import UUID

import pytest

from dealwave.accounts.models import Role
from dealwave.core.clock import get_current_time
from dealwave.core.models import Base
from tests.support.chats import send_content
from tests.support.discussions import (
    attach_fund_file,
    post_comment,
    request_document,
    submit_requested_file,
)
from tests.support.files import build_image
from tests.support.meetings import create_meeting, update_meeting
from tests.support.requests import upload_file


async def send_chat_file(client, application):
    upload_id = await upload_file(client, b"notes")
    content = {"kind": "file", "uploadId": upload_id}
    (await send_content(client, application, content)).raise_for_status()
    return upload_id


@pytest.mark.parametrize(
    ("role", "expected_status"), [(Role.DIRECTOR, 204), (Role.ADMIN, 204), (Role.MANAGER, 403)]
)
async def test_deletion_depends_on_the_role(
    create_member_client, create_application, role, expected_status
):
    client = await create_member_client(role)
    application = await create_application()

    assert (await client.delete(f"/applications/{application.id}")).status_code == expected_status


async def test_another_funds_director_gets_not_found(
    create_member_client, create_application, other_fund
):
    client = await create_member_client(Role.DIRECTOR, fund_id=other_fund.id)
    application = await create_application()

    assert (await client.delete(f"/applications/{application.id}")).status_code == 404


async def test_deleted_application_is_not_found(director_client, create_application):
    application = await create_application()
    await post_comment(director_client, application)

    await director_client.delete(f"/applications/{application.id}")

    assert (await director_client.get(f"/applications/{application.id}")).status_code == 404


async def test_deletion_removes_the_files_of_every_feature(
    director_client, founder_client, create_application, runtime
):
    logo_id = await upload_file(founder_client, build_image(), purpose="image")
    application = await create_application(founder=founder_client, logo_id=UUID(logo_id))
    request = (await request_document(director_client, application)).json()
    file_ids = [
        logo_id,
        (await submit_requested_file(founder_client, request["id"])).json()["file"]["id"],
        (await attach_fund_file(director_client, application)).json()["file"]["id"],
        await send_chat_file(director_client, application),
    ]

    await director_client.delete(f"/applications/{application.id}")

    directories = [runtime.storage.get_directory(UUID(file_id)) for file_id in file_ids]
    assert [directory for directory in directories if directory.exists()] == []


async def test_deletion_keeps_another_applications_file(director_client, create_application):
    document = (await attach_fund_file(director_client, await create_application())).json()

    await director_client.delete(f"/applications/{(await create_application()).id}")

    assert (await director_client.get(document["file"]["url"])).status_code == 200


def test_no_foreign_key_blocks_the_deletion_of_an_application():
    blocking_columns = [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "applications.id" and foreign_key.ondelete is None
    ]

    assert blocking_columns == []


async def test_relinked_meeting_of_a_deleted_application_invites_no_founder(
    director_client, founder_client, other_founder_client, create_application
):
    application = await create_application(founder=founder_client)
    other_application = await create_application(founder=other_founder_client)
    meeting = await create_meeting(
        director_client,
        application=application,
        invitesFounders=True,
        startAt=get_current_time().isoformat(),
    )
    await director_client.delete(f"/applications/{application.id}")

    await update_meeting(director_client, meeting, applicationId=str(other_application.id))

    assert (await other_founder_client.get("/founder/schedule")).json()["meetings"] == []
