"""A client that sends every request against the same state."""

from dataclasses import dataclass
from uuid import uuid4

import httpx

from dealwave.account_settings.service import PASSWORD_PURPOSE
from dealwave.auth.codes import hash_code
from dealwave.auth.models import EmailCode
from dealwave.auth.service import SIGN_IN_PURPOSE
from tests.access.operations import build_api_requests, send_request
from tests.access.snapshot import Snapshot
from tests.support.consent import set_ai_consent
from tests.support.files import build_image
from tests.support.requests import upload_file

CODE = "123456"
UPLOAD_PURPOSES = ("image", "document", "recording", "spreadsheet")


async def prepare_user(client, runtime):
    """Give the user the consent, emailed codes and uploads that valid requests need."""
    await set_ai_consent(client)
    email, code_hash = client.user.email, hash_code(runtime.settings, CODE)
    async with runtime.begin_transaction() as session:
        for purpose in (SIGN_IN_PURPOSE, PASSWORD_PURPOSE):
            session.add(EmailCode(email=email, purpose=purpose, code_hash=code_hash))
    upload_ids = {
        f"own_{purpose}_id": await upload_file(client, build_image(), purpose=purpose)
        for purpose in UPLOAD_PURPOSES
    }
    return upload_ids | {"own_email": email, "own_code": CODE, "new_id": uuid4()}


@dataclass(frozen=True)
class Caller:
    client: httpx.AsyncClient
    variables: dict
    snapshot: Snapshot

    async def send_request(self, request):
        response = await send_request(self.client, request)
        if request.method != "GET" and not response.is_error:
            await self.snapshot.restore_state()
        return response

    async def call_every_operation(self):
        requests = build_api_requests(self.variables)
        return {name: await self.send_request(request) for name, request in requests.items()}
