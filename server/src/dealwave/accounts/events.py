from typing import Literal

from dealwave.core.events import Event


class AccessChangedEvent(Event):
    """The user's sessions, role or startups changed; their sockets close and re-authenticate."""

    type: Literal["access.changed"] = "access.changed"


class FundUpdatedEvent(Event):
    """The fund's profile, thesis or members changed."""

    type: Literal["fund.updated"] = "fund.updated"
