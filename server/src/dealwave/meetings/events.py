from typing import Literal

from dealwave.core.events import Event


class MeetingsChangedEvent(Event):
    """For the fund: a meeting or a proposal was created, edited or cancelled."""

    type: Literal["meetings.changed"] = "meetings.changed"


class FounderMeetingsChangedEvent(Event):
    """For founders: their own meetings or the times proposed to them changed."""

    type: Literal["founder.meetings.changed"] = "founder.meetings.changed"
