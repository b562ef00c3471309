from typing import Literal

from dealwave.core.events import Event


class ProfileUpdatedEvent(Event):
    type: Literal["profile.updated"] = "profile.updated"
