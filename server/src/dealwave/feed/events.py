from typing import Literal

from dealwave.core.events import Event


class NewsChangedEvent(Event):
    """For the fund: a news post was created or deleted."""

    type: Literal["news.changed"] = "news.changed"
