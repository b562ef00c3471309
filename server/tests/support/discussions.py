"""API calls that add comments, likes and documents to an application."""

from uuid import uuid4

from tests.support.files import build_pdf
from tests.support.requests import upload_file


async def post_comment(client, application, text="Worth a call", comment_id=None):
    body = {"id": str(comment_id or uuid4()), "applicationId": str(application.id), "text": text}
    return await client.post("/comments", json=body)


async def add_like(client, application):
    return await client.post("/likes", json={"applicationId": str(application.id)})


async def request_document(client, application, name="Cap table", **fields):
    body = {"applicationId": str(application.id), "name": name} | fields
    return await client.post("/document-requests", json=body)


async def submit_requested_file(client, request_id, name="file.pdf", upload_id=None):
    upload_id = upload_id or await upload_file(client, build_pdf("Shareholders"), name=name)
    path = f"/founder/document-requests/{request_id}/file"
    return await client.put(path, json={"uploadId": upload_id})


async def attach_fund_file(client, application, kind="other", name="memo.pdf", upload_id=None):
    upload_id = upload_id or await upload_file(client, build_pdf("Memo"), name=name)
    body = {"uploadId": upload_id, "kind": kind}
    return await client.post(f"/applications/{application.id}/documents", json=body)


async def get_detail(client, application):
    return (await client.get(f"/applications/{application.id}")).json()


async def list_notification_titles(client):
    return [item["title"] for item in (await client.get("/notifications")).json()["items"]]
