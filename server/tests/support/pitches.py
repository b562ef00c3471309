from tests.support.files import build_image
from tests.support.requests import upload_file

SEGMENT_FILE_NAME = "pitch0.ts"


async def build_pitch_request(client, application, *, logo=None, website="https://acme.example"):
    upload_id = await upload_file(
        client, logo or build_image(), purpose="image", name="logo.png", contentType="image/png"
    )
    return {"applicationId": str(application.id), "website": website, "logoUploadId": upload_id}


async def request_pitch(client, application, **fields):
    return await client.post(
        "/pitches", json=await build_pitch_request(client, application, **fields)
    )


async def get_latest_pitch(client):
    return (await client.get("/pitches")).json()["items"][0]


async def get_pitch_application(client):
    return (await client.get("/pitch-options")).json()["applications"][0]


async def publish_pitch(client, pitch_id, *applications):
    body = {"applicationIds": [str(application.id) for application in applications]}
    return await client.put(f"/pitches/{pitch_id}/publications", json=body)


async def list_feed_items(client):
    return (await client.get("/feed")).json()["items"]
