"""API calls on a founder's application."""

from tests.support.requests import upload_file


async def get_detail(client, application_id):
    return (await client.get(f"/founder/applications/{application_id}")).json()


async def list_names(client):
    return [item["name"] for item in (await client.get("/founder/applications")).json()["items"]]


async def edit_facts(client, application_id, **facts):
    return await client.patch(f"/founder/applications/{application_id}", json={"facts": facts})


async def add_document(client, application_id, *, kind, content=b"content", name="file.pdf"):
    body = {"uploadId": await upload_file(client, content, name=name), "kind": kind}
    return await client.post(f"/founder/applications/{application_id}/documents", json=body)
