from uuid import uuid4


async def send_content(client, application, content, *, message_id=None):
    body = {"id": str(message_id or uuid4()), "content": content}
    return await client.post(f"/chats/{application.id}/messages", json=body)


async def send_text(client, application, text="Hello", *, message_id=None):
    content = {"kind": "text", "body": text}
    return await send_content(client, application, content, message_id=message_id)


async def list_messages(client, application, **params):
    return (await client.get(f"/chats/{application.id}/messages", params=params)).json()["items"]


async def get_thread(client, application):
    return (await client.get(f"/chats/{application.id}")).json()


async def mark_read(client, application, *responses):
    """Mark the messages that `responses` of `send_text` hold."""
    body = {"messageIds": [response.json()["id"] for response in responses]}
    return await client.post(f"/chats/{application.id}/read", json=body)


async def count_unread_messages(client):
    return (await client.get("/chats/unread-count")).json()["count"]


async def count_unread_notifications(client):
    return (await client.get("/notifications/unread-count")).json()["count"]
