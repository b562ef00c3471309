from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from dealwave.core.clock import get_current_time
from dealwave.notifications.models import NotificationKind
from dealwave.notifications.service import NotificationContent, notify_users


@pytest.fixture
def notify_client(runtime):
    async def notify_client(client, *, minutes_ago=0, **fields):
        defaults = {
            "kind": NotificationKind.MENTION,
            "title": "Colin mentioned you",
            "body": "Worth a look",
            "link_path": "board",
            "deduplication_key": str(uuid4()),
        }
        content = NotificationContent(**defaults | fields)
        with time_machine.travel(get_current_time() - timedelta(minutes=minutes_ago)):
            async with runtime.begin_transaction() as session:
                await notify_users(session, content, user_ids=[client.user.id])

    return notify_client
