from typing import Literal

from dealwave.core.events import Event


class AiSummaryUpdatedEvent(Event):
    type: Literal["summary.updated"] = "summary.updated"
