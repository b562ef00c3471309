"""A task of the development worker that publishes a seeded pitch once it is rendered."""

import asyncio
from contextlib import aclosing, suppress
from uuid import UUID

from celery import shared_task

from dealwave.accounts.models import User
from dealwave.core.errors import ConflictError, NotFoundError
from dealwave.core.runtime import Runtime
from dealwave.pitches.publications import set_publications
from dev.settings import load_dev_settings
from dev.stand_ins.internet import DEV_INTEGRATIONS

PUBLICATION_JOB_NAME = "seed.publish_pitch"
RETRY_DELAY_SEC = 3
MAX_RETRY_COUNT = 200


async def publish_as_founder(user_id: UUID, pitch_id: UUID, application_id: UUID) -> None:
    async with (
        aclosing(Runtime(load_dev_settings(), DEV_INTEGRATIONS)) as runtime,
        runtime.begin_transaction() as session,
    ):
        user = await session.get_one(User, user_id)
        await set_publications(
            session, user=user, pitch_id=pitch_id, application_ids=[application_id]
        )


# `set_publications` raises `ConflictError` until the pitch is ready.
@shared_task(
    name=PUBLICATION_JOB_NAME,
    autoretry_for=(ConflictError,),
    default_retry_delay=RETRY_DELAY_SEC,
    max_retries=MAX_RETRY_COUNT,
)
def publish_seeded_pitch(user_id: str, pitch_id: str, application_id: str) -> None:
    # The pitch or its application can be deleted while this task waits.
    with suppress(NotFoundError):
        asyncio.run(publish_as_founder(UUID(user_id), UUID(pitch_id), UUID(application_id)))
