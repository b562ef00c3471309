from uuid import uuid4

from dealwave.core.runtime import Runtime
from dealwave.feed.news import create_post
from dealwave.feed.schemas import NewsPostCreate
from dev.seed.context import begin_past_transaction, get_seeded_user
from dev.seed.datasets import read_dataset


async def run_step(runtime: Runtime) -> None:
    for post in read_dataset("feed")["posts"]:
        async with begin_past_transaction(runtime, days_ago=post["days_ago"]) as session:
            author = await get_seeded_user(session, post["author"])
            await create_post(session, user=author, request=NewsPostCreate(id=uuid4(), **post))
